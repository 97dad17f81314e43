import { midnightOf } from '../../server/storeTime.ts';
import { canonicalZoneName } from '../../server/zones.ts';
import { coverageLine, decimal, fail, percent, readArguments, sumOf, table, verdict } from './cli.ts';
import { eachDateApart, midnightsSeen, readEvents, seatsSeen } from './events.ts';
import { replay, withoutFinishes, type MinutesScore } from './scoreMinutes.ts';

const USAGE = `Usage: npm run backtest:minutes -- FILE [--seats CODE=N]... [--zone ZONE] [--json]
FILE is CSV or XLSX, with the feed's columns: barcode, type and at.`;

/** As a chain starts with. It matters only until a store's first day has been learnt. */
const MINUTES_PER_CUT = 12;

const { file, path, values } = readArguments(USAGE, {
  seats: { type: 'string', multiple: true },
  zone: { type: 'string' },
  json: { type: 'boolean' },
});

const timeZone = values.zone && (canonicalZoneName(values.zone) ?? fail(`There is no time zone ${values.zone}`));
const stores = await readEvents(path, timeZone).catch((error) => fail(`${file}: ${error.message}`));
const givenSeats = new Map(
  values.seats?.map((setting) => {
    const [, code = '', seats] = /^(\w+)=([1-9]\d{0,2})$/.exec(setting.toUpperCase()) ?? fail(USAGE);
    return stores.has(code) ? [code, Number(seats)] : fail(`${file} has no store ${code}`);
  }),
);

const scored: { code: string; seats: number; whole: MinutesScore; partial: MinutesScore }[] = [];
for (const [code, log] of stores) {
  const shop = {
    seats: givenSeats.get(code) ?? seatsSeen(log),
    minutesPerCut: MINUTES_PER_CUT,
    dayOf: eachDateApart(timeZone ? (day): number => midnightOf({ timeZone }, day) : midnightsSeen(log)),
  };
  scored.push({
    code,
    seats: shop.seats,
    whole: await replay(log, shop),
    partial: await replay(withoutFinishes(log), shop),
  });
}
if (scored.every(({ whole }) => whole.waits === 0)) fail(`${file} has no ticket that was both issued and started.`);

type Accuracy = Record<'error' | 'coverage', number>;
interface Figures extends Accuracy {
  waits: number;
  seatsError: number;
  queueLengthError: number;
  withoutFinished: Accuracy;
  desk: Accuracy;
  turn: Accuracy & Record<'aheadError' | 'early', number>;
}

function figuresOf(whole: MinutesScore, partial: MinutesScore): Figures {
  const mean = (total: number): number => total / whole.waits;
  return {
    waits: whole.waits,
    error: mean(whole.error),
    coverage: mean(whole.inRange),
    seatsError: mean(whole.seatsError),
    queueLengthError: mean(whole.queueLengthError),
    withoutFinished: { error: mean(partial.error), coverage: mean(partial.inRange) },
    desk: { error: mean(whole.deskError), coverage: mean(whole.deskInRange) },
    turn: {
      error: whole.turnError / whole.turns,
      coverage: whole.turnInRange / whole.turns,
      aheadError: whole.aheadError / whole.turns,
      early: whole.turnEarly / whole.turns,
    },
  };
}

const all = figuresOf(sumOf(scored.map(({ whole }) => whole)), sumOf(scored.map(({ partial }) => partial)));
const byStore = scored.map(({ code, seats, whole, partial }) => ({ code, seats, ...figuresOf(whole, partial) }));

const row = (name: string, seats: string, it: Figures): string[] => [
  ...[name, seats, String(it.waits)],
  ...[it, it.withoutFinished, it.desk].flatMap(({ error, coverage }) => [decimal(error), percent(coverage)]),
  ...[it.seatsError, it.queueLengthError].map(decimal),
];

const verdicts = ({ error, coverage }: Accuracy): string[] => [
  `Error ${decimal(error)} minutes, ${percent(error / all.seatsError)} of that of waiting ÷ seats × 10 ` +
    `(target 50% or less): ${verdict(error <= all.seatsError / 2)}`,
  `Below the queue-length estimator's ${decimal(all.queueLengthError)}: ${verdict(error < all.queueLengthError)}`,
  coverageLine(coverage),
];

const HEADERS = ['Error', 'In range', 'No finished', 'In range', 'Desk', 'In range', 'By seats', 'By queue length'];
const report = (): string[] => [
  'Mean absolute error in minutes, and the share of waits in the range\n',
  table([
    ['Store', 'Seats', 'Waits', ...HEADERS],
    ...byStore.map((store) => row(store.code, String(store.seats), store)),
    row('All stores', '', all),
  ]),
  ...['\nWith every event', ...verdicts(all)],
  ...['\nWith finished left out', ...verdicts(all.withoutFinished)],
  '\nA turn, five minutes into its wait',
  `Error ${decimal(all.turn.error)} minutes, against ${decimal(all.turn.aheadError)} for (ahead + 1) × mean cut ÷ stylists`,
  `In range ${percent(all.turn.coverage)}, and called before its low end ${percent(all.turn.early)}`,
];
console.log(values.json ? JSON.stringify({ ...all, stores: byStore }) : report().join('\n'));
