import type { Language } from '#domain/languages';
import { appConfig } from './config';

export const LINKED_PAGES = ['privacy', 'terms', 'support', 'delete-account'] as const;

/** The address of one of the server's own pages. */
export const pageUrl = (page: (typeof LINKED_PAGES)[number] | 'sign-in-help', language: Language): string =>
  `${appConfig().apiUrl}/${page}?lang=${language}`;
