import { request as httpRequest, type IncomingHttpHeaders } from 'node:http';

export interface RequestOptions {
  token?: string;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as multipart `file`, after `fields`. */
  file?: { name: string; content: string | Buffer };
  fields?: Record<string, string>;
  headers?: Record<string, string>;
}

export interface Reply<Body = any> {
  status: number;
  headers: IncomingHttpHeaders;
  /** Parsed when it is JSON, and otherwise the text. */
  body: Body;
}

const BOUNDARY = 'boundary-5d1f0c7e9b';

function encode({ body, file, fields = {} }: RequestOptions): { type: string; bytes: Buffer } | null {
  if (!file) return body === undefined ? null : { type: 'application/json', bytes: Buffer.from(JSON.stringify(body)) };
  const part = (disposition: string) => `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  const parts = [
    ...Object.entries(fields).map(([name, value]) => `${part(`name="${name}"`)}${value}\r\n`),
    part(`name="file"; filename="${file.name}"`),
    file.content,
    `\r\n--${BOUNDARY}--\r\n`,
  ];
  return { type: `multipart/form-data; boundary=${BOUNDARY}`, bytes: Buffer.concat(parts.map((p) => Buffer.from(p))) };
}

/** Uses `node:http`, because the app's tests replace `fetch` and `FormData` to take the phone offline. */
export function send<Body = any>(url: string, method: string, options: RequestOptions = {}): Promise<Reply<Body>> {
  const content = encode(options);
  const headers = {
    ...(content && { 'content-type': content.type, 'content-length': content.bytes.length }),
    ...(options.token && { authorization: `Bearer ${options.token}` }),
    ...options.headers,
  };
  return new Promise((resolve, reject) => {
    const request = httpRequest(url, { method, headers, agent: false }, (response) => {
      let text = '';
      response.setEncoding('utf8').on('data', (chunk) => (text += chunk));
      response.on('error', reject).on('end', () => {
        const isJson = text !== '' && response.headers['content-type']?.includes('json');
        resolve({ status: response.statusCode!, headers: response.headers, body: isJson ? JSON.parse(text) : text });
      });
    });
    request.on('error', reject).end(content?.bytes);
  });
}
