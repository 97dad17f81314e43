import type { Translation } from '#domain/catalogue';
import type { desk as en } from '../en/desk';

export const desk: Translation<typeof en> = {};
