import { expect } from 'vitest';
import type { RowProblem } from '#domain/api/errors';
import type { ImportOptions } from '#domain/api/imports';
import { stores } from '../db/schema/stores.ts';
import type { TestApi } from './testApi.ts';
import { upload } from './uploads.ts';

/** Imports stores as the admin. */
export function importer(api: TestApi) {
  const send = (file: string | Buffer, options?: ImportOptions, query = '') =>
    api.admin.post(`/operator/imports/stores${query}`, upload(file, { options }));
  const stored = () => api.db.select().from(stores).orderBy(stores.code);
  /** Of a file that must be refused with nothing written. */
  const problems = async (file: string | Buffer, options?: ImportOptions): Promise<string[]> => {
    const before = await stored();
    const { status, body } = await send(file, options);
    expect(status).toBe(422);
    expect(await stored()).toEqual(before);
    const rows: RowProblem[] | undefined = body.error.rows;
    return rows?.map(({ row, column, message }) => `${row} ${column}: ${message}`) ?? [body.error.message];
  };
  return { send, stored, problems };
}
