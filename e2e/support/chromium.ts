import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const ON_A_MAC = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

const onPath = (process.env.PATH ?? '').split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));

/** The system's browser, or the one that `CHROMIUM_PATH` names. Playwright's own download is never used. */
export const CHROMIUM_PATH = process.env.CHROMIUM_PATH || [...onPath, ON_A_MAC].find((path) => existsSync(path));

export const NO_CHROMIUM = 'Chromium was not found. Install it, or set CHROMIUM_PATH.';

/** A browser that can resolve no name but localhost. `cameraFile` is the video that its camera shows. */
export function chromiumOptions(cameraFile?: string): LaunchOptions {
  return {
    executablePath: CHROMIUM_PATH,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-domain-reliability',
      '--no-pings',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--use-fake-device-for-media-stream',
      ...(cameraFile ? [`--use-file-for-fake-video-capture=${cameraFile}`] : []),
    ],
  };
}
