import { useEffect, useState, type ReactElement } from 'react';
import type { OperatorDraw, Prize } from '#domain/api/draws';
import { nameIn } from '#domain/localized';
import { Notice } from '../../components/Notice';
import { Card, Figures } from '../../components/Page';
import { drafts } from '../../utils/drafts';
import { formatMoment, formatMonth } from '../../utils/format';
import type { Draft } from '../../utils/hooks/useEditor';
import { useWords } from '../../utils/strings';
import styles from './Draw.module.css';
import { describePrizes, draftKeyOf, type PrizeValues } from './prizeValues';
import { Unverified } from './Unverified';

export function PrizeList({ prizes }: { prizes: Prize[] }): ReactElement {
  const { t, language } = useWords();
  if (prizes.length === 0) return <p className="soft">{t('draw.prizes.none')}</p>;
  return (
    <ul className={styles.prizeList}>
      {prizes.map((prize, index) => (
        <li key={index}>{t('draw.prizes.line', { name: nameIn(prize, language), winners: prize.count })}</li>
      ))}
    </ul>
  );
}

/** Says once what became of an edit of the prizes that the draw overtook. */
function OvertakenEdit({ month }: { month: string }): ReactElement | null {
  const { t } = useWords();
  const [draft] = useState(() => drafts.read<Draft<OperatorDraw, PrizeValues>>(draftKeyOf(month)));
  useEffect(() => drafts.remove(draftKeyOf(month)), [month]);
  return (
    draft && (
      <Notice tone="bad" title={t('common.notSaved')}>
        {t('draw.prizes.overtaken', { prizes: describePrizes(draft.values) })}
      </Notice>
    )
  );
}

export function DrawRecord({ draw, run }: { draw: OperatorDraw; run: NonNullable<OperatorDraw['run']> }): ReactElement {
  const { t } = useWords();
  return (
    <div className="stack">
      <OvertakenEdit key={draw.month} month={draw.month} />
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
