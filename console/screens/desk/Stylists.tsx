import { Minus, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { LIMITS } from '#domain/limits';
import { Button } from '../../components/Button';
import { Card } from '../../components/Page';
import { useWords } from '../../utils/strings';
import styles from './Desk.module.css';

interface Props {
  cutting: number | null;
  seats: number;
  /** Why it cannot be changed here. It travels with the count, so a change would pass an old count off as new. */
  locked?: 'fed' | 'countFirst';
  onChange: (cutting: number) => void;
}

export function Stylists({ cutting, seats, locked, onChange }: Props): ReactElement {
  const { t } = useWords();
  const shown = cutting ?? seats;
  const state = locked ?? (cutting === null ? 'assumed' : cutting === 0 ? 'nobody' : 'entered');
  const step = (by: 1 | -1, end: number): ReactElement | false =>
    locked !== 'fed' && (
      <Button
        repeats
        icon={by > 0 ? Plus : Minus}
        aria-label={t(by > 0 ? 'desk.cutting.more' : 'desk.cutting.fewer')}
        disabled={Boolean(locked) || shown === end}
        onClick={() => onChange(shown + by)}
      />
    );

  return (
    <Card title={t('desk.cutting.title')} className={styles.stylists}>
      <div className={styles.smallStepper}>
        {step(-1, 0)}
        <output className={cutting === null ? 'soft' : undefined}>{locked === 'fed' ? (cutting ?? '–') : shown}</output>
        {step(1, LIMITS.seats.max)}
      </div>
      <p className="caption">
        {state === 'assumed' ? t('desk.cutting.assumed', { count: seats }) : t(`desk.cutting.${state}`)}
      </p>
    </Card>
  );
}
