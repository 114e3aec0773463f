import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Library } from './autolinking';
import { APP, PLATFORMS, readText, runReactNative } from './project';

function specNameOf({ root }: Library): string | undefined {
  const manifest = JSON.parse(readText(root, 'package.json')) as {
    codegenConfig?: { name: string };
  };
  return manifest.codegenConfig?.name;
}

/** Generates the native interfaces, and expects some for each library that has a spec. */
export async function codegenFaults(libraries: Library[], folder: string): Promise<string[]> {
  const faults = PLATFORMS.map(async platform => {
    const output = path.join(folder, `${platform}-codegen`);
    await runReactNative('scripts/generate-codegen-artifacts.js', [
      `--path=${APP}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${output}`,
    ]);
    const files = await readdir(output, { recursive: true });
    return libraries
      .filter(library => {
        const specName = library.platforms[platform] && specNameOf(library);
        return specName && !files.some(file => file.includes(specName));
      })
      .map(({ name }) => `${name} generated nothing for ${platform}`);
  });
  return (await Promise.all(faults)).flat();
}
