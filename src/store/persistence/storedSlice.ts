import type { Reducer } from '@reduxjs/toolkit';

export type StoredData = Record<string, unknown>;

/** How the stored part of a slice is read back. */
export interface StorageFormat {
  fields: readonly string[];
  /** Entry n turns the data of version n + 1 into the next version, so a new slice is at version 1 with none. */
  migrations: readonly ((data: StoredData) => StoredData)[];
  isValid(data: StoredData): boolean;
  /** True for a copy of what the server has. It is dropped when unreadable, where anything else stops the app. */
  disposable: boolean;
}

export interface StoredSlice<State> extends StorageFormat {
  reducer: Reducer<State>;
}

export function storedSlice<State>(
  reducer: Reducer<State>,
  format: StorageFormat & { fields: readonly (keyof State)[] },
): StoredSlice<State> {
  return { reducer, ...format };
}

export function encode(format: StorageFormat, state: StoredData): string {
  const data = Object.fromEntries(format.fields.map((field) => [field, state[field]]));
  return JSON.stringify({ version: format.migrations.length + 1, data });
}

/** Throws unless the text is whole, valid and from this release or an earlier one. */
export function decode(format: StorageFormat, text: string): StoredData {
  const { version, data } = JSON.parse(text) as { version: number; data: StoredData };
  if (!Number.isInteger(version) || version < 1 || version > format.migrations.length + 1) {
    throw new Error(`Stored data has the unknown version ${version}`);
  }
  const migrated = format.migrations.slice(version - 1).reduce((older, migrate) => migrate(older), data);
  if (!format.isValid(migrated)) throw new Error('Stored data is not in its expected shape');
  return migrated;
}
