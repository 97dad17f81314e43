import type { StartFirebase } from './startFirebase.types';
import { connectStorage } from './storageEmulator';

/** The native project has already started Firebase from its configuration file. */
export const startFirebase: StartFirebase = connectStorage;
