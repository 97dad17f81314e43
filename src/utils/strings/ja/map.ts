import type { Translation } from '#domain/catalogue';
import type { map as source } from '../en/map';

export const map: Translation<typeof source> = {};
