import type { EntryInput } from '#domain/api/entry';
import type { AnswerInput } from '#domain/api/tickets';
import type { ProfileUpdate } from '#domain/api/me';
import type { CutModel, ModelTags } from '#domain/api/models';
import type { OperatorStore, StoreInput } from '#domain/api/stores';
import { formatBarcode } from '#domain/barcode';
import { sameHoursEveryDay } from '#domain/openHours';
import { SURVEY_OPENS_AFTER_MS } from '#domain/ticketState';
import type { Demo } from './startDemo.ts';

let serial = 0;

/** A store in Shibuya that never closes, unless `fields` say otherwise. */
export function createStore(demo: Demo, fields: Partial<StoreInput> = {}): Promise<OperatorStore> {
  const code = fields.code ?? `T${++serial}`;
  const store: StoreInput = {
    code,
    name: `Store ${code}`,
    address: '1-2-3 Dogenzaka, Shibuya',
    lat: 35.658,
    lon: 139.7016,
    timeZone: 'Asia/Tokyo',
    seats: 4,
    openHours: { weekly: sameHoursEveryDay([['00:00', '24:00']]), closed: [] },
    ...fields,
  };
  return demo.asAdmin('POST', '/operator/stores', { body: store });
}

/** Times are the store's own, such as "2027-01-05 10:30". */
export async function importWaits(demo: Demo, rows: { code: string; time: string; waiting: number }[]): Promise<void> {
  const content = ['code,time,waiting', ...rows.map(({ code, time, waiting }) => `${code},${time},${waiting}`)];
  await demo.asAdmin('POST', '/operator/imports/waits', { file: { name: 'waits.csv', content: content.join('\n') } });
}

export async function setLiveCount(
  demo: Demo,
  store: { id: string },
  waiting: number,
  cutting?: number | null,
): Promise<void> {
  await demo.asAdmin('PUT', `/operator/stores/${store.id}/live`, { body: { waiting, cutting } });
}

export async function setEntry(demo: Demo, stores: { id: string }[], entry: EntryInput): Promise<void> {
  await demo.asAdmin('PUT', '/operator/entry', { body: { ...entry, storeIds: stores.map(({ id }) => id) } });
}

export function uploadModel(demo: Demo, picture: Buffer, tags: ModelTags): Promise<CutModel> {
  return demo.asAdmin('POST', '/operator/models', { file: { name: 'model.jpg', content: picture }, fields: tags });
}

type TicketStore = Pick<StoreInput, 'code' | 'timeZone'>;

/** An unused barcode, dated today by the demo's clock in the store's zone. */
export async function newBarcode(demo: Demo, { code, timeZone }: TicketStore): Promise<string> {
  const date = new Intl.DateTimeFormat('sv-SE', { timeZone }).format(await demo.now());
  return formatBarcode({ storeCode: code, date, number: 9000 + ++serial });
}

/** A store's ticket machine, which connects it with its first report. Each event happens now, by the demo's clock. */
export async function ticketMachine(demo: Demo, store: { id: string }) {
  const { key } = await demo.asAdmin('POST', '/operator/feed-keys', { body: { name: 'Machine', storeId: store.id } });
  return async (type: 'issued' | 'started' | 'finished' | 'cancelled', ...barcodes: string[]) => {
    const at = (await demo.now()).toISOString();
    await demo.call('POST', '/feed/events', {
      token: key,
      body: { events: barcodes.map((barcode) => ({ barcode, type, at })) },
    });
  };
}

export interface Visit extends Partial<AnswerInput> {
  store: TicketStore;
  /** A new customer, unless given. */
  email?: string;
  profile?: ProfileUpdate;
}

/** Scans a ticket for each visit, moves the clock on by one hour, and answers them all. Scores default to fives. */
export async function answerVisits(demo: Demo, visits: Visit[]): Promise<void> {
  const scanned = [];
  for (const {
    store,
    email = `visitor${++serial}@example.com`,
    profile,
    scores = [5, 5, 5, 5, 5],
    comment,
  } of visits) {
    const token = await demo.signIn(email);
    if (profile) await demo.call('PUT', '/me', { token, body: profile });
    const scan = { barcode: await newBarcode(demo, store), forChild: false };
    const { id } = await demo.call('POST', '/tickets', { token, body: scan });
    scanned.push({ id, token, body: { scores, comment } });
  }
  await demo.advanceClock(SURVEY_OPENS_AFTER_MS);
  for (const { id, ...options } of scanned) await demo.call('POST', `/tickets/${id}/answers`, options);
}
