import type { Translation } from '#domain/catalogue';
import type { models as en } from '../en/models';

export const models: Translation<typeof en> = {};
