import { WEEKS_OF_MONTH, type MonthlyDaysOff, type OpenHours } from './openHours.ts';
import { WEEKDAYS } from './vocabulary.ts';

type Usual = Pick<OpenHours, 'weekly' | 'closed'>;

/** Beyond the usual hours, what is left out stays as it is, and null removes it. */
export type HoursChange = Usual & { [Field in Exclude<keyof OpenHours, keyof Usual>]?: OpenHours[Field] | null };

const unlessEmpty = <Value>(entries: [string, Value][]): Record<string, Value> | undefined =>
  entries.length > 0 ? Object.fromEntries(entries) : undefined;

/** All the days off that any of the lists has, each once and in order. */
export function allMonthlyDaysOff(...lists: MonthlyDaysOff[]): MonthlyDaysOff | undefined {
  const byDay = WEEKDAYS.map((day): [string, number[]] => [
    day,
    WEEKS_OF_MONTH.filter((week) => lists.some((list) => list[day]?.includes(week))),
  ]);
  return unlessEmpty(byDay.filter(([, weeks]) => weeks.length > 0));
}

/** The hours after a change, in the one form in which they are stored and compared. */
export function changedHours(change: HoursChange, before?: OpenHours): OpenHours {
  const {
    holiday = before?.holiday,
    keepDaysOff = before?.keepDaysOff,
    dates: givenDates = before?.dates,
    monthlyDaysOff: givenDaysOff = before?.monthlyDaysOff,
    lastEntryMinutes = before?.lastEntryMinutes,
  } = change;
  const dates = unlessEmpty(Object.entries(givenDates ?? {}).sort());
  const monthlyDaysOff = givenDaysOff && allMonthlyDaysOff(givenDaysOff);
  return {
    weekly: change.weekly,
    closed: [...new Set(change.closed)].sort(),
    ...(holiday && { holiday }),
    ...(keepDaysOff && { keepDaysOff }),
    ...(dates && { dates }),
    ...(monthlyDaysOff && { monthlyDaysOff }),
    ...(lastEntryMinutes && { lastEntryMinutes }),
  };
}
