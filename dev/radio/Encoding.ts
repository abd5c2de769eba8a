import { strToU8 } from 'fflate';

import { clamp } from '../../App/Models/Clamp';
import { littleEndian } from '../../App/Sensors/Wireless/Bytes';

export function float32(...values: number[]): number[] {
  return [...new Uint8Array(Float32Array.from(values).buffer)];
}

export function float64(value: number): number[] {
  return [...new Uint8Array(Float64Array.of(value).buffer)];
}

/** Clips, as a converter does. */
export function int16(...values: number[]): number[] {
  return values.flatMap(value => littleEndian(clamp(Math.round(value), -32768, 32767), 2));
}

export function utf8(text: string): number[] {
  return [...strToU8(text)];
}

export function padded(bytes: readonly number[], size: number): number[] {
  return Array.from({ length: size }, (_, place) => bytes[place] ?? 0);
}
