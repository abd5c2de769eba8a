import { type ColumnDefinitionBuilder as Column, type Kysely, type Migration, Migrator } from 'kysely';

// PostgreSQL's driver returns a bigint as text, and a double holds milliseconds exactly.
const TIME = 'double precision';

const key = (column: Column): Column => column.primaryKey().notNull();
const required = (column: Column): Column => column.notNull();

function ownedBy(parent: string): (column: Column) => Column {
  return column => column.notNull().references(parent).onDelete('cascade');
}

async function index(db: Kysely<unknown>, table: string, ...columns: string[]): Promise<void> {
  await db.schema.createIndex(`${table}_${columns[0]}`).on(table).columns(columns).execute();
}

async function accounts(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('createdAt', TIME, required)
    .execute();
  await db.schema
    .createTable('tokens')
    .addColumn('hash', 'text', key)
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('expiresAt', TIME, required)
    .execute();
  await index(db, 'tokens', 'userId');
  await db.schema
    .createTable('mailCodes')
    .addColumn('email', 'text', key)
    .addColumn('hash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', TIME, required)
    .execute();
}

async function sessions(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('sessions')
    .addColumn('code', 'text', key)
    .addColumn('hostId', 'text', ownedBy('users.id'))
    .addColumn('expiresAt', TIME, required)
    .addColumn('closed', 'integer', required)
    .addColumn('locked', 'integer', required)
    .execute();
  await db.schema
    .createTable('seats')
    .addColumn('id', 'text', key)
    .addColumn('code', 'text', ownedBy('sessions.code'))
    .addColumn('role', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('tokenHash', 'text', required)
    .addColumn('connectionId', 'text')
    .addColumn('seenAt', TIME, required)
    .addColumn('removed', 'integer', required)
    .addColumn('joinedAt', TIME, required)
    .execute();
  await index(db, 'seats', 'code', 'tokenHash');
  await db.schema
    .createTable('sharedFrames')
    .addColumn('code', 'text', ownedBy('sessions.code'))
    .addColumn('slot', 'text', required)
    .addColumn('runId', 'text')
    .addColumn('rank', 'double precision', required)
    .addColumn('size', 'integer', required)
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('sharedFrames_key', ['code', 'slot'])
    .execute();
}

async function uploads(db: Kysely<unknown>): Promise<void> {
  await db.schema.createTable('blobs').addColumn('id', 'text', key).addColumn('keepUntil', TIME, required).execute();
  await db.schema
    .createTable('blobChunks')
    .addColumn('blobId', 'text', ownedBy('blobs.id'))
    .addColumn('start', 'integer', required)
    .addColumn('bytes', 'bytea', required)
    .addPrimaryKeyConstraint('blobChunks_key', ['blobId', 'start'])
    .execute();
  await db.schema
    .createTable('uploads')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', ownedBy('users.id'))
    .addColumn('kind', 'text', required)
    .addColumn('sessionCode', 'text', column => column.references('sessions.code').onDelete('cascade'))
    .addColumn('name', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('size', 'integer', required)
    .addColumn('version', 'integer', required)
    .addColumn('sourceId', 'text')
    .addColumn('blobId', 'text', required)
    .addColumn('updatedAt', TIME, required)
    .execute();
  await index(db, 'uploads', 'ownerId', 'size');
  await index(db, 'uploads', 'sessionCode');
  await index(db, 'uploads', 'blobId');
}

async function activities(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('activities')
    .addColumn('id', 'text', key)
    .addColumn('digest', 'text', required)
    .addColumn('body', 'text', required)
    .execute();
  await db.schema
    .createTable('activityMedia')
    .addColumn('activityId', 'text', ownedBy('activities.id'))
    .addColumn('mediaId', 'text', required)
    .addColumn('size', 'integer', required)
    .addColumn('blobId', 'text', required)
    .addPrimaryKeyConstraint('activityMedia_key', ['activityId', 'mediaId'])
    .execute();
}

// Kysely opens a transaction for PostgreSQL only. On SQLite an interrupted step would be left half done.
function atomic(step: Migration['up']): Migration {
  return { up: db => (db.isTransaction ? step(db) : db.transaction().execute(step)) };
}

/** They run in the order of their names. A released one is never edited. */
const MIGRATIONS = {
  '001-accounts': atomic(accounts),
  '002-sessions': atomic(sessions),
  '003-uploads': atomic(uploads),
  '004-activities': atomic(activities),
};

export async function migrate<Tables>(db: Kysely<Tables>): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) throw error;
}
