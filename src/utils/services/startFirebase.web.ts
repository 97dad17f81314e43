import type { StartFirebase } from './startFirebase.types';

/** In a browser it starts at its first use, in firebaseSdk.web.ts. */
export const startFirebase: StartFirebase = () => undefined;
