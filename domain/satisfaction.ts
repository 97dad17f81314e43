import { DAY_MS } from './time.ts';

export const SATISFACTION_WINDOW_MS = 180 * DAY_MS;
/** Anything drawn from fewer people could single one of them out. */
export const MIN_PEOPLE = 5;
/** Of one person's answers at a store, only the latest so many count. */
export const ANSWERS_PER_PERSON = 12;
/** The lowest mean, in tenths, at which a store's face smiles. */
export const LOWEST_SMILE_TENTHS = 34;
