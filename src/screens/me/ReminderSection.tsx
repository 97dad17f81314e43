import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { ReminderSwitch } from '../../components/account/ReminderSwitch';
import { Card } from '../../components/ui';
import { askToNotify } from '../../store/alerts/thunks';
import { useReminder } from '../../store/alerts/useReminder';
import { useAppDispatch } from '../../store/hooks';
import { useWords } from '../../utils/strings';
import type { MeValues } from './formValues';
import { IntervalField } from './IntervalField';
import { LastCutFields } from './LastCutFields';
import { LateAlertsNotice } from './LateAlertsNotice';
import { Section } from './Section';

interface ReminderSectionProps {
  control: Control<MeValues>;
  onToggle(on: boolean): void;
}

export function ReminderSection({ control, onToggle }: ReminderSectionProps): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const reminder = useReminder();
  return (
    <Section title={t('me.reminder.section')} hint={t('me.reminder.lastCutHint')}>
      <IntervalField control={control} />
      <LastCutFields control={control} />
      <Card>
        <ReminderSwitch reminder={reminder} onChange={onToggle} askToNotify={() => dispatch(askToNotify())} />
        {!reminder.isBlocked && <LateAlertsNotice />}
      </Card>
    </Section>
  );
}
