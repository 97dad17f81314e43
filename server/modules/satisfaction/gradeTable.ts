import { FILTER_COUNT, NOT_ENOUGH } from './grades.ts';
import type { Graded } from './queries.ts';

export interface GradeTable {
  byStore: Map<string, Graded>;
  /** By filter. A table that follows from another has the same one wherever no store's grade differs. */
  versions: symbol[];
}

export const gradeAt = (store: Graded | undefined, filter: number): string => store?.grades[filter] ?? NOT_ENOUGH;

export function tableAfter(earlier: GradeTable | undefined, byStore: GradeTable['byStore']): GradeTable {
  const version = Symbol();
  if (!earlier) return { byStore, versions: Array<symbol>(FILTER_COUNT).fill(version) };
  const versions = earlier.versions.slice();
  for (const id of new Set([...earlier.byStore.keys(), ...byStore.keys()])) {
    const [before, after] = [earlier.byStore.get(id), byStore.get(id)];
    if (before?.grades === after?.grades) continue;
    for (let filter = 0; filter < FILTER_COUNT; filter++)
      if (gradeAt(before, filter) !== gradeAt(after, filter)) versions[filter] = version;
  }
  return { byStore, versions };
}
