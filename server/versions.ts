import isPlainObject from 'lodash/isPlainObject.js';
import { hash } from 'node:crypto';
import { Refusal } from './refusals.ts';

const MAX_VERSION = 2 ** 31 - 1;

/** PostgreSQL hands JSON back with its keys in another order. */
const withSortedKeys = (_key: string, value: unknown): unknown =>
  isPlainObject(value) ? Object.entries(value as object).sort(([a], [b]) => (a < b ? -1 : 1)) : value;

/** The version of a record that keeps no count of its changes: a digest of its fields, or 0 while there is none. */
export function versionOf(fields: object | null | undefined): number {
  if (!fields) return 0;
  return (hash('sha256', JSON.stringify(fields, withSortedKeys), 'buffer').readUInt32BE() % MAX_VERSION) + 1;
}

/** Refuses a write that was made from another version. Call it with the record locked. One that names none stands. */
export function requireVersion(sent: number | undefined, current: number, refusal?: Refusal): void {
  if (sent !== undefined && sent !== current) throw refusal ?? new Refusal('record_changed');
}

/** For the schema of an operator's write that cannot undo anyone's change. Every other one takes a `version`. */
export const unversioned = (reason: string): { 'x-unversioned': string } => ({ 'x-unversioned': reason });
