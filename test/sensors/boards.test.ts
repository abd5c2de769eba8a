import fc from 'fast-check';

import { viewOf } from '../../App/Models/Bytes';
import { MICRO_BIT, microBitUuid } from '../../App/Sensors/Drivers/Table/MicroBit';
import { SCIENCE_JOURNAL } from '../../App/Sensors/Drivers/Table/ScienceJournal';
import { SENSOR_TAG } from '../../App/Sensors/Drivers/Table/SensorTag';
import { STANDARD } from '../../App/Sensors/Drivers/Table/Standard';
import { microBit } from '../../dev/radio/MicroBit';
import { Peripheral } from '../../dev/radio/Peripheral';
import { sensorTag } from '../../dev/radio/SensorTag';
import { environmentSensor, heartRateStrap, scienceJournalBoard } from '../../dev/radio/StreamingBoards';
import { pass, settled } from '../support/time';
import { connect, hex, readingsOf, stream } from './streams';

const G = 9.80665;
const always = (bytes: string) => () => hex(bytes);

describe('micro:bit', () => {
  const still = () => microBit('tuvep', () => [-G, 0, G / 2], -5);

  test('sends the profile’s bytes, which are decoded, and its wrapping magnetic field is not offered', async () => {
    const board = still();
    const sent = new Set<string>();
    board.interference = packet => (sent.add(Buffer.from(packet).toString('hex')), [packet]);
    expect(await readingsOf(board)).toEqual({
      'Acceleration x': -G,
      'Acceleration y': 0,
      'Acceleration z': expect.closeTo(G / 2, 4),
      Temperature: -5,
      Bearing: NaN,
    });
    expect(sent).toEqual(new Set(['18fc0000f401', 'fb']));
  });

  test.each([
    [50, 20],
    [30, 40],
    [5, 100],
    [2, 100],
    [1, 1000],
  ])('asked for %d Hz, it runs at %d ms', async (rateHz, periodMs) => {
    const track = (await stream(await connect(still()), rateHz, ['Acceleration x']))['Acceleration x'];
    await pass(4015);
    expect(track.pacings).toEqual([{ kind: 'periodic', periodMs }]);
    expect(track.values).toEqual(Array(4000 / periodMs + 1).fill(expect.closeTo(-G)));
  });

  test('a packet of the wrong length gives no reading', async () => {
    const board = still();
    const track = (await stream(await connect(board), 1, ['Acceleration x']))['Acceleration x'];
    for (const length of [0, 5, 7]) board.notify(microBitUuid('ca4b'), new Uint8Array(length));
    expect(track.values).toEqual([]);
  });

  test('a board whose program starts no service says so', async () => {
    await expect(connect(new Peripheral('BBC micro:bit'))).rejects.toThrow('sensorLink.nothingToRead');
  });
});

describe('Environmental Sensing', () => {
  test('values are decoded, a repeated characteristic is numbered, and "unknown" is no value', async () => {
    const packets = [
      ['2a6e', '29 09'],
      ['2a6e', 'F3 FD'],
      ['2a6e', '00 80'],
      ['2a6f', 'D7 11'],
      ['2a6d', '02 76 0F 00'],
      ['2a6c', '9C FF FF'],
      ['2b8c', 'FF FF'],
    ];
    expect(
      await readingsOf(
        environmentSensor(
          'Weather',
          packets.map(([short, bytes]) => ({ short, packetAt: always(bytes) })),
        ),
      ),
    ).toEqual({
      'Temperature 1': 23.45,
      'Temperature 2': -5.25,
      'Temperature 3': NaN,
      'Relative humidity': 45.67,
      'Air pressure': 101.325,
      Altitude: -1,
      'CO₂ concentration': NaN,
    });
  });

  test('a value that cannot notify is polled, and one that notifies changes holds without timing out', async () => {
    const values = [
      { short: '2a6e', packetAt: always('29 09') },
      { short: '2a6f', packetAt: always('D7 11'), notifies: true },
    ];
    const sensor = await connect(environmentSensor('Weather', values).withBattery(41));
    const { Temperature } = await stream(sensor, 1, ['Temperature']);
    await pass(3000);
    const humidity = (await stream(sensor, 1, ['Relative humidity']))['Relative humidity'];
    await pass(20_000);
    expect([Temperature.pacings, Temperature.values.length]).toEqual([[{ kind: 'free', intervalMs: 1000 }], 4]);
    expect([humidity.pacings, humidity.values.length]).toEqual([[{ kind: 'onChange' }], 1]);
    expect([sensor.heard, sensor.device.batteryPct]).toEqual([[], 41]);
  });
});

test.each([
  ['16 48 40 03', 72, 0.8125],
  ['19 04 01 10 00 00 04 00 02', 260, 0.5],
  ['00 3C', 60, NaN],
  ['14 48 40 03', NaN, NaN],
  ['01 48', NaN, NaN],
])('the heart rate packet %s is %d bpm and %d s', async (bytes, rate, interval) => {
  expect(await readingsOf(heartRateStrap('Strap', always(bytes)))).toEqual({
    'Heart rate': rate,
    'Beat interval': interval,
  });
});

test('a Science Journal board offers the characteristics that it has, and infinity is no value', async () => {
  const packets = {
    '0011': always('00 00 00 00 00 00 00 BF 00 00 80 3F'),
    '0015': always('00 80 CA 42'),
    '0016': always('00 00 80 7F'),
  };
  expect(await readingsOf(scienceJournalBoard('1A2B', packets))).toEqual({
    'Acceleration x': 0,
    'Acceleration y': expect.closeTo(-G / 2, 4),
    'Acceleration z': G,
    'Air pressure': 101.25,
    'Relative humidity': NaN,
  });
});

describe('SensorTag', () => {
  const MOVEMENT = hex('0020 0000 0000 0000 0000 0010 6400 0000 0000');

  test('every sensor is switched on and decoded', async () => {
    const packets = new Map([
      [0xaa00, hex('80 0C 00 0B')],
      [0xaa20, hex('00 60 00 80')],
      [0xaa40, hex('C4 09 00 CD 8B 01')],
      [0xaa70, hex('E8 53')],
      [0xaa80, MOVEMENT],
    ]);
    expect(await readingsOf(sensorTag(packets))).toMatchObject({
      'Surface temperature': 25,
      'Chip temperature': 22,
      Temperature: 21.875,
      'Relative humidity': 50,
      'Air pressure': 1013.25,
      Illuminance: 320,
      'Angular velocity x': 62.5,
      'Acceleration z': G,
      'Magnetic field x': expect.closeTo(15, 1),
    });
  });

  test('the empty first movement packet is discarded, and Stop switches the sensor off', async () => {
    const sensor = await connect(sensorTag(new Map([[0xaa80, MOVEMENT]])));
    const track = (await stream(sensor, 100))['Acceleration z'];
    await pass(350);
    await settled(sensor.stop());
    expect([track.values, jest.getTimerCount()]).toEqual([[G, G, G], 0]);
  });

  test('a chip that failed its self-test is left out, and old firmware’s barometer is read', async () => {
    const packets = new Map([
      [0xaa00, null],
      [0xaa40, hex('C4 09 5E 5C')],
    ]);
    expect(await readingsOf(sensorTag(packets))).toEqual({ 'Air pressure': 1013.12 });
  });
});

test('no decoder throws on any packet that its source accepts', () => {
  for (const { packet, fields } of [...MICRO_BIT, ...SCIENCE_JOURNAL, ...SENSOR_TAG, ...STANDARD]) {
    const lengths =
      typeof packet === 'number' ? { minLength: packet, maxLength: packet } : { maxLength: 20, size: 'max' as const };
    fc.assert(
      fc.property(fc.uint8Array(lengths).map(viewOf), view => {
        const accepted = typeof packet === 'number' || packet(view);
        return !accepted || fields.every(({ decode }) => typeof decode(view) === 'number');
      }),
    );
  }
});
