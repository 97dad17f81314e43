import { useState, type ReactElement } from 'react';
import type { DrawResult } from '#domain/api/draws';
import { toFailure } from '#domain/api/failure';
import { prizeIn } from '#domain/draw';
import { Button, Notice } from '../../components/ui';
import { isUnauthorized } from '../../store/api/baseQuery';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deletionSetBack, selectDeletionSetback } from '../../store/session/deletionSlice';
import { selectSession } from '../../store/session/slice';
import { deleteAccount } from '../../store/session/thunks';
import { visitsApi } from '../../store/visits/endpoints';
import { describeFailure } from '../../utils/describeFailure';
import { currentWords, useWords, type T } from '../../utils/strings';
import { useOwnerConfirm } from './useOwnerConfirm';

function lossesIn(draws: DrawResult[], t: T): string[] {
  const unredeemed = draws.flatMap((result) =>
    result.prize && !result.redeemedAt
      ? t('me.account.losesPrize', { prize: prizeIn(result, currentWords().language) })
      : [],
  );
  const isPending = draws.some(({ outcome }) => outcome === 'pending');
  return isPending ? [...unredeemed, t('me.account.losesPending')] : unredeemed;
}

interface DeleteAccountButtonProps {
  uid: string;
  kind: 'primary' | 'danger';
  onDeleted(): void;
}

/** Warns of what would be lost, deletes the account, and says what is known if that did not go through. */
export function DeleteAccountButton({ uid, kind, onDeleted }: DeleteAccountButtonProps): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const confirm = useOwnerConfirm();
  const { deleting } = useAppSelector(selectSession);
  const setback = useAppSelector(selectDeletionSetback);
  const [busy, setBusy] = useState(false);

  async function askToDelete(): Promise<void> {
    // Fetched afresh, since a stored copy may miss a prize. A half-deleted account has nothing left to fetch.
    const fetching = dispatch(visitsApi.endpoints.stampSheet.initiate(uid, { forceRefetch: true, subscribe: false }));
    const { data, error } = await fetching;
    // The account is gone already, or an earlier try did arrive and this refusal has set off the rest of it.
    if (error && isUnauthorized(toFailure(error))) return;
    if (error && !deleting)
      return void dispatch(deletionSetBack({ setback: { fate: 'notSent', failure: toFailure(error) } }));
    const isSure = await confirm((t) => ({
      title: t('me.account.deleteTitle'),
      message: [...lossesIn(data?.draws ?? [], t), t('me.account.deleteMessage')].join('\n\n'),
      confirmLabel: t('me.account.deleteForGood'),
    }));
    if (isSure && !(await dispatch(deleteAccount(uid)))) onDeleted();
  }

  function onPress(): void {
    setBusy(true);
    void askToDelete().finally(() => setBusy(false));
  }

  const verdict = setback?.fate === 'unconfirmed' ? 'me.account.deletionUnconfirmed' : 'me.account.notDeleted';
  return (
    <>
      {setback && !busy && (
        <Notice tone="error" message={t(verdict, { reason: describeFailure(setback.failure, t) })} />
      )}
      <Button kind={kind} label={t('me.account.delete')} busy={busy} onPress={onPress} />
    </>
  );
}
