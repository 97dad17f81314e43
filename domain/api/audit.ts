import { z } from 'zod';
import type { StopReason } from '../entry.ts';
import type { Platform } from '../appVersion.ts';
import type { Localized } from '../localized.ts';
import type { Gender, HairLength, Role } from '../vocabulary.ts';
import { Email, GivenInstant, Id, Instant } from './common.ts';
import type { Prize } from './draws.ts';
import type { StoreInput } from './stores.ts';

type StoreNamed = { code: string; name: string };
type StoreEdit = StoreNamed & { fields: (keyof StoreInput)[] };
type ModelTagged = { gender: Gender; length: HairLength };
/** `codes` lists only the first few. */
type SomeStores = { count: number; codes: string[] };

/** Everything that operators do, with the values that a client needs to word it. Stored entries keep these shapes. */
export interface AuditValues {
  // Stores
  store_created: StoreNamed;
  store_edited: StoreEdit;
  store_deactivated: StoreEdit;
  store_reactivated: StoreEdit;

  // Today's entry
  entry_paused: { stores: SomeStores; minutes: number; reason: StopReason | null };
  entry_ended: { stores: SomeStores; reason: StopReason | null };
  entry_reopened: { stores: SomeStores };

  // The chain
  chain_changed: Record<string, never>;
  holidays_saved: { count: number; from: string; to: string };
  holiday_removed: { date: string };

  // Roles
  admin_granted: { email: string };
  staff_granted: { email: string; storeCodes: string[] };
  role_revoked: { email: string; role: Role };

  // Draws
  prizes_set: { month: string; prizes: Prize[] };
  rules_changed: Record<string, never>;
  draw_run: { month: string; entrants: number; winners: number };
  voucher_redeemed: { code: string; month: string; prize: string; prizeNames?: Localized };
  redemption_undone: { code: string; month: string; prize: string; prizeNames?: Localized; reason: string };

  // Feedback. The comment itself is not kept here, since it must go when its writer's account does.
  comment_hidden: { store: string; month: string };
  comment_restored: { store: string; month: string };

  // The app
  least_version_set: { platform: Platform };
  least_version_removed: { platform: Platform };
  notice_set: Record<string, never>;
  notice_removed: Record<string, never>;

  // Imports
  stores_imported: { added: SomeStores; changed: SomeStores };
  waits_imported: { stores: number; added: number; replaced: number };
  waits_import_undone: { fileName: string };
  samples_removed: { store: string; from: string; to: string; count: number };

  // The feed. A key's `store` is a code, or null for the whole chain.
  feed_key_created: { name: string; store: string | null };
  feed_key_revoked: { name: string; store: string | null };
  feed_connected: { store: string };
  feed_disconnected: { store: string };

  // Models
  model_added: ModelTagged;
  model_retagged: ModelTagged;
  model_deactivated: ModelTagged;
  model_reactivated: ModelTagged;
}

export type AuditCode = keyof AuditValues;
export type AuditEvent = { [Code in AuditCode]: { code: Code; values: AuditValues[Code] } }[AuditCode];

/** One value that a write changed. Null is no value. */
export const AuditChange = z.object({
  /** Which of several things it belongs to, such as a store's code or a holiday's date. */
  item: z.string().optional(),
  storeId: Id.optional(),
  /** The way to the value in the API's own record, such as `openHours.weekly.mon`. */
  field: z.string(),
  from: z.unknown(),
  to: z.unknown(),
});
export type AuditChange = z.infer<typeof AuditChange>;

/** From `since` up to, but not including, `until`. */
export const AuditFilter = z
  .object({ by: z.union([Email, z.literal('feed')]), storeId: Id, since: GivenInstant, until: GivenInstant })
  .partial();
export type AuditFilter = z.infer<typeof AuditFilter>;

export const AuditQuery = AuditFilter.extend({ before: z.coerce.number().int().min(1).optional() });
export type AuditQuery = z.infer<typeof AuditQuery>;

export const AuditEntry = z.object({
  id: z.int(),
  at: Instant,
  by: z.string(),
  subject: z.enum([
    'store',
    'role',
    'prizes',
    'rules',
    'draw',
    'voucher',
    'import',
    'model',
    'feed',
    'chain',
    'feedback',
  ]),
  /** In English, for programs. */
  summary: z.string(),
  /** Null for an entry that version 1.0.0 stored, which has only its summary. */
  event: (z.object({ code: z.string(), values: z.looseObject({}) }) as z.ZodType as z.ZodType<AuditEvent>).nullable(),
  /** The first 50. With `storeId`, other stores' changes are left out. Entries from before version 1.2.0 have none. */
  changes: z.array(AuditChange),
  changeCount: z.int(),
  imageUrl: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

/** `GET /operator/audit`, newest first. Pass `next` as `before` for the following page. */
export const AuditLog = z.object({ entries: z.array(AuditEntry), next: z.int().nullable() });
export type AuditLog = z.infer<typeof AuditLog>;

/** `GET /operator/audit/people`: every `by` in the log, those who have since lost their role too. */
export const AuditPeople = z.object({ people: z.array(z.string()) });
export type AuditPeople = z.infer<typeof AuditPeople>;
