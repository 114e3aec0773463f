import { createHash, randomBytes } from 'node:crypto';

import { sql, type Transaction } from 'kysely';

import type { Provider, Session } from '@expiry/core';

import type { Database, Schema } from '../database/schema';
import { notSignedIn } from '../errors';

export interface Identity {
  provider: Provider;
  subject: string;
  appleRefreshToken?: string;
}

const randomText = (bytes: number) => randomBytes(bytes).toString('base64url');
const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');

/** Creates the account too, at the first sign-in. */
export async function openSession(database: Database, identity: Identity): Promise<Session> {
  const { provider, subject, appleRefreshToken } = identity;
  const userId = `${provider}:${subject}`;
  const sessionToken = randomText(32);
  return database.write(async transaction => {
    const { epoch } = await transaction
      .insertInto('accounts')
      .values({
        epoch: randomText(12),
        user_id: userId,
        provider,
        created_at: Date.now(),
        last_stamp: 0,
        apple_refresh_token: appleRefreshToken ?? null,
      })
      .onConflict(conflict =>
        conflict.column('user_id').doUpdateSet({
          apple_refresh_token: sql`coalesce(excluded.apple_refresh_token, accounts.apple_refresh_token)`,
        }),
      )
      .returning('epoch')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('sessions')
      .values({ token_hash: hashToken(sessionToken), account: epoch, created_at: Date.now() })
      .execute();
    return { userId, sessionToken, provider, accountEpoch: epoch };
  });
}

export async function findAccount(database: Database, sessionToken: string) {
  const session = await database.read
    .selectFrom('sessions')
    .select('account')
    .where('token_hash', '=', hashToken(sessionToken))
    .executeTakeFirst();
  return session?.account;
}

export async function closeSession(database: Database, sessionToken: string) {
  await database.write(transaction =>
    transaction.deleteFrom('sessions').where('token_hash', '=', hashToken(sessionToken)).execute(),
  );
}

/** Sessions, records and photos go by cascade. Returns Apple's grant, for the caller to revoke. */
export async function eraseAccount(database: Database, account: string) {
  const erased = await database.write(transaction =>
    transaction
      .deleteFrom('accounts')
      .where('epoch', '=', account)
      .returning('apple_refresh_token')
      .executeTakeFirst(),
  );
  return erased?.apple_refresh_token ?? undefined;
}

/**
 * Locks the account's row until the commit and returns its next receive stamp. So stamps become
 * visible in order, and a write either precedes the account's deletion or fails.
 */
export async function lockAccount(transaction: Transaction<Schema>, account: string) {
  const now = Date.now();
  const locked = await transaction
    .updateTable('accounts')
    .set({ last_stamp: sql`case when last_stamp < ${now} then ${now} else last_stamp + 1 end` })
    .where('epoch', '=', account)
    .returning('last_stamp')
    .executeTakeFirst();
  if (!locked) throw notSignedIn();
  return Number(locked.last_stamp);
}
