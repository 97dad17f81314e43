import { DAY_MS } from '#domain/time';

const REMINDER_HOUR = 10;

export interface CutHabit {
  lastCutAt: string;
  cutIntervalDays: number;
}

export interface PlannedReminder {
  /** The cut that it follows. Null where an earlier release did not keep that. */
  cutAt: number | null;
  firesAt: number;
}

/** What the reminder's switch shows. */
export interface ReminderState {
  isOn: boolean;
  needsLastCut: boolean;
  /** Notifications are not allowed. */
  isBlocked: boolean;
  plan: { at: number; wasGiven: boolean } | null;
}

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

/**
 * On its due day, or at the next 10:00 once that has passed. A cut has one reminder: one that was given stays, whatever
 * becomes of the interval, and also when the cut's date is corrected to another that was overdue by then.
 */
export function planReminder(habit: CutHabit, nowMs: number, given: (PlannedReminder | undefined)[]): PlannedReminder {
  const cutAt = Date.parse(habit.lastCutAt);
  const dueAt = reminderDueAt(habit);
  const today = reminderHourOn(nowMs, 0);
  const nextChance = today > nowMs ? today : reminderHourOn(nowMs, 1);
  const earlier = given.find(
    (reminder) => reminder && reminder.firesAt <= nowMs && (reminder.cutAt === cutAt || reminder.firesAt >= dueAt),
  );
  return earlier ?? { cutAt, firesAt: Math.max(dueAt, nextChance) };
}
