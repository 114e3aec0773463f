import { build as bundle } from 'esbuild';
import { build as buildSite } from 'vite';

await Promise.all([
  buildSite({ configFile: 'app/web/vite.config.mts' }),
  bundle({
    entryPoints: ['cli/main.ts'],
    outfile: 'dist/expiry-tracker.js',
    bundle: true,
    platform: 'node',
    format: 'esm',
    // Native addons cannot be bundled.
    external: ['better-sqlite3', 'pg-native'],
    // Bundled CommonJS packages still require Node's own modules.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    logLevel: 'warning',
  }),
]);
