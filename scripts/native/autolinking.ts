import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { APP, type Platform, readText, runReactNative } from './project';

export interface Library {
  name: string;
  root: string;
  platforms: Record<Platform, object | null>;
}

// React Native links itself, and the app never calls Apple's sign-in on Android.
const NOT_AUTOLINKED: Record<Platform, string[]> = {
  ios: ['react-native'],
  android: ['react-native', '@invertase/react-native-apple-authentication'],
};

export async function findLinkedLibraries(): Promise<Library[]> {
  const config = await runReactNative('cli.js', ['config']);
  const { dependencies } = JSON.parse(config) as { dependencies: Record<string, Library> };
  return Object.values(dependencies);
}

function hasNativeCode(root: string, platform: Platform): boolean {
  return platform === 'ios'
    ? readdirSync(root).some(name => name.endsWith('.podspec'))
    : existsSync(path.join(root, 'android/build.gradle'));
}

/** Autolinking sees only the app's own dependencies, so one that comes in another way crashes. */
export function unlinkedLibraryFaults(platform: Platform, modules: string[], libraries: Library[]) {
  const packageRoots = new Map<string, string>();
  for (const module of modules) {
    const [root, name] = /^.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(module) ?? [];
    if (root && name) packageRoots.set(name, root);
  }
  const linked = libraries.filter(library => library.platforms[platform]).map(({ name }) => name);
  const accountedFor = new Set([...linked, ...NOT_AUTOLINKED[platform]]);
  return [...packageRoots]
    .filter(([name, root]) => !accountedFor.has(name) && hasNativeCode(root, platform))
    .map(([name]) => `${name} is in the bundle, but its native code is not linked`);
}

export function gradlePathFaults(): string[] {
  return ['settings.gradle', 'build.gradle', 'app/build.gradle'].flatMap(file =>
    [...readText('android', file).matchAll(/[./]+node_modules\/[^"'%]+/g)]
      .filter(([target]) => !existsSync(path.join(APP, 'android', target)))
      .map(([target]) => `android/${file} points at ${target}, which does not exist`),
  );
}
