import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from './languages.ts';
import { languageOfText, type Localized } from './localized.ts';
import {
  NAMED_PARTS,
  textsOf,
  translated,
  translationsOf,
  type Named,
  type NamedPart,
  type Translations,
} from './storeNames.ts';

/** The translations under which a new plain text shows, in its own language, and the other languages stay. */
function makingRoom(before: Named, part: NamedPart, text: string): Localized {
  const [own, shown] = [translated(before.translations, part), textsOf(before, part)];
  if (Object.keys(own).length === 0) return own;
  const showedOld = LANGUAGES.filter((language) => shown[language] === before[part]);
  const isSameLanguage = showedOld.length > 0 && languageOfText(text) === languageOfText(before[part]);
  const isShown = Object.values(shown).includes(text);
  const languages = isShown ? [] : isSameLanguage || !text ? showedOld : [languageOfText(text)];
  for (const language of languages) shown[language] = own[language] && text;
  return shown;
}

/** A store's translations after a change, such that a changed name or address is never hidden behind them. */
export function changedTranslations(change: Named, before?: Named): Translations {
  const [names, addresses] = NAMED_PARTS.map((part) => {
    const sent = translated(change.translations ?? before?.translations, part);
    const isPlaced = change.translations && Object.values(sent).includes(change[part]);
    if (!before || change[part] === before[part] || isPlaced) return sent;
    const [own, texts] = [translated(before.translations, part), makingRoom(before, part, change[part])];
    for (const language of LANGUAGES) if (sent[language] !== own[language]) texts[language] = sent[language];
    return texts;
  });
  return translationsOf(names!, addresses!);
}

/** What to save so that customers see just `typed`, with no more translations than that takes. */
export function withTexts(typed: Translations = {}, before?: Named): Required<Named> {
  const saved = { name: '', address: '', translations: {}, ...(before && pick(before, NAMED_PARTS, 'translations')) };
  for (const part of NAMED_PARTS) {
    const texts = translated(typed, part);
    const isShownBy = (store: Named): boolean =>
      isEqual(textsOf({ ...store, translations: changedTranslations(store, before) }, part), texts);
    if (isShownBy(saved)) continue;
    // The plain text stays in its language.
    const own = LANGUAGES.find((language) => texts[language] && textsOf(saved, part)[language] === saved[part]);
    const [language = DEFAULT_LANGUAGE] = own ? [own] : (Object.keys(texts) as Language[]);
    const [lean, full] = [omit(texts, language), texts].map((others): Required<Named> => {
      const parts = {
        name: translated(saved.translations, 'name'),
        address: translated(saved.translations, 'address'),
        [part]: others,
      };
      return { ...saved, [part]: texts[language] ?? '', translations: translationsOf(parts.name, parts.address) };
    });
    Object.assign(saved, isShownBy(lean!) ? lean : full);
  }
  return saved;
}
