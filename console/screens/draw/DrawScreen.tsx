import { CalendarX, ScrollText } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Link, useParams } from 'react-router';
import type { OperatorDraw, OperatorDrawList } from '#domain/api/draws';
import { LinkButton } from '../../components/Button';
import { Badge, Notice } from '../../components/Notice';
import { EmptyState, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { useDrawsQuery } from '../../store/draws';
import { formatMonth } from '../../utils/format';
import { useWords } from '../../utils/strings';
import styles from './Draw.module.css';
import { DrawRecord } from './DrawRecord';
import { PendingDraw } from './PendingDraw';
import { monthNeedingAttention, STAGE_TONES, stageOf } from './stage';

function Months({ draws, shown }: { draws: OperatorDraw[]; shown: OperatorDraw }): ReactElement {
  const { t } = useWords();
  return (
    <nav className={styles.months} aria-label={t('draw.months')}>
      {draws.map((draw) => {
        const stage = stageOf(draw, draws);
        return (
          <Link key={draw.month} to={`/draw/${draw.month}`} aria-current={draw === shown || undefined}>
            <strong>{formatMonth(draw.month)}</strong>
            <span className="caption">{t('draw.entrantCount', { count: draw.entrants })}</span>
            <Badge tone={STAGE_TONES[stage]}>{t(`draw.stages.${stage}`)}</Badge>
          </Link>
        );
      })}
    </nav>
  );
}

function Draws({ draws, rules }: OperatorDrawList): ReactElement {
  const { t } = useWords();
  const { month } = useParams();
  // Chosen once, so that the page stays on a month after its draw is run.
  const [firstShown] = useState(() => monthNeedingAttention(draws));
  const draw = draws.find((listed) => listed.month === (month ?? firstShown));
  if (!draw)
    return (
      <EmptyState
        icon={CalendarX}
        title={t('draw.noSuchMonth')}
        actions={<LinkButton to="/draw">{t('draw.showMonths')}</LinkButton>}
      />
    );

  const earlier = draws.find((other) => other.month < draw.month && other.prizes.length > 0);
  return (
    <>
      {!rules && (
        <Notice tone="warn" action={<LinkButton to="/draw/rules">{t('draw.rules.write')}</LinkButton>}>
          {t('draw.rules.missing')}
        </Notice>
      )}
      <div className={styles.layout}>
        <Months draws={draws} shown={draw} />
        {draw.run ? (
          <DrawRecord draw={draw} run={draw.run} />
        ) : (
          <PendingDraw key={draw.month} draw={draw} earlier={earlier} />
        )}
      </div>
    </>
  );
}

export function DrawScreen(): ReactElement {
  const { t } = useWords();
  const query = useDrawsQuery(undefined, { refetchOnFocus: true });
  return (
    <Page
      title={t('common.nav.draw')}
      description={t('draw.description')}
      actions={
        <LinkButton to="/draw/rules" icon={ScrollText}>
          {t('draw.rules.title')}
        </LinkButton>
      }
    >
      <Remote query={query}>{(list) => <Draws {...list} />}</Remote>
    </Page>
  );
}
