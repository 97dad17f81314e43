// Runs the app's browser tests with SCREENSHOTS set, so that each screen they review is photographed, and indexes them.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';

const GALLERY = 'build/screenshots';

rmSync(GALLERY, { recursive: true, force: true });
mkdirSync(GALLERY, { recursive: true });
const playwright = ['node_modules/@playwright/test/cli.js', 'test', '--project', 'app', '--timeout', '300000'];
const { status } = spawnSync(process.execPath, [...playwright, ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, SCREENSHOTS: '1' },
});

const pictures = readdirSync(GALLERY).filter((file) => file.endsWith('.png'));
const figures = pictures.map(
  (file) => `<h2>${file.slice(0, -4)}</h2><img src="${file}" alt="" width="100%" loading="lazy">`,
);
writeFileSync(`${GALLERY}/index.html`, `<!doctype html><title>Screens</title>\n${figures.join('\n')}\n`);
console.log(`${pictures.length} screens and states: ${GALLERY}/index.html`);
process.exitCode = status ?? 1;
