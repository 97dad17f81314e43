export const REMINDER_HOUR = 10;

export interface CutHabit {
  lastCutAt: string;
  cutIntervalDays: number;
}

/** A reminder that was handed to the device, kept so that an overdue one fires only once. */
export interface PlannedReminder extends CutHabit {
  firesAt: number;
}

// This is the one rule that follows the device's own zone. Counting calendar days keeps 10:00 across clock changes.
function reminderHourOn(dayMs: number, daysLater: number): number {
  const day = new Date(dayMs);
  return new Date(day.getFullYear(), day.getMonth(), day.getDate() + daysLater, REMINDER_HOUR).getTime();
}

export function reminderDueAt(habit: CutHabit): number {
  return reminderHourOn(Date.parse(habit.lastCutAt), habit.cutIntervalDays);
}

/** The reminder for a habit: on its due day, or at the next 10:00 once that has passed. One that has fired stays. */
export function planReminder(habit: CutHabit, nowMs: number, previous: PlannedReminder | null): PlannedReminder {
  const { lastCutAt, cutIntervalDays } = habit;
  const sameHabit =
    previous?.cutIntervalDays === cutIntervalDays && Date.parse(previous.lastCutAt) === Date.parse(lastCutAt);
  if (sameHabit && previous.firesAt <= nowMs) return previous;

  const today = reminderHourOn(nowMs, 0);
  const nextChance = today > nowMs ? today : reminderHourOn(nowMs, 1);
  return { lastCutAt, cutIntervalDays, firesAt: Math.max(reminderDueAt(habit), nextChance) };
}
