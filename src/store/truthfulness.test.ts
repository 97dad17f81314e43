import fc from 'fast-check';
import omit from 'lodash/omit';
import { refusalOf } from '#domain/api/failure';
import type { OperatorStore } from '#domain/api/stores';
import type { Ticket } from '#domain/api/tickets';
import { SURVEY_OPENS_AFTER_MS } from '#domain/ticketState';
import { withDemo } from '../../test/app';
import { HeadlessPhone, LINES, type Line } from '../../test/app/HeadlessPhone';
import { newEmail } from '../../test/app/visit';
import { createStore, newBarcode } from '../../test/demo';
import { setNativeSession } from '../../test/device/firebaseAuth';
import { signOut } from './session/thunks';
import { saveSettings } from './settings/thunks';
import { answerIn, surveyEdited } from './visits/draftsSlice';
import { scanTicket, submitSurvey } from './visits/thunks';

const demo = withDemo();
let store: OperatorStore;
beforeAll(async () => void (store = await createStore(demo())));

const oneOfTwo = fc.constantFrom(0, 1);
const line = fc.constantFrom<Line>(...LINES, 'loses replies');
const step = fc.oneof(
  { weight: 2, arbitrary: fc.record({ does: fc.constant('save'), line }) },
  { weight: 4, arbitrary: fc.record({ does: fc.constant('scan'), line, forChild: fc.boolean() }) },
  { weight: 4, arbitrary: fc.record({ does: fc.constant('answer'), line, edits: fc.boolean() }) },
  { weight: 2, arbitrary: fc.record({ does: fc.constant('signIn'), line, who: oneOfTwo }) },
  { weight: 2, arbitrary: fc.record({ does: fc.constantFrom('restart', 'restart', 'signOut', 'beForcedOut'), line }) },
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const ADDED_AS_ANOTHER_THEN_OFFLINE: Step[] = [
  { does: 'scan', line: 'loses replies', forChild: true },
  { does: 'scan', line: 'loses replies', forChild: false },
  { does: 'restart', line: 'works' },
  { does: 'scan', line: 'is down', forChild: false },
];

/** Everything that a person enters carries their `mark`, so that it can be found wherever it ends up. */
async function newPerson(mark: string) {
  const email = newEmail();
  const token = await demo().signIn(email);
  const ask = (method: string, path: string, body?: object) => demo().request(method, path, { token, body });
  const scan = { barcode: await newBarcode(demo(), store), forChild: false };
  const open: Ticket = (await ask('POST', '/tickets', scan)).body;
  const barcode = await newBarcode(demo(), store);
  const tickets = async (): Promise<Ticket[]> => (await ask('GET', '/tickets')).body.tickets;
  const nickname = async (): Promise<string> => (await ask('GET', '/me')).body.nickname;
  return {
    ...{ mark, email, ask, open, barcode, tickets, nickname },
    traces: [mark, email, open.id, open.barcode, barcode],
    /** The last nickname that the app called saved. Null once the person has agreed to lose it. */
    saved: '' as string | null,
    /** The survey as the person last saw it. */
    answer: null as ReturnType<typeof answerIn> | null,
  };
}
type Person = Awaited<ReturnType<typeof newPerson>>;

const claimsChecked = new Set<string>();

async function checkScan(
  person: Person,
  forChild: boolean,
  outcome: Awaited<ReturnType<ReturnType<typeof scanTicket>>>,
) {
  const ticket = (await person.tickets()).find(({ barcode }) => barcode === person.barcode);
  const first = refusalOf(outcome?.failure, 'key_reused')?.values;
  if (!outcome) expect(ticket).toMatchObject({ forChild });
  else if (first) expect([ticket?.forChild, first.forChild]).toEqual([!forChild, !forChild]);
  claimsChecked.add(first ? 'added as another' : outcome ? outcome.fate : 'added');
  return ticket;
}

/** Holds what the app now says against what the server has. */
async function checkClaims(phone: HeadlessPhone, person: Person | undefined, people: Person[]) {
  const state = phone.store.getState();
  const shown = JSON.stringify(omit(state, 'api', 'settings.setBy', 'visitDrafts.setBy', 'typing', 'session'));
  for (const trace of people.filter((each) => each !== person).flatMap(({ traces }) => traces)) {
    expect(shown).not.toContain(trace);
  }
  if (!person) return;

  const { settings, visits, visitDrafts } = state;
  if (person.saved && !('nickname' in settings.unsent)) expect(await person.nickname()).toBe(person.saved);

  const tickets = await person.tickets();
  for (const { id, forChild } of visits.tickets?.data ?? []) {
    expect(tickets.find((ticket) => ticket.id === id)).toMatchObject({ forChild });
  }
  const draft = visitDrafts.surveys[person.open.id];
  const isAnswered = tickets.some(({ id, state }) => id === person.open.id && state === 'answered');
  if (draft && draft.setback?.fate !== 'unconfirmed') expect(isAnswered).toBe(false);
  if (draft || !person.answer) return;
  expect(isAnswered).toBe(true);
  const { error } = (await person.ask('POST', `/tickets/${person.open.id}/answers`, person.answer)).body;
  const cameLate = visitDrafts.lateEdits.includes(person.open.id);
  expect(error.values.sameAnswers).toBe(!cameLate);
  claimsChecked.add(cameLate ? 'edits too late' : 'answers taken');
  person.answer = null;
}

async function play(steps: Step[]) {
  await demo().setClock('2031-06-10T01:00:00Z');
  const people = [await newPerson('ALPHA'), await newPerson('BRAVO')];
  await demo().advanceClock(SURVEY_OPENS_AFTER_MS);
  const phone = await HeadlessPhone.start(demo());
  const current = () => people.find(({ email }) => email === phone.store.getState().session.account?.email);
  const wasAdded = new Set<Person>();
  let entries = 0;

  async function take(step: Step, person: Person | undefined) {
    const { dispatch, getState } = phone.store;
    if (step.does === 'signIn') return phone.signIn(people[step.who]!.email);
    if (step.does === 'restart') return phone.restart();
    if (!person) return phone.signIn(people[0]!.email);
    if (step.does === 'beForcedOut') return setNativeSession(null);
    if (step.does === 'signOut') {
      Object.assign(person, { saved: null, answer: null });
      await phone.releaseReplies();
      await dispatch(signOut(getState().session.ownerUid!));
      // Whether a lost scan had arrived is forgotten with its key.
      if ((await person.tickets()).some(({ barcode }) => barcode === person.barcode)) wasAdded.add(person);
    } else if (step.does === 'save') {
      person.saved = `${person.mark} ${++entries}`;
      await dispatch(saveSettings({ nickname: person.saved }));
    } else if (step.does === 'scan' && !wasAdded.has(person)) {
      const { forChild } = step;
      const scanning = dispatch(
        scanTicket({ barcode: person.barcode, forChild, childAgeBand: forChild ? '10s' : null }),
      );
      if (step.line === 'is slow') return void scanning.then((outcome) => outcome ?? wasAdded.add(person));
      const outcome = await scanning;
      if (wasAdded.has(person)) return;
      const ticket = await checkScan(person, forChild, outcome);
      const saysNotAdded = outcome && outcome.fate !== 'unconfirmed' && !refusalOf(outcome.failure, 'key_reused');
      if (saysNotAdded) expect(ticket).toBeUndefined();
      if (!outcome || outcome.fate === 'refused') wasAdded.add(person);
    } else if (step.does === 'answer') {
      const ticketId = person.open.id;
      const { visits, visitDrafts } = getState();
      if (!visits.tickets?.data.some(({ id, state }) => id === ticketId && state === 'open')) return;
      if (step.edits || !visitDrafts.surveys[ticketId]) {
        dispatch(surveyEdited({ ticketId, scores: [5, 4, 3, 2, 1], comment: `${person.mark} ${++entries}` }));
      }
      person.answer = answerIn(getState().visitDrafts.surveys[ticketId]!);
      void dispatch(submitSurvey(ticketId));
    }
  }

  try {
    await phone.signIn(people[0]!.email);
    await phone.settle();
    for (const step of steps) {
      await phone.over(step.line, () => take(step, current()));
      await checkClaims(phone, current(), people);
    }
    // On a good line, all that each person was told is kept reaches their own account, and only that.
    for (const person of people) {
      await phone.over('works', () => phone.signIn(person.email));
      await phone.over('works', () => phone.restart());
      await checkClaims(phone, person, people);
      if (person.saved !== null) expect(await person.nickname()).toBe(person.saved);
    }
    for (const { email, body } of phone.writes) {
      const strangers = people.filter((person) => person.email !== email).flatMap(({ traces }) => traces);
      expect(strangers.filter((trace) => body.includes(trace))).toEqual([]);
    }
  } finally {
    await phone.discard();
  }
}

test('whatever the app calls saved or not saved is so, and nothing passes between accounts', async () => {
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), play), {
    seed: 11,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 14),
    endOnFailure: true,
    examples: [[ADDED_AS_ANOTHER_THEN_OFFLINE]],
  });
  expect([...claimsChecked].sort()).toEqual([
    'added',
    'added as another',
    'answers taken',
    'edits too late',
    'notSent',
    'unconfirmed',
  ]);
}, 900_000);
