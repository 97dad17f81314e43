import type { ComponentType, ReactElement } from 'react';
import { SignInPrompt } from '../../components/survey/SignInPrompt';
import { Loading, Screen } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/session/slice';

interface PushedScreenProps {
  navigation: { goBack(): void; navigate(screen: 'SignIn'): void };
}

/** Locks a pushed screen while nobody is signed in, however it was reached. */
export function withAccount<Props extends PushedScreenProps>(
  title: string,
  Unlocked: ComponentType<Props>,
): ComponentType<Props> {
  return function Locked(props: Props): ReactElement {
    const account = useAppSelector(selectAccount);
    if (account) return <Unlocked key={account.uid} {...props} />;
    return (
      <Screen title={title} onBack={props.navigation.goBack}>
        {account === null ? <SignInPrompt onSignIn={() => props.navigation.navigate('SignIn')} /> : <Loading />}
      </Screen>
    );
  };
}
