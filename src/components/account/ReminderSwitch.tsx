import type { ReactElement } from 'react';
import type { ReminderState } from '../../utils/reminder';
import { useWords } from '../../utils/strings';
import { NotificationNotice } from '../survey/NotificationNotice';
import { Toggle } from '../ui';

interface ReminderSwitchProps {
  reminder: ReminderState;
  onChange(isOn: boolean): void;
  askToNotify(): Promise<boolean>;
}

export function ReminderSwitch({ reminder, onChange, askToNotify }: ReminderSwitchProps): ReactElement {
  const { t, format } = useWords();
  const { isOn, needsLastCut, isBlocked, plan } = reminder;
  const when = plan && t(plan.wasGiven ? 'me.reminder.sent' : 'me.reminder.next', { day: format.day(plan.at) });

  // The switch stays on when permission is refused, so the reminder starts by itself once it is given.
  function toggle(on: boolean): void {
    onChange(on);
    if (on) void askToNotify();
  }

  return (
    <>
      <Toggle
        label={t('me.reminder.toggle')}
        hint={needsLastCut ? t('me.reminder.needsLastCut') : (when ?? undefined)}
        value={isOn}
        onChange={toggle}
      />
      {isOn && isBlocked && <NotificationNotice message={t('me.reminder.permissionNeeded')} ask={askToNotify} />}
    </>
  );
}
