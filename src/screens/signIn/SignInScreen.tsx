import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageLinks } from '../../components/account/PageLinks';
import { space } from '../../components/theme';
import { Button, Notice, PoleStripe, Screen, Text, useToast } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { selectChain } from '../../store/chain/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  problemOutdated,
  selectSignIn,
  signInLeft,
  signInRestarted,
  type SignInState,
} from '../../store/session/signInSlice';
import { finishSignIn, sendSignInLink } from '../../store/session/signInThunks';
import { selectAccount } from '../../store/session/slice';
import { selectTypedEmail, typed } from '../../store/session/typingSlice';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useWords } from '../../utils/strings';
import { EmailForm } from './EmailForm';

type Step = 'ask' | 'sent' | 'confirm' | 'switch' | 'done';

function stepOf(isSignedIn: boolean, { link, linkSentTo, problem }: SignInState): Step {
  if (isSignedIn) return link || problem ? 'switch' : 'done';
  if (link) return 'confirm';
  return linkSentTo && problem !== 'badLink' ? 'sent' : 'ask';
}

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const account = useAppSelector(selectAccount);
  const signIn = useAppSelector(selectSignIn);
  const { linkSentTo, link, verifying, problem, expired } = signIn;
  const chainName = useAppSelector(selectChain)?.name;
  const step = stepOf(!!account, signIn);
  const purpose = route.params?.then === 'DeleteAccount' ? 'deletion' : 'signIn';
  const wording = step === 'ask' && purpose === 'deletion' ? 'prove' : step;
  const text = useAppSelector(selectTypedEmail) ?? linkSentTo ?? '';
  const [sending, setSending] = useState(false);

  const [hasLeft, setLeft] = useState(false);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        setLeft(true);
        dispatch(signInLeft());
      }),
    [navigation, dispatch],
  );

  const finished = useIsFocused() && step === 'done' && !hasLeft;
  const then = route.params?.then;
  useAnnouncement(finished ? t('me.signIn.done') : undefined);
  useEffect(() => {
    if (!finished) return;
    if (then === 'Survey') navigation.popTo('Tabs', { screen: 'Survey' });
    else navigation.goBack();
  }, [finished, then, navigation]);

  function setText(email: string): void {
    dispatch(typed({ email }));
    // That a link is spent stays true whatever is typed.
    if (problem !== 'badLink') dispatch(problemOutdated());
  }

  async function send(email: string): Promise<void> {
    setSending(true);
    const sent = await dispatch(sendSignInLink(email, purpose));
    setSending(false);
    if (sent && step === 'sent') toast((t) => t('me.signIn.resent'));
  }

  const restart = (): void => void dispatch(signInRestarted());
  const working = verifying || step === 'done';
  const form = { text, onChange: setText, busy: working, onSubmit: (email: string) => dispatch(finishSignIn(email)) };

  return (
    <Screen title={t('me.signIn.title')} onBack={navigation.goBack}>
      <View style={styles.intro}>
        {!!chainName && (
          <Text variant="heading" color="accent">
            {chainName}
          </Text>
        )}
        <PoleStripe />
      </View>
      <View aria-live="polite" style={styles.intro}>
        <Text variant="title" role="heading">
          {wording === 'done' || verifying ? t('me.signIn.verifying') : t(`me.signIn.${wording}Title`)}
        </Text>
        {wording !== 'done' && !verifying && (
          <Text color="inkSoft">{t(`me.signIn.${wording}`, { email: account?.email ?? linkSentTo ?? '' })}</Text>
        )}
      </View>
      {expired && <Notice tone="warn" message={t('errors.unauthenticated')} />}
      {problem && <Notice tone="error" message={t(`me.signIn.problem.${problem}`)} />}
      {step === 'ask' && <EmailForm {...form} action={t('me.signIn.send')} busy={sending} onSubmit={send} />}
      {step === 'sent' && (
        <>
          <Button
            icon="email-sync-outline"
            label={t('me.signIn.resend')}
            busy={sending}
            onPress={() => send(linkSentTo!)}
          />
          <Button kind="quiet" label={t('me.signIn.change')} onPress={restart} />
        </>
      )}
      {step === 'confirm' && (
        <>
          <EmailForm {...form} action={t('me.signIn.finish')} />
          <Button kind="quiet" label={t('me.signIn.newLink')} disabled={working} onPress={restart} />
        </>
      )}
      {step === 'switch' && (
        <>
          {link && <EmailForm {...form} action={t('me.signIn.switchYes')} />}
          <Button label={t('me.signIn.stay')} disabled={working} onPress={navigation.goBack} />
        </>
      )}
      <View style={styles.links}>
        <PageLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { gap: space.sm }, links: { marginTop: 'auto' } });
