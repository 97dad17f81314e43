import type { Translation } from '#domain/catalogue';
import type { draw as en } from '../en/draw';

export const draw: Translation<typeof en> = {};
