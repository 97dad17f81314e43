import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig, runnerImport, type Plugin } from 'vite';
import { catalogueProblems } from '../domain/catalogueProblems.ts';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../domain/languages.ts';
import { PALETTES, type Palette } from '../domain/palette.ts';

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

/** Fails the build when a language lacks a sentence, or a sentence one of its values. */
function completeCatalogues(): Plugin {
  return {
    name: 'complete-catalogues',
    async buildStart() {
      const path = fileURLToPath(new URL('utils/strings/catalogues.ts', import.meta.url));
      const { CATALOGUES } = (await runnerImport<typeof import('./utils/strings/catalogues')>(path)).module;
      const problems = LANGUAGES.flatMap((language) =>
        catalogueProblems(CATALOGUES[DEFAULT_LANGUAGE], CATALOGUES[language], language),
      );
      if (problems.length > 0) this.error(problems.join('\n'));
    },
  };
}

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  base: '/console/',
  cacheDir: '../node_modules/.cache/vite-console',
  publicDir: false,
  plugins: [react(), paletteStylesheet(), completeCatalogues()],
  build: { outDir: '../dist/console', emptyOutDir: true, assetsInlineLimit: 0, chunkSizeWarningLimit: 1000 },
});
