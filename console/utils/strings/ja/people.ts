import type { Translation } from '#domain/catalogue';
import type { people as en } from '../en/people';

export const people: Translation<typeof en> = {};
