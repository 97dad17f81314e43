import writeWorkbook, { type SheetData } from 'write-excel-file/node';

/** An .xlsx file with these sheets, made by a writer that shares no code with our reader. */
export function workbook(sheets: Record<string, SheetData>): Promise<Buffer> {
  return writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}

/** A date or time as a workbook stores it: a number of days, with a format. */
export const formatted = (value: number, format: string) => ({ value, type: Number, format });
