import { sql } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import { queryRows, type Database } from '../../db/database.ts';

/** A second, and a margin for requests that leave or arrive a little late. */
const SPACING_MS = 1100;
const LONGEST_WAIT_MS = 4000;

const milliseconds = (ms: number): unknown => sql.raw(`interval '${ms} milliseconds'`);

/** Null once the turn is taken, or else how long until it may be. */
async function claimTurn(db: Database): Promise<number | null> {
  const claimed = await queryRows(
    db,
    sql`
      insert into service_turns as turn (service, next_at)
      values ('nominatim', clock_timestamp() + ${milliseconds(SPACING_MS)})
      on conflict (service) do update set next_at = clock_timestamp() + ${milliseconds(SPACING_MS)}
      where turn.next_at <= clock_timestamp()
      returning 1`,
  );
  if (claimed.length > 0) return null;
  const [turn] = await queryRows<{ ms: number }>(
    db,
    sql`select (extract(epoch from next_at - clock_timestamp()) * 1000)::float8 as ms
        from service_turns where service = 'nominatim'`,
  );
  return Math.max(turn?.ms ?? 0, 0);
}

/**
 * Waits for this process's turn to call Nominatim, which allows one request a second from all of them together.
 * A turn is claimed only at the moment of use, so a timer that fires late cannot bring two requests together.
 * False when the turn did not come in time.
 */
export async function awaitTurn(db: Database): Promise<boolean> {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  for (;;) {
    const waitMs = await claimTurn(db);
    if (waitMs === null) return true;
    if (performance.now() + waitMs > deadline) return false;
    await sleep(waitMs + 1);
  }
}
