import { useEffect, useRef, type ReactElement } from 'react';
import type { Feedback } from '#domain/api/satisfaction';
import { addMonths } from '#domain/draw';
import { QUESTIONS } from '#domain/vocabulary';
import { Card } from '../../components/Page';
import { formatShortMonth } from '../../utils/format';
import { strings } from '../../utils/strings';
import styles from './Feedback.module.css';

const words = strings.feedback;
const BEST_SCORE = 5;
/** In pixels. The room above the best score holds its label. */
const PLOT = { top: 24, bottom: 68, height: 76 };

/** Oldest first, with no month left out, so that a month with too few people shows as a gap. */
function calendarOf(months: Feedback['months']): { month: string; means?: number[] }[] {
  const calendar = [];
  for (let month = months.at(-1)!.month; month <= months[0]!.month; month = addMonths(month, 1)) {
    calendar.push(months.find((listed) => listed.month === month) ?? { month });
  }
  return calendar;
}

interface PointProps {
  score: number;
  before?: number;
  after?: number;
  lowest: number;
}

/** One month's dot and its halves of the lines to either side. Side by side, the cells join into a line. */
function Point({ score, before, after, lowest }: PointProps): ReactElement {
  const y = (value: number): number =>
    PLOT.top + ((BEST_SCORE - value) / (BEST_SCORE - lowest)) * (PLOT.bottom - PLOT.top);
  return (
    <>
      <span className="visuallyHidden">{score.toFixed(2)}</span>
      <svg width="100%" height={PLOT.height} aria-hidden>
        {before !== undefined && <line x1="-50%" y1={y(before)} x2="50%" y2={y(score)} />}
        {after !== undefined && <line x1="50%" y1={y(score)} x2="150%" y2={y(after)} />}
        <circle cx="50%" cy={y(score)} r={4} />
        <text x="50%" y={y(score) - 10}>
          {score.toFixed(2)}
        </text>
      </svg>
    </>
  );
}

/** A line for each question on one scale. It is a real table, so a screen reader gets every figure. */
export function ScoreChart({ months }: Feedback): ReactElement {
  const calendar = calendarOf(months);
  const lowest = Math.min(Math.floor(Math.min(...months.flatMap(({ means }) => means))), BEST_SCORE - 1);
  const scroller = useRef<HTMLDivElement>(null);
  // The latest months are the ones in view when there are too many to fit.
  useEffect(() => void scroller.current?.scrollTo({ left: scroller.current.scrollWidth }), []);

  return (
    <Card title={words.scores} description={words.scoresHint(lowest)}>
      <div ref={scroller} className={styles.scroller} tabIndex={0}>
        <table className={styles.chart} aria-label={words.scores}>
          <thead>
            <tr>
              <th scope="col">{words.question}</th>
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
              const [latest, previous] = [scores.at(-1), scores.at(-2)];
              return (
                <tr key={question}>
                  <th scope="row">
                    {words.questions[question]}{' '}
                    {latest && previous && <span className="caption">{words.change(latest - previous)}</span>}
                  </th>
                  {scores.map((score, index) => (
                    <td key={index}>
                      {score ? (
                        <Point score={score} before={scores[index - 1]} after={scores[index + 1]} lowest={lowest} />
                      ) : (
                        <span className="caption">{words.tooFew}</span>
                      )}
                    </td>
                  ))}
                </tr>
              );
            })}
          </tbody>
        </table>
      </div>
    </Card>
  );
}
