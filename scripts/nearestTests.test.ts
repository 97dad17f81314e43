import { expect, it } from 'vitest';
import { nearestTests } from './nearestTests.ts';

const importers = new Map(
  Object.entries({
    'domain/time.ts': ['server/modules/draws/service.ts', 'server/clock.test.ts'],
    'server/clock.test.ts': [],
    'server/db/schema/draws.ts': ['server/modules/draws/queries.ts'],
    'server/modules/draws/queries.ts': ['server/modules/draws/service.ts'],
    'server/modules/draws/service.ts': ['server/modules/me/service.ts'],
    'server/modules/draws/draws.test.ts': [],
    'server/modules/draws/months.test.ts': [],
    'server/modules/me/service.ts': [],
    'server/modules/me/me.test.ts': [],
    'console/store/desk.ts': ['console/screens/desk/Counter.tsx'],
    'console/screens/desk/Counter.tsx': [],
    'e2e/console/desk.spec.ts': [],
    'web/a.ts': ['web/b.ts'],
    'web/b.ts': ['web/a.ts'],
  }),
);
const DRAWS = ['server/modules/draws/draws.test.ts', 'server/modules/draws/months.test.ts'];

it.each([
  ['a test, alone', 'server/modules/draws/draws.test.ts', [DRAWS[0]]],
  ['those beside a file, and none further off', 'server/modules/draws/service.ts', DRAWS],
  ['one that imports the file', 'domain/time.ts', ['server/clock.test.ts']],
  ['those of its nearest importers', 'server/db/schema/draws.ts', DRAWS],
  ['the spec of a console screen', 'console/store/desk.ts', ['e2e/console/desk.spec.ts']],
  ['none for files that only import each other', 'web/a.ts', []],
  ['none for a page of the docs', 'docs/feed.md', []],
])('chooses %s', (_what, changed, tests) => {
  expect(nearestTests([changed], importers)).toEqual(tests);
});
