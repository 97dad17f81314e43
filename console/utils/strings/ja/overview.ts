import type { Translation } from '#domain/catalogue';
import type { overview as en } from '../en/overview';

export const overview: Translation<typeof en> = {};
