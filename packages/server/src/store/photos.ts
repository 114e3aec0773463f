import type { Database } from '../database/schema';
import { lockAccount } from './accounts';

export interface Photo {
  id: string;
  contentType: string;
  bytes: Buffer;
}

/** An id names one picture for good, so a repeated upload changes nothing. */
export async function savePhoto(database: Database, account: string, photo: Photo) {
  await database.write(async transaction => {
    await lockAccount(transaction, account);
    await transaction
      .insertInto('photos')
      .values({ account, id: photo.id, content_type: photo.contentType, bytes: photo.bytes })
      .onConflict(conflict => conflict.columns(['account', 'id']).doNothing())
      .execute();
  });
}

export function findPhoto(
  database: Database,
  account: string,
  id: string,
): Promise<Photo | undefined> {
  return database.read
    .selectFrom('photos')
    .select(['id', 'content_type as contentType', 'bytes'])
    .where('account', '=', account)
    .where('id', '=', id)
    .executeTakeFirst();
}
