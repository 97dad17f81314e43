import get from 'lodash/get';
import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';
import set from 'lodash/set';

export interface Merge<Values, Field = string> {
  /** Both sets of edits, with mine where they clash. */
  values: Values;
  /** Fields that take in their edit. */
  taken: Field[];
  /** Fields that we changed in different ways. */
  clashes: Field[];
}

/** For a field whose edits never clash, the way to join them. */
export type Joins<Values> = {
  [Field in keyof Values]?: (base: Values[Field], mine: Values[Field], theirs: Values[Field]) => Values[Field];
};

/** Joins two edits of a set: what either added is in, and what either removed is out. */
export function joinSets(base: string[], mine: string[], theirs: string[]): string[] {
  const removed = (item: string): boolean => base.includes(item) && !(mine.includes(item) && theirs.includes(item));
  return [...new Set([...mine, ...theirs])].filter((item) => !removed(item)).sort();
}

const fieldsOf = (values: object): string[] =>
  Object.entries(values).flatMap(([key, value]) =>
    isPlainObject(value) ? fieldsOf(value as object).map((inner) => `${key}.${inner}`) : key,
  );

/** Joins two edits of one form, field by field. A list is one field, and a nested one is named by its path. */
export function mergeEdits<Values extends object>(
  base: Values,
  mine: Values,
  theirs: Values,
  joins: Joins<Values> = {},
): Merge<Values> {
  const merge: Merge<Values> = { values: structuredClone(mine), taken: [], clashes: [] };
  for (const field of fieldsOf(base)) {
    const read = (values: Values): Values[keyof Values] => get(values, field) as Values[keyof Values];
    const [was, my, their] = [read(base), read(mine), read(theirs)];
    if (isEqual(their, was) || isEqual(their, my)) continue;
    const join = joins[field as keyof Values];
    if (join || isEqual(my, was)) {
      set(merge.values, field, join ? join(was, my, their) : their);
      merge.taken.push(field);
    } else merge.clashes.push(field);
  }
  return merge;
}
