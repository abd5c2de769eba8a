import { createHmac, timingSafeEqual } from 'node:crypto';

import { newSecret } from '../secrets';

// A mark shows that a device once knew an account's password. It is signed with the password's salted hash, so the
// server stores nothing for it, and a new password voids it.

function signed(passwordHash: string, deviceId: string): string {
  return `${deviceId}.${createHmac('sha256', passwordHash).update(deviceId).digest('base64url')}`;
}

export function newMark(passwordHash: string): string {
  return signed(passwordHash, newSecret());
}

/** Takes as long without an account as with one. */
export function genuineMark(marks: readonly string[], passwordHash: string | undefined): string | undefined {
  const decoy = newSecret();
  return marks.find(mark => {
    const shown = Buffer.from(mark);
    const expected = Buffer.from(signed(passwordHash ?? decoy, mark.split('.')[0]));
    return shown.length === expected.length && timingSafeEqual(shown, expected);
  });
}
