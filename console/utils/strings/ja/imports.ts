import type { Translation } from '#domain/catalogue';
import type { imports as en } from '../en/imports';

export const imports: Translation<typeof en> = {};
