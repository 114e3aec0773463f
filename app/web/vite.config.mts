import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const wasmFile = fileURLToPath(import.meta.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [react()],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    extensions: [...extensions.map(extension => `.web${extension}`), ...extensions],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@sqlite\.org\/sqlite-wasm\/sqlite3\.wasm$/, replacement: `${wasmFile}?url` },
    ],
  },
  worker: { format: 'es' },
  logLevel: 'warn',
  build: {
    outDir: '../../dist/preview',
    emptyOutDir: true,
    target: 'es2022',
    chunkSizeWarningLimit: 3000,
  },
});
