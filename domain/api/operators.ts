import { z } from 'zod';
import { ROLES } from '../vocabulary.ts';
import { Email, Id, Instant } from './common.ts';

export const EmailParams = z.object({ email: Email });

/** Body of `PUT /operator/roles/{email}`. `DELETE` on the same path revokes the role. */
export const RoleInput = z
  .object({ role: z.enum(ROLES), storeIds: z.array(Id).max(1000).default([]) })
  .refine(({ role, storeIds }) => role === 'admin' || storeIds.length > 0, {
    path: ['storeIds'],
    message: 'Choose at least one store',
  });
export type RoleInput = z.infer<typeof RoleInput>;

/** `GET /operator/me` */
export const Operator = z.object({ email: z.string(), role: z.enum(ROLES), storeIds: z.array(Id) });
export type Operator = z.infer<typeof Operator>;

/** `GET /operator/roles` */
export const OperatorList = z.object({ operators: z.array(Operator) });
export type OperatorList = z.infer<typeof OperatorList>;

export const AuditQuery = z.object({ before: z.coerce.number().int().min(1).optional() });

export const AuditEntry = z.object({
  id: z.int(),
  at: Instant,
  by: z.string(),
  subject: z.enum(['store', 'role', 'prizes', 'rules', 'draw', 'voucher', 'import', 'model']),
  summary: z.string(),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

/** `GET /operator/audit`, newest first. Pass `next` as `before` for the following page. */
export const AuditLog = z.object({ entries: z.array(AuditEntry), next: z.int().nullable() });
export type AuditLog = z.infer<typeof AuditLog>;
