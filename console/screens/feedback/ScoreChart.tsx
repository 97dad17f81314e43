import sortBy from 'lodash/sortBy';
import { useEffect, useRef, type ReactElement } from 'react';
import type { Feedback } from '#domain/api/satisfaction';
import { QUESTIONS } from '#domain/vocabulary';
import { Card } from '../../components/Page';
import { formatDecimal, formatShortMonth } from '../../utils/format';
import { useWords, type T } from '../../utils/strings';
import styles from './Feedback.module.css';

const BEST_SCORE = 5;
/** In rem, so that it grows with the text. The room above the best score holds its label. */
const PLOT = { top: 1.5, bottom: 4.25, height: 4.75 };

function describeChange(t: T, change: number): string {
  if (change === 0) return t('feedback.same');
  return t(change > 0 ? 'feedback.up' : 'feedback.down', { points: formatDecimal(Math.abs(change)) });
}

interface PointProps {
  score: number;
  before?: number;
  after?: number;
  lowest: number;
}

/** One month's dot and its halves of the lines to either side. Side by side, the cells join into a line. */
function Point({ score, before, after, lowest }: PointProps): ReactElement {
  const y = (value: number): string =>
    `${(100 * (PLOT.top + ((BEST_SCORE - value) / (BEST_SCORE - lowest)) * (PLOT.bottom - PLOT.top))) / PLOT.height}%`;
  return (
    <>
      <span className="visuallyHidden">{formatDecimal(score)}</span>
      <svg style={{ height: `${PLOT.height}rem` }} aria-hidden>
        {before !== undefined && <line x1="-50%" y1={y(before)} x2="50%" y2={y(score)} />}
        {after !== undefined && <line x1="50%" y1={y(score)} x2="150%" y2={y(after)} />}
        <circle cx="50%" cy={y(score)} r={4} />
        <text x="50%" y={y(score)} dy="-0.6em">
          {formatDecimal(score)}
        </text>
      </svg>
    </>
  );
}

/** A line for each question on one scale. It is a real table, so a screen reader gets every figure. */
export function ScoreChart({ months, hiddenMonths, note }: Feedback & { note?: string }): ReactElement {
  const { t } = useWords();
  const calendar = sortBy(
    [...months, ...hiddenMonths.map((month) => ({ month, means: null, changes: null }))],
    'month',
  );
  const lowest = Math.min(Math.floor(Math.min(...months.flatMap(({ means }) => means))), BEST_SCORE - 1);
  const scroller = useRef<HTMLDivElement>(null);
  // The latest months are the ones in view when there are too many to fit, also after a tablet is turned.
  useEffect(() => {
    const box = scroller.current!;
    const resizes = new ResizeObserver(() => box.scrollTo({ left: box.scrollWidth }));
    resizes.observe(box);
    return () => resizes.disconnect();
  }, []);

  return (
    <Card title={t('feedback.scores')} description={t('feedback.scoresHint', { lowest })}>
      <div ref={scroller} className={styles.scroller} tabIndex={0}>
        <table className={styles.chart} aria-label={t('feedback.scores')}>
          <thead>
            <tr>
              <th scope="col">{t('feedback.question')}</th>
              {calendar.map(({ month }) => (
                <th key={month} scope="col">
                  {formatShortMonth(month)}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {QUESTIONS.map((question, position) => {
              const scores = calendar.map(({ means }) => means?.[position]);
              const change = calendar.at(-1)?.changes?.[position];
              return (
                <tr key={question}>
                  <th scope="row">
                    {t(`feedback.questions.${question}`)}{' '}
                    {change !== undefined && <span className="caption">{describeChange(t, change)}</span>}
                  </th>
                  {scores.map((score, index) => (
                    <td key={index}>
                      {score ? (
                        <Point score={score} before={scores[index - 1]} after={scores[index + 1]} lowest={lowest} />
                      ) : (
                        <span className="caption">{t('feedback.hiddenCell')}</span>
                      )}
                    </td>
                  ))}
                </tr>
              );
            })}
          </tbody>
        </table>
      </div>
      {note && <p className="caption">{note}</p>}
    </Card>
  );
}
