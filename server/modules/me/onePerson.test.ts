import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '#domain/time';
import { answers, NO_PERSON } from '../../db/schema/answers.ts';
import { dailyScans, departures } from '../../db/schema/mailboxes.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import type { TestClient } from '../../testing/client.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { customers, newBarcode, outcomeOf, scan, visit } from '../../testing/visits.ts';
import { mailboxOf } from './mailbox.ts';
import { AccountService } from './service.ts';

const ALIASES = [
  'kimlee@gmail.com',
  'KimLee@Gmail.com',
  'kimlee+a+b@gmail.com',
  'k.im.lee@gmail.com',
  'kim.lee+x@googlemail.com',
];

describe('a mailbox', () => {
  it("is shared through case, a +tag, and Gmail's dots and second domain", () => {
    expect(new Set(ALIASES.map(mailboxOf)).size).toBe(1);
    expect(mailboxOf('ANN+a@Example.com')).toBe(mailboxOf('ann@example.com'));
  });

  it('keeps other differences', () => {
    const others = [
      'ann@example.com',
      'a.nn@example.com',
      'ann1@example.com',
      'ann@example.org',
      'ann@gmail.com',
      'ann@gmail.com.au',
      'a.nn@gmail.com.au',
    ];
    expect(new Set(others.map(mailboxOf)).size).toBe(others.length);
  });
});

describeApi('one person, one voice', (api) => {
  let store: StoreRow;
  let signUps = 0;
  beforeEach(async () => void (store = await api.addStore()));

  const signUp = (email = 'kim@example.com') => api.as(email, { sub: `uid-${++signUps}` });
  const scanNew = async (customer: TestClient) => outcomeOf(await scan(customer, newBarcode(api, store)));
  const visitNextDay = (people: TestClient[], scores = [5, 5, 5, 5, 5]) => (
    api.clock.advance(DAY_MS - 60 * MINUTE_MS),
    visit(api, store, people, { scores })
  );
  const face = async () => (
    api.clock.advance(MINUTE_MS),
    (await api.anonymous.get('/satisfaction')).body.stores[0].face
  );
  const marks = async () => [await api.db.$count(departures), await api.db.$count(dailyScans)];

  it("shares the day's three among a mailbox's accounts, and a deletion gives none back", async () => {
    const [first, second, third] = ALIASES.map((email) => signUp(email));
    expect([await scanNew(first!), await scanNew(second!)]).toEqual(['201', '201']);
    for (const account of [first!, second!]) await account.delete('/me');
    await api.context.use(AccountService).forgetMarks();
    const back = signUp(ALIASES[4]);
    expect([await scanNew(back), await scanNew(back), await scanNew(third!)]).toEqual([
      '201',
      '429 daily_limit',
      '429 daily_limit',
    ]);
    api.clock.advance(DAY_MS);
    expect(await scanNew(back)).toBe('201');
  });

  it('counts five spellings as one for the face, feedback and the draw', async () => {
    for (const email of ALIASES) await visitNextDay([signUp(email)]);
    await visitNextDay(customers(api, 3));
    api.clock.set('2027-02-02');
    expect(await face()).toBe('notEnough');
    expect((await api.admin.get(`/operator/stores/${store.id}/feedback`)).body).toEqual({
      months: [],
      hiddenMonths: ['2027-01'],
    });
    expect((await api.admin.get('/operator/draws')).body.draws).toContainEqual(
      expect.objectContaining({ month: '2027-01', entrants: 4 }),
    );
  });

  it('adds no person for a mailbox that leaves and comes back, and still hears it', async () => {
    await visitNextDay(customers(api, 3));
    for (let life = 0; life < 5; life++) {
      const kim = signUp();
      await visitNextDay([kim], [1, 1, 1, 1, 1]);
      await kim.delete('/me');
    }
    expect(await face()).toBe('notEnough');
    await visitNextDay([signUp('fifth@example.com')]);
    expect(await face()).toBe('neutral');
  });

  it("keeps nothing that ties a deleted account's answers to its mailbox, nor to the account that stays", async () => {
    const [leaving, staying] = [signUp(), signUp('kim+2@example.com')];
    const elsewhere = await api.addStore();
    await visit(api, store, [leaving, staying]);
    await visit(api, elsewhere, [leaving]);
    const liveKeys = (await api.db.select().from(answers)).map(({ personKey }) => personKey);
    await leaving.delete('/me');

    const anonymous = (await api.db.select().from(answers)).filter(({ ticketId }) => !ticketId);
    const keyAt = ({ id }: StoreRow) => anonymous.find(({ storeId }) => storeId === id)!.personKey;
    expect(keyAt(store)).toBe(NO_PERSON);
    expect([...liveKeys, NO_PERSON]).not.toContain(keyAt(elsewhere));
    const [departure] = await api.db.select().from(departures);
    expect(departure).toEqual({ mark: expect.any(String), until: new Date(api.clock.now() + 180 * DAY_MS) });
    expect(Buffer.from(departure!.mark, 'base64').toString('base64url')).not.toBe(mailboxOf('kim@example.com'));
  });

  it("forgets the day's count within three days and the mailbox within 180, after which it is a person again", async () => {
    const [kim, silent] = [signUp(), signUp('silent@example.com')];
    await visit(api, store, [kim]);
    for (const account of [kim, silent]) await account.delete('/me');
    const left = api.clock.now();
    const marksAfter = async (ms: number) => {
      api.clock.set(left + ms);
      await api.context.use(AccountService).forgetMarks();
      return marks();
    };
    expect(await marksAfter(DAY_MS)).toEqual([1, 1]);
    expect(await marksAfter(2 * DAY_MS)).toEqual([1, 0]);
    expect(await marksAfter(179 * DAY_MS)).toEqual([1, 0]);
    expect(await marksAfter(180 * DAY_MS - MINUTE_MS)).toEqual([0, 0]);
    await visitNextDay([signUp(), ...customers(api, 4)]);
    expect(await face()).toBe('bigSmile');
  });

  it("moves an account's answers to its mailbox when the address turns out to be another's", async () => {
    await visit(api, store, [...customers(api, 4), api.as('kim@example.com', { sub: 'kim' })]);
    expect(await face()).not.toBe('notEnough');
    expect((await api.as('customer0+kim@example.com', { sub: 'kim' }).get('/stamps')).body.stamps).toHaveLength(1);
    expect(await face()).toBe('notEnough');
  });
});
