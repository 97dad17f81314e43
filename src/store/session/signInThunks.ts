import { isDeletionAddress } from '#domain/deletionAddress';
import { auth, authProblemOf, type LinkPurpose } from '../../utils/services/auth';
import { currentWords } from '../../utils/strings';
import { storeNow } from '../persistence/thunks';
import type { AppThunk } from '../types';
import { linkSent, linkUsed, problemOutdated, selectSignIn, signInFailed, verifyingStarted } from './signInSlice';
import { selectAccount } from './slice';

/** Says nothing if another tab, or an earlier link, has signed in meanwhile. */
function reportFailure(error: unknown): AppThunk {
  return (dispatch, getState) => {
    if (!selectAccount(getState()) || selectSignIn(getState()).verifying) dispatch(signInFailed(authProblemOf(error)));
  };
}

/** Resolves to whether the link was sent. */
export function sendSignInLink(email: string, purpose: LinkPurpose = 'signIn'): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    dispatch(problemOutdated());
    try {
      await auth.sendLink(email, currentWords().language, purpose);
      dispatch(linkSent(email));
      // The next step is to leave for the mail app. Without the address, the link only has to ask for it.
      await dispatch(storeNow('session')).catch(() => undefined);
      return true;
    } catch (error) {
      dispatch(reportFailure(error));
      return false;
    }
  };
}

/** Uses the link that has arrived. Whoever is signed in stays so unless it works, which Firebase's listener reports. */
export function finishSignIn(email: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { link, verifying } = selectSignIn(getState());
    if (!link || verifying) return;
    dispatch(verifyingStarted());
    await auth.signIn(email, link).then(
      ({ uid, isNew }) =>
        dispatch(linkUsed({ usedLink: link, needlessUid: isNew && isDeletionAddress(link) ? uid : null })),
      (error: unknown) => dispatch(reportFailure(error)),
    );
  };
}
