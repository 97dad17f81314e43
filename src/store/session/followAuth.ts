import { toFailure } from '../../utils/apiFailure';
import { auth, type Account } from '../../utils/services/auth';
import { push } from '../../utils/services/push/push';
import { isUnauthorized } from '../api/baseQuery';
import type { BackgroundTask } from '../types';
import { accountLeft, foundSignedOut, linkArrived, selectSession, signedIn, tokenRefused } from './slice';
import { deleteAccount, finishSignIn } from './thunks';

export const followAuth: BackgroundTask = ({ dispatch, getState, listen }) => {
  const session = (): ReturnType<typeof selectSession> => selectSession(getState());
  let stopLinks: (() => void) | undefined;

  function onLink(link: string): void {
    const { account, verifying, linkSentTo } = session();
    // A link often arrives twice, and its second use would be refused.
    if (account || verifying) return;
    dispatch(linkArrived(link));
    if (linkSentTo) void dispatch(finishSignIn(linkSentTo));
  }

  function onAccount(account: Account | null): void {
    const { ownerUid } = session();
    if (ownerUid && ownerUid !== account?.uid) dispatch(accountLeft('elsewhere'));
    if (!account) dispatch(foundSignedOut());
    else if (account.uid !== session().account?.uid) dispatch(signedIn(account));
    // What to do with the link that started the app depends on who is signed in.
    stopLinks ??= auth.watchLinks(onLink);
  }

  listen({
    actionCreator: tokenRefused,
    effect: async (_action, { unsubscribe, subscribe }) => {
      // A half-deleted account is refused everywhere but at deletion, and signing out would leave it that way.
      const { deleting } = session();
      if (deleting) {
        unsubscribe();
        const failure = await dispatch(deleteAccount()).then(() => undefined, toFailure);
        subscribe();
        if (!isUnauthorized(failure)) return;
      }
      dispatch(accountLeft(deleting ? 'signedOut' : 'expired'));
      await auth.signOut();
    },
  });

  listen({
    predicate: (_action, now, before) => !!selectSession(before).ownerUid && !selectSession(now).ownerUid,
    effect: () => push.revokeToken(),
  });

  const stopAuth = auth.watch(onAccount);
  return () => {
    stopAuth();
    stopLinks?.();
  };
};
