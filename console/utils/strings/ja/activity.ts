import type { Translation } from '#domain/catalogue';
import type { activity as en } from '../en/activity';

export const activity: Translation<typeof en> = {};
