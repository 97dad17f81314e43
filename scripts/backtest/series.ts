import { open } from 'node:fs/promises';
import type { WaitField } from '#domain/importFields';
import { SLOT_MINUTES } from '#domain/openHours';
import { MINUTE_MS } from '#domain/time';
import { WAIT_LAYOUT } from '../../server/modules/imports/headers.ts';
import { timeOf } from '../../server/modules/imports/waitReadings.ts';
import type { WaitHistory } from '../../server/modules/waits/rules/forecast.ts';
import { SLOTS_PER_DAY } from '../../server/storeTime.ts';
import { isMissing, parseCode, parseWholeNumber } from '../../server/tables/cells.ts';
import { parseDateTime } from '../../server/tables/dates.ts';
import { CellError } from '../../server/tables/errors.ts';
import type { Row } from '../../server/tables/sheet.ts';
import { findDateOrder, readTable, type Table } from '../../server/tables/table.ts';

/** The file is not a history. The message says why. */
export class SeriesError extends Error {}

const COUNTS = { min: 0, max: 10_000_000 };

/** A field that no header names takes the next unclaimed column, in the order site, time, count. */
function cellsOf({ columns, description }: Table<WaitField>): Pick<Table<WaitField>, 'cell'> {
  const claimed = Object.values(columns);
  // pandas and R save their row numbers first, under a blank header.
  if (description.headers[0] === 'Column A' && description.headers.length > 3) claimed.push(0);
  const spare = description.headers.map((_, index) => index).filter((index) => !claimed.includes(index));
  const unnamed = (['code', 'time', 'waiting'] as const).filter(
    (field) => columns[field] === undefined && !(field === 'time' && columns.date !== undefined),
  );
  if (unnamed.length > spare.length || (unnamed.length > 0 && spare.length > unnamed.length)) {
    const found = description.headers.join(', ');
    throw new SeriesError(`Expected the columns site, time and count, but found: ${found}`);
  }
  const indexes = { ...columns, ...Object.fromEntries(unnamed.map((field, nth) => [field, spare[nth]])) };
  return { cell: (row, field) => row.cells[indexes[field] ?? -1]?.trim() ?? '' };
}

async function readSites(table: Table<WaitField>): Promise<Map<string, WaitHistory>> {
  const cells = cellsOf(table);
  const order = await findDateOrder(table.rows(), (row) => [timeOf(cells, row)]);
  const latest = new Map<string, Map<number, { atMs: number; count: number }>>();

  function read(row: Row): void {
    if (table.overflows(row)) throw new SeriesError(`Row ${row.number}: The row has more cells than the header`);
    const countText = cells.cell(row, 'waiting');
    if (isMissing(countText)) return;
    const site = parseCode(cells.cell(row, 'code')).toUpperCase();
    if (site === '') throw new SeriesError(`Row ${row.number}: The site is blank`);
    const atMs = parseDateTime(timeOf(cells, row), order).wallMs;
    const count = parseWholeNumber(countText, COUNTS);
    const slots = latest.get(site) ?? new Map();
    const slot = Math.floor(atMs / (SLOT_MINUTES * MINUTE_MS));
    if (atMs >= (slots.get(slot)?.atMs ?? 0)) latest.set(site, slots.set(slot, { atMs, count }));
  }

  function readOrRefuse(row: Row): void {
    try {
      read(row);
    } catch (error) {
      throw error instanceof CellError ? new SeriesError(`Row ${row.number}: ${error.message}`) : error;
    }
  }

  // A file with no header starts with a reading, which the table has taken for one.
  const first = { number: table.description.headerRow, cells: table.description.headers };
  if (/^\d+$/.test(cells.cell(first, 'waiting')) && /\d{4}/.test(timeOf(cells, first))) readOrRefuse(first);
  for await (const row of table.rows()) readOrRefuse(row);

  const sites = new Map<string, WaitHistory>();
  for (const [site, slots] of latest) {
    const history: WaitHistory = new Map();
    for (const [slot, { count }] of slots) {
      const day = Math.floor(slot / SLOTS_PER_DAY);
      const counts = history.get(day) ?? [];
      counts[slot % SLOTS_PER_DAY] = count;
      history.set(day, counts);
    }
    sites.set(site, history);
  }
  return sites;
}

/** Each site's history from a CSV or XLSX file. Times are taken as written, and the last in a half hour stands. */
export async function readSeries(path: string): Promise<Map<string, WaitHistory>> {
  const file = await open(path);
  try {
    return await readSites(await readTable(file, WAIT_LAYOUT));
  } finally {
    await file.close();
  }
}
