/** Bytes that replace those at `offset` in a file. */
export interface BytePatch {
  offset: number;
  bytes: Uint8Array;
}

/** The parts of the patches that fall in [start, end), with offsets from `start`. */
export function patchesWithin(patches: readonly BytePatch[], start: number, end: number): BytePatch[] {
  return patches
    .filter(({ offset, bytes }) => offset < end && offset + bytes.length > start)
    .map(({ offset, bytes }) => ({
      offset: Math.max(0, offset - start),
      bytes: bytes.subarray(Math.max(0, start - offset), end - offset),
    }));
}

/** Changes `target` in place. */
export function applyPatches(target: Uint8Array, patches: readonly BytePatch[]): Uint8Array {
  for (const { offset, bytes } of patches) target.set(bytes, offset);
  return target;
}
