import { strToU8, zipSync } from 'fflate';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { UNSAVED_FORMULA } from './sheet.ts';
import { readTable } from './table.ts';

const folder = mkdtempSync(join(tmpdir(), 'tables-'));
afterAll(() => rmSync(folder, { recursive: true }));

const links = (...targets: [type: string, target: string][]) =>
  `<Relationships>${targets.map(([type, target], at) => `<Relationship Id="r${at}" Type="urn:x/${type}" Target="${target}"/>`).join('')}</Relationships>`;
const inline = (text: string) => `<c t="inlineStr"><is><t>${text}</t></is></c>`;

/** The parts of a workbook, written out so that each test can use forms that only some programs save. */
function zipped(rows: string, { workbookProperties = '', strings = '', after = '', calculation = '' } = {}): Buffer {
  const sheet = (body: string) =>
    `<x:worksheet><x:sheetData><x:row>${inline('a')}${inline('b')}</x:row>${body}</x:sheetData>${after}</x:worksheet>`;
  const parts = {
    '_rels/.rels': links(['officeDocument', '/xl/workbook.xml']),
    'xl/_rels/workbook.xml.rels': links(
      ['worksheet', 'hidden.xml'],
      ['worksheet', '/xl/shown.xml'],
      ['sharedStrings', 'strings.xml'],
      ['styles', 'styles.xml'],
    ),
    'xl/workbook.xml': `<workbook><workbookPr ${workbookProperties}/><sheets>
      <sheet name="Old" state="hidden" r:id="r0"/><sheet name="Now" r:id="r1"/></sheets><calcPr ${calculation}/></workbook>`,
    'xl/hidden.xml': sheet(`<row>${inline('old')}</row>`),
    'xl/shown.xml': sheet(rows),
    'xl/strings.xml': `<sst>${strings}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="0&quot; days&quot;;[Red]-0"/></numFmts>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="22"/><xf numFmtId="31"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
  };
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))));
}

async function read(file: Buffer) {
  const path = join(folder, 'file.xlsx');
  writeFileSync(path, file);
  const handle = await open(path);
  try {
    const table = await readTable(handle, { headers: { a: ['a'], b: ['b'] } });
    const rows = [];
    for await (const { number, cells } of table.rows()) rows.push([number, ...cells]);
    return rows;
  } finally {
    await handle.close();
  }
}

it('joins runs of text and leaves out the readings that Japanese Excel keeps', async () => {
  const strings = '<si><r><t>渋谷</t></r><r><t> &amp; 店_x000A_</t></r><rPh><t>シブヤ</t></rPh></si>';
  expect(await read(zipped('<row r="9"><c r="B9" t="s"><v>0</v></c></row>', { strings }))).toEqual([
    [9, '', '渋谷 & 店\n'],
  ]);
});

it('gives the results of formulas, booleans and errors', async () => {
  const cells =
    '<c><f>1+1</f><v>2</v></c><c t="str"><f>X</f><v>007</v></c><c t="b"><v>0</v></c><c t="e"><v>#N/A</v></c>';
  expect(await read(zipped(`<row>${cells}</row>`))).toEqual([[2, '2', '007', 'false', '#N/A']]);
});

it('tells dates from numbers by their format, in both of Excel’s calendars', async () => {
  const row = `<row>${[0, 1, 2, 3].map((style) => `<c s="${style}"><v>46357</v></c>`).join('')}</row>`;
  expect(await read(zipped(row))).toEqual([[2, '46357', '2026-12-01T00:00:00', '2026-12-01', '46357']]);
  expect((await read(zipped(row, { workbookProperties: 'date1904="1"' })))[0]![3]).toBe('2030-12-02');
});

it('refuses a sheet that unpacks to more than its index says', async () => {
  const file = zipped(`<row>${inline('x')}</row>`.repeat(5000));
  const indexEntry = file.lastIndexOf('xl/shown.xml') - 46;
  file.writeUInt32LE(1000, indexEntry + 24);
  await expect(read(file)).rejects.toThrow('damaged');
});

it('tells a formula with no result from one whose result is empty or zero', async () => {
  const row = `<row>${['<c><f>X</f></c>', '<c t="str"><f>X</f><v/></c>', '<c><f>X</f><v>0</v></c>'].join('')}</row>`;
  expect(await read(zipped(row))).toEqual([[2, UNSAVED_FORMULA, '', '0']]);
  expect(await read(zipped(row, { calculation: 'fullCalcOnLoad="1"' }))).toEqual([
    [2, UNSAVED_FORMULA, '', UNSAVED_FORMULA],
  ]);
});

it('fills merged cells across and down, wherever the list of them is split into chunks', async () => {
  const pairs = Array.from({ length: 1500 }, (_, at) => 2 + 2 * at);
  const rows = pairs.map((top) => `<row>${inline(`r${top}`)}</row><row><c/><c/>${inline('own')}</row>`);
  const after = `<x:mergeCells>${pairs.map((top) => `<x:mergeCell ref="A${top}:B${top + 1}"/>`).join('')}</x:mergeCells>`;
  expect(await read(zipped(rows.join(''), { after }))).toEqual(
    pairs.flatMap((top) => [
      [top, `r${top}`, `r${top}`],
      [top + 1, `r${top}`, `r${top}`, 'own'],
    ]),
  );
});

it('reads a row that is merged over two as one', async () => {
  const after = '<mergeCells><mergeCell ref="A2:A3"/></mergeCells>';
  expect(await read(zipped(`<row>${inline('tall')}</row><row/>`, { after }))).toEqual([[2, 'tall']]);
});

it('refuses a cell that points at text which is not there', async () => {
  await expect(read(zipped('<row><c t="s"><v>7</v></c></row>'))).rejects.toThrow('damaged');
});
