import { LogController, type FastifyRequest, type FastifyServerOptions } from 'fastify';
import { scrubText } from '#domain/scrub';
import type { Api } from '../context.ts';

/** The route's pattern, since the path itself may hold an email address, and the query a place. */
export const routeOf = ({ method, routeOptions }: FastifyRequest): string =>
  `${method} ${routeOptions.url ?? '(no route)'}`;

/** JSON lines on stdout. They hold no address, header, query or body, and free text is scrubbed. */
export function logOptions(level: string): FastifyServerOptions {
  return {
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level,
      timestamp: () => `,"time":"${new Date().toISOString()}"`,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        msg: (message: unknown) => scrubText(String(message)),
        req: (request) => ({ route: routeOf(request) }),
        err: ({ name, code, message, stack }) => ({
          type: name,
          code,
          message: scrubText(String(message)),
          stack: scrubText(stack ?? ''),
        }),
      },
    },
  };
}

/** One line for each write and each refusal. A line for a successful read would cost as much as the read. */
export function logRequests(app: Api): void {
  const logsReads = app.log.level === 'debug';
  app.addHook('onResponse', (request, reply, done) => {
    if (logsReads || reply.statusCode >= 400 || (request.method !== 'GET' && request.method !== 'HEAD')) {
      request.log.info(
        { route: routeOf(request), status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
        'Request',
      );
    }
    done();
  });
}
