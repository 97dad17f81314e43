import type { ComponentType, ReactElement } from 'react';
import { SignInPrompt } from '../../components/survey/SignInPrompt';
import { Loading, Screen } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/session/slice';
import { useWords } from '../../utils/strings';

interface PushedScreenProps {
  navigation: { goBack(): void; navigate(screen: 'SignIn'): void };
}

/** Locks a pushed screen while nobody is signed in, however it was reached. */
export function withAccount<Props extends PushedScreenProps>(
  title: 'survey.scan.title' | 'survey.game.title' | 'survey.stamps.title',
  Unlocked: ComponentType<Props>,
): ComponentType<Props> {
  return function Locked(props: Props): ReactElement {
    const { t } = useWords();
    const account = useAppSelector(selectAccount);
    if (account) return <Unlocked key={account.uid} {...props} />;
    return (
      <Screen title={t(title)} onBack={props.navigation.goBack}>
        {account === null ? <SignInPrompt onSignIn={() => props.navigation.navigate('SignIn')} /> : <Loading />}
      </Screen>
    );
  };
}
