import { shallowEqual } from 'react-redux';
import { notifications } from '../../utils/device/notifications/notifications';
import { planReminder } from '../../utils/reminder';
import { currentWords } from '../../utils/strings';
import { selectClockOffset } from '../clock/slice';
import { selectOwnerUid } from '../session/slice';
import {
  NO_ACCOUNT,
  reminderGiven,
  reminderPlanned,
  selectGivenReminders,
  selectPlannedReminder,
} from '../settings/remindersSlice';
import { selectSettings } from '../settings/slice';
import type { AppThunk, RootState } from '../types';
import { REMINDER_ID } from './ids';
import { selectAlertsBlocked } from './slice';

const deliveryNow = (state: RootState): number => Date.now() + notifications.alignClock(selectClockOffset(state));

const ownerOf = (state: RootState): string => selectOwnerUid(state) ?? NO_ACCOUNT;

/** A reminder whose time has passed counts as given, unless notifications are off: then it is still owed. */
export function noteGivenReminder(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const reminder = selectPlannedReminder(state);
    if (!reminder || reminder.firesAt > deliveryNow(state) || selectAlertsBlocked(state)) return;
    dispatch(reminderGiven({ uid: ownerOf(state), reminder }));
  };
}

export function setReminder(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isUndelivered = (await notifications.ids()).scheduled.includes(REMINDER_ID);
    if (!isUndelivered) dispatch(noteGivenReminder());

    const state = getState();
    const now = deliveryNow(state);
    const { reminderOn, lastCutAt, cutIntervalDays } = selectSettings(state);
    const habit = reminderOn && lastCutAt ? { lastCutAt, cutIntervalDays } : null;
    const previous = selectPlannedReminder(state);
    const reminded = selectGivenReminders(state);
    const given = [reminded[ownerOf(state)], reminded[NO_ACCOUNT]];
    // An inexact alarm comes late, and must not be put off to the next day for that.
    const late = isUndelivered && previous ? previous : undefined;
    const plan = habit && planReminder(habit, now, [...given, late]);
    const wasGiven = !!plan && given.includes(plan);
    const next = wasGiven || !selectAlertsBlocked(state) ? plan : null;

    // Recorded before any waiting, during which the device could pass to another account.
    const changed = !shallowEqual(next, previous);
    if (changed) dispatch(reminderPlanned(next));
    if (changed || !next) await notifications.cancel([REMINDER_ID]);
    if (!next || wasGiven) return;
    // Also when unchanged: Android drops an app's alarms when it is force-stopped, and the language may be another.
    const { t } = currentWords();
    const [title, body] = [t('me.reminder.title'), t('me.reminder.body')];
    await notifications.schedule({ id: REMINDER_ID, channel: 'reminders', title, body, at: next.firesAt });
  };
}
