import { expect, test } from 'vitest';
import type { AuditEvent, AuditValues } from '#domain/api/audit';
import { i18n } from '../../utils/strings/words';
import { describeEvent } from './describeEvent';

const store = { code: '014', name: '渋谷店' };
const edit: AuditValues['store_edited'] = { ...store, fields: ['timeZone', 'openHours'] };
const model = { gender: 'unstated', length: 'long' } as const;
const [email, month, from, to] = ['1@2.3', '2027-01', '2027-01-01', '2027-02-11'];

const EXAMPLES: AuditValues = {
  store_created: store,
  store_edited: edit,
  store_deactivated: edit,
  store_reactivated: edit,
  entry_paused: { stores: { count: 1, codes: ['014'] }, minutes: 30, reason: 'queue' },
  entry_ended: { stores: { count: 9, codes: ['1', '2'] }, reason: null },
  entry_reopened: { stores: { count: 1, codes: ['014'] } },
  chain_changed: {},
  holidays_saved: { count: 3, from, to },
  holiday_removed: { date: from },
  admin_granted: { email },
  staff_granted: { email, storeCodes: ['1', '2'] },
  role_revoked: { email, role: 'staff' },
  prizes_set: { month, prizes: [{ name: '商品券', count: 1200 }] },
  rules_changed: {},
  draw_run: { month, entrants: 5, winners: 2 },
  voucher_redeemed: { code: '1234', month, prize: '商品券' },
  redemption_undone: { code: '1234', month, prize: '商品券', reason: '押し間違い' },
  comment_hidden: { store: '014', month },
  comment_restored: { store: '014', month },
  least_version_set: { platform: 'web' },
  least_version_removed: { platform: 'web' },
  notice_set: {},
  notice_removed: {},
  stores_imported: { added: { count: 9, codes: ['1', '2'] }, changed: { count: 0, codes: [] } },
  waits_imported: { stores: 1, added: 10, replaced: 0 },
  waits_import_undone: { fileName: '履歴' },
  samples_removed: { store: '014', from, to, count: 4 },
  feed_key_created: { name: '本部', store: null },
  feed_key_revoked: { name: '本部', store: '014' },
  feed_connected: { store: '014' },
  feed_disconnected: { store: '014' },
  model_added: model,
  model_retagged: model,
  model_deactivated: model,
  model_reactivated: model,
};

const said = (code: string) => describeEvent({ code, values: EXAMPLES[code as keyof AuditValues] } as AuditEvent);

test('every event has a sentence of its own, with nothing English or unfilled in its Japanese', async () => {
  await i18n.changeLanguage('ja');
  const sentences = Object.keys(EXAMPLES).map(said);
  expect(sentences.filter((sentence) => !sentence || /[a-z{]/i.test(sentence))).toEqual([]);
  expect(new Set(sentences).size).toBe(sentences.length);
  expect(said('prizes_set')).toBe('2027年1月の賞品を設定しました：商品券（1,200名）');
});

test('lists and counts read as English', async () => {
  await i18n.changeLanguage('en');
  expect(said('store_edited')).toBe('Edited store 014 渋谷店 (time zone, opening hours)');
  expect(said('stores_imported')).toBe('Imported stores: 9 stores (1, 2, …) added, 0 stores changed');
  expect(said('from_a_newer_server')).toBeUndefined();
});
