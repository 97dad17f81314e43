import { MessageSquareText } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { Feedback } from '#domain/api/satisfaction';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/Field';
import { Card, EmptyState } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { StorePage } from '../../components/StorePage';
import { useFeedbackQuery } from '../../store/feedback';
import { useStoresQuery } from '../../store/stores';
import { formatMonth } from '../../utils/format';
import { strings } from '../../utils/strings';
import styles from './Feedback.module.css';
import { ScoreChart } from './ScoreChart';

const words = strings.feedback;
const COMMENTS_AT_A_TIME = 50;

function Comments({ months }: Feedback): ReactElement {
  const [{ month, limit }, setView] = useState({ month: months[0]?.month, limit: COMMENTS_AT_A_TIME });
  const comments = months.find((listed) => listed.month === month)?.comments ?? [];
  return (
    <Card
      title={words.comments}
      description={words.commentsHint}
      actions={
        <SelectField
          label={words.month}
          hideLabel
          options={months.map((listed) => ({
            value: listed.month,
            label: words.monthOption(formatMonth(listed.month), listed.comments.length),
          }))}
          value={month}
          onChange={(event) => setView({ month: event.target.value, limit: COMMENTS_AT_A_TIME })}
        />
      }
    >
      {comments.length === 0 ? (
        <p className="soft">{words.noComments}</p>
      ) : (
        <ul className={styles.comments}>
          {comments.slice(0, limit).map((comment, index) => (
            <li key={index} dir="auto">
              {comment}
            </li>
          ))}
        </ul>
      )}
      {comments.length > limit && (
        <Button onClick={() => setView({ month, limit: limit + COMMENTS_AT_A_TIME })}>
          {words.showMore(Math.min(comments.length - limit, COMMENTS_AT_A_TIME))}
        </Button>
      )}
    </Card>
  );
}

function StoreFeedback({ storeId }: { storeId: string }): ReactElement {
  return (
    <Remote
      query={useFeedbackQuery(storeId)}
      empty={({ months }) => months.length === 0 && <EmptyState icon={MessageSquareText} {...words.empty} />}
    >
      {({ months }) => (
        <div className="stack">
          <ScoreChart months={months} />
          <Comments months={months} />
        </div>
      )}
    </Remote>
  );
}

export function FeedbackScreen(): ReactElement {
  return (
    <StorePage title={strings.common.nav.feedback} query={useStoresQuery()}>
      {(store) => <StoreFeedback storeId={store.id} />}
    </StorePage>
  );
}
