const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

function sentencesOf(catalogue: object, prefix = ''): [key: string, sentence: string][] {
  return Object.entries(catalogue).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : sentencesOf(value as object, `${prefix}${key}.`),
  );
}

const valuesIn = (sentence: string): string =>
  [...new Set(Array.from(sentence.matchAll(/\{\{\s*(\w+)/g), ([, name]) => name))].sort().join(', ');

/** What types cannot see: an empty sentence, a plural form that the language needs, a value lost or misspelt. */
export function catalogueProblems(source: object, translated: object, language: string): string[] {
  const sentences = new Map(sentencesOf(translated));
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  return sentencesOf(source).flatMap(([key, original]) => {
    const form = PLURAL_FORM.exec(key)?.[1];
    if (form && form !== 'other') return [];
    const missing = (form ? forms.map((needed) => key.replace(PLURAL_FORM, `_${needed}`)) : [key]).filter(
      (needed) => !sentences.get(needed),
    );
    if (missing.length > 0) return missing.map((needed) => `${language}: ${needed} is missing`);
    const [wanted, used] = [valuesIn(original), valuesIn(sentences.get(key) ?? '')];
    return wanted === used ? [] : [`${language}: ${key} takes {${wanted}} but uses {${used}}`];
  });
}
