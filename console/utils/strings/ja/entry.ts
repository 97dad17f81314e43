import type { Translation } from '#domain/catalogue';
import type { entry as en } from '../en/entry';

export const entry: Translation<typeof en> = {
  reasons: {
    queue: '混雑のため',
    staff: 'スタッフ不足のため',
    weather: '悪天候のため',
    equipment: '設備の不具合のため',
  },
  withReason: '{{text}}（{{reason}}）',
};
