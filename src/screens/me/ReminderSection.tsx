import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { LIMITS } from '#domain/limits';
import { MINUTE_MS } from '#domain/time';
import { NotificationNotice } from '../../components/survey/NotificationNotice';
import { Card, TextField, Toggle } from '../../components/ui';
import { selectAlertsBlocked } from '../../store/alerts/slice';
import { askToNotify } from '../../store/alerts/thunks';
import { useServerNow } from '../../store/clock/serverNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlannedReminder, selectSettings } from '../../store/settings/slice';
import { useWords } from '../../utils/strings';
import { parseInterval, type MeValues } from './formValues';
import { LastCutFields } from './LastCutFields';
import { LateAlertsNotice } from './LateAlertsNotice';
import { Section } from './Section';

interface ReminderSectionProps {
  control: Control<MeValues>;
  onToggle(on: boolean): void;
}

export function ReminderSection({ control, onToggle }: ReminderSectionProps): ReactElement {
  const { t, format } = useWords();
  const dispatch = useAppDispatch();
  const { reminderOn, lastCutAt } = useAppSelector(selectSettings);
  const planned = useAppSelector(selectPlannedReminder);
  const blocked = useAppSelector(selectAlertsBlocked);
  const now = useServerNow(MINUTE_MS);
  const { field: interval, fieldState } = useController({
    control,
    name: 'interval',
    rules: { validate: (text) => parseInterval(text) !== null },
  });

  const range = t('me.reminder.intervalRange', LIMITS.cutIntervalDays);
  const plan = planned
    ? t(planned.firesAt > now ? 'me.reminder.next' : 'me.reminder.sent', { day: format.day(planned.firesAt) })
    : undefined;

  // The switch stays on when permission is refused, so the reminder starts by itself once it is given.
  function toggle(on: boolean): void {
    onToggle(on);
    if (on) void dispatch(askToNotify());
  }

  return (
    <Section title={t('me.reminder.section')} hint={t('me.reminder.lastCutHint')}>
      <LastCutFields control={control} />
      <TextField
        ref={interval.ref}
        label={t('me.reminder.interval')}
        hint={range}
        error={fieldState.error && range}
        inputMode="numeric"
        value={interval.value}
        onChangeText={interval.onChange}
      />
      <Card>
        <Toggle
          label={t('me.reminder.toggle')}
          hint={reminderOn && !lastCutAt ? t('me.reminder.needsLastCut') : plan}
          value={reminderOn}
          onChange={toggle}
        />
        {reminderOn && blocked && (
          <NotificationNotice message={t('me.reminder.permissionNeeded')} ask={() => dispatch(askToNotify())} />
        )}
        {!blocked && <LateAlertsNotice />}
      </Card>
    </Section>
  );
}
