import type { Translation } from '#domain/catalogue';
import type { stores as en } from '../en/stores';

export const stores: Translation<typeof en> = {};
