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
import { formatDay } from '../../utils/format/visitTimes';
import { strings } from '../../utils/strings';
import { parseInterval, type MeValues } from './formValues';
import { LastCutFields } from './LastCutFields';
import { Section } from './Section';

const words = strings.me.reminder;
const INTERVAL_RANGE = words.intervalRange(LIMITS.cutIntervalDays.min, LIMITS.cutIntervalDays.max);

interface ReminderSectionProps {
  control: Control<MeValues>;
  onToggle(on: boolean): void;
}

export function ReminderSection({ control, onToggle }: ReminderSectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const { reminderOn, lastCutAt } = useAppSelector(selectSettings);
  const planned = useAppSelector(selectPlannedReminder);
  const blocked = useAppSelector(selectAlertsBlocked);
  const now = useServerNow(MINUTE_MS);
  const { field: interval, fieldState } = useController({
    control,
    name: 'interval',
    rules: { validate: (text) => parseInterval(text) !== null || INTERVAL_RANGE },
  });

  const plan = planned ? (planned.firesAt > now ? words.next : words.sent)(formatDay(planned.firesAt)) : undefined;

  // The switch stays on when permission is refused, so the reminder starts by itself once it is given.
  function toggle(on: boolean): void {
    onToggle(on);
    if (on) void dispatch(askToNotify());
  }

  return (
    <Section title={words.section} hint={words.lastCutHint}>
      <LastCutFields control={control} />
      <TextField
        ref={interval.ref}
        label={words.interval}
        hint={INTERVAL_RANGE}
        error={fieldState.error?.message}
        inputMode="numeric"
        value={interval.value}
        onChangeText={interval.onChange}
      />
      <Card>
        <Toggle
          label={words.toggle}
          hint={reminderOn && !lastCutAt ? words.needsLastCut : plan}
          value={reminderOn}
          onChange={toggle}
        />
        {reminderOn && blocked && (
          <NotificationNotice message={words.permissionNeeded} ask={() => dispatch(askToNotify())} />
        )}
      </Card>
    </Section>
  );
}
