import { createHash, randomBytes, randomInt } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** A secret is too long to guess, so a fast hash is enough to make a stolen table useless. */
export function digestOf(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

export function randomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
