import { readFileSync } from 'node:fs';
import { sameHoursEveryDay } from '#domain/openHours';
import { addDays, MINUTE_MS, toClockTime, weekdayOf } from '#domain/time';
import { answerVisits, createStore, importWaits, setLiveCount, type Visit } from './seed.ts';
import { sharedData } from './sharedData.ts';
import type { Demo } from './startDemo.ts';

/** A Friday in Tokyo. Next Tuesday is the 12th. */
export const FRIDAY_NOON = '2027-01-08T12:10:00+09:00';
export const NEAR_SHIBUYA = { lat: 35.6605, lon: 139.6975 };
export const EBISU_STATION = { stationName: 'Ebisu, Shibuya, Tokyo, Japan', stationLat: 35.6467, stationLon: 139.7101 };

const TEN_TO_EIGHT = sameHoursEveryDay([['10:00', '20:00']]);

/** The median of each slot from 10:00, on a Tuesday and a Friday at Shibuya. */
export const USUAL_DAY = [1, 0, 2, 3, 6, 7, 5, 3, 2, 1, 2, 3, 4, 5, 7, 9, 8, 6, 3, 2];
export const slotTime = (index: number) => toClockTime(600 + index * 30);

const IN_JAPANESE = {
  Shibuya: { name: '渋谷道玄坂店', address: '渋谷区道玄坂1-2-3' },
  Ebisu: { name: 'アトレ恵比寿店', address: '渋谷区恵比寿4-20' },
  Harajuku: { name: '原宿店', address: '渋谷区神宮前6-1' },
  Ikejiri: { name: '池尻大橋店', address: '世田谷区池尻3-2' },
  Uehara: { name: '代々木上原店', address: '渋谷区上原1-9' },
};

/** Five stores, each in another state, with the clock left at `FRIDAY_NOON`. */
export async function createTown(demo: Demo) {
  await demo.setClock(Date.parse(FRIDAY_NOON) - 120 * MINUTE_MS);
  const store = (name: keyof typeof IN_JAPANESE, address: string, lat: number, lon: number, closed: string[] = []) =>
    createStore(demo, {
      code: name,
      name,
      address,
      translations: { ja: IN_JAPANESE[name] },
      lat,
      lon,
      openHours: { weekly: TEN_TO_EIGHT, closed },
    });
  return {
    shibuya: await store('Shibuya', '1-2-3 Dogenzaka, Shibuya', 35.6575, 139.7016, ['2027-01-13', '2027-02-11']),
    ebisu: await store('Ebisu', '4-20 Ebisu, Shibuya', 35.644, 139.7135),
    harajuku: await store('Harajuku', '6-1 Jingumae, Shibuya', 35.6712, 139.7087),
    ikejiri: await store('Ikejiri', '3-2 Ikejiri, Setagaya', 35.6485, 139.6815, ['2027-01-08']),
    uehara: await store('Uehara', '1-9 Uehara, Shibuya', 35.6702, 139.6825),
  };
}

export type Town = Awaited<ReturnType<typeof createTown>>;

/** Shibuya is fresh, Harajuku busy, Ebisu 20 minutes old, Ikejiri closed, and Uehara has never been counted. */
export async function countTown(demo: Demo, town: Town) {
  await demo.setClock(Date.parse(FRIDAY_NOON) - 20 * MINUTE_MS - 5000);
  await setLiveCount(demo, town.ebisu, 4);
  await setLiveCount(demo, town.ikejiri, 1);
  await demo.setClock(FRIDAY_NOON);
  await setLiveCount(demo, town.shibuya, 2);
  await setLiveCount(demo, town.harajuku, 9);
}

/** Eight weeks whose median is `USUAL_DAY` and whose mean is not. */
export async function importUsualWeeks(demo: Demo, code: string, weekdays = [2, 5]) {
  const offsets = [0, 1, 0, -1, 0, 4, 1, -1];
  const dates = Array.from({ length: 56 }, (_, days) => addDays('2027-01-07', -days));
  const rows = dates.flatMap((date, days) =>
    weekdays.includes(weekdayOf(date))
      ? USUAL_DAY.map((usual, slot) => ({
          code,
          time: `${date} ${slotTime(slot)}`,
          waiting: Math.max(0, usual + offsets[Math.floor(days / 7)]!),
        }))
      : [],
  );
  await importWaits(demo, rows);
}

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const HOLIDAY = { date: '2027-01-11', name: '成人の日' };

/** Makes next Monday a holiday, on which the store keeps short hours, and gives it a last entry. */
export async function keepHoliday(demo: Demo, store: Town['shibuya']) {
  await demo.asAdmin('POST', '/operator/holidays', { body: { holidays: [HOLIDAY] } });
  const openHours = { ...store.openHours, holiday: [['12:00', '17:00']], lastEntryMinutes: 20 };
  await demo.asAdmin('PUT', `/operator/stores/${store.id}`, { body: { ...store, openHours, version: undefined } });
}

/** Shibuya has three answers from women and five from men in their 30s with short hair. Harajuku has five poor ones. */
export async function answerInTown(demo: Demo, { shibuya, harajuku }: Town) {
  const times = (count: number, visit: Visit) => Array.from({ length: count }, () => visit);
  await answerVisits(demo, [
    ...times(3, { store: shibuya, profile: { gender: 'female', ageBand: '20s', preferredStyle: 'long' } }),
    ...times(5, { store: shibuya, profile: { gender: 'male', ageBand: '30s', preferredStyle: 'short' } }),
    ...times(5, { store: harajuku, scores: [2, 2, 3, 2, 2], profile: { gender: 'female' } }),
  ]);
}

/** Stores `S0` and up, always open, in a sunflower pattern that thins out from central Tokyo. */
export async function importChain(demo: Demo, count: number) {
  const rows = Array.from({ length: count }, (_, n) => {
    const [distance, angle] = [0.0045 * n ** 0.6, n * 2.399963];
    const [lat, lon] = [35.68 + distance * Math.sin(angle), 139.7 + 1.23 * distance * Math.cos(angle)];
    return `S${n},Store ${n},東京都渋谷区道玄坂一丁目${n}番地,${lat.toFixed(6)},${lon.toFixed(6)},Asia/Tokyo,4,00:00-24:00`;
  });
  const content = ['code,name,address,lat,lon,timeZone,seats,hours', ...rows].join('\n');
  await demo.asAdmin('POST', '/operator/imports/stores', { file: { name: 'stores.csv', content } });
}

/** Imports the Swiss gyms' file as it is. Gives each slot's median for one site and weekday, worked out from the file. */
export async function importGyms(demo: Demo, site: string, weekday: number): Promise<Map<string, number>> {
  const content = readFileSync(sharedData('waits', 'fitnesspark_people.csv'), 'utf8');
  const rows = content
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(',') as [string, string, string]);
  await demo.setClock('2026-02-02T08:00:00+01:00');
  const openHours = { weekly: sameHoursEveryDay([['07:00', '22:00']]), closed: [] };
  for (const code of new Set(rows.map(([each]) => each))) {
    const place = { lat: 47.37, lon: 8.54, address: 'Zürich', timeZone: 'Europe/Zurich' };
    await createStore(demo, { code, name: `Gym ${code}`, seats: 60, openHours, ...place });
  }
  await demo.asAdmin('POST', '/operator/imports/waits', { file: { name: 'fitnesspark_people.csv', content } });

  const samples = new Map<string, number[]>();
  for (const [code, at, people] of rows) {
    const [date, time] = at.split('T') as [string, string];
    if (code !== site || date < '2025-12-08' || weekdayOf(date) !== weekday || time < '07' || time >= '22') continue;
    const slot = `${time.slice(0, 2)}:${time.slice(3) < '30' ? '00' : '30'}`;
    samples.set(slot, [...(samples.get(slot) ?? []), Number(people)]);
  }
  const median = (sorted: number[]) => Math.ceil((sorted[(sorted.length - 1) >> 1]! + sorted[sorted.length >> 1]!) / 2);
  const enough = [...samples].filter(([, counts]) => counts.length >= 3);
  return new Map(enough.map(([slot, counts]) => [slot, median(counts.sort((a, b) => a - b))]));
}
