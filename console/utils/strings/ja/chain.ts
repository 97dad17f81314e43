import type { Translation } from '#domain/catalogue';
import type { chain as en } from '../en/chain';

export const chain: Translation<typeof en> = {};
