import { hash } from '@node-rs/argon2';

import type { Verification } from '../../contracts/api';
import { MAIL_CODE_LENGTH, MAIL_CODE_MINUTES, MAIL_CODE_TRIES } from '../../contracts/apiLimits';
import type { Backend } from '../backend';
import type { UserRow } from '../database/tables';
import { refuse } from '../http/refusal';
import { randomCode } from '../secrets';

import { addUser, findUser, matchesHash, setPassword } from './users';

/** Replaces any earlier code for the address. */
export async function issueCode({ db, now }: Backend, email: string): Promise<string> {
  const code = randomCode('0123456789', MAIL_CODE_LENGTH);
  const row = { email, hash: await hash(code), tries: 0, expiresAt: now() + MAIL_CODE_MINUTES * 60_000 };
  await db
    .insertInto('mailCodes')
    .values(row)
    .onConflict(conflict => conflict.column('email').doUpdateSet(row))
    .execute();
  return code;
}

/** Uses a code up to create the account or to replace its password. */
export async function redeemCode(backend: Backend, { email, code, password }: Verification): Promise<UserRow> {
  const { db, now } = backend;
  // The try is counted before it is judged, so guesses sent at once gain nothing.
  const issued = await db
    .updateTable('mailCodes')
    .set(column => ({ tries: column('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', MAIL_CODE_TRIES)
    .where('expiresAt', '>', now())
    .returning('hash')
    .executeTakeFirst();
  if (!(await matchesHash(issued?.hash, code)) || !issued) refuse('wrongCode');
  const used = await db.deleteFrom('mailCodes').where('hash', '=', issued.hash).returning('email').executeTakeFirst();
  if (!used) refuse('wrongCode');

  const user = await findUser(backend, email);
  if (user) await setPassword(backend, user.id, password);
  else if (!(await addUser(backend, email, password))) refuse('wrongCode');
  return (await findUser(backend, email)) ?? refuse('wrongCode');
}
