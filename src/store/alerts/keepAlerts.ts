import { shallowEqual } from 'react-redux';
import { planReminder } from '#domain/reminder';
import { ticketStateAt } from '#domain/ticketState';
import { watchForeground } from '../../utils/device/foreground';
import { notifications } from '../../utils/device/notifications/notifications';
import { describeTicket } from '../../utils/format/ticket';
import { oneAtATime } from '../../utils/oneAtATime';
import { crashReporter } from '../../utils/services/crashReporter';
import { strings } from '../../utils/strings';
import { serverNow } from '../clock/serverNow';
import { selectClockOffset } from '../clock/slice';
import { reminderPlanned, selectPlannedReminder, selectSettings } from '../settings/slice';
import type { AppThunk, BackgroundTask, RootState } from '../types';
import { selectTicketsCopy } from '../visits/slice';
import { REMINDER_ID, surveyAlertId, ticketIdOf } from './ids';
import { permissionFound, selectAlertPermission, selectAlertsBlocked } from './slice';

function setSurveyAlerts(clockLeadMs: number): AppThunk<Promise<void>> {
  return async (_dispatch, getState) => {
    const { scheduled, showing } = await notifications.ids();
    const state = getState();
    const now = serverNow(state);
    const active = (selectTicketsCopy(state)?.data ?? []).filter((ticket) =>
      ['waiting', 'open'].includes(ticketStateAt(ticket, now)),
    );
    const wanted = active.map(({ id }) => surveyAlertId(id));
    await notifications.cancel([...scheduled, ...showing].filter((id) => ticketIdOf(id) && !wanted.includes(id)));
    if (selectAlertsBlocked(state)) return;

    const words = strings.survey.alert;
    for (const ticket of active) {
      const id = surveyAlertId(ticket.id);
      // An open survey's alert has fired, unless it is still scheduled because a clock was changed.
      if (ticketStateAt(ticket, now) === 'open' && !scheduled.includes(id)) continue;
      await notifications.schedule({
        id,
        channel: { id: 'surveys', name: words.channel },
        title: words.title,
        body: words.body(describeTicket(ticket)),
        at: Date.parse(ticket.opensAt) - selectClockOffset(state) + clockLeadMs,
      });
    }
  };
}

function setReminder(clockLeadMs: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const now = Date.now() + clockLeadMs;
    const { reminderOn, lastCutAt, cutIntervalDays } = selectSettings(getState());
    const previous = selectPlannedReminder(getState());
    const plan = reminderOn && lastCutAt ? planReminder({ lastCutAt, cutIntervalDays }, now, previous) : null;
    if (plan && plan.firesAt <= now) return;

    // A reminder that could not be shown is not recorded, so that it is still owed once permission is given.
    const next = selectAlertsBlocked(getState()) ? null : plan;
    const changed = !shallowEqual(next, previous);
    if (changed || !next) await notifications.cancel([REMINDER_ID]);
    if (next) {
      // Also when unchanged: Android drops an app's alarms when it is force-stopped.
      const { channel, title, body } = strings.me.reminder;
      const at = next.firesAt;
      await notifications.schedule({ id: REMINDER_ID, channel: { id: 'reminders', name: channel }, title, body, at });
    }
    if (changed) dispatch(reminderPlanned(next));
  };
}

const INPUTS: ((state: RootState) => unknown)[] = [
  selectTicketsCopy,
  selectSettings,
  selectClockOffset,
  selectAlertPermission,
];

/** Makes the device's notifications match the tickets and the settings, whenever either or a clock changes. */
export const keepAlerts: BackgroundTask = ({ dispatch, getState, listen }) => {
  const update = oneAtATime(async () => {
    dispatch(permissionFound(await notifications.permission()));
    const clockLeadMs = notifications.alignClock(selectClockOffset(getState()));
    await Promise.all([dispatch(setSurveyAlerts(clockLeadMs)), dispatch(setReminder(clockLeadMs))]);
  }, crashReporter.report);

  update();
  listen({ predicate: (_action, now, before) => INPUTS.some((input) => input(now) !== input(before)), effect: update });
  return watchForeground((inFront) => inFront && update());
};
