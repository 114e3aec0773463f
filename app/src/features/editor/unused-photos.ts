import { type Database, releaseUnusedPhotos } from '@expiry/database';

import { photoFiles } from '../../device/photos';

/** Runs in the background. Whatever a failure leaves behind goes at the next start. */
export function removeUnusedPhotos(database: Database): void {
  releaseUnusedPhotos(database)
    .then(photoIds => Promise.all(photoIds.map(photoId => photoFiles.remove(photoId))))
    .catch(console.warn);
}
