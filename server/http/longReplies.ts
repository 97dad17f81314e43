import type { FastifyReply } from 'fastify';
import { toJsonSharingTime } from '../pacing.ts';

export const JSON_TYPE = 'application/json; charset=utf-8';

/** For a body that is JSON already. It does not pass through the route's response schema. */
export function writtenReply<Body>(reply: FastifyReply, json: string | Buffer): Body {
  reply.header('content-type', JSON_TYPE);
  return json as Body;
}

/** For a row from each store. Checking thousands against the response schema would hold up every other request. */
export async function longReply<Body extends object>(reply: FastifyReply, body: Body): Promise<Body> {
  return writtenReply(reply, await toJsonSharingTime(body));
}
