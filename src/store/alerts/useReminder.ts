import { MINUTE_MS } from '#domain/time';
import type { ReminderState } from '../../utils/reminder';
import { useServerNow } from '../clock/serverNow';
import { useAppSelector } from '../hooks';
import { selectPlannedReminder } from '../settings/remindersSlice';
import { selectSettings } from '../settings/slice';
import { selectAlertsBlocked } from './slice';

export function useReminder(): ReminderState {
  const { reminderOn, lastCutAt } = useAppSelector(selectSettings);
  const planned = useAppSelector(selectPlannedReminder);
  const now = useServerNow(MINUTE_MS);
  return {
    isOn: reminderOn,
    needsLastCut: reminderOn && !lastCutAt,
    isBlocked: useAppSelector(selectAlertsBlocked),
    plan: planned && { at: planned.firesAt, wasGiven: planned.firesAt <= now },
  };
}
