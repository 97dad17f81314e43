import { Check, Minus, Plus, Send } from 'lucide-react';
import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { Waiting } from '#domain/api/waits';
import { LIMITS } from '#domain/limits';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { parseNumber } from '../../utils/format';
import { useWords } from '../../utils/strings';
import { issueMessage } from '../../utils/validation';
import styles from './Desk.module.css';

const SHORTCUTS = Array.from({ length: 12 }, (_, count) => count);

interface Props {
  value: number | null;
  /** The value did not reach the server. */
  lost: boolean;
  onEnter: (waiting: number) => void;
  /** The state of the count. */
  children: ReactNode;
}

export function Counter({ value, lost, onEnter, children }: Props): ReactElement {
  const { t } = useWords();
  const id = useId();
  const [typed, setTyped] = useState<string | null>(null);
  const parsed = Waiting.safeParse(typed === null ? value : parseNumber(typed));
  const issue = typed?.trim() ? parsed.error?.issues[0] : undefined;
  const error = issue && issueMessage(issue);
  const shown = parsed.data ?? value;

  const enter = (waiting: number): void => {
    setTyped(null);
    onEnter(waiting);
  };
  const leaveField = (): void => {
    if (typed === null || error) return;
    if (parsed.success) enter(parsed.data);
    else setTyped(null);
  };
  const action = typed === null ? t('desk.stillCorrect') : t('desk.send');

  return (
    <>
      <form
        className={styles.ticket}
        onSubmit={(event) => {
          event.preventDefault();
          if (parsed.success) enter(parsed.data);
        }}
      >
        <label htmlFor={id}>{t('desk.waiting')}</label>
        <div className={styles.stepper}>
          <Button
            repeats
            icon={Minus}
            aria-label={t('desk.fewer')}
            disabled={shown === 0}
            onClick={() => enter(Math.max((shown ?? 0) - 1, 0))}
          />
          <input
            id={id}
            inputMode="numeric"
            enterKeyHint="send"
            autoComplete="off"
            placeholder="–"
            value={typed ?? value ?? ''}
            data-long={String(typed ?? value ?? '').length > 2}
            aria-invalid={Boolean(error) || lost}
            aria-describedby={`${id}-note`}
            onChange={(event) => setTyped(event.target.value)}
            onFocus={(event) => event.target.select()}
            onBlur={leaveField}
          />
          <Button
            repeats
            icon={Plus}
            aria-label={t('desk.more')}
            disabled={shown === LIMITS.waiting}
            onClick={() => enter((shown ?? 0) + 1)}
          />
        </div>
        <div id={`${id}-note`} className="caption">
          {error ? <FieldError>{error}</FieldError> : t('desk.typeHint')}
        </div>
        <div className={styles.stub}>
          <Button type="submit" variant="primary" icon={lost || typed ? Send : Check} disabled={!parsed.success}>
            {lost && typed === null ? t('desk.sendAgain') : action}
          </Button>
        </div>
      </form>
      <div className={styles.status}>{children}</div>
      <div className={styles.shortcuts} role="group" aria-labelledby={`${id}-shortcuts`}>
        <p id={`${id}-shortcuts`}>{t('desk.shortcuts')}</p>
        {SHORTCUTS.map((count) => (
          <Button
            key={count}
            aria-label={t('desk.setTo', { count })}
            aria-pressed={count === value}
            onClick={() => enter(count)}
          >
            {count}
          </Button>
        ))}
      </div>
    </>
  );
}
