import isEqual from 'lodash/isEqual.js';
import isPlainObject from 'lodash/isPlainObject.js';
import type { AuditChange } from '#domain/api/audit';

const BOOKKEEPING = new Set(['id', 'onlyRow', 'version', 'createdAt', 'updatedAt', 'updatedBy']);

const isRecordOrNothing = (value: unknown): value is Record<string, unknown> | null | undefined =>
  value == null || isPlainObject(value);

const orNull = (value: unknown): unknown => (value === '' ? null : (value ?? null));

function differences(from: unknown, to: unknown, path: string[]): AuditChange[] {
  if (isEqual(orNull(from), orNull(to))) return [];
  if (!isRecordOrNothing(from) || !isRecordOrNothing(to)) {
    return [{ field: path.join('.'), from: orNull(from), to: orNull(to) }];
  }
  return Object.keys({ ...to, ...from })
    .filter((key) => !BOOKKEEPING.has(key))
    .flatMap((key) => differences(from?.[key], to?.[key], [...path, key]));
}

/**
 * Each value in which two states of a record differ. A list is one value. `before` is undefined for a new record, and
 * `after` for a removed one. `of` tells records apart where one write changes several.
 */
export function changesBetween(
  before: object | null | undefined,
  after: object | null | undefined,
  of: Pick<AuditChange, 'item' | 'storeId'> = {},
): AuditChange[] {
  return differences(before, after, []).map((change) => ({ ...of, ...change }));
}
