import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { PROJECT_ROOT } from '../demo';
import { appFolder } from '../device/appFolder';
import { storage } from '../device/asyncStorage';
import { nativeAuth, setNativeSession } from '../device/firebaseAuth';
import { setPhoneClock } from './visit';

const FOLDER = join(PROJECT_ROOT, 'test/fixtures/device');

export const THIS_RELEASE: string = require('../../package.json').version;

export const imagedReleases = () => readdirSync(FOLDER).map((file) => file.replace(/\.json$/, ''));

/** Keeps all that the app has left on the phone. */
export function saveDeviceImage() {
  const { uid, email } = nativeAuth.session!;
  const files = appFolder.photos().map((path) => [relative(appFolder.documents, path), readFileSync(path, 'base64')]);
  const image = {
    at: Date.now(),
    account: { uid, email },
    rows: Object.fromEntries(storage.rows),
    files: Object.fromEntries(files),
  };
  writeFileSync(join(FOLDER, `${THIS_RELEASE}.json`), `${JSON.stringify(image, null, 2)}\n`);
}

export function restoreDeviceImage(release: string) {
  const { at, account, rows, files } = JSON.parse(readFileSync(join(FOLDER, `${release}.json`), 'utf8'));
  setPhoneClock(at);
  setNativeSession({ ...account, idToken: '', refreshToken: '' });
  storage.rows = new Map(Object.entries(rows));
  for (const [name, bytes] of Object.entries<string>(files)) {
    mkdirSync(dirname(join(appFolder.documents, name)), { recursive: true });
    writeFileSync(join(appFolder.documents, name), bytes, 'base64');
  }
}
