import { problem } from '#domain/api/importProblems';
import { allMonthlyDaysOff } from '#domain/changedHours';
import { formatMonthlyDay } from '#domain/importFields';
import { monthlyDaysIn, type MonthlyDaysOff } from '#domain/openHours';
import { WEEKDAYS } from '#domain/vocabulary';
import { saysNone } from '../../../tables/cells.ts';
import { CellError } from '../../../tables/errors.ts';
import {
  daysNamedIn,
  daysOf,
  isEveryWeek,
  isRestDays,
  monthlyDaysOf,
  tokensOf,
  type Day,
  type Misfit,
  type Token,
} from './forms.ts';

export interface DaysOff {
  days: Day[];
  monthly?: MonthlyDaysOff;
  /** As in 月曜（祝日は営業）. */
  opensOnHolidays: boolean;
}

const notWeekdays =
  (cell: string): Misfit =>
  (part) =>
    new CellError(problem('not_weekdays', { cell, part }));

/** In 第3月・火曜 and 月・火曜（第3）, the week may belong to both days or to one. */
function sharesWeeks(first: Token, second: Token): boolean {
  if (/[;\n]/.test(second.after)) return false;
  const hasWeeksLast = ({ text }: Token): boolean => /[)\]]$/.test(text);
  if (second.kind === 'monthly') return second.text.endsWith(')') && first.kind === 'days' && !isEveryWeek(first);
  const isWeekday = second.kind === 'days' && !isEveryWeek(second) && daysOf(second)[0] !== 'holiday';
  return isWeekday && first.kind === 'monthly' && !hasWeeksLast(first);
}

/** From the tokens of one list of days off, in a cell of its own or among the hours. */
export function daysOffIn(tokens: Token[], cell: string): DaysOff {
  if (tokens.some((token, at) => at > 0 && sharesWeeks(tokens[at - 1]!, token))) {
    throw new CellError(problem('weekly_or_monthly', { cell }));
  }
  const named = daysNamedIn(tokens);
  const restDays = tokens.find(isRestDays);
  if (restDays && !named.includes('sun')) throw notWeekdays(cell)(restDays.text);
  const remark = tokens.findIndex(({ kind }) => kind === 'openOnHolidays');
  const monthly = tokens.filter(({ kind }) => kind === 'monthly');
  // A monthly day off comes before holiday hours.
  if (monthly[0] && tokens.indexOf(monthly[0]) < remark) throw new CellError(problem('moving_day_off', { cell }));
  return {
    days: restDays ? [...named, 'holiday'] : named,
    monthly: allMonthlyDaysOff(...monthly.map(monthlyDaysOf)),
    opensOnHolidays: remark >= 0,
  };
}

/** "Mon, 2nd Tue", 毎週月曜・第2第3火曜, 火曜定休 or 年中無休. */
export function parseDaysOff(cell: string): DaysOff {
  const misfit = notWeekdays(cell);
  const tokens = saysNone(cell) ? [] : tokensOf(cell, misfit);
  const namesDays = tokens.some(({ kind }) => kind === 'days' || kind === 'monthly');
  const allowed = namesDays ? /days|monthly|closed|openOnHolidays/ : /noDaysOff/;
  const stray = tokens.find(({ kind }) => !allowed.test(kind));
  if (stray) throw misfit(stray.text);
  return daysOffIn(tokens, cell);
}

export function parseMonthlyDaysOff(cell: string): MonthlyDaysOff | null {
  const { days, monthly = null } = parseDaysOff(cell);
  if (days.length > 0) throw new CellError(problem('not_monthly', { cell }));
  return monthly;
}

export const formatMonthlyDaysOff = (daysOff: MonthlyDaysOff): string =>
  monthlyDaysIn(daysOff).map(formatMonthlyDay).join(', ');

/** "Mon-Fri, Sun" or 月火水. `namedElsewhere` settles what 休日 takes in. */
export function parseDays(cell: string, namedElsewhere: Day[] = []): Day[] {
  const tokens = tokensOf(cell, notWeekdays(cell));
  if (tokens.every(({ kind }) => kind === 'noDaysOff')) return [...WEEKDAYS];
  const stray = tokens.find(({ kind }) => kind !== 'days');
  if (stray) throw notWeekdays(cell)(stray.text);
  const named = [...daysNamedIn(tokens), ...namedElsewhere];
  return tokens.flatMap((token) => daysOf(token, named));
}
