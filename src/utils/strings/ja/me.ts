import type { Translation } from '#domain/catalogue';
import type { me as source } from '../en/me';

export const me: Translation<typeof source> = {};
