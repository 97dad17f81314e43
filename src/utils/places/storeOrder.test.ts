import type { Store } from '#domain/api/stores';
import { sameHoursEveryDay } from '#domain/openHours';
import { nearestFirst, soonestFirst, type ListedStore } from './storeOrder';
import type { Queues, StoreCount } from './wait';

const NOW = '2027-01-05T12:00:00Z';
const HERE = { lat: 35.658, lon: 139.7016 };
const openHours = { weekly: sameHoursEveryDay([['00:00', '24:00']]), closed: [] };

const STORES = [
  { name: 'Ueno', lat: 35.71, lon: 139.78, translations: { ja: { name: 'うえの' } } },
  { name: 'ebisu', lat: 35.65, lon: 139.71, translations: { ja: { name: 'えびす' } } },
  { name: 'Akabane', lat: 35.78, lon: 139.72, translations: { ja: { name: 'あかばね' } } },
  { name: 'Meguro', lat: 35.634, lon: 139.716, translations: { ja: { name: 'めぐろ' } } },
].map((store) => ({
  ...store,
  id: store.name,
  seats: 4,
  openHours,
  utcOffsetMinutes: 0,
  nextOffset: null,
})) as unknown as Store[];

const names = (listed: ListedStore[]) => listed.map(({ store }) => store.name);

function soonest(waits: Record<string, number>, origin: typeof HERE | null) {
  const counts = Object.entries(waits).map(([storeId, expected]) => [
    storeId,
    { storeId, waiting: 1, updatedAt: NOW, minutes: { expected, low: expected, high: expected } },
  ]);
  const queues = {
    counts: Object.fromEntries(counts),
    stops: {},
    areCurrent: true,
    holidays: new Set<string>(),
    now: Date.parse(NOW),
  };
  return names(soonestFirst(nearestFirst(STORES, origin, 'en'), queues));
}

test('nearest first, or without an origin by the name that is shown, in any case', () => {
  expect(names(nearestFirst(STORES, HERE, 'en'))).toEqual(['ebisu', 'Meguro', 'Ueno', 'Akabane']);
  expect(names(nearestFirst(STORES, null, 'en'))).toEqual(['Akabane', 'ebisu', 'Meguro', 'Ueno']);
  expect(names(nearestFirst(STORES, null, 'ja'))).toEqual(['Akabane', 'Ueno', 'ebisu', 'Meguro']);
});

// Ebisu is 19 minutes' walk away and Meguro 48. The other two are out of reach.
test('soonest adds the wait to the walk, and takes an unknown wait for a long one', () => {
  expect(soonest({ ebisu: 25, Meguro: 0, Ueno: 0 }, HERE)).toEqual(['ebisu', 'Meguro']);
  expect(soonest({ ebisu: 35, Meguro: 0 }, HERE)).toEqual(['Meguro', 'ebisu']);
  expect(soonest({ Meguro: 20 }, HERE)).toEqual(['Meguro', 'ebisu']);
  expect(soonest({}, HERE)).toEqual(['ebisu', 'Meguro']);
});

test('without an origin, soonest is the shortest wait', () => {
  expect(soonest({ ebisu: 25, Meguro: 10, Ueno: 0 }, null)).toEqual(['Ueno', 'Meguro', 'ebisu', 'Akabane']);
});

describe('at the edges of the day', () => {
  // Ebisu is 19 minutes' walk away, and open from 10:00 to 20:00. Meguro is 48, never closes, and has no wait.
  const stores: Store[] = [
    { ...STORES[1]!, openHours: { weekly: sameHoursEveryDay([['10:00', '20:00']]), closed: [] } },
    STORES[3]!,
  ];

  function soonestAt(time: string, atEbisu?: Partial<StoreCount>, stops: Queues['stops'] = {}) {
    const updatedAt = `2027-01-05T${time}:00Z`;
    const count = { storeId: '', waiting: 0, updatedAt, minutes: { expected: 0, low: 0, high: 0 } };
    const counts = { Meguro: count, ebisu: atEbisu && { ...count, ...atEbisu } };
    const queues = { counts, stops, areCurrent: true, holidays: new Set<string>(), now: Date.parse(updatedAt) };
    return soonestFirst(nearestFirst(stores, HERE, 'en'), queues);
  }

  test.each([
    ['09:00', ['Meguro']],
    ['09:30', ['ebisu', 'Meguro']],
    ['09:43', ['ebisu', 'Meguro']],
    ['10:05', ['ebisu', 'Meguro']],
    ['12:00', ['Meguro', 'ebisu']],
  ])('at %s, a store with no count has had only so long to build up a queue', (time, order) => {
    expect(names(soonestAt(time))).toEqual(order);
  });

  test('a cut that would start after closing, or has nobody to do it, is not promised and comes last', () => {
    const last = [{ store: { name: 'Meguro' } }, { store: { name: 'ebisu' }, trip: { startMinutes: null } }];
    const minutes = { expected: 15, low: 10, high: 20 };
    expect(soonestAt('19:20', { minutes })[0]).toMatchObject({ store: { name: 'ebisu' }, trip: { startMinutes: 34 } });
    expect(soonestAt('19:30', { minutes })).toMatchObject(last);
    expect(soonestAt('10:00', { cutting: 0, minutes: null })).toMatchObject(last);
  });

  test('a store whose entry is stopped is left out', () => {
    const paused = { state: 'paused', reason: null, until: '2027-01-05T12:15:00Z' } as const;
    expect(names(soonestAt('12:00', {}, { ebisu: paused }))).toEqual(['Meguro']);
    expect(names(soonestAt('12:15', {}, { ebisu: paused }))).toEqual(['ebisu', 'Meguro']);
  });
});
