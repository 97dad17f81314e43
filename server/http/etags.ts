import type { FastifyReply, onSendHookHandler } from 'fastify';
import { hash } from 'node:crypto';

export const etagOf = (json: string): string => `W/"${hash('sha1', json, 'base64url')}"`;

/** Lets the caller keep the reply, and makes the status 304 if it already has. Gives whether it has. */
export function revalidate(reply: FastifyReply, etag: string): boolean {
  reply.header('cache-control', 'no-cache').header('etag', etag);
  const isKnown = reply.request.headers['if-none-match']?.includes(etag) ?? false;
  if (isKnown) reply.code(304);
  return isKnown;
}

/** The `onSend` hook of a public read that often stays the same. */
export const withEtag: onSendHookHandler = (_request, reply, json, done) =>
  done(null, reply.statusCode === 200 && revalidate(reply, etagOf(json as string)) ? null : json);
