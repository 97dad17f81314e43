import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { etagOf } from './etags.ts';

const compress = promisify(gzip);

/** About one packet. A smaller reply would arrive no sooner. */
const MIN_BYTES_TO_COMPRESS = 1400;

/** Long replies are mostly ids, in which a short match is chance and costs more than its digits. */
const GZIP = { strategy: constants.Z_FILTERED };

/** A JSON reply as it goes on the wire. */
export interface Encoded {
  body: Buffer;
  etag: string;
  isCompressed: boolean;
}

/** A small buffer is a slice of a shared one, all of which it would keep alive for as long as it is cached. */
function ownCopyOf(slice: Buffer): Buffer {
  if (slice.buffer.byteLength === slice.length) return slice;
  const bytes = Buffer.allocUnsafeSlow(slice.length);
  slice.copy(bytes);
  return bytes;
}

export async function encode(json: string, mayCompress: boolean): Promise<Encoded> {
  const bytes = Buffer.from(json);
  const isCompressed = mayCompress && bytes.length >= MIN_BYTES_TO_COMPRESS;
  return { body: ownCopyOf(isCompressed ? await compress(bytes, GZIP) : bytes), etag: etagOf(json), isCompressed };
}
