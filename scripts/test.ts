import { execFileSync, spawnSync } from 'node:child_process';

import { browserPath } from '../e2e/support/browser-path';

const listed = execFileSync('git', ['ls-files', '-co', '--exclude-standard', '*.test.ts']);
const testFiles = String(listed).trim().split('\n');
const under = (...folders: string[]) =>
  testFiles.filter(file => folders.some(folder => file.startsWith(`${folder}/`)));
const nodeTests = (files: string[], ...flags: string[]) =>
  ['node', '--import', 'tsx', '--test', '--test-reporter=spec', ...flags, ...files].join(' ');

const STEPS: Record<string, string> = {
  lint: 'eslint . && prettier --check --log-level warn .',
  types: 'tsc -p . && tsc -p app && tsc -p app/web',
  unit: nodeTests(under('core', 'packages', 'app/src')),
  native: 'jest -c app/jest.config.js',
  bundles: 'tsx scripts/check-native.ts',
  browser: `tsx scripts/build.ts && ${nodeTests(under('e2e'), '--test-concurrency=2')}`,
  command: nodeTests(under('cli')),
};

const asked = process.argv.slice(2);
const failed = (asked.length > 0 ? asked : Object.keys(STEPS)).filter(step => {
  const command = STEPS[step];
  if (!command) throw new Error(`The steps are: ${Object.keys(STEPS).join(', ')}`);
  console.log(`\n== ${step}`);
  const env = step === 'browser' ? { ...process.env, CHROME_BIN: browserPath() } : process.env;
  return spawnSync(command, { shell: true, stdio: 'inherit', env }).status !== 0;
});

if (failed.length > 0) console.error(`\nFailed: ${failed.join(', ')}`);
process.exitCode = failed.length > 0 ? 1 : 0;
