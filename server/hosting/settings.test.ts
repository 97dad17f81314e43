import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { productionEnvironment } from '../testing/production.ts';
import { describeSettings, readSettings } from './settings.ts';

function problemsWith(environment: Record<string, string | undefined>): string[] {
  try {
    readSettings(environment);
    return [];
  } catch (error) {
    return (error as Error).message.split('\n  ').slice(1);
  }
}
const namesIn = (problems: string[]) => problems.map((problem) => problem.split(' ')[0]);

describe('settings', () => {
  it('names every required setting that is missing, at once', () => {
    expect(namesIn(problemsWith({ DATABASE_URL: '  ' }))).toEqual([
      'DATABASE_URL',
      'FIREBASE_PROJECT_ID',
      'FIREBASE_API_KEY',
      'FIREBASE_APP_ID',
      'FIREBASE_STORAGE_BUCKET',
      'ADMIN_EMAILS',
      'NOMINATIM_CONTACT',
    ]);
  });

  it.each([
    ['DATABASE_URL', 'mysql://root:hunter2@localhost/salon'],
    ['FIREBASE_PROJECT_ID', 'demo-haircut-salon'],
    ['FIREBASE_STORAGE_BUCKET', 'gs://salon.firebasestorage.app'],
    ['ADMIN_EMAILS', 'kim@example.com, nobody'],
    ['NOMINATIM_CONTACT', '渋谷@example.com'],
    ['NOMINATIM_COUNTRY_CODES', 'jpn'],
    ['GOOGLE_APPLICATION_CREDENTIALS', '/no/such/key.json'],
    ['PORT', '70000'],
    ['PORT', '80a'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['RATE_LIMIT_PER_ACCOUNT', '-5'],
    ['LOG_LEVEL', 'loud'],
    ['BUGSNAG_API_KEY', 'my-key'],
    ['MAP_TILES_URL', 'https://tiles.example.com/map.png'],
    ['FIREBASE_AUTH_EMULATOR_HOST', '127.0.0.1:9099'],
    ['FIREBASE_STORAGE_EMULATOR_HOST', '127.0.0.1:9199'],
    ['STORAGE_EMULATOR_HOST', 'http://127.0.0.1:9199'],
  ])('refuses %s=%s without repeating the value', (name, value) => {
    const problems = problemsWith(productionEnvironment({ [name]: value }));
    expect(namesIn(problems)).toEqual([name]);
    expect(problems.join()).not.toContain(value);
  });

  it("refuses to fetch Google's keys without checking certificates", () => {
    const problems = problemsWith(productionEnvironment({ NODE_TLS_REJECT_UNAUTHORIZED: '0' }));
    expect(namesIn(problems)).toEqual(['NODE_TLS_REJECT_UNAUTHORIZED']);
  });

  it('reads lists as people type them, and a blank setting as absent', () => {
    const environment = { ADMIN_EMAILS: ' kim@example.com, Lee@example.com,', PORT: '', BUGSNAG_API_KEY: '' };
    expect(readSettings(productionEnvironment(environment))).toMatchObject({
      ADMIN_EMAILS: ['kim@example.com', 'Lee@example.com'],
      PORT: 8080,
      BUGSNAG_API_KEY: undefined,
    });
  });

  it('has each of them in the manual', () => {
    const manual = readFileSync('docs/deploying.md', 'utf8');
    expect(describeSettings().filter(({ name }) => !new RegExp(`\`${name}\`| ${name}=`).test(manual))).toEqual([]);
  });
});
