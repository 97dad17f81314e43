import { useEffect, useState, type ReactElement } from 'react';
import { Notice } from '../../components/ui';
import { notifications } from '../../utils/device/notifications/notifications';
import { useOnForeground } from '../../utils/hooks/useOnForeground';
import { useWords } from '../../utils/strings';

/** Offers Android's "Alarms and reminders" setting, without which alerts come late. It is off by default from 14 on. */
export function LateAlertsNotice(): ReactElement | null {
  const { t } = useWords();
  const [arePunctual, setArePunctual] = useState(true);
  useEffect(() => void notifications.arePunctual().then(setArePunctual), []);
  useOnForeground(() => void notifications.arePunctual().then(setArePunctual));
  if (arePunctual) return null;
  return (
    <Notice
      icon="clock-alert-outline"
      message={t('me.reminder.mayBeLate')}
      action={{ label: t('common.settings.link'), onPress: notifications.openAlarmSettings }}
    />
  );
}
