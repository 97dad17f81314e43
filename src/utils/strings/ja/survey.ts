import type { Translation } from '#domain/catalogue';
import type { survey as source } from '../en/survey';

export const survey: Translation<typeof source> = {};
