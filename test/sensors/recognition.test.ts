import fc from 'fast-check';

import { meaningOf } from '../../App/Sensors/Catalogue/Meaning';
import { isSensor, sightingOf } from '../../App/Sensors/Wireless';
import { BATTERY_SERVICE, sigUuid } from '../../App/Sensors/Wireless/Gatt';
import { Neighbourhood } from '../../App/Services/Radio/Neighbourhood';

const HASHED = expect.stringMatching(/^[0-9A-F]{6}$/);

test.each([
  ['Force #3F2A9C', ['6b790001-8c1d-4f5e-a7b3-52d09e41c6f8'], 'Force', '3F2A9C'],
  ['GDX-FOR 071000U9', [], 'GDX-FOR', '1000U9'],
  ['BBC micro:bit [tuvep]', [], 'BBC micro:bit', 'MTUVEP'],
  ['BBC micro:bit', [], 'BBC micro:bit', HASHED],
  ['phyphox-Arduino', ['cddf0001-30f7-4671-8b43-5e40ba53514a'], 'phyphox-Arduino', HASHED],
  ['BLE Sense - 1a2b', ['555a0002-0000-467a-9538-01f0652c74e8'], 'BLE Sense', 'SJ1A2B'],
  ['SensorTag 2.0', [], 'SensorTag 2.0', HASHED],
  ['', [sigUuid('aa80')], 'SensorTag', HASHED],
  ['', [sigUuid('180d')], 'Heart rate', HASHED],
  ['Shed', [sigUuid('181a')], 'Shed', HASHED],
  ['ESP32', ['6e400001-b5a3-f393-e0a9-e50e24dcca9e'], 'ESP32', HASHED],
])('%j with services %j is listed', (name, services, model, id) => {
  const advertisement = { address: 'C4:64:E3:00:11:22', name, services };
  expect(isSensor(advertisement)).toBe(true);
  expect(sightingOf(advertisement)).toMatchObject({ model, id, supported: true, batteryPct: undefined });
});

test('a PASCO sensor is listed as not supported, and headphones are not listed', () => {
  const pasco = { address: 'a', name: 'Temperature 055-808>68', services: [] };
  expect([isSensor(pasco), sightingOf(pasco)]).toMatchObject([
    true,
    { model: 'PASCO Temperature', id: '055808', supported: false },
  ]);
  expect(isSensor({ address: 'b', name: 'Headphones', services: [BATTERY_SERVICE] })).toBe(false);
});

test('any advertisement gives a model, an ID of six characters and no impossible battery level', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), fc.uint8Array({ maxLength: 2 }), (address, name, battery) => {
      const {
        id,
        model,
        batteryPct = 0,
      } = sightingOf({ address, name, services: [], serviceData: { [BATTERY_SERVICE]: battery } });
      return id.length === 6 && model !== '' && batteryPct <= 100;
    }),
  );
});

test.each([
  ['pH', '', 'pH', 'ph'],
  ['CO2 Gas', 'ppm', 'ppm', 'carbonDioxide'],
  ['O₂ Gas', '%', '%', 'oxygen'],
  ['DO Saturation', '%', '%', 'oxygenSaturation'],
  ['Conductivity', '\u03BCS/cm', 'µS/cm', 'conductivity'],
  ['Light', 'lux', 'lx', 'illuminance'],
  ['Respiration Rate', 'bpm', 'bpm', 'other'],
  ['Tilt', 'g', 'g', 'other'],
])('%s in "%s" is in %s and measures %s', (name, given, unit, quantity) => {
  expect(meaningOf(name, given)).toMatchObject({ unit, quantity });
});

describe('a room of sensors', () => {
  const heard = (address: string, rssi: number, name = address) => ({
    address,
    name,
    rssi,
    id: address,
    model: name,
    supported: true,
  });
  const order = (room: Neighbourhood, now = 0) =>
    room
      .list(now)
      .map(({ address }) => address)
      .join('');

  test('is listed nearest first, and does not shuffle for a wandering signal', () => {
    const room = new Neighbourhood();
    for (const sighting of [heard('a', -70), heard('b', -52), heard('c', -50)]) room.hear(sighting, 0);
    expect(order(room)).toBe('cba');
    for (let packet = 0; packet < 20; packet++) room.hear(heard('b', -46), 0);
    expect(order(room)).toBe('cba');
    for (let packet = 0; packet < 20; packet++) room.hear(heard('a', -35), 0);
    expect(order(room)).toBe('acb');
  });

  test('keeps a name through packets without one, and drops a sensor that has gone quiet', () => {
    const room = new Neighbourhood();
    for (const address of ['a', 'b']) room.hear(heard(address, -50), 0);
    room.hear(heard('a', -50, ''), 5000);
    expect(room.list(9000)).toMatchObject([{ name: 'a' }]);
  });
});
