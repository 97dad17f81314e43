import { useState, type ReactElement } from 'react';
import type { Feedback } from '#domain/api/satisfaction';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/Field';
import { FailureNotice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useMoreCommentsInfiniteQuery } from '../../store/feedback';
import { formatMonth } from '../../utils/format';
import { useWords } from '../../utils/strings';
import styles from './Feedback.module.css';

type ShownMonth = Feedback['months'][number];

function CommentList({ storeId, shown }: { storeId: string; shown: ShownMonth }): ReactElement {
  const { t } = useWords();
  const [wantsMore, setWantsMore] = useState(false);
  const more = useMoreCommentsInfiniteQuery({ storeId, month: shown.month }, { skip: !wantsMore });
  const comments = [shown, ...(more.data?.pages ?? [])].flatMap((page) => page.comments);
  const hasMore = more.data ? more.hasNextPage : comments.length < shown.commentCount;
  const showMore = (): unknown => (!wantsMore ? setWantsMore(true) : more.data ? more.fetchNextPage() : more.refetch());

  if (comments.length === 0) return <p className="soft">{t('feedback.noComments')}</p>;
  return (
    <>
      <ul className={styles.comments}>
        {comments.map((comment, index) => (
          <li key={index} dir="auto">
            {comment}
          </li>
        ))}
      </ul>
      <FailureNotice error={!more.isFetching && more.error} />
      {hasMore && (
        <Button busy={more.isFetching} onClick={showMore}>
          {t('feedback.showMore')}
        </Button>
      )}
    </>
  );
}

export function Comments({ storeId, months }: { storeId: string; months: ShownMonth[] }): ReactElement {
  const { t } = useWords();
  const [chosen, choose] = useState(months[0]!.month);
  const shown = months.find(({ month }) => month === chosen) ?? months[0]!;
  return (
    <Card
      title={t('feedback.comments')}
      description={t('feedback.commentsHint')}
      actions={
        <SelectField
          label={t('feedback.month')}
          hideLabel
          options={months.map(({ month, commentCount }) => ({
            value: month,
            label: t('feedback.monthOption', { month: formatMonth(month), count: commentCount }),
          }))}
          value={shown.month}
          onChange={(event) => choose(event.target.value)}
        />
      }
    >
      <CommentList key={shown.month} storeId={storeId} shown={shown} />
    </Card>
  );
}
