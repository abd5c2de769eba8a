import { MAX_NAME_LENGTH } from '../../../contracts/limits';
import type { Sighting } from '../../Models/SensorDevice';
import type { Advertisement, ChooserFilter } from '../../Platform/Bluetooth/BluetoothPort';
import { DRIVERS } from '../Drivers';
import { KYMO_UUIDS } from '../Drivers/Kymo/KymoDriver';
import { PHYPHOX_UUIDS } from '../Drivers/Phyphox/Description';
import { JOURNAL_SERVICE } from '../Drivers/Table/ScienceJournal';
import { ENVIRONMENT_SERVICE, HEART_RATE_SERVICE } from '../Drivers/Table/Standard';
import { UART_SERVICE } from '../Drivers/Uart/UartDriver';
import { BATTERY_SERVICE, batteryIn, sigUuid } from './Gatt';

type Identity = Partial<Pick<Sighting, 'id' | 'model' | 'supported'>>;

interface Family {
  /** Shown for a device that advertises no name. */
  model: string;
  namePrefix?: string;
  service?: string;
}

const FAMILIES: readonly Family[] = [
  { model: 'Sensor', service: KYMO_UUIDS.service },
  { model: 'Go Direct', namePrefix: 'GDX' },
  { model: 'BBC micro:bit', namePrefix: 'BBC micro:bit' },
  { model: 'phyphox', service: PHYPHOX_UUIDS.experimentService },
  { model: 'BLE Sense', service: JOURNAL_SERVICE },
  { model: 'SensorTag', namePrefix: 'CC2650 SensorTag', service: sigUuid('aa80') },
  { model: 'SensorTag', namePrefix: 'SensorTag 2.0' },
  { model: 'Sensor', service: ENVIRONMENT_SERVICE },
  { model: 'Heart rate', service: HEART_RATE_SERVICE },
  { model: 'UART', service: UART_SERVICE },
];

const PASCO_NAME = /^(.+) (\d{3})-(\d{3})>/;

/** The names that hold an ID which is also on the device's case or display. */
const NAMINGS: readonly (readonly [RegExp, (...groups: string[]) => Identity])[] = [
  [/^(.+) #([0-9A-Z]{6})$/, (model, id) => ({ model, id })],
  [/^(GDX\S*) \w{2}(\w{6})$/, (model, id) => ({ model, id })],
  [/^(BBC micro:bit) \[(\w{5})\]$/, (model, letters) => ({ model, id: `M${letters.toUpperCase()}` })],
  [/^(BLE Sense|RP2040) - (\w{4})$/, (model, digits) => ({ model, id: `SJ${digits.toUpperCase()}` })],
  [PASCO_NAME, (kind, first, second) => ({ model: `PASCO ${kind}`, id: first + second, supported: false })],
];

export const CHOOSER_FILTER: ChooserFilter = {
  namePrefixes: FAMILIES.flatMap(family => family.namePrefix ?? []),
  advertisedServices: FAMILIES.flatMap(family => family.service ?? []),
  usedServices: [BATTERY_SERVICE, ...DRIVERS.flatMap(driver => driver.services)],
};

/** Six hex digits from the FNV-1a hash of a device's address. */
export function idFromAddress(address: string): string {
  let hash = 0x811c9dc5;
  for (const character of address) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  return (((hash >>> 24) ^ hash) & 0xffffff).toString(16).toUpperCase().padStart(6, '0');
}

function familyOf({ name, services }: Advertisement): Family | undefined {
  return FAMILIES.find(
    ({ namePrefix, service }) => (namePrefix && name.startsWith(namePrefix)) || (service && services.includes(service)),
  );
}

/** A room is full of phones and headphones, which a scan leaves out. */
export function isSensor(advertisement: Advertisement): boolean {
  return familyOf(advertisement) !== undefined || PASCO_NAME.test(advertisement.name);
}

function identityIn(name: string): Identity {
  for (const [pattern, identify] of NAMINGS) {
    const match = pattern.exec(name);
    if (match) return identify(...match.slice(1));
  }
  return name ? { model: name } : {};
}

export function sightingOf(advertisement: Advertisement): Sighting {
  const { address, rssi, serviceData } = advertisement;
  const name = advertisement.name.slice(0, MAX_NAME_LENGTH);
  return {
    address,
    name,
    rssi,
    batteryPct: batteryIn(serviceData?.[BATTERY_SERVICE]),
    id: idFromAddress(address),
    model: familyOf(advertisement)?.model ?? 'Sensor',
    supported: true,
    ...identityIn(name),
  };
}
