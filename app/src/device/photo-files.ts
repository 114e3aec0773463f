import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { v4 as newId } from 'uuid';

import { JPEG_QUALITY_PERCENT, LONGEST_SIDE } from './photo-format';
import { createPhotoIndex } from './photo-index';
import type { PhotoFiles, PhotoSize } from './types';

// Paths are never stored, because iOS moves the app's container on update.
const folderOf = (name: PhotoSize | 'staging') => `${DocumentDirectoryPath}/photos/${name}`;
const pathOf = (photoId: string, size: PhotoSize) => `${folderOf(size)}/${photoId}.jpg`;
const uriOf = (path: string) => `file://${path}`;

const index = createPhotoIndex(list);
let preparing: Promise<void> | undefined;

export async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** Once a launch, which also drops what a killed run left half written. */
function prepareFolders(): Promise<void> {
  preparing ??= (async () => {
    await removeIfPresent(folderOf('staging'));
    for (const name of ['staging', 'full', 'thumbnail'] as const) await mkdir(folderOf(name));
  })().catch((error: unknown) => {
    preparing = undefined;
    throw error;
  });
  return preparing;
}

async function list(): Promise<string[]> {
  await prepareFolders();
  const names = await readdir(folderOf('full'));
  return names.filter(name => name.endsWith('.jpg')).map(name => name.slice(0, -'.jpg'.length));
}

async function remove(photoId: string): Promise<void> {
  await index.mark(photoId, false);
  await removeIfPresent(pathOf(photoId, 'full'));
  await removeIfPresent(pathOf(photoId, 'thumbnail'));
}

/** Always encodes afresh, which drops the metadata and with it the location. */
async function resize(sourceUri: string, size: PhotoSize, folder: string): Promise<string> {
  const side = LONGEST_SIDE[size];
  const [rotation, keepMetadata] = [0, false];
  const { path } = await ImageResizer.createResizedImage(
    sourceUri,
    side,
    side,
    'JPEG',
    JPEG_QUALITY_PERCENT,
    rotation,
    folder,
    keepMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  return path;
}

/** Builds both files in a staging folder and renames them, the full one last, as it is listed. */
async function keep(photoId: string, writeFull: (folder: string) => Promise<string>) {
  await prepareFolders();
  const folder = `${folderOf('staging')}/${newId()}`;
  await mkdir(folder);
  try {
    const full = await writeFull(folder);
    const thumbnail = await resize(uriOf(full), 'thumbnail', folder);
    // iOS refuses to move onto an existing file.
    await remove(photoId);
    try {
      await moveFile(thumbnail, pathOf(photoId, 'thumbnail'));
      await moveFile(full, pathOf(photoId, 'full'));
    } catch (error) {
      await remove(photoId);
      throw error;
    }
    await index.mark(photoId, true);
  } finally {
    await removeIfPresent(folder);
  }
}

/** Keeps a resized copy of the image, and returns its new photo id. */
export async function importPhoto(sourceUri: string): Promise<string> {
  const photoId = newId();
  await keep(photoId, folder => resize(sourceUri, 'full', folder));
  return photoId;
}

export function usePhotoUri(photoId: string | null, size: PhotoSize): string | null {
  return index.useIsStored(photoId) && photoId ? uriOf(pathOf(photoId, size)) : null;
}

export const photoFiles: PhotoFiles = {
  list,
  remove,
  async uploadPart(photoId) {
    const path = pathOf(photoId, 'full');
    if (!(await exists(path))) return null;
    return { uri: uriOf(path), name: `${photoId}.jpg`, type: 'image/jpeg' };
  },
  store: (photoId, jpeg) =>
    keep(photoId, async folder => {
      const path = `${folder}/download.jpg`;
      await writeFile(path, fromByteArray(new Uint8Array(jpeg)), 'base64');
      return path;
    }),
};
