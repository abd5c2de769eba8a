import { viewOf } from '../../../Models/Bytes';
import { Fault } from '../../../Models/Fault';

/** An image without its metadata, and the EXIF orientation (1 to 8) that it had. */
export interface Stripped {
  parts: Uint8Array[];
  orientation: number;
}

export function damaged(): Fault {
  return new Fault('media.damaged');
}

export function tagAt(bytes: Uint8Array, start: number, length = 4): string {
  return String.fromCharCode(...bytes.subarray(start, start + length));
}

/** Exactly `length` bytes, or the file is cut short. */
export function partAt(bytes: Uint8Array, start: number, length: number): Uint8Array {
  if (start + length > bytes.length) throw damaged();
  return bytes.subarray(start, start + length);
}

export function uint32At(bytes: Uint8Array, start: number, littleEndian = false): number {
  return viewOf(partAt(bytes, start, 4)).getUint32(0, littleEndian);
}

export function uint64At(bytes: Uint8Array, start: number): number {
  return uint32At(bytes, start) * 2 ** 32 + uint32At(bytes, start + 4);
}
