// Runs the app's browser tests with SCREENSHOTS set, so that each screen they review is photographed, and indexes them.
// A run that passes also remakes the README's picture.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';

const GALLERY = 'build/screenshots';
const IN_THE_README = ['charts-editor', 'charts-show', 'forecast', 'map-stores', 'stamps-reveal'];
const [WIDTH, HEIGHT, GAP] = [390, 844, 16];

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

const shown = IN_THE_README.map((name) => `${GALLERY}/single/${name}-${WIDTH}-light.png`);
if (status === 0 && shown.every((file) => existsSync(file))) {
  const width = shown.length * (WIDTH + GAP) - GAP;
  await sharp({ create: { width, height: HEIGHT, channels: 4, background: '#0000' } })
    .composite(shown.map((input, index) => ({ input, left: index * (WIDTH + GAP), top: 0 })))
    .png({ palette: true })
    .toFile('docs/screens.png');
}
process.exitCode = status ?? 1;
