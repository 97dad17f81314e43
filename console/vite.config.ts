import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { marked } from 'marked';
import { defineConfig, type Plugin } from 'vite';
import { PALETTES, type Palette } from '../domain/palette.ts';
import { completeCatalogues } from '../scripts/completeCatalogues.ts';

const PALETTE_STYLESHEET = 'virtual:palette.css';

const variables = (palette: Palette): string =>
  Object.entries(palette)
    .map(([token, colour]) => `--${token}: ${colour};`)
    .join('');

/** Serves the shared colour tokens as CSS variables. The signboard is dark in both schemes. */
function paletteStylesheet(): Plugin {
  const { light, dark } = PALETTES;
  const css = `
    :root { ${variables(light)} --signboard: ${light.ink}; }
    [data-signboard] { ${variables(dark)} }
    @media (prefers-color-scheme: dark) { :root { ${variables(dark)} --signboard: ${dark.card}; } }`;
  return {
    name: 'palette-stylesheet',
    resolveId: (id) => (id === PALETTE_STYLESHEET ? `\0${id}` : undefined),
    load: (id) => (id === `\0${PALETTE_STYLESHEET}` ? css : undefined),
  };
}

/** Imports a page of `docs/` as HTML, so that the console and the manual have one text. The screen gives the title. */
const manualPages: Plugin = {
  name: 'manual-pages',
  transform: {
    filter: { id: /\.md$/ },
    handler: async (page) => `export default ${JSON.stringify(await marked(page.replace(/^# .*/, '')))}`,
  },
};

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  base: '/console/',
  cacheDir: '../node_modules/.cache/vite-console',
  publicDir: false,
  plugins: [
    react(),
    paletteStylesheet(),
    manualPages,
    completeCatalogues(new URL('utils/strings/catalogues.ts', import.meta.url)),
  ],
  build: { outDir: '../dist/console', emptyOutDir: true, assetsInlineLimit: 0, chunkSizeWarningLimit: 1000 },
});
