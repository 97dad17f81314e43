// The web SDK, which its users import on demand so that the first screen does not wait for it.
// React Native Firebase's own web fallback cannot be given a persistence, so it would sign out on every reload.
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, indexedDBLocalPersistence, initializeAuth } from 'firebase/auth';
import { connectStorageEmulator, getStorage } from 'firebase/storage';
import { appConfig } from './config';

export {
  getAdditionalUserInfo,
  onAuthStateChanged,
  sendSignInLinkToEmail,
  signInWithEmailLink,
  signOut,
} from 'firebase/auth';
export { getDownloadURL, ref } from 'firebase/storage';

const { firebase, emulators } = appConfig();
if (!firebase) throw new Error('The server sent no Firebase configuration');
const app = initializeApp(firebase);

// The second keeps the session where `localStorage` is full.
export const auth = initializeAuth(app, { persistence: [browserLocalPersistence, indexedDBLocalPersistence] });
export const storage = getStorage(app);

if (emulators) {
  const { hostname, port } = new URL(emulators.storageUrl);
  connectAuthEmulator(auth, emulators.authUrl, { disableWarnings: true });
  connectStorageEmulator(storage, hostname, Number(port));
}
