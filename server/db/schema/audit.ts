import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { AuditChange, AuditEntry, AuditEvent } from '#domain/api/audit';
import { instant } from './columns.ts';

export const auditLog = pgTable(
  'audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    by: text().notNull(),
    subject: text().$type<AuditEntry['subject']>().notNull(),
    summary: text().notNull(),
    /** Null in the entries that version 1.0.0 stored. */
    event: jsonb().$type<AuditEvent>(),
    /** Empty in the entries from before version 1.2.0. */
    changes: jsonb().$type<AuditChange[]>().notNull().default([]),
    storeIds: uuid().array().notNull().default([]),
    imageKey: text(),
  },
  (table) => [index('audit_log_by_store').using('gin', table.storeIds)],
);
