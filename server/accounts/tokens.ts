import type { FastifyRequest } from 'fastify';

import type { Grant } from '../../contracts/api';
import type { Backend } from '../backend';
import type { UserRow } from '../database/tables';
import { refuse } from '../http/refusal';
import { digestOf, newSecret } from '../secrets';

import { revoking } from './users';

const TOKEN_LIFE_MS = 30 * 24 * 3_600_000;

export async function grantToken({ db, now }: Backend, userId: string): Promise<Grant> {
  const token = newSecret();
  await db
    .insertInto('tokens')
    .values({ hash: digestOf(token), userId, expiresAt: now() + TOKEN_LIFE_MS })
    .execute();
  return { token, userId };
}

export function revokeToken(backend: Backend, userId: string, token: string): Promise<void> {
  return revoking(backend, userId, () => backend.db.deleteFrom('tokens').where('hash', '=', digestOf(token)).execute());
}

export function holderOf({ db, now }: Backend, tokenHash: string): Promise<UserRow | undefined> {
  return db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .selectAll('users')
    .where('hash', '=', tokenHash)
    .where('expiresAt', '>', now())
    .executeTakeFirst();
}

export function bearerOf(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? refuse('signedOut');
}

export async function signedInUser(backend: Backend, request: FastifyRequest): Promise<UserRow> {
  return (await holderOf(backend, digestOf(bearerOf(request)))) ?? refuse('signedOut');
}
