import type { KeyOf, Translate, Translation } from '#domain/catalogue';
import type { Language } from '#domain/languages';
import { en } from './en';
import { ja } from './ja';

export const CATALOGUES: Record<Language, Translation<typeof en>> = { en, ja };

export type WordKey = KeyOf<typeof en>;
export type T = Translate<typeof en>;
