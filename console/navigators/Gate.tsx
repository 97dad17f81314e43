import type { ReactElement } from 'react';
import { useLocation } from 'react-router';
import { refusalOf } from '#domain/api/failure';
import { MINUTE_MS } from '#domain/time';
import { Doorway } from '../components/Doorway';
import { Loading, Remote } from '../components/Remote';
import { NoRoleScreen } from '../screens/signIn/NoRoleScreen';
import { SignInLinkScreen, SignInScreen } from '../screens/signIn/SignInScreen';
import { useMeQuery } from '../store/account';
import { useAppSelector, useAuth } from '../store/hooks';
import { useWords } from '../utils/strings';
import { Shell } from './Shell';

function RoleGate({ email }: { email: string }): ReactElement {
  const { t } = useWords();
  const me = useMeQuery(undefined, { refetchOnFocus: true, pollingInterval: MINUTE_MS });
  if (refusalOf(me.error)?.status === 403) {
    return <NoRoleScreen email={email} checking={me.isFetching} onCheck={me.refetch} />;
  }
  if (me.currentData) return <Shell operator={me.currentData} />;
  if (!me.error) return <Loading />;
  return (
    <Doorway title={t('signIn.title')}>
      <Remote query={me}>{() => null}</Remote>
    </Doorway>
  );
}

/** Lets through only someone who is signed in and has a role. The address stays, so they land where they meant to. */
export function Gate(): ReactElement {
  const auth = useAuth();
  const { search } = useLocation();
  const email = useAppSelector((state) => state.session.email);

  if (email === undefined) return <Loading />;
  if (auth.isLink(location.origin + search)) return <SignInLinkScreen />;
  return email ? <RoleGate key={email} email={email} /> : <SignInScreen />;
}
