import isEmpty from 'lodash/isEmpty';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DrawResult } from '#domain/api/draws';
import { toFailure } from '#domain/api/failure';
import { Button, Notice, Text, useToast } from '../../components/ui';
import { isUnauthorized } from '../../store/api/baseQuery';
import { NO_REPLY, type Setback } from '../../store/api/deliver';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSession } from '../../store/session/slice';
import { deleteAccount, signOut } from '../../store/session/thunks';
import { selectHasUnsentSettings } from '../../store/settings/slice';
import { selectPendingScans, selectSurveyDrafts } from '../../store/visits/draftsSlice';
import { visitsApi } from '../../store/visits/endpoints';
import { describeFailure } from '../../utils/describeFailure';
import { useWords, type T } from '../../utils/strings';
import { Section } from './Section';
import { useOwnerConfirm } from './useOwnerConfirm';

type Problem = Setback | 'notSignedOut';

function lossesIn(draws: DrawResult[], t: T): string[] {
  const unredeemed = draws.flatMap(({ prize, redeemedAt }) =>
    prize && !redeemedAt ? t('me.account.losesPrize', { prize }) : [],
  );
  const isPending = draws.some(({ outcome }) => outcome === 'pending');
  return isPending ? [...unredeemed, t('me.account.losesPending')] : unredeemed;
}

function describeProblem(problem: Problem, t: T): string {
  if (problem === 'notSignedOut') return t('me.account.signOutFailed');
  const reason = describeFailure(problem.failure, t);
  return t(problem.fate === 'unconfirmed' ? 'me.account.deletionUnconfirmed' : 'me.account.notDeleted', { reason });
}

export function AccountSection({ hasEdits, onSignIn }: { hasEdits: boolean; onSignIn(): void }): ReactElement | null {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const confirm = useOwnerConfirm();
  const toast = useToast();
  const { account, deleting } = useAppSelector(selectSession);
  const hasUnsent = useAppSelector(
    (state) => selectHasUnsentSettings(state) || ![selectSurveyDrafts(state), selectPendingScans(state)].every(isEmpty),
  );
  const [busy, setBusy] = useState<'signOut' | 'delete' | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  // The doubt ends when the account is found whole.
  const shownProblem = typeof problem === 'object' && problem?.fate === 'unconfirmed' && !deleting ? null : problem;

  async function attempt(what: NonNullable<typeof busy>, work: () => Promise<Problem | null>): Promise<void> {
    setBusy(what);
    setProblem(null);
    setProblem(await work());
    setBusy(null);
  }

  async function askToSignOut(uid: string): Promise<Problem | null> {
    const losses = hasEdits || hasUnsent ? (['me.account.signOutLoses'] as const) : [];
    const isSure = await confirm((t) => ({
      title: t('me.account.signOutTitle'),
      message: [t('me.account.signOutMessage'), ...losses.map((key) => t(key))].join('\n\n'),
      confirmLabel: t('me.account.signOutYes'),
    }));
    if (!isSure) return null;
    return dispatch(signOut(uid)).then(
      () => null,
      () => 'notSignedOut',
    );
  }

  async function askToDelete(uid: string): Promise<Problem | null> {
    // Fetched afresh, since a stored copy may miss a prize. A half-deleted account has nothing left to fetch.
    const fetching = dispatch(visitsApi.endpoints.stampSheet.initiate(uid, { forceRefetch: true, subscribe: false }));
    const { data, error } = await fetching;
    if (error && !deleting) return { fate: 'notSent', failure: toFailure(error) };
    // The earlier try did arrive, and this refusal has set off the rest of it. There is nothing left to ask.
    if (error && isUnauthorized(toFailure(error))) return NO_REPLY;
    const isSure = await confirm((t) => ({
      title: t('me.account.deleteTitle'),
      message: [...lossesIn(data?.draws ?? [], t), t('me.account.deleteMessage')].join('\n\n'),
      confirmLabel: t('me.account.deleteForGood'),
    }));
    if (!isSure) return null;
    const setback = await dispatch(deleteAccount(uid));
    if (!setback) toast((t) => t('me.account.deleted'));
    return setback;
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
      {shownProblem && <Notice tone="error" message={describeProblem(shownProblem, t)} />}
      <Button
        icon="logout"
        label={t('me.account.signOut')}
        busy={busy === 'signOut'}
        onPress={() => attempt('signOut', () => askToSignOut(account.uid))}
      />
      <Button
        kind="danger"
        label={t('me.account.delete')}
        busy={busy === 'delete'}
        onPress={() => attempt('delete', () => askToDelete(account.uid))}
      />
    </Section>
  );
}
