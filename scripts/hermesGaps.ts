// Finds uses of APIs that Hermes lacks. They compile, and pass in Node and Chromium, but throw on a phone.
import support from 'core-js-compat/data.json' with { type: 'json' };
import camelCase from 'lodash/camelCase.js';

/** Of Chrome and Firefox. What either had earlier is in Hermes, though core-js may list it for a small departure. */
const RECENT_VERSION = 110;
/** Their members share names with older ones, such as `join` and `parse`. */
const AMBIGUOUS = ['iterator', 'async-iterator', 'json', 'symbol', 'regexp'];

const LACKING_METHODS = Object.entries<Record<string, string>>(support).flatMap(([feature, engines]) => {
  const [standard, owner = '', member] = feature.split('.');
  const isRecent = [engines.chrome, engines.firefox].every((since = '999') => parseInt(since) >= RECENT_VERSION);
  const isLacking = isRecent && !engines.hermes && !engines['react-native'];
  return standard === 'es' && isLacking && member && member !== 'constructor' && !AMBIGUOUS.includes(owner)
    ? [camelCase(member)]
    : [];
});

/** From Hermes's doc/IntlAPIs.md. The app brings PluralRules itself. */
const INTL_PRESENT = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales', 'PluralRules'];

const LACKING = new RegExp(
  `\\.(?:${LACKING_METHODS.join('|')})(?=\\()|\\bIntl\\.(?!${INTL_PRESENT.join('|')})\\w+`,
  'g',
);

export interface Gap {
  api: string;
  /** Both count from 0. */
  line: number;
  column: number;
}

/** `warnings` are hermesc's, which name each global that the engine itself does not have. */
export function hermesGaps(bundle: string, warnings: string): Gap[] {
  const calls = bundle
    .split('\n')
    .flatMap((text, line) => [...text.matchAll(LACKING)].map(({ 0: api, index: column }) => ({ api, line, column })));
  const isInstalled = (name: string): boolean =>
    new RegExp(`\\('${name}'|\\bglobal(This)?\\.${name}\\b|typeof ${name}\\b`).test(bundle);
  const globals = [...warnings.matchAll(/:(\d+):(\d+): warning: the variable "(\w+)" was not declared/g)]
    .map(([, line, column, api = '']) => ({ api, line: Number(line) - 1, column: Number(column) - 1 }))
    .filter(({ api }) => !isInstalled(api));
  return [...calls, ...globals];
}
