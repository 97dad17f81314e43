import type { TemporaryPhoto } from './photoFiles.types';

export type LibraryPick = { outcome: 'picked'; photo: TemporaryPhoto } | { outcome: 'cancelled' | 'denied' | 'failed' };

export interface PhotoLibrary {
  /** Opens the system's picker, which needs no permission of its own. */
  pick(): Promise<LibraryPick>;
}
