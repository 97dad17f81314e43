import type { AuditEntry } from '#domain/api/operators';
import type { Database } from './db/database.ts';
import { auditLog } from './db/schema/audit.ts';

/** Who is making a change, and when by the server's clock. */
export interface Actor {
  by: string;
  at: Date;
}

/** Call it inside the change's own transaction, so that neither is stored without the other. */
export async function recordAudit(
  tx: Database,
  { by, at }: Actor,
  subject: AuditEntry['subject'],
  summary: string,
): Promise<void> {
  await tx.insert(auditLog).values({ by, at, subject, summary });
}
