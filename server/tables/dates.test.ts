import fc from 'fast-check';
import moment from 'moment';
import { expect, it } from 'vitest';
import { MINUTE_MS } from '#domain/time';
import { parseDate, parseDateTime } from './dates.ts';
import { CellError } from './errors.ts';

const minutes = fc.integer({ min: Date.UTC(2000, 0, 1) / MINUTE_MS, max: Date.UTC(2068, 0, 1) / MINUTE_MS });

it.each([
  ['YYYY-MM-DD[T]HH:mm'],
  ['YYYY-MM-DD HH:mm:ss.SSS'],
  ['YYYY/M/D H:mm'],
  ['YYYY年M月D日 H時m分'],
  ['YYYYMMDDHHmmss'],
  ['YYYYMMDD[T]HHmm'],
  ['ddd, D MMM YYYY HH:mm'],
  ['DD-MMM-YYYY h:mm A'],
  ['D-MMM-YY H:mm'],
  ['MMMM Do, YYYY [at] h:mma'],
  ['DD.MM.YYYY HH:mm', 'dayFirst'],
  ['M/D/YY h:mm:ss A', 'monthFirst'],
] as [string, ('dayFirst' | 'monthFirst')?][])('reads any time written as %s', (format, order) => {
  fc.assert(
    fc.property(minutes, (minute) => {
      const time = moment.utc(minute * MINUTE_MS);
      expect(parseDateTime(time.format(format), order)).toEqual({ wallMs: time.valueOf(), utcOffsetMinutes: null });
    }),
    { seed: 1 },
  );
});

it.each([
  ['2026-12-01T10:00Z', 0],
  ['2026-12-01 10:00:00+09', 540],
  ['2026-12-01 10:00 -0330', -210],
  ['2026-12-01 10:00 -11:00', -660],
  ['2026-12-01 10:00 GMT+5:45', 345],
  ['2026/12/01 10:00 JST', 540],
  ['1796119200', 0],
])('reads the offset of %s', (cell, utcOffsetMinutes) => {
  expect(parseDateTime(cell)).toEqual({ wallMs: Date.UTC(2026, 11, 1, 10), utcOffsetMinutes });
});

it.each([
  '2026-12-01 10:00 EST',
  '2026-12-01 10:00-10:30',
  '2026-12-01 10:00-12:00',
  '2026-12-01 23:30-00:00',
  '2026-12-01 0.5208',
  '2026-12-01 10:00 tomorrow',
  '2026年12月1日(水) 10:00',
  'Mon, 1 Dec 2026 10:00',
  '8年12月15日 10:00',
  '2026-12-01 10:60',
  '2026-12-01 13:00 PM',
  '26/12/01 10:00',
  '1 Foo 2026 10:00',
  '1926-12-01 10:00',
])('refuses %s', (cell) => expect(() => parseDateTime(cell)).toThrow(CellError));

it.each(['2026-12-01 10:00-13:00', '2026-12-01 10:00～10:30', '2026-12-01T10:00-14:00'])(
  'counts the span %s from its start',
  (cell) => {
    expect(parseDateTime(cell)).toEqual({ wallMs: Date.UTC(2026, 11, 1, 10), utcOffsetMinutes: null });
  },
);

it('takes what could end a span for an offset when it is the zone’s own', () => {
  expect(parseDateTime('2026-12-01 03:00-05:00', undefined, 'America/New_York').utcOffsetMinutes).toBe(-300);
});

it('needs no order for a date that reads one way only', () => {
  expect(['31/01/2027', '1/31/2027', '03/03/2027'].map((cell) => parseDate(cell))).toEqual([
    '2027-01-31',
    '2027-01-31',
    '2027-03-03',
  ]);
});
