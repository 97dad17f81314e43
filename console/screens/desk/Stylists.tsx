import { Minus, Plus, Send } from 'lucide-react';
import type { ReactElement } from 'react';
import { LIMITS } from '#domain/limits';
import { Button } from '../../components/Button';
import { Card } from '../../components/Page';
import { useWords } from '../../utils/strings';
import styles from './Desk.module.css';

interface Props {
  cutting: number | null;
  seats: number;
  /** The machine works the number out, so it is not changed here. */
  isFed: boolean;
  /** The number did not reach the server. */
  lost: boolean;
  onChange: (cutting: number) => void;
}

export function Stylists({ cutting, seats, isFed, lost, onChange }: Props): ReactElement {
  const { t } = useWords();
  const shown = cutting ?? seats;
  const state = isFed ? 'fed' : cutting === null ? 'assumed' : cutting === 0 ? 'nobody' : 'entered';
  const step = (by: 1 | -1, end: number): ReactElement | false =>
    !isFed && (
      <Button
        repeats
        icon={by > 0 ? Plus : Minus}
        aria-label={t(by > 0 ? 'desk.cutting.more' : 'desk.cutting.fewer')}
        disabled={shown === end}
        onClick={() => onChange(shown + by)}
      />
    );

  return (
    <Card title={t('desk.cutting.title')} className={styles.card}>
      <div className={styles.smallStepper}>
        {step(-1, 0)}
        <output className={cutting === null ? 'soft' : undefined}>{isFed ? (cutting ?? '–') : shown}</output>
        {step(1, LIMITS.seats.max)}
      </div>
      {lost ? (
        <Button variant="primary" icon={Send} onClick={() => onChange(shown)}>
          {t('desk.cutting.sendAgain')}
        </Button>
      ) : (
        <p className="caption">
          {state === 'assumed' ? t('desk.cutting.assumed', { count: seats }) : t(`desk.cutting.${state}`)}
        </p>
      )}
    </Card>
  );
}
