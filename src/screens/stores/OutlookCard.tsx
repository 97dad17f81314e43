import type { ReactElement } from 'react';
import type { Outlook } from '#domain/api/waits';
import { OutlookBars } from '../../components/forecast/OutlookBars';
import { Card, Notice, Text } from '../../components/ui';
import { adviceOn, type Advice } from '../../utils/places/outlookAdvice';
import type { LiveWait } from '../../utils/places/wait';
import type { Remote } from '../../utils/remote';
import { useWords, type T } from '../../utils/strings';

function describeAdvice(advice: Advice, now: number, t: T): string {
  if (advice.kind === 'noBetter') return t('map.outlook.noBetter');
  const { time, waiting: count } = advice.slot;
  if (advice.kind === 'busierLater') return t('map.outlook.busierLater', { time, count });
  return count === 0 ? t('map.outlook.emptyLater', { time, now }) : t('map.outlook.betterLater', { time, count, now });
}

interface OutlookCardProps {
  wait: LiveWait;
  outlook: Remote<Outlook>;
}

/** Whether to go now or later. A store with too little history has no such card. */
export function OutlookCard({ wait: { count, crowd, mayEndEarly }, outlook }: OutlookCardProps): ReactElement | null {
  const { t } = useWords();
  const { data, failure, retry } = outlook;
  const slots = data?.slots;
  if (failure)
    return <Notice message={t('map.outlook.failed')} action={{ label: t('common.retry'), onPress: retry }} />;
  if (!slots?.length) return null;

  const advice = adviceOn(slots, { waiting: count.waiting, crowd, mayEndEarly });
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('map.outlook.title')}
      </Text>
      <Text
        variant={advice.kind === 'noBetter' ? 'body' : 'strong'}
        color={advice.kind === 'noBetter' ? 'ink' : 'good'}
      >
        {describeAdvice(advice, count.waiting, t)}
      </Text>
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
