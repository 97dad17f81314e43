import { batched } from './batched.ts';

interface KeyedQuery<Row> {
  execute(values: { keys: string[] }): Promise<Row[]>;
}

/** `batched`, for a query that takes a `keys` placeholder and may find many rows for each. Their order is kept. */
export function batchedRows<Row>(keyField: keyof Row, query: KeyedQuery<Row>): (key: string) => Promise<Row[]> {
  return batched(async (keys) => {
    const found = new Map(keys.map((key) => [key, [] as Row[]]));
    for (const row of await query.execute({ keys })) found.get(row[keyField] as string)?.push(row);
    return found;
  }) as (key: string) => Promise<Row[]>;
}
