import type { Translation } from '#domain/catalogue';
import type { charts as source } from '../en/charts';

export const charts: Translation<typeof source> = {};
