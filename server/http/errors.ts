import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Socket } from 'node:net';
import type { z } from 'zod';
import { reasonOf } from '#domain/api/inputProblems';
import { Outage } from '../adapters/outage.ts';
import { isDatabaseOutage, withoutQueryValues } from '../db/errors.ts';
import { Refusal } from '../refusals.ts';

export const JSON_TYPE = 'application/json; charset=utf-8';

const MAX_PROBLEMS_NAMED = 5;
const MAX_MESSAGE_LENGTH = 500;

/** What Fastify and its plugins refuse by themselves. */
const FRAMEWORK_CODES = {
  403: 'forbidden',
  408: 'request_timeout',
  412: 'precondition_failed',
  413: 'payload_too_large',
  414: 'uri_too_long',
  415: 'unsupported_media_type',
  416: 'range_not_satisfiable',
} as const;

function invalidInput({ validation = [], validationContext = 'body' }: FastifyError): Refusal {
  const named = validation.slice(0, MAX_PROBLEMS_NAMED).map(({ instancePath, message, keyword, params }) => {
    const field = instancePath.slice(1, MAX_MESSAGE_LENGTH).replaceAll('/', '.');
    const issue = { ...params, code: keyword } as z.core.$ZodIssue;
    return { problem: { field, ...reasonOf(issue) }, words: `${field || validationContext}: ${message}` };
  });
  const message = named.map(({ words }) => words).join('; ');
  const problems = named.map(({ problem }) => problem);
  return new Refusal('invalid_input', { problems }, { message: message.slice(0, MAX_MESSAGE_LENGTH) });
}

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidInput(error);
  if (error instanceof Outage) return new Refusal('unavailable', { service: error.service });
  if (['ENOSPC', 'EDQUOT'].includes(error.code)) return new Refusal('unavailable', { service: 'disk' });
  if (isDatabaseOutage(error)) return new Refusal('unavailable', { service: 'database' });

  const status = error.statusCode ?? 500;
  if (status < 400 || status >= 500) return undefined;
  const details = { message: error.message.slice(0, MAX_MESSAGE_LENGTH) };
  if (status === 404) return new Refusal('not_found', { what: 'file' }, details);
  const code = FRAMEWORK_CODES[status as keyof typeof FRAMEWORK_CODES];
  if (code) return new Refusal(code, {}, details);
  return new Refusal('invalid_input', { problems: [{ field: '', reason: 'bad_format' }] }, details);
}

export type CrashReporter = (error: Error, request: FastifyRequest) => void;

/** What to tell the caller. An error that is not theirs to read is logged and reported instead. */
export function refusalFor(error: FastifyError, request: FastifyRequest, reportCrash?: CrashReporter): Refusal {
  const refusal = asRefusal(error);
  if (refusal?.code === 'unavailable') request.log.warn({ err: withoutQueryValues(error) }, 'A service is unreachable');
  if (refusal) return refusal;
  const scrubbed = withoutQueryValues(error);
  request.log.error({ err: scrubbed }, 'Request failed');
  reportCrash?.(scrubbed, request);
  return new Refusal('internal');
}

export function errorHandler(
  reportCrash?: CrashReporter,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const refusal = refusalFor(error, request, reportCrash);
    if (refusal.status === 503) reply.header('retry-after', 1);
    if (refusal.status === 401) reply.header('www-authenticate', 'Bearer');
    reply.code(refusal.status).type(JSON_TYPE).send(JSON.stringify(refusal.body));
  };
}

const CLIENT_ERRORS: Record<string, 'request_header_fields_too_large' | 'request_timeout'> = {
  HPE_HEADER_OVERFLOW: 'request_header_fields_too_large',
  ERR_HTTP_REQUEST_TIMEOUT: 'request_timeout',
};

/** Answers a request that Node could not parse, and that so never reaches Fastify. */
export function refuseMalformedRequest(error: { code: string }, socket: Socket): void {
  if (socket.writable) {
    const refusal = new Refusal(CLIENT_ERRORS[error.code] ?? 'bad_request');
    const body = JSON.stringify(refusal.body);
    socket.write(
      `HTTP/1.1 ${refusal.status} ${refusal.message}\r\nconnection: close\r\n` +
        `content-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
