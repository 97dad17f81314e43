import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatBarcode, parseBarcode } from './barcode.ts';
import { addDays } from './time.ts';

const SEEDED = { seed: 20270201, numRuns: 300 };

const ticket = fc.record({
  storeCode: fc.stringMatching(/^[A-Z0-9]{1,20}$/),
  date: fc.nat(20_000).map((days) => addDays('2000-01-01', days)),
  number: fc.bigInt(0n, 10n ** 30n).map(String),
});

const fullWidth = (text: string) =>
  text.replace(/[!-~]/g, (plain) => String.fromCharCode(plain.charCodeAt(0) + 0xfee0));

describe('parseBarcode', () => {
  it('gives the parts and the canonical form', () => {
    expect(parseBarcode(' sb01-20270201-0042\r\n')).toEqual({
      storeCode: 'SB01',
      date: '2027-02-01',
      number: '42',
      canonical: 'SB01-20270201-42',
    });
  });

  it('reads every way of writing a ticket as that ticket', () => {
    const spelling = fc.record({
      zeros: fc.nat(5),
      lower: fc.boolean(),
      wide: fc.boolean(),
      hyphen: fc.constantFrom('-', '‐', '–', '−', 'ー', 'ｰ'),
      space: fc.constantFrom('', ' ', '\u3000', '\t', '\r\n'),
      prefix: fc.constantFrom('', ']C0', ']C1', ']Q1', ']d2', ']C1\u001d', '\u0002]Q3 '),
    });
    fc.assert(
      fc.property(ticket, spelling, (parts, { zeros, lower, wide, hyphen, space, prefix }) => {
        let text = formatBarcode({ ...parts, number: '0'.repeat(zeros) + parts.number }).replaceAll('-', hyphen);
        if (lower) text = text.toLowerCase();
        if (wide) text = fullWidth(text);
        expect(parseBarcode(space + prefix + text + space)).toEqual({ ...parts, canonical: formatBarcode(parts) });
      }),
      SEEDED,
    );
  });

  it('keeps apart store codes that differ by leading zeros, and numbers too long for a double', () => {
    const texts = ['007-20270201-1', '7-20270201-1', '7-20270201-9007199254740992', '7-20270201-9007199254740993'];
    expect(texts.map((text) => parseBarcode(text)?.canonical)).toEqual(texts);
  });

  it.each([
    '',
    '4901234567894',
    'https://example.com/A-20270201-1',
    'A-20270201-',
    '-20270201-1',
    'A-2027021-1',
    'A-20270229-1',
    'A-20271301-1',
    'A-20270201-1a',
    'A-B-20270201-1',
    'A-20270201-1\nB-20270201-2',
    ']C-20270201-1',
    ']C1]C1A-20270201-1',
    'ß-20270201-1',
    `${'A'.repeat(21)}-20270201-1`,
    `A-20270201-${'1'.repeat(100)}`,
  ])('refuses %j', (text) => {
    expect(parseBarcode(text)).toBeNull();
  });
});
