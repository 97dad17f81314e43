import { expect, test } from 'vitest';
import type { AuditChange } from '#domain/api/audit';
import { i18n } from '../../utils/strings/words';
import { describeChange } from './describeChange';

const said = (change: AuditChange) => Object.values(describeChange(change)).join(' | ');
const HOURS = [['10:00', '20:00']];

test('a change is named by its field and by which one, with values as people write them', async () => {
  const changes: AuditChange[] = [
    { item: '014', field: 'openHours.weekly.tue', from: HOURS, to: [] },
    { field: 'openHours.dates.2027-12-31', from: null, to: HOURS },
    { field: 'openHours.monthlyDaysOff.tue', from: [2], to: [2, 3] },
    { field: 'translations.ja.name', from: '渋谷', to: '渋谷店' },
    { field: 'lat', from: 35.65801, to: 35.65802 },
  ];
  await i18n.changeLanguage('en');
  expect(changes.map(said)).toEqual([
    '014: Hours (Tuesday) | 10:00–20:00 | Closed',
    'Hours (31 Dec 2027) |  | 10:00–20:00',
    'Monthly days off (Tuesday) | week 2 | week 2, week 3',
    'Name (Japanese) | 渋谷 | 渋谷店',
    'Latitude | 35.65801 | 35.65802',
  ]);
  await i18n.changeLanguage('ja');
  expect(changes.map(said).filter((line) => /[a-z]/i.test(line))).toEqual([]);
});

test('a long text shows only the paragraphs that differ, unless they were only moved', () => {
  const policy = (from: string, to: string) => describeChange({ field: 'policies.terms.en', from, to });
  expect(policy('One\n\nTwo\n\nThree', 'One\n\n2\n\nThree')).toMatchObject({ from: 'Two', to: '2' });
  expect(policy('One\nTwo', 'Two\nOne')).toMatchObject({ from: 'One\nTwo', to: 'Two\nOne' });
});

test('a long list shows only the items that differ', async () => {
  await i18n.changeLanguage('en');
  const codes = ['1', '2', '3', '4', '5'];
  expect(said({ field: 'storeCodes', from: codes, to: [...codes, '6'] })).toBe('Stores | 5 unchanged | 6, 5 unchanged');
  expect(said({ field: 'storeCodes', from: ['1'], to: ['1', '2'] })).toBe('Stores | 1 | 1, 2');
});

test('a field from a newer server is shown as it is stored', () => {
  expect(said({ field: 'parking.spaces', from: 1, to: [2] })).toBe('parking.spaces | 1 | [2]');
});
