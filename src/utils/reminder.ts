import { DAY_MS } from '#domain/time';

const REMINDER_HOUR = 10;

export interface CutHabit {
  lastCutAt: string;
  cutIntervalDays: number;
}

export interface PlannedReminder {
  cycle: number;
  firesAt: number;
}

/** Names the wait from one cut to the next, in any zone. Each has one reminder. */
export const cycleOf = ({ lastCutAt, cutIntervalDays }: CutHabit): number =>
  Date.parse(lastCutAt) + cutIntervalDays * DAY_MS;

// This is the one rule that follows the device's own zone. Counting calendar days keeps 10:00 across clock changes.
function reminderHourOn(dayMs: number, daysLater: number): number {
  const day = new Date(dayMs);
  return new Date(day.getFullYear(), day.getMonth(), day.getDate() + daysLater, REMINDER_HOUR).getTime();
}

export function reminderDueAt(habit: CutHabit): number {
  return reminderHourOn(Date.parse(habit.lastCutAt), habit.cutIntervalDays);
}

/** In calendar days, and negative once the day has passed. */
export function daysToNextCut(habit: CutHabit, nowMs: number): number {
  return Math.round((reminderDueAt(habit) - reminderHourOn(nowMs, 0)) / DAY_MS);
}

/** On its due day, or at the next 10:00 once that has passed. A reminder that was already given for the cycle stays. */
export function planReminder(habit: CutHabit, nowMs: number, given: (PlannedReminder | undefined)[]): PlannedReminder {
  const cycle = cycleOf(habit);
  const today = reminderHourOn(nowMs, 0);
  const nextChance = today > nowMs ? today : reminderHourOn(nowMs, 1);
  const earlier = given.find((reminder) => reminder?.cycle === cycle && reminder.firesAt <= nowMs);
  return earlier ?? { cycle, firesAt: Math.max(reminderDueAt(habit), nextChance) };
}
