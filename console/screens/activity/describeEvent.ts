import type { AuditEvent, AuditValues } from '#domain/api/audit';
import { prizeIn } from '#domain/draw';
import { nameIn } from '#domain/localized';
import { withReason } from '../../utils/entryWords';
import { formatDate, formatList, formatMonth, textOrder } from '../../utils/format';
import { currentWords, t } from '../../utils/strings';
import { formatPrizes } from './describeChange';

export const describePerson = (by: string): string => (by === 'feed' ? t('desk.feed.title') : by);

function someStores({ count, codes }: AuditValues['stores_imported']['added']): string {
  const stores = t('activity.stores', { count });
  if (count === 0) return stores;
  return t('activity.namedStores', { stores, codes: formatList(count > codes.length ? [...codes, '…'] : codes) });
}

/** What an operator did, as a sentence. Undefined for an event that only a newer server knows. */
export function describeEvent({ code, values }: AuditEvent): string | undefined {
  const { language } = currentWords();
  switch (code) {
    case 'store_created':
      return t(`activity.events.${code}`, values);
    case 'store_edited':
    case 'store_deactivated':
    case 'store_reactivated': {
      const fields = formatList(values.fields.map((field) => t(`activity.storeFields.${field}`)));
      return t(`activity.events.${code}`, { ...values, fields });
    }
    case 'entry_paused':
      return withReason(
        t(`activity.events.${code}`, { stores: someStores(values.stores), minutes: values.minutes }),
        values.reason,
      );
    case 'entry_ended':
      return withReason(t(`activity.events.${code}`, { stores: someStores(values.stores) }), values.reason);
    case 'entry_reopened':
      return t(`activity.events.${code}`, { stores: someStores(values.stores) });
    case 'holidays_saved': {
      const [from, to] = [formatDate(values.from), formatDate(values.to)];
      if (values.count === 1) return t('activity.events.holiday_saved', { date: from });
      return t(`activity.events.${code}`, { count: values.count, from, to });
    }
    case 'holiday_removed':
      return t(`activity.events.${code}`, { date: formatDate(values.date) });
    case 'admin_granted':
      return t(`activity.events.${code}`, values);
    case 'staff_granted':
      return t(`activity.events.${code}`, { ...values, stores: formatList(values.storeCodes.toSorted(textOrder())) });
    case 'role_revoked':
      return t(`activity.events.${values.role}_revoked`, values);
    case 'prizes_set': {
      const prizes = formatPrizes(values.prizes, (prize) => nameIn(prize, language));
      return t(`activity.events.${prizes ? code : 'prizes_cleared'}`, { month: formatMonth(values.month), prizes });
    }
    case 'rules_changed':
    case 'chain_changed':
    case 'notice_set':
    case 'notice_removed':
      return t(`activity.events.${code}`);
    case 'draw_run':
      return t(`activity.events.${code}`, { ...values, month: formatMonth(values.month) });
    case 'voucher_redeemed':
      return t(`activity.events.${code}`, {
        ...values,
        month: formatMonth(values.month),
        prize: prizeIn(values, language),
      });
    case 'redemption_undone':
      return t(`activity.events.${code}`, {
        ...values,
        month: formatMonth(values.month),
        prize: prizeIn(values, language),
      });
    case 'comment_hidden':
    case 'comment_restored':
      return t(`activity.events.${code}`, { ...values, month: formatMonth(values.month) });
    case 'least_version_set':
    case 'least_version_removed':
      return t(`activity.events.${code}`, { platform: t(`appStatus.platforms.${values.platform}`) });
    case 'stores_imported':
      return t(`activity.events.${code}`, { added: someStores(values.added), changed: someStores(values.changed) });
    case 'waits_imported':
      return t(`activity.events.${code}`, { ...values, stores: t('activity.stores', { count: values.stores }) });
    case 'waits_import_undone':
      return t(`activity.events.${code}`, values);
    case 'samples_removed':
      return t(`activity.events.${code}`, { ...values, from: formatDate(values.from), to: formatDate(values.to) });
    case 'feed_key_created':
    case 'feed_key_revoked':
      return t(`activity.events.${code}`, { ...values, store: values.store ?? t('feedKeys.wholeChain') });
    case 'feed_connected':
    case 'feed_disconnected':
      return t(`activity.events.${code}`, values);
    case 'model_added':
    case 'model_retagged':
    case 'model_deactivated':
    case 'model_reactivated':
      return t(`activity.events.${code}`, {
        gender: t(`models.genders.${values.gender}`),
        length: t(`models.lengths.${values.length}`),
      });
    default:
      code satisfies never;
      return undefined;
  }
}
