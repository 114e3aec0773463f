import { spawnSync } from 'node:child_process';
import path from 'node:path';

/** Metro does not load inside Jest, so its configuration is tried in a process of its own. */
function startBundle(serverUrl, dev) {
  const script = `
    require('./build-settings.json').serverUrl = ${JSON.stringify(serverUrl)};
    require('./metro.config').transformer.getTransformOptions([], { dev: ${dev} });`;
  return spawnSync(process.execPath, ['-e', script], { cwd: path.join(__dirname, '..') });
}

test('a plain HTTP server can be bundled for debugging, but not for release', () => {
  expect(startBundle('http://localhost:8080', true).status).toBe(0);
  expect(startBundle('https://sync.example.test', false).status).toBe(0);
  expect(String(startBundle('http://localhost:8080', false).stderr)).toContain('needs an HTTPS');
});
