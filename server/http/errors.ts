import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ErrorReply, RowProblem } from '#domain/api/common';
import { isDatabaseOutage, withoutQueryValues } from '../db/errors.ts';

/** A refusal that the caller is meant to read. Throw it from anywhere under a route. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly rows?: RowProblem[],
  ) {
    super(message);
  }

  get body(): ErrorReply {
    return { error: { code: this.code, message: this.message, rows: this.rows } };
  }
}

export const notFound = (what: string): ApiError => new ApiError(404, 'not_found', `${what} not found`);

export const invalidField = (field: string, message: string): ApiError =>
  new ApiError(422, 'invalid_input', `${field}: ${message}`);

export const unavailable = (what: string): ApiError =>
  new ApiError(503, 'unavailable', `${what} cannot be reached. Try again shortly.`);

function refusalWithStatus(status: number, message = STATUS_CODES[status] ?? 'Refused'): ApiError {
  return new ApiError(status, (STATUS_CODES[status] ?? 'refused').toLowerCase().replaceAll(/\W+/g, '_'), message);
}

const MAX_PROBLEMS_NAMED = 5;
const MAX_MESSAGE_LENGTH = 500;

function describeProblems({ validation = [], validationContext = 'body' }: FastifyError): string {
  return validation
    .slice(0, MAX_PROBLEMS_NAMED)
    .map(
      ({ instancePath, message }) => `${instancePath.slice(1).replaceAll('/', '.') || validationContext}: ${message}`,
    )
    .join('; ')
    .slice(0, MAX_MESSAGE_LENGTH);
}

function asRefusal(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error.validation) return new ApiError(422, 'invalid_input', describeProblems(error));
  const status = error.statusCode ?? 500;
  if (status === 400) return new ApiError(422, 'invalid_input', error.message.slice(0, MAX_MESSAGE_LENGTH));
  if (status > 400 && status < 500) return refusalWithStatus(status, error.message.slice(0, MAX_MESSAGE_LENGTH));
  return isDatabaseOutage(error) ? unavailable('The database') : undefined;
}

export type CrashReporter = (error: Error, request: FastifyRequest) => void;

/** What to tell the caller. An error that is not theirs to read is logged and reported instead. */
export function refusalFor(error: FastifyError, request: FastifyRequest, reportCrash?: CrashReporter): ApiError {
  const refusal = asRefusal(error);
  if (refusal?.statusCode === 503) request.log.warn({ err: withoutQueryValues(error) }, 'A service is unreachable');
  if (refusal) return refusal;
  const scrubbed = withoutQueryValues(error);
  request.log.error({ err: scrubbed }, 'Request failed');
  reportCrash?.(scrubbed, request);
  return new ApiError(500, 'internal', 'Something went wrong on our side');
}

export function errorHandler(
  reportCrash?: CrashReporter,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const refusal = refusalFor(error, request, reportCrash);
    if (refusal.statusCode === 503) reply.header('retry-after', 1);
    if (refusal.statusCode === 401) reply.header('www-authenticate', 'Bearer');
    reply.code(refusal.statusCode).type('application/json; charset=utf-8').send(JSON.stringify(refusal.body));
  };
}

const CLIENT_ERROR_STATUS: Record<string, number> = { HPE_HEADER_OVERFLOW: 431, ERR_HTTP_REQUEST_TIMEOUT: 408 };

/** Answers a request that Node could not parse, and that so never reaches Fastify. */
export function refuseMalformedRequest(error: { code: string }, socket: Socket): void {
  if (socket.writable) {
    const refusal = refusalWithStatus(CLIENT_ERROR_STATUS[error.code] ?? 400);
    const body = JSON.stringify(refusal.body);
    socket.write(
      `HTTP/1.1 ${refusal.statusCode} ${refusal.message}\r\nconnection: close\r\n` +
        `content-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
