import { shareLimits, UNLIMITED } from '../../Catalogue/Limits';
import { sigUuid } from '../../Wireless/Gatt';
import { axes, field, secondary, signed, unsigned, type Field, type Source } from './Source';

export const ENVIRONMENT_SERVICE = sigUuid('181a');
export const HEART_RATE_SERVICE = sigUuid('180d');

function environment(short: string, packet: number, ...fields: Field[]): Source {
  const timing = { kind: 'state' } as const;
  return { key: short, service: ENVIRONMENT_SERVICE, uuid: sigUuid(short), maxRateHz: 1, timing, packet, fields };
}

const FIELD_AXES = secondary(...axes('Magnetic field', 'µT', UNLIMITED, axis => signed(2 * axis, 2, 0.1)));

const HEART_FLAGS = { wide: 0x01, contact: 0x02, sensesContact: 0x04, energy: 0x08, intervals: 0x10 };

function intervalsAt(flags: number): number {
  return (flags & HEART_FLAGS.wide ? 3 : 2) + (flags & HEART_FLAGS.energy ? 2 : 0);
}

function onSkin(flags: number): boolean {
  return !(flags & HEART_FLAGS.sensesContact) || Boolean(flags & HEART_FLAGS.contact);
}

function isHeartPacket(view: DataView): boolean {
  return view.byteLength > 0 && view.byteLength >= intervalsAt(view.getUint8(0));
}

function beatsPerMinute(view: DataView): number {
  const flags = view.getUint8(0);
  return onSkin(flags) ? unsigned(1, flags & HEART_FLAGS.wide ? 2 : 1)(view) : NaN;
}

function latestBeatInterval(view: DataView): number {
  const flags = view.getUint8(0);
  const count = Math.floor((view.byteLength - intervalsAt(flags)) / 2);
  if (!onSkin(flags) || !(flags & HEART_FLAGS.intervals) || count === 0) return NaN;
  return view.getUint16(intervalsAt(flags) + 2 * (count - 1), true) / 1024;
}

/** The Bluetooth SIG's Environmental Sensing and Heart Rate services. */
export const STANDARD: readonly Source[] = [
  environment('2a6e', 2, field('Temperature', '°C', UNLIMITED, signed(0, 2, 0.01, 0x8000))),
  environment('2a6f', 2, field('Relative humidity', '%', shareLimits(100), unsigned(0, 2, 0.01, 0xffff))),
  environment('2a6d', 4, field('Air pressure', 'kPa', UNLIMITED, unsigned(0, 4, 1e-4))),
  // 65,534 stands for that much or more.
  environment(
    '2b8c',
    2,
    field('CO₂ concentration', 'ppm', { minValid: 0, maxValid: 65533 }, unsigned(0, 2, 1, 0xffff)),
  ),
  environment('2a6c', 3, ...secondary(field('Altitude', 'm', UNLIMITED, signed(0, 3, 0.01)))),
  environment('2a70', 2, field('Wind speed', 'm/s', UNLIMITED, unsigned(0, 2, 0.01))),
  environment('2a71', 2, ...secondary(field('Wind direction', '°', UNLIMITED, unsigned(0, 2, 0.01)))),
  environment('2a72', 2, ...secondary(field('Apparent wind speed', 'm/s', UNLIMITED, unsigned(0, 2, 0.01)))),
  environment('2a73', 2, ...secondary(field('Apparent wind direction', '°', UNLIMITED, unsigned(0, 2, 0.01)))),
  environment('2a74', 1, ...secondary(field('Gust factor', '', UNLIMITED, unsigned(0, 1, 0.1)))),
  environment('2a75', 3, ...secondary(field('Pollen', '1/m³', UNLIMITED, unsigned(0, 3)))),
  environment('2a76', 1, ...secondary(field('UV index', '', UNLIMITED, unsigned(0, 1)))),
  environment('2a77', 2, field('Irradiance', 'W/m²', UNLIMITED, unsigned(0, 2, 0.1))),
  environment('2a78', 2, ...secondary(field('Rainfall', 'mm', UNLIMITED, unsigned(0, 2)))),
  environment('2a79', 1, ...secondary(field('Wind chill', '°C', UNLIMITED, signed(0, 1)))),
  environment('2a7a', 1, ...secondary(field('Heat index', '°C', UNLIMITED, signed(0, 1)))),
  environment('2a7b', 1, ...secondary(field('Dew point', '°C', UNLIMITED, signed(0, 1)))),
  environment('2aa0', 4, ...FIELD_AXES.slice(0, 2)),
  environment('2aa1', 6, ...FIELD_AXES),
  {
    key: 'heart',
    service: HEART_RATE_SERVICE,
    uuid: sigUuid('2a37'),
    maxRateHz: 1,
    timing: { kind: 'stream' },
    packet: isHeartPacket,
    fields: [
      field('Heart rate', 'bpm', UNLIMITED, beatsPerMinute),
      ...secondary({ ...field('Beat interval', 's', UNLIMITED, latestBeatInterval), quantity: 'time' }),
    ],
  },
];
