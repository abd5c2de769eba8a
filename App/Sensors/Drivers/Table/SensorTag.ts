import { STANDARD_GRAVITY } from '../../../Signal/Units';
import { clippingLimits, shareLimits, UNLIMITED } from '../../Catalogue/Limits';
import { axes, field, secondary, signed, unsigned, type Decoder, type Field, type Source } from './Source';

export function sensorTagUuid(part: number): string {
  return `f000${part.toString(16)}-0451-4000-b000-000000000000`;
}

function sensor(service: number, packet: Source['packet'], fields: Field[], on = [1], maxRateHz = 10): Source {
  return {
    key: service.toString(16),
    service: sensorTagUuid(service),
    uuid: sensorTagUuid(service + 1),
    power: { uuid: sensorTagUuid(service + 2), on },
    timing: { kind: 'period', uuid: sensorTagUuid(service + 3), size: 1, stepMs: 10 },
    maxRateHz,
    packet,
    fields,
  };
}

/** Hundredths, as a 12-bit mantissa under a 4-bit power of two. */
function scaledWord(offset: number): Decoder {
  return view => {
    const word = view.getUint16(offset, true);
    return ((word & 0x0fff) * 2 ** (word >> 12)) / 100;
  };
}

function infrared(offset: number): Decoder {
  return view => (view.getInt16(offset, true) >> 2) * 0.03125;
}

/** Firmware 0.89 sends four bytes, and later firmware six. */
function airPressure(view: DataView): number {
  return view.byteLength === 4 ? scaledWord(2)(view) : unsigned(3, 3, 0.01)(view);
}

/** The first packet after switching on is all zeros. */
function isMovement(view: DataView): boolean {
  return view.byteLength === 18 && new Uint8Array(view.buffer, view.byteOffset, 18).some(byte => byte !== 0);
}

// Older firmware stays at 8 g whatever is asked, so that is the one range to ask for.
const ALL_AXES_AT_8_G = [0x7f, 0x02];
const EIGHT_G = clippingLimits(-8 * STANDARD_GRAVITY, 8 * STANDARD_GRAVITY);

const MOVEMENT = [
  ...axes('Acceleration', 'm/s²', EIGHT_G, axis => signed(6 + 2 * axis, 2, STANDARD_GRAVITY / 4096)),
  ...secondary(
    ...axes('Angular velocity', '°/s', clippingLimits(-250, 250), axis => signed(2 * axis, 2, 500 / 65536)),
    ...axes('Magnetic field', 'µT', clippingLimits(-4900, 4900), axis => signed(12 + 2 * axis, 2, 4912 / 32768)),
  ),
];

const INFRARED = secondary(
  field('Surface temperature', '°C', UNLIMITED, infrared(0)),
  field('Chip temperature', '°C', UNLIMITED, infrared(2)),
);

const HUMIDITY = secondary(
  field('Temperature', '°C', clippingLimits(-40, 125), view => (view.getUint16(0, true) * 165) / 65536 - 40),
  field('Relative humidity', '%', shareLimits(100), view => ((view.getUint16(2, true) & ~3) * 100) / 65536),
);

/** TI's CC2650 SensorTag. */
export const SENSOR_TAG: readonly Source[] = [
  sensor(0xaa80, isMovement, MOVEMENT, ALL_AXES_AT_8_G),
  sensor(0xaa20, 4, HUMIDITY),
  sensor(
    0xaa40,
    view => [4, 6].includes(view.byteLength),
    secondary(field('Air pressure', 'hPa', UNLIMITED, airPressure)),
  ),
  sensor(0xaa70, 2, secondary(field('Illuminance', 'lx', clippingLimits(0, 83865), scaledWord(0)))),
  sensor(0xaa00, 4, INFRARED, [1], 3),
];
