import type { AuditChange, AuditCode, AuditEntry, AuditEvent, AuditValues } from '#domain/api/audit';
import type { Database } from './db/database.ts';
import { auditLog } from './db/schema/audit.ts';
import type { Actor } from './writes.ts';
import { counted } from './counted.ts';

const CODES_KEPT = 20;

/** For an event at many stores: how many, and the first few by code. */
export const auditedStores = (stores: { code: string }[]): AuditValues['entry_reopened']['stores'] => ({
  count: stores.length,
  codes: stores.slice(0, CODES_KEPT).map(({ code }) => code),
});

const STORE_FIELDS: Record<string, string> = {
  translations: 'names in other languages',
  lat: 'latitude',
  lon: 'longitude',
  timeZone: 'time zone',
  openHours: 'opening hours',
  active: 'status',
};

const storeEdit =
  (verb: string) =>
  ({ code, name, fields }: AuditValues['store_edited']): string =>
    `${verb} store ${code} ${name} (${fields.map((field) => STORE_FIELDS[field] ?? field).join(', ')})`;

const modelEdit =
  (verb: string) =>
  ({ gender, length }: AuditValues['model_added']): string =>
    `${verb} a cut model (${gender}, ${length})`;

function someStores({ count, codes }: AuditValues['stores_imported']['added'], verb: string): string {
  const named = count === 0 ? '' : ` (${codes.join(', ')}${count > codes.length ? ', …' : ''})`;
  return `${counted(count, 'store')} ${verb}${named}`;
}

const withReason = (summary: string, reason: string | null): string => (reason ? `${summary}: ${reason}` : summary);

type Wording<Code extends AuditCode> = [subject: AuditEntry['subject'], summary: (values: AuditValues[Code]) => string];

const EVENTS: { [Code in AuditCode]: Wording<Code> } = {
  // Stores
  store_created: ['store', ({ code, name }) => `Created store ${code} ${name}`],
  store_edited: ['store', storeEdit('Edited')],
  store_deactivated: ['store', storeEdit('Deactivated')],
  store_reactivated: ['store', storeEdit('Reactivated')],

  // Today's entry
  entry_paused: [
    'store',
    ({ stores, minutes, reason }) => withReason(someStores(stores, `paused entry for ${minutes} minutes`), reason),
  ],
  entry_ended: ['store', ({ stores, reason }) => withReason(someStores(stores, 'ended entry for the day'), reason)],
  entry_reopened: ['store', ({ stores }) => someStores(stores, 'reopened entry')],

  // The chain
  chain_changed: ['chain', () => "Changed the chain's settings"],
  holidays_saved: ['chain', ({ count, from, to }) => `Saved ${counted(count, 'holiday')} from ${from} to ${to}`],
  holiday_removed: ['chain', ({ date }) => `Removed the holiday on ${date}`],

  // Roles
  admin_granted: ['role', ({ email }) => `Made ${email} an admin`],
  staff_granted: ['role', ({ email, storeCodes }) => `Made ${email} staff of ${storeCodes.join(', ')}`],
  role_revoked: ['role', ({ email, role }) => `Revoked the ${role} role of ${email}`],

  // Draws
  prizes_set: [
    'prizes',
    ({ month, prizes }) =>
      `Set the prizes for ${month}: ${prizes.map(({ name, count }) => `${count} × ${name}`).join(', ') || 'none'}`,
  ],
  rules_changed: ['rules', () => 'Changed the draw rules'],
  draw_run: ['draw', (run) => `Ran the draw for ${run.month}: ${run.entrants} entered, ${run.winners} won`],
  voucher_redeemed: ['voucher', ({ code, month, prize }) => `Redeemed ${code} from ${month}: ${prize}`],
  redemption_undone: [
    'voucher',
    ({ code, month, reason }) => `Undid the redemption of ${code} from ${month}: ${reason}`,
  ],

  // Feedback
  comment_hidden: ['feedback', ({ store, month }) => `Hid a comment of ${month} from the staff of store ${store}`],
  comment_restored: ['feedback', ({ store, month }) => `Restored a comment of ${month} at store ${store}`],

  // The app
  least_version_set: ['chain', ({ platform }) => `Set the least version of the ${platform} app`],
  least_version_removed: ['chain', ({ platform }) => `Removed the least version of the ${platform} app`],
  notice_set: ['chain', () => "Set the app's notice"],
  notice_removed: ['chain', () => "Removed the app's notice"],

  // Imports
  stores_imported: [
    'import',
    ({ added, changed }) => `Imported stores: ${someStores(added, 'added')}, ${someStores(changed, 'changed')}`,
  ],
  waits_imported: [
    'import',
    ({ stores, added, replaced }) =>
      `Imported wait history of ${counted(stores, 'store')}: ` +
      `${counted(added, 'sample')} added, ${replaced.toLocaleString('en')} replaced`,
  ],
  waits_import_undone: ['import', ({ fileName }) => `Undid the import of wait history from ${fileName}`],
  samples_removed: [
    'import',
    ({ store, from, to, count }) => `Removed ${counted(count, 'sample')} of store ${store}, from ${from} to ${to}`,
  ],

  // The feed
  feed_key_created: ['feed', ({ name, store }) => `Created the feed key ${name} for ${store ?? 'the whole chain'}`],
  feed_key_revoked: ['feed', ({ name, store }) => `Revoked the feed key ${name} for ${store ?? 'the whole chain'}`],
  feed_connected: ['feed', ({ store }) => `Connected store ${store} to the feed`],
  feed_disconnected: ['feed', ({ store }) => `Disconnected store ${store} from the feed`],

  // Models
  model_added: ['model', modelEdit('Added')],
  model_retagged: ['model', modelEdit('Retagged')],
  model_deactivated: ['model', modelEdit('Deactivated')],
  model_reactivated: ['model', modelEdit('Reactivated')],
};

export interface AuditDetails {
  /** From `changesBetween`. */
  changes?: AuditChange[];
  /** The stores under which Activity lists the entry. */
  storeIds?: string[];
  imageKey?: string;
}

/** Call it inside the change's own transaction, so that neither is stored without the other. */
export async function recordAudit<Code extends AuditCode>(
  tx: Database,
  { by, at }: Pick<Actor, 'by' | 'at'>,
  code: Code,
  values: AuditValues[Code],
  details: AuditDetails = {},
): Promise<void> {
  const [subject, summarise]: Wording<Code> = EVENTS[code];
  const event = { code, values } as AuditEvent;
  await tx.insert(auditLog).values({ by, at, subject, summary: summarise(values), event, ...details });
}
