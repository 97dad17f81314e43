import type { DrawRules, Prize, PrizesInput, RulesInput } from '#domain/api/draws';
import { ruleOf } from '#domain/draw';
import type { Language } from '#domain/languages';
import { namesOf, renamed, type Localized } from '#domain/localized';
import { DRAW_RULES, type DrawRule } from '#domain/vocabulary';
import { invalidField } from '../../refusals.ts';

/** A prize that shares a name with a stored one is that prize, so a program that knows one language drops no other. */
export function nextPrizes(stored: Prize[], given: PrizesInput['prizes'], chainLanguage: Language): Prize[] {
  return given.map(({ count, ...naming }) => {
    const typed = [naming.name, ...Object.values(naming.names ?? {})];
    const was = stored.find((prize) => Object.values(namesOf(prize)).some((name) => typed.includes(name)));
    return { ...renamed(was, naming, chainLanguage), count };
  });
}

export function nextRules(stored: DrawRules | undefined, given: RulesInput, chainLanguage: Language): DrawRules {
  const rules = {} as DrawRules;
  for (const rule of DRAW_RULES) {
    const naming = { name: given[rule], names: given.texts?.[rule] };
    const { name, names } = renamed(stored && ruleOf(stored, rule), naming, chainLanguage);
    if (!name) throw invalidField(rule, 'Required', { reason: 'required' });
    rules[rule] = name;
    if (names) rules.texts = { ...rules.texts, [rule]: names };
  }
  return rules;
}

/** As Activity compares them. */
export const rulesByLanguage = (rules: DrawRules | undefined): Partial<Record<DrawRule, Localized>> =>
  Object.fromEntries(DRAW_RULES.map((rule) => [rule, namesOf(rules && ruleOf(rules, rule))]));
