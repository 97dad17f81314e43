import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, gunzip, gzip, gzipSync } from 'node:zlib';

const compress = promisify(gzip);
const decompress = promisify(gunzip);

/** About one packet. A smaller reply would arrive no sooner. */
const MIN_BYTES_TO_COMPRESS = 1400;
/** Below this, handing the work to another thread costs more than doing it. */
const MIN_BYTES_FOR_A_THREAD = 8192;

/** Long replies are mostly ids, in which a short match is chance and costs more than its digits. */
const GZIP = { strategy: constants.Z_FILTERED };

interface Compressed {
  body: Buffer;
  etag: string;
  isCompressed: true;
}

/** A JSON reply as it goes on the wire. A short one is text, which Node sends in one piece with the headers. */
export type Encoded = Compressed | { body: Buffer | string; etag: string; isCompressed: false };

/** A small buffer is a slice of a shared one, all of which it would keep alive for as long as it is cached. */
function ownCopyOf(slice: Buffer): Buffer {
  if (slice.buffer.byteLength <= slice.length + constants.Z_MIN_CHUNK) return slice;
  const bytes = Buffer.allocUnsafeSlow(slice.length);
  slice.copy(bytes);
  return bytes;
}

const etagOf = (body: Buffer | string): string => `W/"${hash('sha1', body, 'base64url')}"`;

/** For a reply that fits in a packet. */
export const encodeShort = (json: string): Encoded => ({ body: json, etag: etagOf(json), isCompressed: false });

export async function encode(json: Buffer): Promise<Encoded> {
  if (json.length < MIN_BYTES_TO_COMPRESS) return encodeShort(json.toString());
  const packed = json.length < MIN_BYTES_FOR_A_THREAD ? gzipSync(json, GZIP) : await compress(json, GZIP);
  return { body: ownCopyOf(packed), etag: etagOf(packed), isCompressed: true };
}

export async function unpack({ body, etag }: Compressed): Promise<Encoded> {
  // gzip ends with the unpacked size. With room for all of it, one trip to the thread fills one buffer.
  const chunkSize = body.readUInt32LE(body.length - 4) + constants.Z_MIN_CHUNK;
  return { body: ownCopyOf(await decompress(body, { chunkSize })), etag, isCompressed: false };
}
