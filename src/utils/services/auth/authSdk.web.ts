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

const appUrl = (): string => new URL(import.meta.env.BASE_URL, location.origin).href;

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
  async sendSignInLinkToEmail(email, language) {
    const { auth, sendSignInLinkToEmail } = await load();
    auth.languageCode = language;
    return sendSignInLinkToEmail(auth, email, { url: appUrl(), handleCodeInApp: true });
  },
  isSignInWithEmailLink(url) {
    const { searchParams } = new URL(url);
    return searchParams.get('mode') === 'signIn' && searchParams.has('oobCode');
  },
  signInWithEmailLink: (email, link) => load().then((sdk) => sdk.signInWithEmailLink(sdk.auth, email, link)),
  signOut: () => load().then((sdk) => sdk.signOut(sdk.auth)),
  forgetLink: () => history.replaceState(history.state, '', location.pathname),
};
