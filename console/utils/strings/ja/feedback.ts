import type { Translation } from '#domain/catalogue';
import type { feedback as en } from '../en/feedback';

export const feedback: Translation<typeof en> = {};
