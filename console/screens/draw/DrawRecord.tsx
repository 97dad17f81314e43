import type { ReactElement } from 'react';
import type { OperatorDraw, Prize } from '#domain/api/draws';
import { Notice } from '../../components/Notice';
import { Card, Figures } from '../../components/Page';
import { formatMoment, formatMonth } from '../../utils/format';
import { strings } from '../../utils/strings';
import styles from './Draw.module.css';

const words = strings.draw;

export function PrizeList({ prizes }: { prizes: Prize[] }): ReactElement {
  return (
    <ul className={styles.prizeList}>
      {prizes.map(({ name, count }, index) => (
        <li key={index}>{words.prizes.line(name, count)}</li>
      ))}
    </ul>
  );
}

export function DrawRecord({ draw, run }: { draw: OperatorDraw; run: NonNullable<OperatorDraw['run']> }): ReactElement {
  return (
    <div className="stack">
      <Card title={formatMonth(draw.month)}>
        <Figures
          figures={[
            [words.figures.entrants, draw.entrants],
            [words.figures.winners, run.winners],
            [words.figures.redeemed, run.redeemed],
          ]}
        />
        <Notice tone="good" title={words.record(run.by, formatMoment(run.at))}>
          {words.revealHint}
        </Notice>
      </Card>
      <Card title={words.prizes.title}>
        <PrizeList prizes={draw.prizes} />
      </Card>
    </div>
  );
}
