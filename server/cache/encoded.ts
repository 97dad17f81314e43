import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, gunzip, gzip, gzipSync } from 'node:zlib';

const compress = promisify(gzip);
const decompress = promisify(gunzip);

const MIN_BYTES_TO_COMPRESS = 512;
/** Below this, handing the work to another thread costs more than doing it. */
const MIN_BYTES_FOR_A_THREAD = 8192;

/** A JSON reply as the bytes that go on the wire. */
export interface Encoded {
  bytes: Buffer;
  etag: string;
  isCompressed: boolean;
}

/** A small buffer is a slice of a shared one, all of which it would keep alive for as long as it is cached. */
function ownCopyOf(slice: Buffer): Buffer {
  if (slice.buffer.byteLength <= slice.length + constants.Z_MIN_CHUNK) return slice;
  const bytes = Buffer.allocUnsafeSlow(slice.length);
  slice.copy(bytes);
  return bytes;
}

export async function encode(json: Buffer): Promise<Encoded> {
  const isCompressed = json.length >= MIN_BYTES_TO_COMPRESS;
  let bytes = json;
  if (isCompressed) bytes = json.length < MIN_BYTES_FOR_A_THREAD ? gzipSync(json) : await compress(json);
  return { bytes: ownCopyOf(bytes), etag: `W/"${hash('sha1', bytes, 'base64url')}"`, isCompressed };
}

export async function unpack({ bytes, etag }: Encoded): Promise<Encoded> {
  // gzip ends with the unpacked size. With room for all of it, one trip to the thread fills one buffer.
  const chunkSize = bytes.readUInt32LE(bytes.length - 4) + constants.Z_MIN_CHUNK;
  return { bytes: ownCopyOf(await decompress(bytes, { chunkSize })), etag, isCompressed: false };
}
