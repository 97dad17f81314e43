import type { Translation } from '#domain/catalogue';
import type { holidays as en } from '../en/holidays';

export const holidays: Translation<typeof en> = {};
