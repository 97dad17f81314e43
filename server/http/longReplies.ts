import type { FastifyReply } from 'fastify';
import { toJsonSharingTime } from '../pacing.ts';

export const JSON_TYPE = 'application/json; charset=utf-8';

/** For a row from each store. Checking thousands against the response schema would hold up every other request. */
export async function longReply<Body extends object>(reply: FastifyReply, body: Body): Promise<Body> {
  const bytes = await toJsonSharingTime(body);
  reply.type(JSON_TYPE);
  return bytes as never;
}
