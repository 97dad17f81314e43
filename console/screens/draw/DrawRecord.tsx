import type { ReactElement } from 'react';
import type { OperatorDraw, Prize } from '#domain/api/draws';
import { Notice } from '../../components/Notice';
import { Card, Figures } from '../../components/Page';
import { formatMoment, formatMonth } from '../../utils/format';
import { useWords } from '../../utils/strings';
import styles from './Draw.module.css';
import { Unverified } from './Unverified';

export function PrizeList({ prizes }: { prizes: Prize[] }): ReactElement {
  const { t } = useWords();
  if (prizes.length === 0) return <p className="soft">{t('draw.prizes.none')}</p>;
  return (
    <ul className={styles.prizeList}>
      {prizes.map(({ name, count }, index) => (
        <li key={index}>{t('draw.prizes.line', { name, winners: count })}</li>
      ))}
    </ul>
  );
}

export function DrawRecord({ draw, run }: { draw: OperatorDraw; run: NonNullable<OperatorDraw['run']> }): ReactElement {
  const { t } = useWords();
  return (
    <div className="stack">
      <Card title={formatMonth(draw.month)}>
        <Figures
          figures={[
            [t('draw.figures.entrants'), draw.entrants],
            [t('draw.figures.winners'), run.winners],
            [t('draw.figures.redeemed'), run.redeemed],
          ]}
        />
        <Unverified draw={draw} />
        <Notice tone="good" title={t('draw.record', { by: run.by, moment: formatMoment(run.at) })}>
          {t('draw.revealHint')}
        </Notice>
      </Card>
      <Card title={t('draw.prizes.title')}>
        <PrizeList prizes={draw.prizes} />
      </Card>
    </div>
  );
}
