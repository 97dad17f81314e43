import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, wallClockAt } from '#domain/time';
import { AGE_BANDS, CHILD_AGE_BANDS, GENDERS, STYLES } from '#domain/vocabulary';
import { scoresAddingUpTo } from '../../testing/answers.ts';
import { describeApi } from '../../testing/describeApi.ts';

const WINDOW_MS = 180 * DAY_MS;
const TOKYO_MINUTES = 540;
const TRAITS = ['gender', 'ageBand', 'style'] as const;
type Traits = Record<(typeof TRAITS)[number], string | null>;

/** What the test remembers of an accepted answer. It knows nothing of how the server stores one. */
interface Given extends Traits {
  store: number;
  person: number;
  total: number;
  atMs: number;
}

const EVERY_FILTER = ['', ...GENDERS].flatMap((gender) =>
  ['', ...AGE_BANDS].flatMap((ageBand) => ['', ...STYLES].map((style) => ({ gender, ageBand, style }))),
);

function calculate(given: Given[], store: number, filter: Traits, nowMs: number) {
  const matching = given.filter(
    (answer) =>
      answer.store === store &&
      answer.atMs > nowMs - WINDOW_MS &&
      answer.atMs <= nowMs &&
      TRAITS.every((trait) => !filter[trait] || filter[trait] === answer[trait]),
  );
  if (new Set(matching.map(({ person }) => person)).size < 5) return { face: 'notEnough', goodForYou: false };
  // One correctly rounded division, so a mean of exactly 4.2 equals the literal.
  const mean = matching.reduce((sum, { total }) => sum + total, 0) / (5 * matching.length);
  const face = mean >= 4.2 ? 'bigSmile' : mean >= 3.4 ? 'smile' : mean >= 2.6 ? 'neutral' : 'frown';
  return { face, goodForYou: mean >= 4 };
}

/** Mostly one value, so that narrow filters reach five people too. */
const mostly = <Value>(usual: Value, others: readonly Value[]) =>
  fc.oneof({ weight: 5, arbitrary: fc.constant(usual) }, { weight: 1, arbitrary: fc.constantFrom(...others) });

const PEOPLE = 9;
const person = fc.nat(PEOPLE - 1);
const visit = fc.record({
  kind: fc.constant('visit' as const),
  person,
  store: mostly(0, [1]),
  childAgeBand: mostly<string | null>(null, CHILD_AGE_BANDS),
  deviation: mostly(0, [-1, 1]),
});
const step = fc.oneof(
  { weight: 4, arbitrary: visit },
  fc.record({ kind: fc.constant('delete' as const), person }),
  fc.record({ kind: fc.constant('edge' as const), answer: fc.nat(8), ms: fc.constantFrom(-1, 0, -WINDOW_MS - 1) }),
  fc.record({ kind: fc.constant('wait' as const), ms: fc.constantFrom(MINUTE_MS, DAY_MS, 60 * DAY_MS) }),
);
const scenario = fc.record({
  profiles: fc.array(
    fc.record({
      gender: mostly<string>('female', GENDERS),
      ageBand: mostly<string | null>('70+', [...AGE_BANDS, null]),
      preferredStyle: mostly<string>('short', STYLES),
    }),
    { minLength: PEOPLE, maxLength: PEOPLE },
  ),
  // Means of exactly 4.2, 4, 3.4 and 2.6, which one deviating answer tips either way.
  usualTotal: fc.constantFrom(21, 20, 17, 13),
  opening: fc.array(visit, { minLength: 10, maxLength: 20 }),
  steps: fc.array(step, { minLength: 8, maxLength: 14 }),
});

describeApi('satisfaction against a direct calculation', (api) => {
  it('agrees under every filter, through visits, deletions and moves of the clock', { timeout: 180_000 }, async () => {
    const seen = new Set<string>();
    const property = fc.asyncProperty(scenario, async ({ profiles, usualTotal, opening, steps }) => {
      await api.reset();
      const stores = [await api.addStore(), await api.addStore()];
      const accounts = profiles.map((_, index) => api.as(`person${index}@example.com`));
      for (const [index, profile] of profiles.entries()) await accounts[index]!.put('/me', profile);
      const given: Given[] = [];
      const deleted = new Set<number>();
      let ticketNumber = 0;

      async function take(next: (typeof steps)[number]) {
        if (next.kind === 'wait') return api.clock.advance(next.ms);
        if (next.kind === 'edge') return api.clock.set(given[next.answer % given.length]!.atMs + WINDOW_MS + next.ms);
        if (deleted.has(next.person)) return;
        const account = accounts[next.person]!;
        if (next.kind === 'delete') {
          expect((await account.delete('/me')).status).toBe(204);
          deleted.add(next.person);
          // A deleted account's answers keep only their day.
          for (const answer of given.filter(({ person }) => person === next.person)) {
            answer.atMs = Date.parse(`${wallClockAt(answer.atMs, TOKYO_MINUTES).date}T00:00+09:00`);
          }
          return;
        }
        const { store, childAgeBand, deviation } = next;
        const day = wallClockAt(api.clock.now(), TOKYO_MINUTES).date.replaceAll('-', '');
        const barcode = `${stores[store]!.code}-${day}-${++ticketNumber}`;
        const scan = await account.post('/tickets', { barcode, forChild: childAgeBand !== null, childAgeBand });
        if (scan.status === 429) return;
        api.clock.advance(HOUR_MS);
        const total = usualTotal + deviation;
        const reply = await account.post(`/tickets/${scan.body.id}/answers`, { scores: scoresAddingUpTo(total) });
        expect(reply.status).toBe(201);
        const { gender, ageBand, preferredStyle: style } = profiles[next.person]!;
        const traits = childAgeBand
          ? { gender: 'unstated', ageBand: childAgeBand, style: 'other' }
          : { gender, ageBand, style };
        given.push({ store, person: next.person, total, atMs: api.clock.now(), ...traits });
      }

      async function compare(filters: Traits[]) {
        for (const filter of filters) {
          const { body } = await api.anonymous.get(
            `/satisfaction?${new URLSearchParams(filter as Record<string, string>)}`,
          );
          const expected = stores.map(({ id }, store) => ({
            storeId: id,
            ...calculate(given, store, filter, api.clock.now()),
          }));
          expect({ filter, stores: body.stores }).toEqual({ filter, stores: expected });
          for (const { face, goodForYou } of expected) seen.add(`${face} ${goodForYou}`);
        }
      }

      for (const next of opening) await take(next);
      await compare(EVERY_FILTER);
      for (const next of steps) {
        // Whatever a step changes may take a minute to show.
        await take(next);
        if (next.kind !== 'edge') api.clock.advance(MINUTE_MS);
        await compare([EVERY_FILTER[0]!, { gender: 'female', ageBand: '70+', style: 'short' }]);
      }
      await compare(EVERY_FILTER);
    });

    await fc.assert(property, { seed: 180, numRuns: 20, endOnFailure: true });
    expect([...seen].sort()).toEqual([
      'bigSmile true',
      'frown false',
      'neutral false',
      'notEnough false',
      'smile false',
      'smile true',
    ]);
  });
});
