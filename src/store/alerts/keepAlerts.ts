import { ticketStateAt } from '#domain/ticketState';
import { watchForeground } from '../../utils/device/foreground';
import { notifications } from '../../utils/device/notifications/notifications';
import { describeTicket } from '../../utils/format/ticket';
import { oneAtATime } from '../../utils/oneAtATime';
import { crashReporter } from '../../utils/services/crashReporter';
import { currentWords } from '../../utils/strings';
import { serverNow } from '../clock/serverNow';
import { selectClockOffset } from '../clock/slice';
import { languageApplied } from '../language/followLanguage';
import { selectSettings } from '../settings/slice';
import type { AppThunk, BackgroundTask, RootState } from '../types';
import { selectTickets } from '../visits/selectTickets';
import { surveyAlertId, ticketIdOf } from './ids';
import { setReminder } from './setReminder';
import { permissionFound, selectAlertPermission, selectAlertsBlocked } from './slice';

function setSurveyAlerts(clockLeadMs: number): AppThunk<Promise<void>> {
  return async (_dispatch, getState) => {
    const { scheduled, showing } = await notifications.ids();
    const state = getState();
    const now = serverNow(state);
    const active = selectTickets(state).filter((ticket) => ['waiting', 'open'].includes(ticketStateAt(ticket, now)));
    const wanted = active.map(({ id }) => surveyAlertId(id));
    await notifications.cancel([...scheduled, ...showing].filter((id) => ticketIdOf(id) && !wanted.includes(id)));
    if (selectAlertsBlocked(state)) return;

    const words = currentWords();
    for (const ticket of active) {
      const id = surveyAlertId(ticket.id);
      // An open survey's alert has fired, unless it is still scheduled because a clock was changed.
      if (ticketStateAt(ticket, now) === 'open' && !scheduled.includes(id)) continue;
      await notifications.schedule({
        id,
        channel: 'surveys',
        title: words.t('survey.alert.title'),
        body: words.t('survey.alert.body', { ticket: describeTicket(ticket, words) }),
        at: Date.parse(ticket.opensAt) - selectClockOffset(state) + clockLeadMs,
      });
    }
  };
}

const INPUTS: ((state: RootState) => unknown)[] = [
  selectTickets,
  selectSettings,
  selectClockOffset,
  selectAlertPermission,
];

/** Makes the device's notifications match the tickets and the settings, whenever they, a clock or the language change. */
export const keepAlerts: BackgroundTask = ({ dispatch, getState, listen }) => {
  const update = oneAtATime(async () => {
    const { t } = currentWords();
    await notifications.nameChannels({ surveys: t('survey.alert.channel'), reminders: t('me.reminder.channel') });
    dispatch(permissionFound(await notifications.permission()));
    const clockLeadMs = notifications.alignClock(selectClockOffset(getState()));
    await Promise.all([dispatch(setSurveyAlerts(clockLeadMs)), dispatch(setReminder())]);
  }, crashReporter.report);

  update();
  listen({ predicate: (_action, now, before) => INPUTS.some((input) => input(now) !== input(before)), effect: update });
  listen({ actionCreator: languageApplied, effect: update });
  return watchForeground((inFront) => inFront && update());
};
