// Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

const changedAt = file => statSync(file, { throwIfNoEntry: false })?.mtimeMs;
const installedAt = changedAt('node_modules/.package-lock.json');

if (installedAt === undefined || installedAt < changedAt('package-lock.json')) {
  const command = installedAt === undefined ? 'ci' : 'install';
  const install = spawnSync(
    process.execPath,
    [process.env.npm_execpath, command, '--include=dev'],
    {
      stdio: 'inherit',
    },
  );
  process.exit(install.status ?? 1);
}
