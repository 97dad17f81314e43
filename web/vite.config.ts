import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { completeCatalogues } from '../scripts/completeCatalogues.ts';
import { subsetAssets } from './subsetAssets.ts';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: here('.'),
  base: '/app/',
  plugins: [
    react(),
    completeCatalogues(new URL('../src/utils/strings/catalogues.ts', import.meta.url)),
    subsetAssets(),
    // Writes sw.js, which releases.ts registers. Scanning needs a signal, so its WebAssembly is left out.
    VitePWA({
      injectRegister: false,
      manifest: false,
      workbox: { globPatterns: ['**/*.{html,js,css,woff2,svg}'], inlineWorkboxRuntime: true, clientsClaim: true },
    }),
  ],
  // Metro's reading of a default import from CommonJS, which the icon package relies on, rather than Node's.
  legacy: { inconsistentCjsInterop: true },
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      // The package's main files hold untranspiled JSX.
      { find: /^react-native-vector-icons\/(\w+)$/, replacement: 'react-native-vector-icons/dist/$1' },
    ],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: here('../dist/app'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2500,
    assetsInlineLimit: 0,
    // Otherwise their index brings every control onto the first screen, and with the select box all of searching.
    rolldownOptions: { treeshake: { moduleSideEffects: [{ test: /\/src\/components\/ui\//, sideEffects: false }] } },
  },
}));
