import { sql } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import { randomUUID } from 'node:crypto';
import type { ImportChange, ImportResult } from '#domain/api/imports';
import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import { lockUntilCommit, queryRows, type Database } from '../../db/database.ts';
import { violates } from '../../db/errors.ts';
import { stores } from '../../db/schema/stores.ts';
import { Refusal } from '../../refusals.ts';
import type { Actor } from '../../writes.ts';
import { STORE_HEADERS } from './headers.ts';
import { LISTED_CHANGES, withSource, type ImportJob } from './job.ts';
import { planStores, type PlannedStore } from './storePlan.ts';

const BATCH = 1000;
const CODES_IN_AUDIT = 20;

const changedMeanwhile = (): Refusal =>
  new Refusal(
    'store_changed',
    { by: null },
    { message: 'Nothing was imported: someone changed one of these stores just now. Try again.' },
  );

/** Writes each store only if it is still the version that was planned against. */
async function saveStores(tx: Database, batch: PlannedStore[], { by, at }: Actor): Promise<void> {
  const records = batch.map(({ values, existing }) => ({
    ...values,
    id: existing?.id ?? randomUUID(),
    version: (existing?.version ?? 0) + 1,
  }));
  const written = await queryRows(
    tx,
    sql`
      insert into stores as kept
        (id, code, name, address, lat, lon, time_zone, open_hours, seats, active, version, updated_at, updated_by)
      select given.*, ${at.toISOString()}::timestamptz, ${by}::text
      from json_to_recordset(${JSON.stringify(records)}::text::json) as given (
        id uuid, code text, name text, address text, lat float8, lon float8, "timeZone" text, "openHours" jsonb,
        seats int, active boolean, version int
      )
      on conflict (id) do update set
        name = excluded.name, address = excluded.address, lat = excluded.lat, lon = excluded.lon,
        time_zone = excluded.time_zone, open_hours = excluded.open_hours, seats = excluded.seats,
        active = excluded.active, version = excluded.version,
        updated_at = excluded.updated_at, updated_by = excluded.updated_by
      where kept.version = excluded.version - 1
      returning 1`,
  ).catch((error) => Promise.reject(violates(error, 'stores_code_unique') ? changedMeanwhile() : error));
  if (written.length < batch.length) throw changedMeanwhile();
}

function describe({ values, existing, differences }: PlannedStore): ImportChange {
  const { code, name, address, lat, lon } = values;
  return existing
    ? { action: 'update', code, name, details: differences }
    : { action: 'create', code, name, details: [address, `${lat}, ${lon}`].filter(Boolean) };
}

function summarise(stores: PlannedStore[]): { count: number; codes: string[] } {
  return { count: stores.length, codes: stores.slice(0, CODES_IN_AUDIT).map(({ values }) => values.code) };
}

export function importStores({ db, writes }: Context, job: ImportJob): Promise<ImportResult> {
  return withSource('stores', STORE_HEADERS, job, async (source) => {
    const planned = await planStores(source, job, await db.select().from(stores));
    const created = planned.filter(({ existing }) => !existing);
    const updated = planned.filter(({ differences }) => differences.length > 0);
    const changed = [...updated, ...created];

    if (!job.dryRun && changed.length > 0) {
      await writes.commit(job.actor, ['stores'], async (tx) => {
        await lockUntilCommit(tx, 'store import');
        for (const [index, batch] of chunk(changed, BATCH).entries()) {
          job.signal.throwIfAborted();
          job.report({ phase: 'saving', fraction: (index * BATCH) / changed.length });
          await saveStores(tx, batch, job.actor);
        }
        await recordAudit(tx, job.actor, 'stores_imported', { added: summarise(created), changed: summarise(updated) });
      });
    }
    return {
      created: created.length,
      updated: updated.length,
      unchanged: planned.length - changed.length,
      preview: job.dryRun
        ? { changedStores: changed.length, changes: changed.slice(0, LISTED_CHANGES).map(describe) }
        : undefined,
      notes: source.notes,
    };
  });
}
