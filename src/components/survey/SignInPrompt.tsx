import type { ReactElement } from 'react';
import { strings } from '../../utils/strings';
import { Button, EmptyState } from '../ui';

/** Stands in for a screen that needs an account. */
export function SignInPrompt({ onSignIn }: { onSignIn(): void }): ReactElement {
  return (
    <EmptyState picture="lock-outline" {...strings.survey.locked}>
      <Button kind="primary" label={strings.me.signIn.title} onPress={onSignIn} />
    </EmptyState>
  );
}
