import {
  connectAuthEmulator,
  getAdditionalUserInfo,
  getAuth,
  isSignInWithEmailLink,
  onAuthStateChanged,
  sendSignInLinkToEmail,
  setLanguageCode,
  signInWithEmailLink,
  signOut,
} from '@react-native-firebase/auth';
import once from 'lodash/once';
import { appConfig } from '../config';
import { pageUrl } from '../publicPages';
import type { AuthSdk } from './authSdk.types';

/** Android's application id and iOS's bundle id. Firebase opens the link in the app that has it. */
export const APP_ID = 'com.haircutsalon.app';

const auth = once(() => {
  const { emulators } = appConfig();
  if (emulators) connectAuthEmulator(getAuth(), emulators.authUrl);
  return getAuth();
});

export const authSdk: AuthSdk = {
  currentUser: () => auth().currentUser,
  onAuthStateChanged: (listener) => onAuthStateChanged(auth(), listener),
  async sendSignInLinkToEmail(email, language) {
    await setLanguageCode(auth(), language);
    await sendSignInLinkToEmail(auth(), email, {
      // The link is on Firebase Hosting's domain, and leads here only when it misses the app.
      url: pageUrl('sign-in-help', language),
      handleCodeInApp: true,
      android: { packageName: APP_ID },
      iOS: { bundleId: APP_ID },
    });
  },
  isSignInWithEmailLink: (url) => isSignInWithEmailLink(auth(), url),
  async signInWithEmailLink(email, link) {
    const credential = await signInWithEmailLink(auth(), email, link);
    return { uid: credential.user.uid, isNew: !!getAdditionalUserInfo(credential)?.isNewUser };
  },
  signOut: () => signOut(auth()),
  // A phone has no address bar to clear.
  forgetLink: () => undefined,
};
