import { auth, type Account } from '../../utils/services/auth';
import { push } from '../../utils/services/push/push';
import { api } from '../api/api';
import { isUnauthorized } from '../api/baseQuery';
import type { BackgroundTask } from '../types';
import { linkArrived, problemOutdated, selectSignIn } from './signInSlice';
import { finishSignIn } from './signInThunks';
import { accountEntered, accountLeft, foundSignedOut, selectSession, signedIn, tokenRefused } from './slice';
import { clearAccount, deleteAccount } from './thunks';

export const followAuth: BackgroundTask = ({ dispatch, getState, listen }) => {
  const session = (): ReturnType<typeof selectSession> => selectSession(getState());
  let stopLinks: (() => void) | undefined;

  function onLink(link: string): void {
    const { verifying, linkSentTo, usedLink } = selectSignIn(getState());
    // A link often arrives twice, and its second use would be refused.
    if (verifying || link === usedLink) return;
    dispatch(linkArrived(link));
    if (linkSentTo && !session().account) void dispatch(finishSignIn(linkSentTo));
  }

  function onAccount(account: Account | null): void {
    const { ownerUid, signingOut, deleting } = session();
    if (ownerUid && ownerUid !== account?.uid) {
      const reason = signingOut ? 'signedOut' : deleting && !account ? 'deleted' : 'forced';
      dispatch(clearAccount({ uid: ownerUid, reason }));
    }
    if (account && account.uid !== ownerUid) dispatch(accountEntered(account.uid));
    if (!account) dispatch(foundSignedOut());
    else if (account.uid !== session().account?.uid) dispatch(signedIn(account));
    // What to do with the link that started the app depends on who is signed in.
    stopLinks ??= auth.watchLinks(onLink);
  }

  listen({
    actionCreator: tokenRefused,
    effect: async ({ payload: uid }, { unsubscribe, subscribe }) => {
      // A half-deleted account is refused everywhere but at deletion, and signing out would leave it that way.
      const { deleting } = session();
      if (deleting) {
        unsubscribe();
        const setback = await dispatch(deleteAccount(uid)).finally(subscribe);
        if (!isUnauthorized(setback?.failure)) return;
      }
      dispatch(clearAccount({ uid, reason: deleting ? 'deleted' : 'forced' }));
      await auth.signOut(uid);
    },
  });

  listen({ actionCreator: accountLeft, effect: () => push.revokeToken() });
  listen({
    actionCreator: api.internalActions.onOnline,
    effect: () => void (selectSignIn(getState()).problem === 'offline' && dispatch(problemOutdated())),
  });

  const stopAuth = auth.watch(onAccount);
  return () => {
    stopAuth();
    stopLinks?.();
  };
};
