import { hash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import { constants, gunzip, gzip, gzipSync } from 'node:zlib';
import { whenReady, type Eventually } from './eventually.ts';

const compress = promisify(gzip);
const decompress = promisify(gunzip);

const MIN_BYTES_TO_COMPRESS = 512;
/** Below this, handing the work to another thread costs more than doing it. */
const MIN_BYTES_FOR_A_THREAD = 8192;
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

/** A small buffer is a slice of a shared one, all of which it would keep alive for as long as it is cached. */
function ownCopyOf(slice: Buffer): Buffer {
  if (slice.buffer.byteLength <= slice.length + constants.Z_MIN_CHUNK) return slice;
  const bytes = Buffer.allocUnsafeSlow(slice.length);
  slice.copy(bytes);
  return bytes;
}

/** Not an async function, which would keep the body alive while the bytes wait for a thread. */
export function encode(body: unknown): Eventually<Encoded> {
  const json = Buffer.from(JSON.stringify(body));
  const etag = `W/"${hash('sha1', json, 'base64url')}"`;
  if (json.length < MIN_BYTES_TO_COMPRESS) return { bytes: ownCopyOf(json), etag, isCompressed: false };
  const compressed = json.length < MIN_BYTES_FOR_A_THREAD ? gzipSync(json) : compress(json);
  return whenReady<Buffer, Encoded>(compressed, (bytes) => ({ bytes: ownCopyOf(bytes), etag, isCompressed: true }));
}

export async function unpack({ bytes, etag }: Encoded): Promise<Encoded> {
  // gzip ends with the unpacked size. With room for all of it, one trip to the thread fills one buffer.
  const chunkSize = bytes.readUInt32LE(bytes.length - 4) + constants.Z_MIN_CHUNK;
  return { bytes: ownCopyOf(await decompress(bytes, { chunkSize })), etag, isCompressed: false };
}
