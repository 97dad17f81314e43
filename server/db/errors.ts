import { DrizzleQueryError } from 'drizzle-orm';

interface DriverError extends Error {
  code?: string;
  constraint?: string;
  severity?: string;
}

function driverErrorOf(error: unknown): DriverError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : undefined;
}

/** Whether a statement was refused by the constraint or unique index of this name. */
export function violates(error: unknown, constraint: string): boolean {
  return driverErrorOf(error)?.constraint === constraint;
}

const NETWORK_FAILURE = /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// The connection; disk, memory or connections used up; stopping, starting or a statement's timeout; read only;
// an idle transaction's timeout; a lock's timeout; a table that is missing, as during a restore.
const OUTAGE_STATE = /^(08...|53...|57...|25006|25P03|55P03|42P01)$/;
// pg gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client .* is not queryable)/;

export function isDatabaseOutage(error: unknown): boolean {
  const { code = '', message = '' } = driverErrorOf(error) ?? {};
  return NETWORK_FAILURE.test(code) || OUTAGE_STATE.test(code) || OUTAGE_MESSAGE.test(message);
}

/** An error that is safe to log. Drizzle quotes a query's parameters, and PostgreSQL the offending values. */
export function withoutQueryValues(error: Error): Error {
  const cause = driverErrorOf(error);
  if (!(error instanceof DrizzleQueryError) && !cause?.severity) return error;

  // SQLSTATE classes 22 and P0 are those whose messages hold data.
  const reason = /^(22|P0)/.test(cause?.code ?? '') ? 'invalid data' : cause?.message;
  const query = error instanceof DrizzleQueryError ? ` in: ${error.query.slice(0, 500)}` : '';
  const scrubbed = new Error(`Query failed (${cause?.code ?? 'no code'}, ${reason})${query}`);
  const [, frames = ''] = error.stack?.split(error.message) ?? [];
  scrubbed.stack = `Error: ${scrubbed.message}${frames}`;
  return scrubbed;
}
