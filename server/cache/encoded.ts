import { hash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const compress = promisify(gzip);

const MIN_BYTES_TO_COMPRESS = 512;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** A JSON reply as the bytes that go on the wire. */
export interface Encoded {
  bytes: Buffer;
  etag: string;
  isCompressed: boolean;
}

/** Every encoded reply has these, beside its ETag and its encoding. */
export const ENCODED_HEADERS = {
  'content-type': 'application/json; charset=utf-8',
  'cache-control': 'no-cache',
  vary: 'accept-encoding',
};

export const acceptsGzip = (headers: IncomingHttpHeaders): boolean =>
  ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '');

export const isAlreadyHeld = (headers: IncomingHttpHeaders, { etag }: Encoded): boolean =>
  headers['if-none-match']?.includes(etag) ?? false;

export async function encode(body: unknown, mayCompress: boolean): Promise<Encoded> {
  const json = Buffer.from(JSON.stringify(body));
  const isCompressed = mayCompress && json.length >= MIN_BYTES_TO_COMPRESS;
  const encoded = isCompressed ? await compress(json) : json;
  // A small buffer is a slice of a shared one, all of which it would keep alive for as long as it is cached.
  const bytes = Buffer.allocUnsafeSlow(encoded.length);
  encoded.copy(bytes);
  return { bytes, etag: `W/"${hash('sha1', json, 'base64url')}"`, isCompressed };
}
