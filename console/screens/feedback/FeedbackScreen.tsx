import { MessageSquareText } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Feedback } from '#domain/api/satisfaction';
import { MIN_PEOPLE } from '#domain/satisfaction';
import { Notice } from '../../components/Notice';
import { EmptyState } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { StorePage } from '../../components/StorePage';
import { useFeedbackQuery } from '../../store/feedback';
import { useStoresQuery } from '../../store/stores';
import { formatMonth } from '../../utils/format';
import { useWords } from '../../utils/strings';
import { Comments } from './Comments';
import { ScoreChart } from './ScoreChart';

function Months({ storeId, months, hiddenMonths }: Feedback & { storeId: string }): ReactElement {
  const { t } = useWords();
  const why = t('feedback.whyHidden', { people: MIN_PEOPLE });
  const [latestShown] = months;
  const [latestHidden = ''] = hiddenMonths;
  if (!latestShown) {
    const description = `${t('feedback.emptyBecause', { month: formatMonth(latestHidden) })} ${why}`;
    return <EmptyState icon={MessageSquareText} title={t('feedback.empty')} description={description} />;
  }

  const isLastHidden = latestHidden > latestShown.month;
  return (
    <div className="stack">
      {isLastHidden && <Notice title={t('feedback.hidden', { month: formatMonth(latestHidden) })}>{why}</Notice>}
      <ScoreChart months={months} hiddenMonths={hiddenMonths} note={latestHidden && !isLastHidden ? why : undefined} />
      <Comments storeId={storeId} months={months} />
    </div>
  );
}

function StoreFeedback({ storeId }: { storeId: string }): ReactElement {
  return <Remote query={useFeedbackQuery(storeId)}>{(feedback) => <Months storeId={storeId} {...feedback} />}</Remote>;
}

export function FeedbackScreen(): ReactElement {
  const { t } = useWords();
  return (
    <StorePage title={t('common.nav.feedback')} query={useStoresQuery()}>
      {(store) => <StoreFeedback storeId={store.id} />}
    </StorePage>
  );
}
