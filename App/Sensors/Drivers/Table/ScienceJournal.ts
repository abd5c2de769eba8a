import { STANDARD_GRAVITY } from '../../../Signal/Units';
import { clippingLimits, UNLIMITED } from '../../Catalogue/Limits';
import { axes, field, real, secondary, signed, unsigned, type Field, type Source } from './Source';

export function journalUuid(part: string): string {
  return `555a0002-${part}-467a-9538-01f0652c74e8`;
}

export const JOURNAL_SERVICE = journalUuid('0000');

function stream(part: string, packet: number, fields: Field[]): Source {
  const uuid = journalUuid(part);
  return { key: part, service: JOURNAL_SERVICE, uuid, maxRateHz: 10, timing: { kind: 'stream' }, packet, fields };
}

// Arduino's libraries for these boards set the accelerometer to ±4 g.
const FOUR_G = clippingLimits(-3.99 * STANDARD_GRAVITY, 3.99 * STANDARD_GRAVITY);

const LIGHT = ['Red light', 'Green light', 'Blue light', 'Ambient light'].map((name, place) =>
  field(name, '', clippingLimits(0, 4097), signed(4 * place, 4)),
);

/** The Arduino Science Journal firmware. Its "resistance" is left out, since its meaning differs between sketches. */
export const SCIENCE_JOURNAL: readonly Source[] = [
  stream(
    '0011',
    12,
    axes('Acceleration', 'm/s²', FOUR_G, axis => real(4 * axis, STANDARD_GRAVITY)),
  ),
  stream('0012', 12, secondary(...axes('Angular velocity', '°/s', UNLIMITED, axis => real(4 * axis)))),
  stream('0013', 12, secondary(...axes('Magnetic field', 'µT', UNLIMITED, axis => real(4 * axis)))),
  stream('0014', 4, secondary(field('Temperature', '°C', UNLIMITED, real(0)))),
  stream('0015', 4, secondary(field('Air pressure', 'kPa', UNLIMITED, real(0)))),
  stream('0016', 4, secondary(field('Relative humidity', '%', UNLIMITED, real(0)))),
  stream('0017', 4, secondary(field('Proximity', '', UNLIMITED, unsigned(0, 4)))),
  stream('0018', 16, secondary(...LIGHT)),
  stream('0019', 2, secondary(field('Sound amplitude', '', UNLIMITED, unsigned(0, 2)))),
];
