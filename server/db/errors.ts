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

// Network failures, then SQLSTATEs: connection exception, shutting down or starting, too many connections, read only.
const OUTAGE_CODE =
  /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08\d{3}|57P0[123]|53300|25006)$/;
// pg gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client .* is not queryable)/;

export function isDatabaseOutage(error: unknown): boolean {
  const cause = driverErrorOf(error);
  return cause !== undefined && (OUTAGE_CODE.test(cause.code ?? '') || OUTAGE_MESSAGE.test(cause.message));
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
