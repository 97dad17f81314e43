import { LANGUAGES, type Language } from '#domain/languages';
import { selectChain } from '../chain/slice';
import type { RootState } from '../types';

/** The chain's choice, which may be the customer's own. Every language while it is unknown, or one that this release lacks. */
export function selectStylistLanguages(state: RootState, own: Language): Language[] {
  const chain = selectChain(state);
  const chosen = chain && LANGUAGES.find((language) => language === (chain.stylistLanguage ?? own));
  return chosen ? [chosen] : [own, ...LANGUAGES.filter((language) => language !== own)];
}
