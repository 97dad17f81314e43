import type { Translation } from '#domain/catalogue';
import type { vouchers as en } from '../en/vouchers';

export const vouchers: Translation<typeof en> = {};
