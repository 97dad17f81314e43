import { stringify } from 'csv-stringify/sync';
import writeWorkbook from 'write-excel-file/node';
import type { ExportFormat } from '#domain/api/imports';
import { STORE_COLUMNS, type StoreValues } from './storeCells.ts';

export const EXPORT_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** A workbook keeps a code's leading zeros, which Excel drops when it opens a CSV file. */
export async function exportStores(stores: StoreValues[], format: ExportFormat): Promise<Buffer> {
  const rows = stores.map((store) => Object.values(STORE_COLUMNS).map((cellOf) => cellOf(store)));
  const header = Object.keys(STORE_COLUMNS);
  if (format === 'csv') {
    // Excel reads the text as UTF-8 only after a byte-order mark. In some locales it splits unquoted text at ";".
    return Buffer.from(
      stringify([header, ...rows], { bom: true, record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ }),
    );
  }
  const cells = [header, ...rows].map((row) =>
    row.map((value) => (typeof value === 'string' ? { value, type: String, format: '@' } : value)),
  );
  return writeWorkbook(cells, { sheet: 'Stores', stickyRowsCount: 1 }).toBuffer();
}
