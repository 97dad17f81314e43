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
import { strings } from '../../utils/strings';
import styles from './Draw.module.css';
import { DrawRecord } from './DrawRecord';
import { PendingDraw } from './PendingDraw';
import { monthNeedingAttention, STAGE_TONES, stageOf } from './stage';

const words = strings.draw;

function Months({ draws, shown }: { draws: OperatorDraw[]; shown: OperatorDraw }): ReactElement {
  return (
    <nav className={styles.months} aria-label={words.months}>
      {draws.map((draw) => {
        const stage = stageOf(draw, draws);
        return (
          <Link key={draw.month} to={`/draw/${draw.month}`} aria-current={draw === shown || undefined}>
            <strong>{formatMonth(draw.month)}</strong>
            <span className="caption">{words.entrantCount(draw.entrants)}</span>
            <Badge tone={STAGE_TONES[stage]}>{words.stages[stage]}</Badge>
          </Link>
        );
      })}
    </nav>
  );
}

function Draws({ draws, rules }: OperatorDrawList): ReactElement {
  const { month } = useParams();
  // Chosen once, so that the page stays on a month after its draw is run.
  const [firstShown] = useState(() => monthNeedingAttention(draws));
  const draw = draws.find((listed) => listed.month === (month ?? firstShown));
  if (!draw)
    return (
      <EmptyState
        icon={CalendarX}
        title={words.noSuchMonth}
        actions={<LinkButton to="/draw">{words.showMonths}</LinkButton>}
      />
    );

  const earlier = draws.find((other) => other.month < draw.month && other.prizes.length > 0);
  return (
    <>
      {!rules && (
        <Notice tone="warn" action={<LinkButton to="/draw/rules">{words.rules.write}</LinkButton>}>
          {words.rules.missing}
        </Notice>
      )}
      <div className={styles.layout}>
        <Months draws={draws} shown={draw} />
        {draw.run ? (
          <DrawRecord draw={draw} run={draw.run} />
        ) : (
          <PendingDraw key={month} draw={draw} earlier={earlier} />
        )}
      </div>
    </>
  );
}

export function DrawScreen(): ReactElement {
  const query = useDrawsQuery(undefined, { refetchOnFocus: true });
  return (
    <Page
      title={strings.common.nav.draw}
      description={words.description}
      actions={
        <LinkButton to="/draw/rules" icon={ScrollText}>
          {words.rules.title}
        </LinkButton>
      }
    >
      <Remote query={query}>{(list) => <Draws {...list} />}</Remote>
    </Page>
  );
}
