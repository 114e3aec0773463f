import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const APP = fileURLToPath(new URL('../../app', import.meta.url));
export const NODE_MODULES = path.resolve(APP, '../node_modules');

/** Reads a file by its absolute path, or by its path inside the app. */
export function readText(...parts: string[]): string {
  return readFileSync(path.resolve(APP, ...parts), 'utf8');
}

export async function runInApp(program: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, { cwd: APP, maxBuffer: 2 ** 26 });
  return stdout;
}

/** Runs one of the scripts in the react-native package. */
export function runReactNative(script: string, args: string[]): Promise<string> {
  return runInApp(process.execPath, [path.join(NODE_MODULES, 'react-native', script), ...args]);
}
