import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DrawResult } from '#domain/api/draws';
import { Button, Notice, Text, useConfirm, useToast } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSession } from '../../store/session/slice';
import { deleteAccount, signOut } from '../../store/session/thunks';
import { selectHasUnsentSettings } from '../../store/settings/slice';
import { selectSurveyDrafts } from '../../store/visits/draftsSlice';
import { visitsApi } from '../../store/visits/endpoints';
import { describeFailure, toFailure } from '../../utils/apiFailure';
import { strings } from '../../utils/strings';
import { Section } from './Section';

const words = strings.me.account;

function lossesIn(draws: DrawResult[]): string[] {
  const unredeemed = draws.flatMap(({ prize, redeemedAt }) => (prize && !redeemedAt ? words.losesPrize(prize) : []));
  return draws.some(({ outcome }) => outcome === 'pending') ? [...unredeemed, words.losesPending] : unredeemed;
}

interface AccountSectionProps {
  hasEdits: boolean;
  onSignIn(): void;
  onLeft(): void;
}

export function AccountSection({ hasEdits, onSignIn, onLeft }: AccountSectionProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { account, deleting } = useAppSelector(selectSession);
  const hasUnsent = useAppSelector(
    (state) => selectHasUnsentSettings(state) || Object.keys(selectSurveyDrafts(state)).length > 0,
  );
  const [busy, setBusy] = useState<'signOut' | 'delete' | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  async function attempt(what: NonNullable<typeof busy>, work: () => Promise<void>): Promise<void> {
    setBusy(what);
    setProblem(null);
    await work().catch((error: unknown) =>
      setProblem(what === 'delete' ? words.deleteFailed(describeFailure(toFailure(error))) : words.signOutFailed),
    );
    setBusy(null);
  }

  async function askToSignOut(): Promise<void> {
    const message = [words.signOutMessage, ...(hasEdits || hasUnsent ? [words.signOutLoses] : [])].join('\n\n');
    if (!(await confirm({ title: words.signOutTitle, message, confirmLabel: words.signOutYes }))) return;
    await dispatch(signOut());
    onLeft();
  }

  async function askToDelete(uid: string): Promise<void> {
    // Fetched afresh, since a stored copy may miss a prize. A half-deleted account has nothing left to fetch.
    const fetching = dispatch(visitsApi.endpoints.stampSheet.initiate(uid, { forceRefetch: true, subscribe: false }));
    const { data, error } = await fetching;
    if (error && !deleting) throw error;
    const message = [...lossesIn(data?.draws ?? []), words.deleteMessage].join('\n\n');
    if (!(await confirm({ title: words.deleteTitle, message, confirmLabel: words.deleteForGood }))) return;
    await dispatch(deleteAccount());
    onLeft();
    toast(words.deleted);
  }

  if (account === undefined) return null;
  if (account === null) {
    return (
      <Section title={words.section} hint={words.signedOut}>
        <Button label={strings.me.signIn.title} onPress={onSignIn} />
      </Section>
    );
  }
  return (
    <Section title={words.section}>
      <View>
        <Text variant="label" color="inkSoft">
          {words.signedInAs}
        </Text>
        <Text>{account.email}</Text>
      </View>
      {problem && <Notice tone="error" message={problem} />}
      <Button
        icon="logout"
        label={words.signOut}
        busy={busy === 'signOut'}
        onPress={() => attempt('signOut', askToSignOut)}
      />
      <Button
        kind="danger"
        label={words.delete}
        busy={busy === 'delete'}
        onPress={() => attempt('delete', () => askToDelete(account.uid))}
      />
    </Section>
  );
}
