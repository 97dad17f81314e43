import mapKeys from 'lodash/mapKeys.js';
import mean from 'lodash/mean.js';
import range from 'lodash/range.js';
import { seeded } from '../../server/demo/sample/chance.ts';
import { MIN_SAMPLES } from '../../server/modules/waits/rules/forecast.ts';
import { decimal, fail, percent, table } from './cli.ts';
import { disordered, feedOf, madeUpStore, samplesOf, shopOf, workedDays } from './family.ts';
import { minutesFloor, outlookFloor } from './floor.ts';
import { scoreAnyMinute } from './scoreAnyMinute.ts';
import { replay, withoutFinishes, type MinutesScore } from './scoreMinutes.ts';
import { scoreOutlook } from './scoreOutlook.ts';

const USAGE = 'Usage: npm run backtest:salons -- [FIRST_SEED]';
/** Lower seeds are for trying changes on, so that these stay a fair test. */
const REPORTED_SEED = 1001;
const STORES = 20;
const OUTLOOK_DAYS = 98;
const ASKED_DAYS = 28;
const OUT_OF_TURN = 0.05;

const first = Number(process.argv[2] ?? REPORTED_SEED);
if (!Number.isInteger(first)) fail(USAGE);

const PARTS = {
  minutes: 'Minutes',
  disorder: 'Minutes with one start in twenty out of turn. Late is over 15 minutes after the expected time',
  turn: 'A turn five minutes into its wait, on orderly days and then with those starts',
  outlook: `Outlook an hour ahead, over ${OUTLOOK_DAYS} days`,
  anyMinute: `Outlook asked at any minute of the last ${ASKED_DAYS} days`,
};

type Figures = { name: string } & Record<keyof typeof PARTS, Record<string, number>>;

const turnFigures = ({
  turns,
  turnError,
  aheadError,
  turnInRange,
  turnEarly,
}: MinutesScore): Record<string, number> => ({
  '% below by length': 1 - turnError / aheadError,
  '% in range': turnInRange / turns,
  '% early': turnEarly / turns,
});

async function figuresOf(seed: number): Promise<Figures> {
  const [store, random] = [madeUpStore(seed), seeded('floor', seed)];
  const days = workedDays(store, OUTLOOK_DAYS);
  const fed = days.slice(0, store.days);
  const shop = shopOf(store);
  const whole = await replay(feedOf(store, fed), shop);
  const partial = await replay(withoutFinishes(feedOf(store, fed)), shop);
  const jumped = await replay(feedOf(store, disordered(store, fed, OUT_OF_TURN)), shop);
  const asked = await scoreAnyMinute(feedOf(store, days), shop, ASKED_DAYS);
  const floor = mean(fed.flatMap((day) => minutesFloor(day, random)));
  const hour = (await scoreOutlook(samplesOf(days)))(2);
  const hourFloor = mean(days.slice(7 * MIN_SAMPLES).flatMap((day) => outlookFloor(day, random)));
  const traits = [`${store.seats} seats`, `${store.days} days`, store.breaks, store.hasShifts && 'shifts'];
  return {
    name: `${seed}: ${[...traits, days[0]!.salon.open[0]![1] > 24 * 60 && 'late'].filter(Boolean).join(', ')}`,
    minutes: {
      Error: whole.error / whole.waits,
      Floor: floor,
      'No finished': partial.error / whole.waits,
      'By queue': whole.queueLengthError / whole.waits,
      '% of by seats': whole.error / whole.seatsError,
      '% at floor': (floor * whole.waits) / whole.seatsError,
      '% in range': whole.inRange / whole.waits,
      '% without': partial.inRange / whole.waits,
    },
    disorder: {
      Error: jumped.error / jumped.waits,
      '% in range': jumped.inRange / jumped.waits,
      '% late': jumped.late / jumped.waits,
      '% late if orderly': whole.late / whole.waits,
    },
    turn: { ...turnFigures(whole), ...mapKeys(turnFigures(jumped), (_, name) => `${name} `) },
    anyMinute: {
      '% in range': asked.inRange / asked.rows,
      '% first row below now': 1 - asked.firstError / asked.firstLiveError,
    },
    outlook: {
      Error: hour.error / hour.foreseen,
      Floor: hourFloor,
      '% below median': 1 - hour.error / hour.medianError,
      '% at floor': 1 - (hourFloor * hour.foreseen) / hour.medianError,
      '% below now': 1 - hour.error / hour.liveError,
      '% at floor ': 1 - (hourFloor * hour.foreseen) / hour.liveError,
      '% in range': hour.inRange / hour.foreseen,
    },
  };
}

const stores: Figures[] = [];
for (const seed of range(first, first + STORES)) stores.push(await figuresOf(seed));

function report(part: keyof typeof PARTS): string {
  const headers = Object.keys(stores[0]![part]);
  const rows = stores.map((store) => Object.values(store[part]));
  const means = headers.map((_, column) => mean(rows.map((row) => row[column])));
  const cells = (row: number[]): string[] =>
    row.map((value, at) => (headers[at]![0] === '%' ? percent : decimal)(value));
  return table([
    ['Simulated store', ...headers],
    ...rows.map((row, index) => [stores[index]!.name, ...cells(row)]),
    ['Mean', ...cells(means)],
  ]);
}

for (const [part, title] of Object.entries(PARTS)) console.log(`${title}\n${report(part as keyof typeof PARTS)}\n`);
