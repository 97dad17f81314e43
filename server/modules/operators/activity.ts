import { desc, lt } from 'drizzle-orm';
import type { AuditLog } from '#domain/api/operators';
import type { Database } from '../../db/database.ts';
import { auditLog } from '../../db/schema/audit.ts';

const PAGE_SIZE = 50;

export async function readActivity(db: Database, before?: number): Promise<AuditLog> {
  const rows = await db
    .select()
    .from(auditLog)
    .where(before === undefined ? undefined : lt(auditLog.id, before))
    .orderBy(desc(auditLog.id))
    .limit(PAGE_SIZE + 1);
  const entries = rows.slice(0, PAGE_SIZE).map((row) => ({ ...row, at: row.at.toISOString() }));
  return { entries, next: (rows.length > PAGE_SIZE && entries.at(-1)?.id) || null };
}
