import { Eye, EyeOff, type LucideIcon } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { CommentHiding, Feedback } from '#domain/api/satisfaction';
import { Button, IconButton } from '../../components/Button';
import { SelectField } from '../../components/Field';
import { FailureNotice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useMoreCommentsInfiniteQuery } from '../../store/feedback';
import { formatMonth } from '../../utils/format';
import { useWords } from '../../utils/strings';
import styles from './Feedback.module.css';
import { HidingDialog } from './HidingDialog';

type ShownMonth = Feedback['months'][number];

interface TextsProps {
  comments: string[];
  /** A button beside each. */
  action?: { label: string; icon: LucideIcon; onPress: (comment: string) => void };
}

function Texts({ comments, action }: TextsProps): ReactElement {
  return (
    <ul className={styles.comments}>
      {comments.map((comment, index) => (
        <li key={index}>
          <p dir="auto">{comment}</p>
          {action && <IconButton icon={action.icon} label={action.label} onClick={() => action.onPress(comment)} />}
        </li>
      ))}
    </ul>
  );
}

function CommentList({ storeId, shown }: { storeId: string; shown: ShownMonth }): ReactElement {
  const { t } = useWords();
  const [wantsMore, setWantsMore] = useState(false);
  const [asked, ask] = useState<CommentHiding | null>(null);
  const more = useMoreCommentsInfiniteQuery({ storeId, month: shown.month }, { skip: !wantsMore });
  const comments = [shown, ...(more.data?.pages ?? [])].flatMap((page) => page.comments);
  const hasMore = more.data ? more.hasNextPage : comments.length < shown.commentCount;
  const showMore = (): unknown => (!wantsMore ? setWantsMore(true) : more.data ? more.fetchNextPage() : more.refetch());

  const { month, hiddenComments } = shown;
  const asking = (hidden: boolean): TextsProps['action'] => ({
    label: t(hidden ? 'feedback.hide.action' : 'feedback.restore.action'),
    icon: hidden ? EyeOff : Eye,
    onPress: (comment) => ask({ comment, hidden }),
  });

  return (
    <>
      {comments.length === 0 ? (
        <p className="soft">{t('feedback.noComments')}</p>
      ) : (
        <Texts comments={comments} action={hiddenComments && asking(true)} />
      )}
      <FailureNotice error={!more.isFetching && more.error} />
      {hasMore && (
        <Button busy={more.isFetching} onClick={showMore}>
          {t('feedback.showMore')}
        </Button>
      )}
      {hiddenComments && hiddenComments.length > 0 && (
        <details className={styles.hidden}>
          <summary>{t('feedback.hiddenFromStaff', { count: hiddenComments.length })}</summary>
          <Texts comments={hiddenComments} action={asking(false)} />
        </details>
      )}
      {asked && <HidingDialog storeId={storeId} month={month} {...asked} onClose={() => ask(null)} />}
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
