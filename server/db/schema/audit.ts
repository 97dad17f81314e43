import { bigint, pgTable, text } from 'drizzle-orm/pg-core';
import type { AuditEntry } from '#domain/api/operators';
import { instant } from './columns.ts';

export const auditLog = pgTable('audit_log', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  at: instant().notNull(),
  by: text().notNull(),
  subject: text().$type<AuditEntry['subject']>().notNull(),
  summary: text().notNull(),
});
