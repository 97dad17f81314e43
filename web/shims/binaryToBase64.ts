/** Stands in for a Flow module of React Native that React Native Firebase imports. */
export default function binaryToBase64(data: ArrayBuffer | Uint8Array): string {
  return btoa(Array.from(new Uint8Array(data), (byte) => String.fromCharCode(byte)).join(''));
}
