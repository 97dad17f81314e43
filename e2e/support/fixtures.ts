import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { build, BUILT_SERVER, skipsWithout, startDemo, type Demo } from '../../test/demo/index.ts';
import { fakeCamera, type FakeCamera } from './camera.ts';
import { CHROMIUM_PATH, chromiumOptions, NO_CHROMIUM } from './chromium.ts';
import { collectGivenText } from './givenText.ts';

export interface Options {
  /** The web builds that a spec opens. They are brought up to date first. */
  builds: { app?: boolean; console?: boolean; demo?: boolean };
  /** Starts the demo with its sample chain instead of empty. */
  sampleChain: boolean;
  /** Starts a new demo for each test instead of one for the file. */
  demoPerTest: boolean;
}

interface TestFixtures {
  needsChromium: void;
  demo: Demo;
  camera: FakeCamera;
  /** Uncaught errors, refused content and requests that left loopback. Any left at the end fail the test. */
  pageFaults: string[];
}

interface WorkerFixtures {
  cameraFile: string;
  running: { key?: string; demo?: Demo; built: Set<string> };
}

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];
const START_TIMEOUT_MS = 600_000;

// Playwright reads a fixture's needs from the pattern of its first parameter, which must be there even when empty.
/* eslint-disable no-empty-pattern */
export const test = base.extend<Options & TestFixtures, WorkerFixtures>({
  builds: [{}, { option: true }],
  sampleChain: [false, { option: true }],
  demoPerTest: [false, { option: true }],

  cameraFile: [
    async ({}, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'salon-camera-'));
      await fakeCamera(join(folder, 'camera.y4m')).showNothing();
      await use(join(folder, 'camera.y4m'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [({ cameraFile }, use) => use(chromiumOptions(cameraFile)), { scope: 'worker' }],
  running: [
    async ({}, use) => {
      const running: WorkerFixtures['running'] = { built: new Set() };
      await use(running);
      await running.demo?.stop();
    },
    { scope: 'worker' },
  ],

  needsChromium: [
    async ({}, use, testInfo) => {
      testInfo.skip(skipsWithout(Boolean(CHROMIUM_PATH)), NO_CHROMIUM);
      if (!CHROMIUM_PATH) throw new Error(NO_CHROMIUM);
      await use();
    },
    { auto: true },
  ],

  demo: [
    async ({ running, builds, sampleChain, demoPerTest, needsChromium: _ }, use, { file, testId }) => {
      const missing = Object.entries({ server: true, ...builds }).filter(
        ([name, wanted]) => wanted && !running.built.has(name),
      );
      if (!process.env.E2E_SKIP_BUILD) await Promise.all(missing.map(([name]) => build(name)));
      for (const [name] of missing) running.built.add(name);

      const key = `${demoPerTest ? testId : file} ${sampleChain}`;
      if (running.key !== key) {
        await running.demo?.stop();
        running.demo = await startDemo({ empty: !sampleChain, script: BUILT_SERVER });
        running.key = key;
      }
      await use(running.demo!);
    },
    { timeout: START_TIMEOUT_MS },
  ],
  baseURL: ({ demo }, use) => use(demo.url),

  camera: async ({ cameraFile }, use) => {
    const camera = fakeCamera(cameraFile);
    await use(camera);
    await camera.showNothing();
  },

  pageFaults: ({}, use) => use([]),
  context: async ({ context, pageFaults, sampleChain }, use) => {
    await collectGivenText(context, sampleChain);
    context.on('weberror', (fault) => pageFaults.push(fault.error().stack || fault.error().message));
    context.on('console', (message) => {
      if (message.type() === 'error' && /Content Security Policy/.test(message.text())) pageFaults.push(message.text());
    });
    context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && !LOOPBACK.includes(hostname)) pageFaults.push(`Requested ${request.url()}`);
    });
    await use(context);
    expect(pageFaults, 'faults in the page').toEqual([]);
  },
});
