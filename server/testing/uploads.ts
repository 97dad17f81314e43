/** A multipart body. Fields that are not strings are sent as JSON. */
export function upload(content: string | Buffer, fields: Record<string, unknown> = {}): FormData {
  const form = new FormData();
  form.set('file', new Blob([typeof content === 'string' ? content : new Uint8Array(content)]), 'upload');
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return form;
}
