import { hash } from 'node:crypto';
import { LOWEST_SMILE_TENTHS, ANSWERS_PER_PERSON, MIN_PEOPLE, SATISFACTION_WINDOW_MS } from '#domain/satisfaction';
import { AGE_BANDS, GENDERS, QUESTIONS, STYLES } from '#domain/vocabulary';
import type { AgeBand, Face, Gender, Style } from '#domain/vocabulary';

type Verdict = { face: Face; goodForYou: boolean };

/** All that is ever published about a group of answers. Means are in tenths, so that comparing them is exact. */
const GRADES: (Verdict & { fromTenths: number })[] = [
  { fromTenths: Infinity, face: 'notEnough', goodForYou: false },
  { fromTenths: 42, face: 'bigSmile', goodForYou: true },
  { fromTenths: 40, face: 'smile', goodForYou: true },
  { fromTenths: LOWEST_SMILE_TENTHS, face: 'smile', goodForYou: false },
  { fromTenths: 26, face: 'neutral', goodForYou: false },
  { fromTenths: 0, face: 'frown', goodForYou: false },
];
export const NOT_ENOUGH = '0';

/** Grades are stored by position, so any that were worked out under other lists or limits mean nothing. */
export const LAYOUT = hash(
  'sha1',
  JSON.stringify([
    GENDERS,
    AGE_BANDS,
    STYLES,
    QUESTIONS,
    GRADES,
    MIN_PEOPLE,
    ANSWERS_PER_PERSON,
    SATISFACTION_WINDOW_MS,
  ]),
);

export function verdictOf(grade: string): Verdict {
  const { face, goodForYou } = GRADES[Number(grade)]!;
  return { face, goodForYou };
}

/** An absent or empty value means all. */
interface SatisfactionFilter {
  gender?: Gender | '';
  ageBand?: AgeBand | '' | null;
  style?: Style | '';
}

export const FILTER_COUNT = (GENDERS.length + 1) * (AGE_BANDS.length + 1) * (STYLES.length + 1);

/** The place of a filter's grade in what `gradeEveryFilter` returns. */
export function filterIndex({ gender, ageBand, style }: SatisfactionFilter): number {
  const place = (values: readonly unknown[], value: unknown): number => values.indexOf(value) + 1;
  const genderAndAge = place(GENDERS, gender) * (AGE_BANDS.length + 1) + place(AGE_BANDS, ageBand);
  return genderAndAge * (STYLES.length + 1) + place(STYLES, style);
}

/** A store's answers that share a gender, age band and style. */
export interface AnswerGroup {
  gender: Gender;
  ageBand: AgeBand | null;
  style: Style;
  answers: number;
  scoreSum: number;
  /** Who answered. Any five of them are enough. */
  people: string[];
}

function filtersMatching(group: AnswerGroup): number[] {
  const orAll = <Value>(value: Value | null): (Value | undefined)[] => (value ? [value, undefined] : [undefined]);
  const indexes: number[] = [];
  for (const gender of orAll(group.gender)) {
    for (const ageBand of orAll(group.ageBand)) {
      for (const style of orAll(group.style)) indexes.push(filterIndex({ gender, ageBand, style }));
    }
  }
  return indexes;
}

/** One store's grade under each combination of filters, as a digit each. */
export function gradeEveryFilter(groups: AnswerGroup[]): string {
  const totals = Array.from({ length: FILTER_COUNT }, () => ({ scores: 0, sum: 0, people: [] as string[] }));
  for (const group of groups) {
    for (const index of filtersMatching(group)) {
      const total = totals[index]!;
      total.scores += group.answers * QUESTIONS.length;
      total.sum += group.scoreSum;
      for (const person of group.people) {
        if (total.people.length < MIN_PEOPLE && !total.people.includes(person)) total.people.push(person);
      }
    }
  }
  return totals
    .map(({ scores, sum, people }) =>
      people.length < MIN_PEOPLE ? NOT_ENOUGH : GRADES.findIndex(({ fromTenths }) => 10 * sum >= fromTenths * scores),
    )
    .join('');
}
