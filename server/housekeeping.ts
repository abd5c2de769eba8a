import type { Backend } from './backend';

/** Deletes what has expired. Tokens and codes stop working on time whether or not it has run. */
export async function clearExpired({ db, blobs, now }: Backend): Promise<void> {
  for (const table of ['tokens', 'mailCodes', 'sessions'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now()).execute();
  }
  await blobs.sweep();
}
