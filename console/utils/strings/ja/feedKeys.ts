import type { Translation } from '#domain/catalogue';
import type { feedKeys as en } from '../en/feedKeys';

export const feedKeys: Translation<typeof en> = {};
