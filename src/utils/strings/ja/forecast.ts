import type { Translation } from '#domain/catalogue';
import type { forecast as source } from '../en/forecast';

export const forecast: Translation<typeof source> = {};
