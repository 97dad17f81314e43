import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { completeCatalogues } from '../scripts/completeCatalogues.ts';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: here('.'),
  base: '/app/',
  plugins: [react(), completeCatalogues(new URL('../src/utils/strings/catalogues.ts', import.meta.url))],
  // Metro's reading of a default import from CommonJS, which the icon package relies on, rather than Node's.
  legacy: { inconsistentCjsInterop: true },
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: {
    extensions,
    alias: [
      // React Native Firebase imports these two from React Native's Flow sources.
      {
        find: 'react-native/Libraries/vendor/emitter/EventEmitter',
        replacement: here('../node_modules/react-native-web/dist/vendor/react-native/vendor/emitter/EventEmitter.js'),
      },
      { find: 'react-native/Libraries/Utilities/binaryToBase64', replacement: here('shims/binaryToBase64.ts') },
      { find: /^react-native$/, replacement: 'react-native-web' },
      // The package's main files hold untranspiled JSX.
      { find: /^react-native-vector-icons\/(\w+)$/, replacement: 'react-native-vector-icons/dist/$1' },
    ],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: { outDir: here('../dist/app'), emptyOutDir: true, chunkSizeWarningLimit: 2500 },
}));
