import type { StoreField } from '#domain/importFields';
import { plain } from '../../../tables/cells.ts';
import { attempt } from '../../../tables/errors.ts';
import { parseDays, parseDaysOff } from './days.ts';
import type { Day } from './forms.ts';
import { parseWeekHours } from './week.ts';

const HOURS = /(?:opening|business|open) ?(?:hours|times)|hours|営業時間|営業|時間/;
const OPENS = /\b(?:open(?:s|ing)?|start|from)\b(?! ?hours| ?times)(?: time| at)?|(?:営業)?(?:開店|開始)(?:時間|時刻)?/;
const CLOSES = /\b(?:clos(?:es?|ing)|end|until|to$)\b(?: time| at)?|(?:営業)?(?:閉店|終了)(?:時間|時刻)?/;
/** 営業日 and 開店日 end in "day" and not in "Sunday", and PH is a telephone number. */
const NOT_A_DAY = /[業店始了][日月]$|^ph$/i;
/** Every cell of a file's first rows is tried as a header, and a refusal is slow. */
const MAY_NAME_DAYS =
  /^[\s\p{P}]*([平休毎全週日月火水木金土祝祭]|mo|tu|we|th|fr|sa|su|daily|every|public|bank|national|holiday)\D{0,40}$/u;

/** The value of `parse`, if the text is of that kind. */
const ifReadable = <Value>(parse: () => Value): Value | undefined => attempt(parse, () => {});

/** A header such as 営業時間（土日祝）, "Mon-Fri" or "MON_open", as its days and what it holds of them. */
function partsOfHeader(header: string): { days: string; holds: '' | 'Opens' | 'Closes' } {
  const text = plain(header)
    .replace(/(?<=[a-z])(?=[A-Z])|_/g, ' ')
    .toLowerCase();
  const holds = OPENS.test(text) ? 'Opens' : CLOSES.test(text) ? 'Closes' : '';
  const days = text.replace({ Opens: OPENS, Closes: CLOSES, '': HOURS }[holds], ' ').replace(/の|^[\s-]+|[\s-]+$/g, '');
  return { days, holds };
}

/** The fields of each column whose header names the days that it is for. */
export function fieldsOfDayColumns(headers: string[]): StoreField[][] {
  const parts = headers.map(partsOfHeader);
  const daysOf = (days: string, named?: Day[]): Day[] =>
    (MAY_NAME_DAYS.test(days) && ifReadable(() => parseDays(days, named))) || [];
  const named = parts.flatMap(({ days }) => (days.includes('休日') ? [] : daysOf(days)));
  return parts.map(({ days, holds }, at) => {
    const header = plain(headers[at]!);
    // With no other days beside it, 休日 heads the days off.
    if (NOT_A_DAY.test(header) || (header === '休日' && named.length === 0)) return [];
    return [...new Set(daysOf(days, named))].map((day) => `${day}${holds}` as const);
  });
}

const CLOCK_TIME =
  /(?<![\d:])\d\d?(:[0-5]\d(?!\d)|時(?!間)|([.:]\d\d)? ?[ap]\.?m\b|h\d\d\b)|24 ?(時間|h\b|hours)|24\/7|[一二三四五六七八九十]時半?(から|[-~〜])/i;
/** When something happened, such as the row's last change. Spreadsheets put a bare time on a day around 1900. */
const TIMESTAMP =
  /^(?!1899|190[04]|1970)(\d{4}[-/.年]\d\d?[-/.月]\d\d?日?|\d\d?[-/.]\d\d?[-/.]\d{2,4})[T ]+[\d:.]+ ?([ap]m|Z|[a-z]{3}|(\+|-0)[\d:]+)?$/i;
/** "03-1234" would read as hours too, but is a telephone number. */
const BARE_PERIOD = /(?<![\d-])(\d\d?(\.\d\d)? ?([-~〜]|to) ?\d\d?(\.\d\d)?|\d{3,4} ?[-~〜] ?[12]\d[03]0)(?![\d-])/;
/** As 730 is 07:30, 9.5 is 09:30, and 0.375 is a spreadsheet's 09:00. */
const TIME_AS_NUMBER = /^([012]?\d([0-5]\d)?|[012]?\d\.\d+)$/;
const DAY_OFF = /[曜祝]日?[ はがも]?(定休|お?休)|定休日?[ :は]*[毎第日月火水木金土]|第\d[日月火水木金土]曜/;

const HEADER_OF_TIMES =
  /open(?!ed)|clos(e(?!d)|ing)|start|(?<![a-z])end|hours|break|lunch|開店|閉店|開始|終了|休憩|時刻|営業時間|オープン|クローズ/i;
const HEADER_OF_DATES = /year|date|since|[年日]$/i;
const HEADER_OF_DAYS_OFF = /closed|(?<![a-z])off(?![a-z])|holiday|休/i;
const HEADER_OF_DAYS_OPEN = /^(曜日|days?( of (the )?week)?)$|営業|\bopen/i;
/** Over a tick or a 1, as in 月曜定休. */
const HEADER_OF_ONE_DAY_OFF = /[曜祝]日? ?(定休|休)|closed (on )?(mon|tues|wednes|thurs|fri|satur|sun)day/i;
const SAYS_CLOSED = /closed|\boff\b|休/i;
const DAY_OF_YEAR = /\d[/月]\d|\b20\d\d[-.]\d\d?[-.]\d/;

/** Whether a cell that nothing reads says when the store is open. */
export function holdsHours(header: string, cell: string): boolean {
  const text = plain(cell.slice(0, 500));
  if (text === '' || TIMESTAMP.test(text)) return false;
  if (CLOCK_TIME.test(text) || DAY_OFF.test(text)) return true;
  const words = header.replace(/(?<=[a-z])(?=[A-Z])/g, ' ');
  if (HEADER_OF_ONE_DAY_OFF.test(words)) return true;
  if (HEADER_OF_DAYS_OPEN.test(words) && ifReadable(() => parseDays(text))) return true;
  const isOfDaysOff = HEADER_OF_DAYS_OFF.test(words) || SAYS_CLOSED.test(text);
  if (isOfDaysOff && DAY_OF_YEAR.test(text)) return true;
  const daysOff = isOfDaysOff ? ifReadable(() => parseDaysOff(text)) : undefined;
  if (daysOff?.days.length || daysOff?.monthly) return true;
  const isOfTimes = HEADER_OF_TIMES.test(words) && !HEADER_OF_DATES.test(words);
  if (TIME_AS_NUMBER.test(text)) return isOfTimes;
  return BARE_PERIOD.test(text) && (isOfTimes || ifReadable(() => parseWeekHours(text)) !== undefined);
}
