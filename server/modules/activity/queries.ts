import { and, arrayContains, desc, eq, gte, lt, sql } from 'drizzle-orm';
import type { AuditChange, AuditEntry, AuditQuery } from '#domain/api/audit';
import type { Database } from '../../db/database.ts';
import { auditLog } from '../../db/schema/audit.ts';

/** An import can change thousands of values. */
const CHANGES_SHOWN = 50;

type Row = Omit<AuditEntry, 'at' | 'imageUrl'> & { at: Date; imageKey: string | null };

export function entries(db: Database, query: AuditQuery, limit: number): Promise<Row[]> {
  const { id, at, by, subject, summary, event, imageKey } = auditLog;
  const storeId = query.storeId?.toLowerCase();
  const changes = storeId
    ? sql`jsonb_path_query_array(${auditLog.changes}, '$[*] ? (!exists(@.storeId) || @.storeId == $id)',
        jsonb_build_object('id', ${storeId}::text))`
    : auditLog.changes;
  return db
    .select({
      ...{ id, at, by, subject, summary, event, imageKey },
      changes: sql<AuditChange[]>`jsonb_path_query_array(${changes}, ${`$[0 to ${CHANGES_SHOWN - 1}]`}::jsonpath)`,
      changeCount: sql<number>`jsonb_array_length(${changes})`,
    })
    .from(auditLog)
    .where(
      and(
        query.before ? lt(id, query.before) : undefined,
        query.by ? eq(by, query.by) : undefined,
        storeId ? arrayContains(auditLog.storeIds, [storeId]) : undefined,
        query.since ? gte(at, new Date(query.since)) : undefined,
        query.until ? lt(at, new Date(query.until)) : undefined,
      ),
    )
    .orderBy(desc(id))
    .limit(limit);
}

export async function people(db: Database): Promise<string[]> {
  return (await db.selectDistinct({ by: auditLog.by }).from(auditLog).orderBy(auditLog.by)).map(({ by }) => by);
}
