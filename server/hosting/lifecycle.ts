import closeWithGrace from 'close-with-grace';
import once from 'lodash/once.js';
import { SECOND_MS } from '#domain/time';
import { UsageError } from '../cli/usageError.ts';
import type { Api } from '../context.ts';
import { withoutQueryValues } from '../db/errors.ts';
import type { ReportCrash } from './crashReports.ts';

/** Just under the 30 seconds that most orchestrators allow before they kill a process. */
const GRACE_MS = 25 * SECOND_MS;
const POLL_MS = 100;
const STOP_SIGNALS: closeWithGrace.Signals[] = ['SIGINT', 'SIGTERM'];

/** Turns a failure to listen into a message that says which setting to change. */
export function refuseAddress(host: string, port: number, advice: string): (error: NodeJS.ErrnoException) => never {
  return ({ code, message }) => {
    const reason = code === 'EADDRINUSE' ? `Port ${port} is already in use.` : `Cannot listen on ${host} (${message}).`;
    throw new UsageError(`${reason} ${advice}`);
  };
}

/** On a signal or an uncaught error: takes no new requests, finishes those under way, lets go, and exits. */
export function closeOnExit(app: Api, reportCrash: ReportCrash, release: () => Promise<void>): void {
  const { close } = closeWithGrace({ delay: GRACE_MS, logger: app.log, skip: STOP_SIGNALS }, async ({ err }) => {
    const fault = err && withoutQueryValues(err);
    if (fault) app.log.fatal({ err: fault }, 'Stopping after an uncaught error');
    else app.log.info('Stopping');
    // Node closes only the connections that are idle now. The others would stay open after their reply.
    setInterval(() => app.server.closeIdleConnections(), POLL_MS);
    await Promise.all([fault && reportCrash(fault), app.close()]);
    await release();
    app.log.info('Stopped');
  });
  // npm passes on a Ctrl+C that the terminal has already sent, and close-with-grace would exit at once on the second.
  const closeOnce = once(close);
  for (const signal of STOP_SIGNALS) process.on(signal, closeOnce);
}

/** npm stops only the shell that it started, and Debian's shell leaves its command running. */
export function stopWithNpm(): void {
  if (!['start', 'npx'].includes(process.env.npm_lifecycle_event ?? '')) return;
  const parent = process.ppid;
  setInterval(() => process.ppid === parent || process.emit('SIGTERM'), POLL_MS).unref();
}
