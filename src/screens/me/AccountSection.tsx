import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice, Text, useToast } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/session/slice';
import { signOut } from '../../store/session/thunks';
import { selectHasUnsentSettings } from '../../store/settings/slice';
import { selectChildren } from '../../store/visits/childrenSlice';
import { hasUnsentVisits } from '../../store/visits/scansToSettle';
import { useWords } from '../../utils/strings';
import { DeleteAccountButton } from './DeleteAccountButton';
import { Section } from './Section';
import { useOwnerConfirm } from './useOwnerConfirm';

export function AccountSection({ hasEdits, onSignIn }: { hasEdits: boolean; onSignIn(): void }): ReactElement | null {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const confirm = useOwnerConfirm();
  const toast = useToast();
  const account = useAppSelector(selectAccount);
  const hasChildren = useAppSelector(selectChildren).length > 0;
  const [signingOut, setSigningOut] = useState<'busy' | 'failed' | null>(null);

  async function askToSignOut(uid: string): Promise<void> {
    const hasUnsent = dispatch(
      (_dispatch, getState) => selectHasUnsentSettings(getState()) || hasUnsentVisits(getState()),
    );
    const isSure = await confirm((t) => ({
      title: t('me.account.signOutTitle'),
      message: [
        t('me.account.signOutMessage'),
        ...(hasChildren ? [t('survey.child.lostAtSignOut')] : []),
        ...(hasEdits || hasUnsent ? [t('me.account.signOutLoses')] : []),
      ].join('\n\n'),
      confirmLabel: t('me.account.signOutYes'),
    }));
    if (!isSure) return;
    setSigningOut('busy');
    await dispatch(signOut(uid)).then(
      () => setSigningOut(null),
      () => setSigningOut('failed'),
    );
  }

  if (account === undefined) return null;
  if (account === null) {
    return (
      <Section title={t('me.account.section')} hint={t('me.account.signedOut')}>
        <Button label={t('me.signIn.title')} onPress={onSignIn} />
      </Section>
    );
  }
  return (
    <Section title={t('me.account.section')}>
      <View>
        <Text variant="label" color="inkSoft">
          {t('me.account.signedInAs')}
        </Text>
        <Text>{account.email}</Text>
      </View>
      {signingOut === 'failed' && <Notice tone="error" message={t('me.account.signOutFailed')} />}
      <Button
        icon="logout"
        label={t('me.account.signOut')}
        busy={signingOut === 'busy'}
        onPress={() => askToSignOut(account.uid)}
      />
      <DeleteAccountButton uid={account.uid} kind="danger" onDeleted={() => toast((t) => t('me.account.deleted'))} />
    </Section>
  );
}
