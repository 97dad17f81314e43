import compact from 'lodash/compact';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import type { AuditChange } from '#domain/api/audit';
import type { Prize } from '#domain/api/draws';
import { LANGUAGES } from '#domain/languages';
import { everyName } from '#domain/localized';
import type { HoursRange } from '#domain/openHours';
import { WEEKDAYS, type Gender, type HairLength, type Role } from '#domain/vocabulary';
import { formatDate, formatLanguage, formatList, formatMoment } from '../../utils/format';
import { t } from '../../utils/strings';
import type { activity } from '../../utils/strings/en/activity';

type Field = keyof typeof activity.fields;

const DATE = /^\d{4}-\d\d-\d\d$/;
const MOST_SHARED_ITEMS = 4;

const hours = (ranges: HoursRange[]): string =>
  formatList(ranges.map(([opens, closes]) => t('activity.values.range', { opens, closes }))) ||
  t('activity.values.closed');

export const formatPrizes = (prizes: Prize[], nameOf: (prize: Prize) => string): string =>
  formatList(prizes.map((prize) => t('activity.prize', { name: nameOf(prize), number: prize.count })));

/** How each field's values are written, where that is not as they are stored. */
const WRITERS: Record<Field, ((value: never) => string) | null> = {
  code: null,
  name: null,
  address: null,
  lat: null,
  lon: null,
  timeZone: null,
  seats: null,
  active: (active: boolean) => t(`stores.statuses.${active ? 'active' : 'inactive'}`),
  weekly: hours,
  holiday: hours,
  dates: hours,
  closed: (dates: string[]) => formatList(dates.map(formatDate)),
  keepDaysOff: (keeps: boolean) => t(`activity.values.${keeps ? 'yes' : 'no'}`),
  monthlyDaysOff: (weeks: number[]) =>
    formatList(weeks.map((week) => (week > 0 ? t('activity.values.week', { week }) : t('activity.values.lastWeek')))),
  lastEntryMinutes: null,
  supportContact: null,
  stylistLanguage: formatLanguage,
  minutesPerCut: null,
  privacy: null,
  terms: null,
  role: (role: Role) => t(`common.roles.${role}`),
  storeCodes: formatList,
  prizes: (prizes: Prize[]) => formatPrizes(prizes, everyName),
  sponsor: null,
  selectionMethod: null,
  entryDeadline: null,
  awardDate: null,
  redeemedBy: null,
  redeemedAt: formatMoment,
  least: null,
  storeUrl: null,
  text: null,
  startsAt: formatMoment,
  endsAt: formatMoment,
  gender: (gender: Gender) => t(`models.genders.${gender}`),
  length: (length: HairLength) => t(`models.lengths.${length}`),
};

const isField = (part: string): part is Field => Object.hasOwn(WRITERS, part);

/** A part of a field's path that says which one: a language, a weekday or a date. */
function qualifierOf(part: string): string | undefined {
  const weekday = WEEKDAYS.find((day) => day === part);
  if (weekday) return t(`stores.fields.${weekday}`);
  if (LANGUAGES.some((language) => language === part)) return formatLanguage(part);
  return DATE.test(part) ? formatDate(part) : undefined;
}

/** Of a long text, only the paragraphs that differ. */
function withoutSharedLines(from: string, to: string): [string, string] {
  const [before, after] = [from.split('\n'), to.split('\n')];
  const [gone, added] = [difference(before, after).join('\n').trim(), difference(after, before).join('\n').trim()];
  return from && to && (gone || added) ? [gone, added] : [from, to];
}

/** Of two long lists, only the items that differ, with the number of the rest. */
function withoutSharedItems(from: unknown, to: unknown, write: (value: unknown) => string): [string, string] {
  const shared = Array.isArray(from) && Array.isArray(to) ? intersection(from, to) : [];
  if (shared.length <= MOST_SHARED_ITEMS) return [write(from), write(to)];
  const rest = t('activity.values.unchanged', { count: shared.length });
  const own = (list: unknown): string => formatList(compact([write(difference(list as unknown[], shared)), rest]));
  return [own(from), own(to)];
}

/** A change in words. An empty text is no value. A field that only a newer server knows is shown as it is stored. */
export function describeChange({ item, field: path, from, to }: AuditChange): Record<'label' | 'from' | 'to', string> {
  const parts = path.split('.');
  const field = parts.findLast(isField);
  const which = formatList(parts.flatMap((part) => qualifierOf(part) ?? []));
  const name = field ? t(`activity.fields.${field}`) : path;
  const label = field && which ? t('activity.qualified', { name, which }) : name;

  const write = (value: unknown): string => {
    if (value === null) return '';
    const writer = field && WRITERS[field];
    if (writer) return writer(value as never);
    return typeof value === 'string' ? value : JSON.stringify(value);
  };
  const [before, after] = withoutSharedLines(...withoutSharedItems(from, to, write));
  return {
    label: item ? t('activity.ofItem', { item: qualifierOf(item) ?? item, label }) : label,
    from: before,
    to: after,
  };
}
