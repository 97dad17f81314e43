import type { ReactElement } from 'react';
import { useWords } from '../../utils/strings';
import { Button, EmptyState } from '../ui';

/** Stands in for a screen that needs an account. */
export function SignInPrompt({ onSignIn }: { onSignIn(): void }): ReactElement {
  const { t } = useWords();
  return (
    <EmptyState picture="lock-outline" title={t('survey.locked.title')} message={t('survey.locked.message')}>
      <Button kind="primary" label={t('me.signIn.title')} onPress={onSignIn} />
    </EmptyState>
  );
}
