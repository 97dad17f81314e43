import { FILTER_COUNT, NOT_ENOUGH } from './grades.ts';
import type { Graded } from './queries.ts';

export interface GradeTable {
  byStore: Map<string, Graded>;
  /** By filter. Each goes up when some store's grade under that filter changes. */
  revisions: number[];
}

export const gradeAt = (store: Graded | undefined, filter: number): string => store?.grades[filter] ?? NOT_ENOUGH;

export function tableAfter(earlier: GradeTable | undefined, byStore: GradeTable['byStore']): GradeTable {
  if (!earlier) return { byStore, revisions: Array<number>(FILTER_COUNT).fill(0) };
  const revisions = earlier.revisions.slice();
  for (const id of new Set([...earlier.byStore.keys(), ...byStore.keys()])) {
    const [before, after] = [earlier.byStore.get(id), byStore.get(id)];
    if (before?.grades === after?.grades) continue;
    for (let filter = 0; filter < FILTER_COUNT; filter++)
      if (gradeAt(before, filter) !== gradeAt(after, filter)) revisions[filter]! += 1;
  }
  return { byStore, revisions };
}
