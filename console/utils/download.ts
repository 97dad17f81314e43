/** Hands an object URL to the browser's downloads, and frees it. */
export function download(objectUrl: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: objectUrl, download: fileName }).click();
  // Safari reads the URL only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(objectUrl), 60_000);
}
