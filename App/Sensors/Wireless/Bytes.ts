import { strFromU8 } from 'fflate';

/** What every link carries in one write or notification. */
export const SMALLEST_PACKET = 20;

/** UTF-8 up to the first zero. Empty if it cannot be read. */
export function textOf(bytes: Uint8Array): string {
  const end = bytes.indexOf(0);
  try {
    return strFromU8(end < 0 ? bytes : bytes.subarray(0, end)).trimEnd();
  } catch {
    return '';
  }
}

export function littleEndian(value: number, size: number): number[] {
  return Array.from({ length: size }, (_, place) => Math.floor(value / 256 ** place) & 0xff);
}

export function unsignedAt(view: DataView, offset: number, size: number): number {
  let value = 0;
  for (let place = size - 1; place >= 0; place--) value = value * 256 + view.getUint8(offset + place);
  return value;
}

export function maskOf(bits: readonly number[]): number {
  return bits.reduce((mask, bit) => mask | (1 << bit), 0) >>> 0;
}

export function bitsOf(mask: number): number[] {
  const bits: number[] = [];
  for (let rest = mask, bit = 0; rest !== 0; rest >>>= 1, bit++) if (rest & 1) bits.push(bit);
  return bits;
}

export function piecesOf(bytes: Uint8Array, size = SMALLEST_PACKET): Uint8Array[] {
  const count = Math.ceil(bytes.length / size);
  return Array.from({ length: count }, (_, piece) => bytes.slice(piece * size, (piece + 1) * size));
}
