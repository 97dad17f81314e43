import { getApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  initializeAuth,
  isSignInWithEmailLink,
  onAuthStateChanged,
  sendSignInLinkToEmail,
  signInWithEmailLink,
  signOut,
} from 'firebase/auth';
import once from 'lodash/once';
import { appConfig } from '../config';
import type { AuthSdk } from './authSdk.types';

// React Native Firebase's own web fallback cannot be given a persistence, so it would sign out on every reload.
const auth = once(() => {
  const instance = initializeAuth(getApp(), { persistence: browserLocalPersistence });
  const { emulators } = appConfig();
  if (emulators) connectAuthEmulator(instance, emulators.authUrl, { disableWarnings: true });
  return instance;
});

const appUrl = (): string => new URL(import.meta.env.BASE_URL, location.origin).href;

export const authSdk: AuthSdk = {
  currentUser: () => auth().currentUser,
  onAuthStateChanged: (listener) => onAuthStateChanged(auth(), listener),
  sendSignInLinkToEmail(email, language) {
    auth().languageCode = language;
    return sendSignInLinkToEmail(auth(), email, { url: appUrl(), handleCodeInApp: true });
  },
  isSignInWithEmailLink: (url) => isSignInWithEmailLink(auth(), url),
  signInWithEmailLink: (email, link) => signInWithEmailLink(auth(), email, link),
  signOut: () => signOut(auth()),
  forgetLink: () => history.replaceState(history.state, '', location.pathname),
};
