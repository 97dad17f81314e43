import type { ReactElement } from 'react';
import { OutlookBars } from '../../components/forecast/OutlookBars';
import { Card, Notice, Text } from '../../components/ui';
import { useOutlook } from '../../store/stores/hooks';
import { adviceOn } from '../../utils/places/outlookAdvice';
import type { LiveWait } from '../../utils/places/wait';
import { useWords } from '../../utils/strings';

interface OutlookCardProps {
  wait: LiveWait;
  inFront: boolean;
}

/** Whether to go now or later. A store with too little history has no such card. */
export function OutlookCard({ wait: { count, crowd }, inFront }: OutlookCardProps): ReactElement | null {
  const { t } = useWords();
  const { data: slots, failure, retry } = useOutlook(count.storeId, inFront);
  if (failure)
    return <Notice message={t('map.outlook.failed')} action={{ label: t('common.retry'), onPress: retry }} />;
  if (!slots?.length) return null;

  const advice = adviceOn(slots, { waiting: count.waiting, crowd });
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('map.outlook.title')}
      </Text>
      {advice.kind === 'noBetter' ? (
        <Text>{t('map.outlook.noBetter')}</Text>
      ) : (
        <Text variant="strong" color="good">
          {advice.kind === 'betterLater'
            ? t('map.outlook.betterLater', { time: advice.slot.time, count: advice.slot.waiting, now: count.waiting })
            : t('map.outlook.busierLater', { time: advice.slot.time, count: advice.slot.waiting })}
        </Text>
      )}
      <OutlookBars
        waitingNow={count.waiting}
        slots={slots}
        best={advice.kind === 'betterLater' ? advice.slot.time : undefined}
      />
      <Text variant="caption" color="inkSoft">
        {t('map.outlook.basis')}
      </Text>
    </Card>
  );
}
