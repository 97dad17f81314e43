import type { DateOrder } from '#domain/importFields';
import { orderShownBy } from './dates.ts';
import type { Row } from './sheet.ts';

/**
 * Whether the day or the month comes first in a table's dates, as shown by the first date that can only be read one
 * way. Undefined when none shows it; `parseDate` and `parseDateTime` then refuse the ambiguous ones.
 */
export async function findDateOrder(
  rows: AsyncIterable<Row> | Iterable<Row>,
  datesIn: (row: Row) => string[],
): Promise<DateOrder | undefined> {
  for await (const row of rows) {
    for (const date of datesIn(row)) {
      const shown = orderShownBy(date);
      if (shown && shown !== 'either') return shown;
    }
  }
  return undefined;
}
