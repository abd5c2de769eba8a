import type { Limits } from '../../Catalogue/Limits';
import { meaningOf } from '../../Catalogue/Meaning';
import { unsignedAt } from '../../Wireless/Bytes';
import type { Channel } from '../../Wireless/Driver';

/** Gives NaN where the device says that it has no value. */
export type Decoder = (view: DataView) => number;

export interface Field extends Omit<Channel, 'key' | 'maxRateHz'> {
  decode: Decoder;
}

export type Timing =
  /** The period is written, as a count of `stepMs` in `size` bytes, and read back. */
  | { kind: 'period'; uuid: string; size: number; stepMs: number }
  /** The device sends at its own pace, near `maxRateHz`. */
  | { kind: 'stream' }
  /** The device notifies when it has something new. */
  | { kind: 'event' }
  /** The value can be read at any time, and changes may be notified. */
  | { kind: 'state' };

/** One characteristic that carries readings. */
export interface Source {
  key: string;
  service: string;
  uuid: string;
  maxRateHz: number;
  timing: Timing;
  /** A packet's exact length, or a test of whether it is whole and holds a reading. */
  packet: number | ((view: DataView) => boolean);
  fields: readonly Field[];
  /** The characteristic that switches the sensor on, and off with zeros. It reads FF if the sensor is broken. */
  power?: { uuid: string; on: readonly number[] };
}

export function field(name: string, unit: string, limits: Limits, decode: Decoder): Field {
  return { ...meaningOf(name, unit), ...limits, decode };
}

export function axes(name: string, unit: string, limits: Limits, decoderOf: (axis: number) => Decoder): Field[] {
  return ['x', 'y', 'z'].map((letter, axis) => field(`${name} ${letter}`, unit, limits, decoderOf(axis)));
}

export function secondary(...fields: Field[]): Field[] {
  return fields.map(item => ({ ...item, secondary: true }));
}

export function unsigned(offset: number, size: number, scale = 1, unknown?: number): Decoder {
  return view => {
    const count = unsignedAt(view, offset, size);
    return count === unknown ? NaN : count * scale;
  };
}

export function signed(offset: number, size: number, scale = 1, unknown?: number): Decoder {
  const spareBits = 32 - 8 * size;
  return view => {
    const count = unsignedAt(view, offset, size);
    return count === unknown ? NaN : ((count << spareBits) >> spareBits) * scale;
  };
}

export function real(offset: number, scale = 1): Decoder {
  return view => view.getFloat32(offset, true) * scale;
}
