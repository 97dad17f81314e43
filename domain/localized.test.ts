import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LANGUAGES } from './languages.ts';
import { nameIn, namesOf, renamed, type Named } from './localized.ts';

const BOTH: Named = { name: 'カット無料券', names: { en: 'Free haircut', ja: 'カット無料券' } };

it('shows the reader’s language, or else the other', () => {
  expect(LANGUAGES.map((language) => nameIn(BOTH, language))).toEqual(['Free haircut', 'カット無料券']);
  expect(nameIn({ name: '櫛', names: { ja: '櫛' } }, 'en')).toBe('櫛');
  expect(nameIn({ name: 'Comb' }, 'ja')).toBe('Comb');
  expect(nameIn({ name: '' }, 'ja')).toBe('');
});

it.each<[string, Named | undefined, Partial<Named>, Named]>([
  ['a plain name replaces a plain one, whatever its language', { name: '櫛' }, { name: 'Comb' }, { name: 'Comb' }],
  ['a blank name erases nothing', BOTH, { name: '' }, BOTH],
  ['no names at all erase them', BOTH, { names: {} }, { name: '', names: {} }],
  ['a new plain name is in the chain’s language', undefined, { names: BOTH.names }, BOTH],
  [
    'a plain name stays in its language',
    { name: 'Free cut' },
    { names: BOTH.names },
    { ...BOTH, name: 'Free haircut' },
  ],
  [
    'a plain name replaces its own language only',
    BOTH,
    { name: 'Free cut' },
    { name: 'Free cut', names: { ...BOTH.names, en: 'Free cut' } },
  ],
  [
    'the old plain name hides no change beside it',
    BOTH,
    { ...BOTH, names: { ja: '無料券' } },
    { name: '無料券', names: { ja: '無料券' } },
  ],
])('%s', (_rule, was, given, stored) => {
  expect(renamed(was, given, 'ja')).toEqual(stored);
});

it('never hides a plain name that was changed, through any series of edits', () => {
  const [en, ja] = [fc.constantFrom('Comb', 'Wax'), fc.constantFrom('櫛', 'ワックス')];
  const edit = fc.record(
    { name: fc.oneof(en, ja), names: fc.record({ en, ja }, { requiredKeys: [] }) },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      let stored: Named | undefined;
      for (const given of edits) {
        const isChanged = given.name && given.name !== stored?.name;
        stored = renamed(stored, given, 'en');
        if (isChanged) expect(LANGUAGES.map((language) => nameIn(stored!, language))).toContain(given.name);
        if (stored.names) expect(namesOf(stored)).toEqual(stored.names);
      }
    }),
    { seed: 1 },
  );
});
