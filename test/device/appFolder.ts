import { existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let root: string | undefined;
let written = 0;

function folder(name: string): string {
  // The space stands for paths that must be escaped in a file URL.
  root ??= mkdtempSync(join(tmpdir(), 'phone app-'));
  const path = join(root, name);
  mkdirSync(path, { recursive: true });
  return path;
}

/** The app's sandbox on the phone, as a real folder that each test gets afresh. */
export const appFolder = {
  get documents() {
    return folder('Documents');
  },
  get temporary() {
    return folder('tmp');
  },

  writeTemporary(bytes: Uint8Array): string {
    const path = join(appFolder.temporary, `${++written}.jpg`);
    writeFileSync(path, bytes);
    return path;
  },

  /** Paths of the chart photos on the phone. */
  photos(): string[] {
    const photos = join(appFolder.documents, 'chart-photos');
    return existsSync(photos) ? readdirSync(photos).map((name) => join(photos, name)) : [];
  },

  emptyTemporary(): void {
    rmSync(appFolder.temporary, { recursive: true });
  },

  /** What iOS does when it updates an app. */
  move(): void {
    const from = folder('');
    root = `${root}-moved`;
    renameSync(from, root);
  },
};

afterEach(() => {
  if (root) rmSync(root, { recursive: true, force: true });
  root = undefined;
});
