import type { Language } from './languages.ts';

const PATH = '/app/DeleteAccount';

/** The browser app's screen for deleting an account. Firebase adds a `lang` of its own to a sign-in link. */
export const deletionAddress = (language: Language): string => `${PATH}?language=${language}`;

export const isDeletionAddress = (url: string): boolean => url.includes(`${PATH}?`);
