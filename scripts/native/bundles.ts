import path from 'node:path';

import { NODE_MODULES, type Platform, readText, runInApp, runReactNative } from './project';

const HERMESC_BY_HOST: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const PREVIEW_CODE = [
  /\/app\/web\//,
  /\.web\.[cm]?[jt]sx?$/,
  /\/node_modules\/(react-native-web|react-dom|better-sqlite3|@sqlite\.org)\//,
  /\/device\/local-sign-in\./,
  /\/database\/src\/(sample|node)[./]/,
];

function hermesc(): string {
  const host = `${process.platform}-${process.arch}`;
  const binary = HERMESC_BY_HOST[host];
  if (!binary) throw new Error(`hermes-compiler has no build for ${host}`);
  return path.join(NODE_MODULES, 'hermes-compiler/hermesc', binary);
}

/** Bundles and compiles the app as a release build does, and returns its modules' paths. */
export async function buildReleaseBundle(platform: Platform, folder: string): Promise<string[]> {
  const bundle = path.join(folder, `${platform}.bundle`);
  await runReactNative('cli.js', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
  // Optimising takes most of the time and refuses nothing more.
  await runInApp(hermesc(), ['-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle]);
  const { sources } = JSON.parse(readText(`${bundle}.map`)) as { sources: string[] };
  return sources.map(source => source.replaceAll('\\', '/'));
}

export function previewCodeFaults(modules: string[]): string[] {
  return modules
    .filter(module => PREVIEW_CODE.some(pattern => pattern.test(module)))
    .map(module => `${module} is not for phones`);
}
