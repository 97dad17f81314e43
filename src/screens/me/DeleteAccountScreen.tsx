import { useEffect, useState, type ReactElement } from 'react';
import { Button, EmptyState, Loading, Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDeletionSetback } from '../../store/session/deletionSlice';
import { selectSignIn } from '../../store/session/signInSlice';
import { selectAccount } from '../../store/session/slice';
import { deleteNeedlessAccount } from '../../store/session/thunks';
import { useWords } from '../../utils/strings';
import { DeleteAccountButton } from './DeleteAccountButton';

/** Where the public page about deletion leads, for someone who may not have the app. */
export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const { needlessUid } = useAppSelector(selectSignIn);
  const hasSetback = useAppSelector(selectDeletionSetback) !== null;
  const [wasDeleted, setDeleted] = useState(false);

  // Proving an address makes an account for it, which is not one that its owner asked for.
  const isNeedless = !!needlessUid && account?.uid === needlessUid;
  useEffect(() => {
    if (isNeedless) void dispatch(deleteNeedlessAccount(needlessUid));
  }, [isNeedless, needlessUid, dispatch]);

  const prove = (): void => navigation.navigate('SignIn', { then: 'DeleteAccount' });

  function content(): ReactElement {
    if (account === undefined || (isNeedless && !hasSetback)) return <Loading />;
    if (account) {
      return (
        <EmptyState picture="trash-can-outline" title={account.email ?? ''} message={t('me.account.deleteMessage')}>
          <DeleteAccountButton uid={account.uid} kind="primary" onDeleted={() => setDeleted(true)} />
        </EmptyState>
      );
    }
    if (wasDeleted) return <EmptyState picture="check" title={t('me.account.deleted')} />;
    if (needlessUid) {
      return (
        <EmptyState picture="account-search-outline" title={t('me.deletion.noneTitle')} message={t('me.deletion.none')}>
          <Button label={t('me.signIn.change')} onPress={prove} />
        </EmptyState>
      );
    }
    return (
      <EmptyState picture="trash-can-outline" title={t('me.deletion.firstTitle')} message={t('me.deletion.first')}>
        <Button kind="primary" label={t('me.deletion.prove')} onPress={prove} />
      </EmptyState>
    );
  }

  return (
    <Screen title={t('me.account.delete')} onBack={navigation.goBack}>
      {content()}
    </Screen>
  );
}
