import type { Database } from './database';

/** Forgets the photos that no item uses any more, and gives their ids so their files can go. */
export function releaseUnusedPhotos(database: Database): Promise<string[]> {
  return database.write(async ({ sql }) => {
    const released = await sql<{ id: string }>(
      `delete from photos where not exists (select 1 from items where photoRemoteId = photos.id)
        returning id`,
    );
    return released.map(({ id }) => id);
  }, 'bookkeeping');
}

/** Every photo that an item names, whether or not its download has finished. */
export async function readKeptPhotos(database: Database): Promise<Set<string>> {
  const photos = await database.read(sql =>
    sql<{ id: string }>('select photoRemoteId as id from items where photoRemoteId is not null'),
  );
  return new Set(photos.map(({ id }) => id));
}
