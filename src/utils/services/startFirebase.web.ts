import { initializeApp } from '@react-native-firebase/app';
import { crashReporter } from './crashReporter';
import type { StartFirebase } from './startFirebase.types';
import { connectStorage } from './storageEmulator';

export const startFirebase: StartFirebase = (config) => {
  if (!config.firebase) throw new Error('The server sent no Firebase configuration');
  // The library insists on the last two, which belong to products that a browser does not use here.
  const options = { ...config.firebase, databaseURL: '', messagingSenderId: '' };
  // This also registers the default app of the Firebase web SDK, before it returns.
  initializeApp(options).catch(crashReporter.report);
  connectStorage(config);
};
