import moment from 'moment';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#domain/time';
import { wordsIn, type Words } from '.';

const examples: [(words: Words) => string, en: string, ja: string][] = [
  [({ format }) => format.day('2027-01-05'), 'Tue 5 Jan', '1月5日(火)'],
  [({ format }) => format.date(new Date(2027, 11, 31, 23, 59).getTime()), '31 Dec 2027', '2027年12月31日'],
  [({ format }) => format.dayOfMonth('2027-02-07'), 'Sun 7', '7日(日)'],
  [({ format }) => format.month('2027-01'), 'January 2027', '2027年1月'],
  [({ format }) => format.weekday(6), 'Saturday', '土曜日'],
  [({ format }) => format.storeTime({ date: '2027-01-05', minutes: 545 }, '2027-01-05'), '09:05', '09:05'],
  [
    ({ format }) => format.storeTime({ date: '2027-01-04', minutes: 545 }, '2027-01-05'),
    'Mon 4 Jan 09:05',
    '1月4日(月) 09:05',
  ],
  [({ format }) => format.hoursRange(['10:00', '25:00']), '10:00 – 01:00 next day', '10:00〜翌01:00'],
  [({ format }) => format.hoursRange(['00:00', '24:00']), 'Open 24 hours', '24時間営業'],
  [({ format }) => format.age(MINUTE_MS - 1), 'just now', 'たった今'],
  [({ format }) => format.age(HOUR_MS), '1 hour ago', '1時間前'],
  [({ format }) => format.age(2 * DAY_MS), '2 days ago', '2日前'],
  [({ format }) => format.timeLeft(1), '1 minute', '1分'],
  [({ format }) => format.distance(996), '1 km', '1km'],
  [({ format }) => format.distance(1240), '1.2 km', '1.2km'],
  [({ format }) => format.list(['a', 'b']), 'a, b', 'a、b'],
];

test.each(examples)('format %# reads as each language has it', (say, en, ja) => {
  expect([say(wordsIn('en')), say(wordsIn('ja'))]).toEqual([en, ja]);
});

test('dates that are stored or sent do not depend on the language', () => {
  expect(moment.locale()).toBe('en');
});

test('a value goes into a sentence as it is, whatever it looks like', () => {
  const age = '<b> & {{age}} $t(common.back) $&';
  expect(wordsIn('en').t('common.remote.updated', { age })).toBe(`Updated ${age}`);
});
