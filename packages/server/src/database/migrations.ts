import type { ColumnDefinitionBuilder, Transaction } from 'kysely';

import type { Schema } from './schema';

type BinaryType = 'blob' | 'bytea';
type Migration = (transaction: Transaction<Schema>, binaryType: BinaryType) => Promise<void>;

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const owner = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('accounts.epoch').onDelete('cascade');

const createTables: Migration = async ({ schema }, binaryType) => {
  const statements = [
    schema
      .createTable('accounts')
      .addColumn('epoch', 'text', column => column.notNull().primaryKey())
      .addColumn('user_id', 'text', column => column.notNull().unique())
      .addColumn('provider', 'text', required)
      .addColumn('created_at', 'bigint', required)
      .addColumn('last_stamp', 'bigint', required)
      .addColumn('apple_refresh_token', 'text'),
    schema
      .createTable('sessions')
      .addColumn('token_hash', 'text', column => column.notNull().primaryKey())
      .addColumn('account', 'text', owner)
      .addColumn('created_at', 'bigint', required),
    schema.createIndex('sessions_by_account').on('sessions').column('account'),
    schema
      .createTable('records')
      .addColumn('account', 'text', owner)
      .addColumn('table_name', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('updated_at', 'bigint', required)
      .addColumn('received_at', 'bigint', required)
      .addColumn('change_json', 'text', required)
      .addPrimaryKeyConstraint('records_key', ['account', 'id', 'table_name']),
    schema.createIndex('records_by_receipt').on('records').columns(['account', 'received_at']),
    schema
      .createTable('photos')
      .addColumn('account', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('content_type', 'text', required)
      .addColumn('bytes', binaryType, required)
      .addPrimaryKeyConstraint('photos_key', ['account', 'id']),
  ];
  for (const statement of statements) await statement.execute();
};

/** Only ever append: a database's version is the number of these that it has run. */
const MIGRATIONS = [createTables];

/**
 * The caller's transaction must exclude other instances. Kysely's own migrator is not used because
 * on SQLite it takes no lock and opens no transaction.
 */
export async function migrate(transaction: Transaction<Schema>, binaryType: BinaryType) {
  await transaction.schema
    .createTable('schema_version')
    .ifNotExists()
    .addColumn('version', 'integer', column => column.primaryKey())
    .execute();
  const applied = await transaction.selectFrom('schema_version').select('version').execute();
  const current = Math.max(0, ...applied.map(row => row.version));
  if (current > MIGRATIONS.length) {
    throw new Error(
      `The database has version ${current} and this server knows only ${MIGRATIONS.length}: upgrade the server`,
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < current) continue;
    await migration(transaction, binaryType);
    await transaction
      .insertInto('schema_version')
      .values({ version: index + 1 })
      .execute();
  }
}
