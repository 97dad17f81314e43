import type { T, Words } from '../strings';
import { stepOf, type Measure } from './chart';
import { readCut, type Cut, type Finish, type FinishChoice, type Zone } from './specifics';

export function chartTitle(t: T, { title }: { title: string }): string {
  return title.trim() || t('charts.untitled');
}

export function cutWords({ t, format }: Words, zone: Zone, cut: Cut): string {
  const { kind, length } = readCut(cut);
  if (kind === 'keep' || kind === 'stylist') return t(`charts.cut.${kind}`);
  // Some languages have a word of their own for clipping up the sides and back.
  const key = kind === 'clipper' && (zone === 'sides' || zone === 'back') ? 'clipperBelow' : kind;
  return t(`charts.cut.${key}`, { length: format.number(length) });
}

/** What is asked of the dial or of a zone. An exact cut takes the place of the slider's word. */
export function amountWords(words: Words, measure: Measure, amount: number, cut?: Cut | null): string {
  if (measure === 'dial') return words.t(`charts.dialWords.${stepOf(amount)}`);
  return cut ? cutWords(words, measure, cut) : words.t(`charts.zoneWords.${stepOf(amount)}`);
}

export function spokenAmount(words: Words, measure: Measure, amount: number, cut?: Cut | null): string {
  const asked = amountWords(words, measure, amount, cut);
  return cut ? asked : words.t('charts.spokenAmount', { amount, words: asked });
}

type FinishKey = { [Of in Finish]: `${Of}.${FinishChoice<Of>}` }[Finish];

export function finishWords<Of extends Finish>({ t }: Words, finish: Of, choice: FinishChoice<Of>): string {
  return t(`charts.finishWords.${`${finish}.${choice}` as FinishKey}`);
}
