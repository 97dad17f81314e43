import fc from 'fast-check';
import { expect, it } from 'vitest';
import { changedTranslations, withTexts } from './changedNames.ts';
import { LANGUAGES } from './languages.ts';
import { inLanguage } from './localized.ts';
import { storeAddress, storeName, textsOf, translationsOf, type Named } from './storeNames.ts';

const text = fc.constantFrom('Shibuya', 'Ebisu', '渋谷', '恵比寿');
const texts = fc.record({ en: text, ja: text }, { requiredKeys: [] });
const stores = fc.record({
  name: text,
  address: fc.oneof(text, fc.constant('')),
  translations: fc.tuple(texts, texts).map(([names, addresses]) => translationsOf(names, addresses)),
});
const saved = (change: Named, before?: Named) => ({ ...change, translations: changedTranslations(change, before) });
const RUNS = { seed: 1, numRuns: 2000 };

it('never hides a changed name, and leaves the address as it was', () => {
  const shows = fc.property(stores, text, fc.boolean(), (before, name, sendsTranslations) => {
    fc.pre(name !== before.name);
    const after = saved({ ...before, name, translations: sendsTranslations ? before.translations : undefined }, before);
    expect(LANGUAGES.map((language) => storeName(after, language))).toContain(name);
    expect(textsOf(after, 'address')).toEqual(textsOf(before, 'address'));
  });
  fc.assert(shows, RUNS);
});

it('shows customers what was typed for each language, and the form the same again', () => {
  const shows = fc.property(fc.option(stores, { nil: undefined }), texts, texts, (before, names, addresses) => {
    fc.pre(Object.keys(names).length > 0);
    const after = saved(withTexts(translationsOf(names, addresses), before), before);
    expect([textsOf(after, 'name'), textsOf(after, 'address')]).toEqual([names, addresses]);
    for (const language of LANGUAGES) {
      expect(storeName(after, language)).toBe(inLanguage(names, language));
      expect(storeAddress(after, language)).toBe(inLanguage(addresses, language));
    }
  });
  fc.assert(shows, RUNS);
});

it('saves a form that was not changed as the store was', () => {
  const keeps = fc.property(stores, (store) => {
    expect(withTexts(translationsOf(textsOf(store, 'name'), textsOf(store, 'address')), store)).toEqual(store);
  });
  fc.assert(keeps, RUNS);
});
