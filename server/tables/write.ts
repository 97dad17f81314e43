import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';
import escapeXml from 'lodash/escape.js';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { ExportFormat } from '#domain/api/imports';
import { shareTime } from '../pacing.ts';
import { protectText } from './cells.ts';
import { columnLetters, escapeText } from './xlsxCells.ts';

export type Cell = string | number | null;

export interface OutputTable {
  sheet: string;
  header: string[];
  rows: Iterable<Cell[]>;
}

const CHUNK_LENGTH = 16_384;
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const LINKS = `${SCHEMAS}/officeDocument/2006/relationships`;
const PLAIN = 'fontId="0" fillId="0" borderId="0"';
const OFFICE_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

async function* lines(
  { header, rows }: OutputTable,
  write: (cells: Cell[], row: number) => string,
): AsyncGenerator<string> {
  let [text, row] = [write(header, 1), 1];
  for (const cells of rows) {
    const safe = cells.map((cell) => (typeof cell === 'string' ? protectText(cell) : cell));
    text += write(safe, ++row);
    await shareTime();
    if (text.length < CHUNK_LENGTH) continue;
    yield text;
    text = '';
  }
  yield text;
}

/** Excel reads the text as UTF-8 only after a byte-order mark. In some locales it splits unquoted text at ";". */
const csvLine = (cells: Cell[], row: number): string =>
  stringify([cells], { bom: row === 1, record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ });

function xmlRow(cells: Cell[], row: number): string {
  const xml = cells.map((cell, column) => {
    const start = `<c r="${columnLetters(column)}${row}"`;
    if (typeof cell === 'number') return `${start}><v>${cell}</v></c>`;
    return cell ? `${start} s="1" t="inlineStr"><is><t>${escapeXml(escapeText(cell))}</t></is></c>` : '';
  });
  return `<row r="${row}">${xml.join('')}</row>`;
}

async function* worksheet(table: OutputTable): AsyncGenerator<string> {
  yield `<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">
    <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews><sheetData>`;
  yield* lines(table, xmlRow);
  yield '</sheetData></worksheet>';
}

/** Written by hand because the maintained writers build a whole sheet in one go, which stalls the process. */
function workbook(table: OutputTable): Readable {
  const links = (targets: Record<string, string>): string =>
    `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(targets)
      .map(([type, target]) => `<Relationship Id="${type}" Type="${LINKS}/${type}" Target="${target}"/>`)
      .join('')}</Relationships>`;
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Override PartName="/xl/workbook.xml" ContentType="${OFFICE_TYPE}.sheet.main+xml"/>
      <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${OFFICE_TYPE}.worksheet+xml"/>
      <Override PartName="/xl/styles.xml" ContentType="${OFFICE_TYPE}.styles+xml"/></Types>`,
    '_rels/.rels': links({ officeDocument: 'xl/workbook.xml' }),
    'xl/_rels/workbook.xml.rels': links({ worksheet: 'worksheets/sheet1.xml', styles: 'styles.xml' }),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${LINKS}"><bookViews><workbookView/></bookViews>
      <sheets><sheet name="${escapeXml(table.sheet)}" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
    // Format 49 is Text, under which a code keeps its leading zeros when it is edited.
    'xl/styles.xml': `<styleSheet ${MAIN}><fonts><font><sz val="11"/><name val="Calibri"/></font></fonts>
      <fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
      <borders><border/></borders><cellStyleXfs><xf numFmtId="0" ${PLAIN}/></cellStyleXfs>
      <cellXfs><xf numFmtId="0" ${PLAIN} xfId="0"/><xf numFmtId="49" ${PLAIN} xfId="0" applyNumberFormat="1"/></cellXfs>
      <cellStyles><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`,
  };
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  for (const [name, xml] of Object.entries(parts)) zip.addBuffer(Buffer.from(xml), name);
  const sheet = Readable.from(worksheet(table), { objectMode: false }).on('error', (error) => output.destroy(error));
  zip.addReadStream(sheet, 'xl/worksheets/sheet1.xml');
  zip.end();
  return output;
}

/** Streams the table without holding up other requests. No cell can run as a formula. */
function tableFile(format: ExportFormat, table: OutputTable): Readable {
  return format === 'xlsx' ? workbook(table) : Readable.from(lines(table, csvLine), { objectMode: false });
}

/** `name` is the download's name without its extension, in ASCII. */
export function sendTable(reply: FastifyReply, name: string, format: ExportFormat, table: OutputTable): FastifyReply {
  return reply
    .type(format === 'xlsx' ? `${OFFICE_TYPE}.sheet` : 'text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.${format}"`)
    .send(tableFile(format, table));
}
