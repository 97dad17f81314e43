import { deletionAddress } from '#domain/deletionAddress';
import type * as Sdk from '../firebaseSdk.web';
import type { AuthSdk } from './authSdk.types';

let loaded: typeof Sdk | undefined;

async function load(): Promise<typeof Sdk> {
  return (loaded ??= await import('../firebaseSdk.web').catch((cause: unknown) => {
    throw Object.assign(new Error('The sign-in code could not be fetched', { cause }), {
      code: 'auth/network-request-failed',
    });
  }));
}

export const authSdk: AuthSdk = {
  currentUser: () => loaded?.auth.currentUser ?? null,
  onAuthStateChanged(listener) {
    // Without the SDK it stays unknown who is signed in, which is not the same as nobody.
    const watching = load().then(
      (sdk) => sdk.onAuthStateChanged(sdk.auth, listener),
      () => undefined,
    );
    return () => void watching.then((stop) => stop?.());
  },
  async sendSignInLinkToEmail(email, language, purpose) {
    const { auth, sendSignInLinkToEmail } = await load();
    auth.languageCode = language;
    const path = purpose === 'deletion' ? deletionAddress(language) : import.meta.env.BASE_URL;
    return sendSignInLinkToEmail(auth, email, { url: new URL(path, location.origin).href, handleCodeInApp: true });
  },
  isSignInWithEmailLink(url) {
    const { searchParams } = new URL(url);
    return searchParams.get('mode') === 'signIn' && searchParams.has('oobCode');
  },
  async signInWithEmailLink(email, link) {
    const { auth, getAdditionalUserInfo, signInWithEmailLink } = await load();
    const credential = await signInWithEmailLink(auth, email, link);
    return { uid: credential.user.uid, isNew: !!getAdditionalUserInfo(credential)?.isNewUser };
  },
  signOut: () => load().then((sdk) => sdk.signOut(sdk.auth)),
  forgetLink: () => history.replaceState(history.state, '', location.pathname),
};
