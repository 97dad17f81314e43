import type { Overview, OverviewRow } from '#domain/api/overview';
import type { Language } from '#domain/languages';
import { storeName } from '#domain/storeNames';
import { toClockTime } from '#domain/time';
import type { Cell, OutputTable } from '../../tables/write.ts';
import { wallClockIn } from '../../zones.ts';
import { SHEET_WORDS } from './sheetWords.ts';

function storeTime(at: string, timeZone: string): string {
  const { date, minutes } = wallClockIn(timeZone, Date.parse(at));
  return `${date} ${toClockTime(minutes)}`;
}

/** For people, in a language and each store's own time. Without one it is for programs, with codes and UTC. */
export function overviewSheet({ stores, chainMean }: Overview, language?: Language): OutputTable {
  const words = language && SHEET_WORDS[language];
  type Code = keyof NonNullable<typeof words>['codes'];
  const word = (code: Code | null | undefined): Cell => (code ? (words?.codes[code] ?? code) : null);
  const time = (at: string | null | undefined, { timeZone }: OverviewRow): Cell =>
    at && words ? storeTime(at, timeZone) : (at ?? null);

  const columns: Record<keyof NonNullable<typeof words>['headers'], (row: OverviewRow) => Cell | undefined> = {
    code: ({ code }) => code,
    name: (row) => (language ? storeName(row, language) : row.name),
    open: ({ isOpen }) => word(isOpen ? 'yes' : 'no'),
    waiting: ({ live }) => live?.waiting,
    minutes: ({ live }) => live?.minutes?.expected,
    countedAt: (row) => time(row.live?.updatedAt, row),
    feedHeardAt: (row) => time(row.feedHeardAt, row),
    lastWeekPeak: ({ peak }) => peak,
    lastWeekFreshPercent: ({ freshShare }) => freshShare && Math.round(freshShare * 100),
    month: ({ month }) => month,
    score: ({ score }) => score,
    change: ({ change }) => change,
    chainMean: () => chainMean,
    stopped: ({ stopped }) => word(stopped?.state),
    feedProblem: ({ feedProblem }) => word(feedProblem),
    concerns: ({ concerns }) => concerns.map(word).join(words?.separator ?? ' '),
  };
  const fields = Object.keys(columns) as (keyof typeof columns)[];
  return {
    sheet: words?.title ?? 'Overview',
    header: fields.map((field) => words?.headers[field] ?? field),
    rows: stores.map((row) => fields.map((field) => columns[field](row) ?? null)),
  };
}
