import { bigint, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { AuditEntry, AuditEvent } from '#domain/api/audit';
import { instant } from './columns.ts';

export const auditLog = pgTable('audit_log', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  at: instant().notNull(),
  by: text().notNull(),
  subject: text().$type<AuditEntry['subject']>().notNull(),
  summary: text().notNull(),
  /** Null in the entries that version 1.0.0 stored. */
  event: jsonb().$type<AuditEvent>(),
});
