import { STANDARD_GRAVITY } from '../../../Signal/Units';
import { clippingLimits, UNLIMITED } from '../../Catalogue/Limits';
import { axes, field, secondary, signed, unsigned, type Source } from './Source';

export function microBitUuid(part: string): string {
  return `e95d${part}-251d-470a-a062-fa1922dfa9a8`;
}

const TWO_G = clippingLimits(-2 * STANDARD_GRAVITY, 2 * STANDARD_GRAVITY);

// The magnetic field is left out: it wraps at ±32.8 µT, which the Earth's own field can pass, and nothing tells when.
export const MICRO_BIT: readonly Source[] = [
  {
    key: 'microbit.acceleration',
    service: microBitUuid('0753'),
    uuid: microBitUuid('ca4b'),
    maxRateHz: 50,
    timing: { kind: 'period', uuid: microBitUuid('fb24'), size: 2, stepMs: 1 },
    packet: 6,
    fields: axes('Acceleration', 'm/s²', TWO_G, axis => signed(2 * axis, 2, STANDARD_GRAVITY / 1000)),
  },
  {
    key: 'microbit.temperature',
    service: microBitUuid('6100'),
    uuid: microBitUuid('9250'),
    maxRateHz: 1,
    timing: { kind: 'period', uuid: microBitUuid('1b25'), size: 2, stepMs: 1 },
    packet: 1,
    fields: secondary(field('Temperature', '°C', UNLIMITED, signed(0, 1))),
  },
  {
    key: 'microbit.bearing',
    service: microBitUuid('f2d8'),
    uuid: microBitUuid('9715'),
    maxRateHz: 10,
    // It is silent until the compass has been calibrated on the board.
    timing: { kind: 'event' },
    packet: 2,
    fields: secondary(field('Bearing', '°', UNLIMITED, unsigned(0, 2))),
  },
];
