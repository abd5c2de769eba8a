import { emailField } from '../../contracts/api';
import { BYTES_PER_MB } from '../../contracts/mediaLimits';
import { addUser, findUser, removeUser, setPassword } from '../accounts/users';
import type { Backend } from '../backend';
import type { UserRow } from '../database/tables';
import { usageOf } from '../uploads/records';

import { readNewPassword } from './password';
import { withBackend } from './withBackend';

function emailOf(typed: string): string {
  const { data } = emailField.safeParse(typed);
  if (!data) throw new Error(`"${typed}" is not an email address.`);
  return data;
}

async function requireUser(backend: Backend, typed: string): Promise<UserRow> {
  const user = await findUser(backend, emailOf(typed));
  if (!user) throw new Error(`There is no account for ${typed}.`);
  return user;
}

export function add(typed: string): Promise<void> {
  const email = emailOf(typed);
  return withBackend(async backend => {
    if ((await findUser(backend, email)) || !(await addUser(backend, email, await readNewPassword()))) {
      throw new Error(`${email} already has an account. To set its password, use: kymo user reset ${email}`);
    }
    console.log(`Added ${email}.`);
  });
}

export function list(): Promise<void> {
  return withBackend(async ({ db }) => {
    const users = await db.selectFrom('users').select(['id', 'email', 'createdAt']).orderBy('email').execute();
    if (users.length === 0) console.error('There are no accounts yet.');
    for (const { id, email, createdAt } of users) {
      const { bytes } = await usageOf(db, id);
      console.log(
        `${email}\t${new Date(createdAt).toISOString().slice(0, 10)}\t${(bytes / BYTES_PER_MB).toFixed(1)} MB`,
      );
    }
  });
}

export function reset(typed: string): Promise<void> {
  return withBackend(async backend => {
    const { id, email } = await requireUser(backend, typed);
    await setPassword(backend, id, await readNewPassword());
    console.log(`Set a new password for ${email}, and signed it out everywhere.`);
  });
}

export function remove(typed: string): Promise<void> {
  return withBackend(async backend => {
    const { id, email } = await requireUser(backend, typed);
    await removeUser(backend, id);
    console.log(`Removed ${email}, with its files and sessions.`);
  });
}
