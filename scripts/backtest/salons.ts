import mean from 'lodash/mean.js';
import range from 'lodash/range.js';
import { seeded } from '../../server/demo/sample/chance.ts';
import { MIN_SAMPLES } from '../../server/modules/waits/rules/forecast.ts';
import { decimal, fail, percent, table } from './cli.ts';
import { feedOf, madeUpStore, samplesOf, shopOf, workedDays } from './family.ts';
import { minutesFloor, outlookFloor } from './floor.ts';
import { replay, withoutFinishes } from './scoreMinutes.ts';
import { scoreOutlook } from './scoreOutlook.ts';

const USAGE = 'Usage: npm run backtest:salons -- [FIRST_SEED]';
/** Lower seeds are for trying changes on, so that these stay a fair test. */
const REPORTED_SEED = 1001;
const STORES = 20;
const OUTLOOK_DAYS = 98;

const first = Number(process.argv[2] ?? REPORTED_SEED);
if (!Number.isInteger(first)) fail(USAGE);

type Figures = { name: string } & Record<'minutes' | 'outlook', Record<string, number>>;

async function figuresOf(seed: number): Promise<Figures> {
  const [store, random] = [madeUpStore(seed), seeded('floor', seed)];
  const days = workedDays(store, OUTLOOK_DAYS);
  const fed = days.slice(0, store.days);
  const shop = shopOf(store);
  const whole = await replay(feedOf(store, fed), shop);
  const partial = await replay(withoutFinishes(feedOf(store, fed)), shop);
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

function report(part: 'minutes' | 'outlook'): string {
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

console.log(`Minutes\n${report('minutes')}\n\nOutlook an hour ahead, over ${OUTLOOK_DAYS} days\n${report('outlook')}`);
