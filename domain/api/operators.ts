import { z } from 'zod';
import { ROLES } from '../vocabulary.ts';
import { EditedVersion, Email, Id } from './common.ts';

export const EmailParams = z.object({ email: Email });

/** Body of `PUT /operator/roles/{email}`. `DELETE` on the same path revokes the role. */
export const RoleInput = z
  .object({ role: z.enum(ROLES), storeIds: z.array(Id).max(1000).default([]), version: EditedVersion })
  .refine(({ role, storeIds }) => role === 'admin' || storeIds.length > 0, {
    path: ['storeIds'],
    message: 'Choose at least one store',
  });
export type RoleInput = z.infer<typeof RoleInput>;

/** `GET /operator/me` */
export const Operator = z.object({ email: z.string(), role: z.enum(ROLES), storeIds: z.array(Id) });
export type Operator = z.infer<typeof Operator>;

export const RoleHolder = Operator.extend({ version: z.int() });
export type RoleHolder = z.infer<typeof RoleHolder>;

/** `GET /operator/roles` */
export const OperatorList = z.object({ operators: z.array(RoleHolder) });
export type OperatorList = z.infer<typeof OperatorList>;
