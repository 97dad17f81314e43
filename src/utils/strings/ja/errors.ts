import type { Translation } from '#domain/catalogue';
import type { errors as source } from '../en/errors';

export const errors: Translation<typeof source> = {};
