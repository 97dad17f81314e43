import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Button, Notice, PoleStripe, Screen, Text, useToast } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSession, signInRestarted } from '../../store/session/slice';
import { finishSignIn, sendSignInLink } from '../../store/session/thunks';
import { selectTypedEmail, typed } from '../../store/session/typingSlice';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { strings } from '../../utils/strings';
import { EmailForm } from './EmailForm';

const words = strings.me.signIn;

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { account, linkSentTo, link, verifying, problem, expired } = useAppSelector(selectSession);
  const text = useAppSelector(selectTypedEmail) ?? linkSentTo ?? '';
  const setText = (email: string): void => void dispatch(typed({ email }));
  const [sending, setSending] = useState(false);

  const finished = useIsFocused() && !!account;
  const then = route.params?.then;
  useAnnouncement(finished ? words.done : undefined);
  useEffect(() => {
    if (!finished) return;
    if (then === 'Scan') navigation.replace('Scan');
    else if (then === 'Survey') navigation.popTo('Tabs', { screen: 'Survey' });
    else navigation.goBack();
  }, [finished, then, navigation]);

  async function send(email: string): Promise<void> {
    setSending(true);
    const sent = await dispatch(sendSignInLink(email));
    setSending(false);
    if (sent && linkSentTo) toast(words.resent);
  }

  const restart = (): void => void dispatch(signInRestarted());
  const working = verifying || !!account;
  const [title, message] = working
    ? [words.verifying]
    : link
      ? [words.confirmTitle, words.confirm]
      : linkSentTo
        ? [words.sentTitle, words.sent(linkSentTo)]
        : [words.askTitle, words.ask];

  return (
    <Screen title={words.title} onBack={navigation.goBack}>
      <PoleStripe />
      <View aria-live="polite" style={styles.intro}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {message && <Text color="inkSoft">{message}</Text>}
      </View>
      {expired && <Notice tone="warn" message={words.expired} />}
      {problem && <Notice tone="error" message={words.problem[problem]} />}
      {link || working ? (
        <>
          <EmailForm
            text={text}
            onChange={setText}
            action={words.finish}
            busy={working}
            onSubmit={(email) => dispatch(finishSignIn(email))}
          />
          <Button kind="quiet" label={words.newLink} disabled={working} onPress={restart} />
        </>
      ) : linkSentTo ? (
        <>
          <Button icon="email-sync-outline" label={words.resend} busy={sending} onPress={() => send(linkSentTo)} />
          <Button kind="quiet" label={words.change} onPress={restart} />
        </>
      ) : (
        <EmailForm text={text} onChange={setText} action={words.send} busy={sending} onSubmit={send} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { gap: space.sm } });
