import { crowdOf } from '#domain/liveWait';
import { toClockTime } from '#domain/time';
import { adviceOn } from './outlookAdvice';

test.each<[string, number, number[], number, string[]]>([
  ['the first time that is surely lower and about the lowest', 9, [8, 5, 3, 2], 2, ['betterLater', '14:00']],
  ['nothing whose range reaches the count now', 9, [8, 5, 3, 3], 6, ['noBetter']],
  ['nothing for one person fewer', 5, [4, 4, 4, 4], 0, ['noBetter']],
  ['nothing when it is Quiet already', 2, [0, 0, 0, 0], 0, ['noBetter']],
  ['going now, before the first time that is surely higher', 1, [2, 5, 8, 9], 2, ['busierLater', '13:30']],
])('advises %s', (_, waiting, counts, spread, [kind, time]) => {
  const slots = counts.map((count, index) => ({
    time: toClockTime(780 + index * 30),
    waiting: count,
    low: Math.max(0, count - spread),
    high: count + spread,
  }));
  const advice = adviceOn(slots, { waiting, crowd: crowdOf(waiting, 4) });
  expect([advice.kind, 'slot' in advice ? advice.slot.time : undefined]).toEqual([kind, time]);
});

test('advises no time when the line already runs past closing', () => {
  const slots = [{ time: '19:30', waiting: 6, low: 4, high: 8 }];
  expect(adviceOn(slots, { waiting: 11, crowd: 'busy', mayEndEarly: true })).toEqual({ kind: 'noBetter' });
});
