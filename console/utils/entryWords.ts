import type { StopReason } from '#domain/entry';
import { t } from './strings';

export const withReason = (text: string, reason: StopReason | null): string =>
  reason ? t('entry.withReason', { text, reason: t(`entry.reasons.${reason}`) }) : text;
