import type { DateOrder, ImportKind, StoreField, TextEncoding, WaitField } from '#domain/importFields';
import { counted } from './plural';

const UNITS: Record<ImportKind, string> = { stores: 'store', waits: 'sample' };

export const imports = {
  title: 'Import',
  description: 'Bring in a spreadsheet. You see what will change before anything is saved.',
  kind: 'What does the file hold?',
  kinds: {
    stores: { label: 'Stores', hint: 'New codes are added, and known codes are updated.' },
    waits: { label: 'Wait history', hint: 'Past counts, from which the forecast is made.' },
  },
  drop: {
    title: 'Drop a CSV file or an Excel workbook here',
    hint: (size: string, rows: number): string => `Up to ${size} and ${counted(rows, 'row')}.`,
    choose: 'Choose a file',
    tooLarge: (name: string, size: string): string => `${name} is larger than ${size}. Split it into several files.`,
    unreadable: (name: string): string => `${name} could not be opened. Choose it again.`,
  },
  example: {
    title: 'What a file looks like',
    stores: {
      note: 'Columns may come in any order, in English or Japanese. To edit many stores, start from Export on the Stores page.',
      rows: [
        ['code', 'name', 'address', 'lat', 'lon', 'timeZone', 'seats', 'hours'],
        ['001', 'Shibuya', '1-1 Dogenzaka', '35.658', '139.7016', 'Asia/Tokyo', '4', '10:00-20:00'],
      ],
    },
    waits: {
      note: 'Times are the store’s own unless they have an offset. The last count in each half hour is kept.',
      rows: [
        ['code', 'time', 'waiting'],
        ['001', '2026-12-01 10:30', '3'],
      ],
    },
  },
  file: {
    replace: 'Choose another file',
    sheet: 'Sheet',
    anySheet: 'Find the table',
    reading: (sheet: string): string => `Reading ${sheet}`,
    headerRow: 'Header row',
    encoding: 'Text encoding',
    encodings: {
      'utf-8': 'UTF-8',
      shift_jis: 'Shift_JIS (Japanese Excel)',
      'utf-16le': 'UTF-16 (Unicode text)',
    } satisfies Record<TextEncoding, string>,
    dateOrder: 'Dates such as 01/02/2027',
    dateOrders: { '': 'As the file shows', dayFirst: 'Day first', monthFirst: 'Month first' } satisfies Record<
      DateOrder | '',
      string
    >,
    sample: 'First rows of the file',
    row: 'Row',
  },
  columns: {
    title: 'Columns',
    description: 'Matched by their headers. Correct any that are wrong.',
    none: 'Not in the file',
    example: (cell: string): string => `e.g. ${cell}`,
    showAll: 'Show all fields',
    showFewer: 'Show fewer',
  },
  fields: {
    code: 'Store code',
    name: 'Name',
    address: 'Address',
    lat: 'Latitude',
    lon: 'Longitude',
    coordinates: 'Both coordinates',
    timeZone: 'Time zone',
    seats: 'Seats',
    hours: 'Opening hours',
    opens: 'Opening time',
    closes: 'Closing time',
    daysOpen: 'Days open',
    daysOff: 'Weekly days off',
    mon: 'Monday’s hours',
    tue: 'Tuesday’s hours',
    wed: 'Wednesday’s hours',
    thu: 'Thursday’s hours',
    fri: 'Friday’s hours',
    sat: 'Saturday’s hours',
    sun: 'Sunday’s hours',
    closed: 'Closed dates',
    active: 'Active',
    time: 'Time',
    date: 'Date, if separate',
    waiting: 'People waiting',
  } satisfies Record<StoreField | WaitField, string>,
  defaults: {
    title: 'Defaults for new stores',
    description: 'Used where the file says nothing. They never change a store that already exists.',
    timeZone: 'Default time zone',
    seats: 'Default seats',
    hours: 'Default opening hours',
    hoursHint: 'Such as 10:00-20:00',
    store: 'Store for the whole file',
    storeHint: 'For a file with no store code.',
  },
  problems: {
    title: (count: number): string => `${counted(count, 'problem')} to sort out`,
    description: 'Nothing is imported until each is corrected, here or in the file, or its row is skipped.',
    partial: (listed: number): string => `${counted(listed, 'problem')} listed. The rest show once these are gone.`,
    label: 'Problems',
    column: 'Column',
    problem: 'Problem',
    skip: (rows: number): string => (rows === 1 ? 'Skip this row' : `Skip these ${counted(rows, 'row')}`),
    skipped: (rows: number[]): string =>
      `Skipping ${counted(rows.length, 'row')}: ${rows.slice(0, 20).join(', ')}${rows.length > 20 ? ', …' : ''}`,
    unskip: 'Stop skipping',
  },
  preview: {
    title: 'What will change',
    figures: {
      stores: ['New stores', 'Changed', 'Unchanged'],
      waits: ['New samples', 'Replaced', 'Already there'],
    } satisfies Record<ImportKind, [string, string, string]>,
    label: 'Changes',
    store: 'Store',
    change: 'Change',
    details: 'Details',
    actions: { create: 'New', update: 'Changed' },
    more: (stores: number): string => `And ${counted(stores, 'more store')}.`,
  },
  status: {
    uploading: 'Sending the file…',
    reading: 'Checking the rows…',
    saving: 'Saving…',
    comparing: 'Comparing with what is stored…',
    summary: (created: number, updated: number): string =>
      created + updated === 0
        ? 'Everything in this file is already stored.'
        : `${counted(created, 'new', 'new')} and ${counted(updated, 'changed', 'changed')}. Nothing is saved yet.`,
    show: 'Details',
    failed: 'The file was not imported',
    unsure: 'The connection was lost, so the import may or may not have finished. Importing again is safe.',
  },
  apply: (kind: ImportKind, count: number): string => (count > 0 ? `Import ${counted(count, UNITS[kind])}` : 'Import'),
  done: {
    title: (name: string): string => `${name} imported`,
    again: 'Import another file',
    stores: 'See the stores',
  },
};
