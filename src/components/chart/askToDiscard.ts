import { chartTitle } from '../../utils/chart/wording';
import type { T } from '../../utils/strings';
import type { Question } from '../ui/ConfirmProvider';

/** The editor holds one chart, so opening another asks first about edits that were left in it. */
export const askToDiscard =
  (leftOver: { title: string }) =>
  (t: T): Question => ({
    title: t('common.unsaved.title'),
    message: t('charts.list.unsaved', { title: chartTitle(t, leftOver) }),
    confirmLabel: t('common.unsaved.discard'),
  });
