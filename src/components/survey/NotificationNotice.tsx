import type { ReactElement } from 'react';
import { useWords } from '../../utils/strings';
import { Notice, useOpenSettings } from '../ui';

/** Says that notifications are off. Its button prompts, and goes to Settings where the system no longer will. */
export function NotificationNotice({ message, ask }: { message: string; ask(): Promise<boolean> }): ReactElement {
  const { t } = useWords();
  const openSettings = useOpenSettings();
  const allow = async (): Promise<void> => {
    if (!(await ask())) await openSettings();
  };
  return (
    <Notice
      tone="warn"
      icon="bell-off-outline"
      message={message}
      action={{ label: t('me.reminder.allow'), onPress: allow }}
    />
  );
}
