import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import type { Backend } from '../backend';
import type { UserRow } from '../database/tables';

// Keyboards differ in whether "é" is one character or two.
function hashOf(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'));
}

/** Takes as long without a hash as with one, so that the time tells nobody whether an address is registered. */
export async function matchesHash(storedHash: string | undefined, secret: string): Promise<boolean> {
  if (storedHash !== undefined) return verify(storedHash, secret.normalize('NFKC'));
  await hashOf(secret);
  return false;
}

export function findUser({ db }: Backend, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Gives the new id, or nothing if the address is taken. */
export async function addUser({ db, now }: Backend, email: string, password: string): Promise<string | undefined> {
  const added = await db
    .insertInto('users')
    .values({ id: randomUUID(), email, passwordHash: await hashOf(password), createdAt: now() })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return added?.id;
}

/** Makes a change that may end a user's right to host, and has the user's sessions check it at once. */
export async function revoking({ db, bus }: Backend, userId: string, change: () => Promise<unknown>): Promise<void> {
  const hosted = await db.selectFrom('sessions').select('code').where('hostId', '=', userId).execute();
  await change();
  for (const { code } of hosted) bus.publish(code, 'seats');
}

/** Also signs the user out everywhere. */
export async function setPassword(backend: Backend, userId: string, password: string): Promise<void> {
  const passwordHash = await hashOf(password);
  await revoking(backend, userId, () =>
    backend.db.transaction().execute(async db => {
      await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
      await db.deleteFrom('tokens').where('userId', '=', userId).execute();
    }),
  );
}

/** The user's tokens, sessions and uploads go too. */
export async function removeUser(backend: Backend, userId: string): Promise<void> {
  await revoking(backend, userId, () => backend.db.deleteFrom('users').where('id', '=', userId).execute());
  await backend.blobs.sweep();
}
