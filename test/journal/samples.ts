import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function samplePath(name: string) {
  return join(__dirname, 'samples', name);
}

export function sample(name: string) {
  return new Uint8Array(readFileSync(samplePath(name)));
}

/** The marked words, the coordinates as text, and the boxes that hold coordinates as numbers. */
export function holdsLocation(bytes: Uint8Array) {
  return /HIDDEN-PLACE|48\.858|loci|\xa9xyz/.test(Buffer.from(bytes).toString('latin1'));
}
