import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { PHYPHOX_UUIDS } from '../../App/Sensors/Drivers/Phyphox/Description';
import { outputsIn } from '../../App/Sensors/Drivers/Phyphox/Outputs';
import { lineReader, valuesInLine, type LineValue } from '../../App/Sensors/Drivers/Uart/Lines';
import { piecesOf } from '../../App/Sensors/Wireless/Bytes';
import { float32 } from '../../dev/radio/Encoding';
import { microBit } from '../../dev/radio/MicroBit';
import { descriptionHeader, phyphoxBoard } from '../../dev/radio/PhyphoxBoard';
import { offerText, uartBoard } from '../../dev/radio/StreamingBoards';
import { pass } from '../support/time';
import { connect, hex, readingsOf, stream } from './streams';

describe('phyphox', () => {
  const output = (name: string, more: string) => `<output char="${PHYPHOX_UUIDS.readings}" ${more}>${name}</output>`;
  const float = (name: string, offset: number, more = '') =>
    output(name, `conversion="float32LittleEndian" offset="${offset}" ${more}`);
  const experiment = (outputs: string, views = '') =>
    `<phyphox version="1.15"><input><bluetooth name="Lab">${outputs}</bluetooth></input><views><view label="A">${views}</view></views></phyphox>`;
  const XML = experiment(
    [1, 2, 3, 4, 5].map(number => float(`CH${number}`, 4 * number - 4)).join('\n') + output('CH0', 'extra="time"'),
    `<graph label="T < 5 & rising" labelX="Time" unitX="s" labelY="Hot & wet <probe>" unitY="°C">
       <input axis="x">CH0</input><input axis="y">CH1</input></graph>
     <value label="Field" unit="\u03BCT"><input>CH2</input></value>`,
  );
  const packetAt = () => hex('00 00 AC 41 00 00 80 BF');

  test('the fake’s header is the library’s', () => {
    expect(descriptionHeader(strToU8('123456789'))).toEqual(
      hex('70 68 79 70 68 6F 78 00 00 00 09 CB F4 39 26 00 00 00 00 00'),
    );
  });

  test.each([
    ['on subscription', { description: strToU8(XML) }],
    ['on request', { description: strToU8(XML), waitsForRequest: true }],
    ['zipped', { description: zipSync({ 'lab.phyphox': Uint8Array.from(strToU8(XML)) }) }],
  ])('names and units come from a description sent %s, and the count from the packet', async (_, sketch) => {
    const sensor = await connect(phyphoxBoard('Lab', { packetAt, ...sketch }));
    expect(sensor.measurements).toMatchObject([
      { name: 'Hot & wet <probe>', unit: '°C', quantity: 'temperature', maxRateHz: 20 },
      { name: 'Field', unit: 'µT', quantity: 'magneticField' },
    ]);
  });

  test('without a description the channels are bare', async () => {
    expect(await readingsOf(phyphoxBoard('Lab', { packetAt }))).toEqual({ CH1: 21.5, CH2: -1 });
  });

  test('several samples in a packet are spread over its interval', async () => {
    const description = strToU8(experiment(float('CH1', 0, 'repeating="4"')));
    const sensor = await connect(
      phyphoxBoard('Lab', { description, intervalMs: 60, packetAt: () => Uint8Array.from(float32(1, 2, 3)) }),
    );
    const { CH1 } = await stream(sensor, 50);
    await pass(120);
    expect([sensor.measurements[0].maxRateHz, CH1.values]).toEqual([expect.closeTo(50, -0.5), [1, 2, 3, 1, 2, 3]]);
    expect(CH1.times.map(atMs => atMs - CH1.times[0])).toEqual(
      [0, 20, 40, 60, 80, 100].map(ms => expect.closeTo(ms, -0.5)),
    );
  });

  test('bytes that are not floats give no reading', async () => {
    const board = phyphoxBoard('Lab', { packetAt });
    const { CH1 } = await stream(await connect(board), 20);
    for (const length of [0, 3, 7]) board.notify(PHYPHOX_UUIDS.readings, new Uint8Array(length));
    expect(CH1.values).toEqual([]);
    expect(outputsIn(experiment(output('CH1', 'conversion="int16LittleEndian"')))).toEqual([]);
  });

  test('a damaged description gives only outputs that can be read', () => {
    fc.assert(
      fc.property(fc.nat(XML.length), fc.nat(40), fc.string(), (at, cut, junk) =>
        outputsIn(XML.slice(0, at) + junk + XML.slice(at + cut)).every(
          ({ offset, stride }) => Number.isInteger(offset + stride) && offset >= 0,
        ),
      ),
    );
  });
});

describe('text lines', () => {
  function read(pieces: Uint8Array[]) {
    const values: LineValue[] = [];
    pieces.forEach(lineReader(line => values.push(...valuesInLine(line))));
    return values;
  }

  test('pieces are joined, and the first line is dropped', () => {
    expect(read(['35 0A', '74 3A 32 31', '2E 35 2C 68 3A 34 30 0D 0A'].map(hex))).toEqual([
      ['t', 21.5],
      ['h', 40],
    ]);
  });

  test.each([
    ['1.5, -2e3\t+.5', { CH1: 1.5, CH2: -2000, CH3: 0.5 }],
    ['\t7,nan,ovf,0x10,1e99,12 V,8', { CH2: 7, CH8: 8 }],
    [' air temp : 21.50 ', { 'air temp': 21.5 }],
    ['Ready!', {}],
  ])('the line %j is read', (line, values) => {
    expect(Object.fromEntries(valuesInLine(line))).toEqual(values);
  });

  test('a line that is too long, or has a zero in it, is dropped whole', () => {
    expect(read([strToU8(`\n${'1'.repeat(20)}${',1'.repeat(200)}\n1\x002\n\0\x003\n`)])).toEqual([['CH1', 3]]);
  });

  test('the way that a stream is split does not matter, and no bytes give a value that is not finite', () => {
    fc.assert(
      fc.property(
        fc.array(fc.float({ noNaN: true, noDefaultInfinity: true })),
        fc.integer({ min: 1, max: 20 }),
        fc.uint8Array(),
        (numbers, size, junk) => {
          const text = strToU8(`\n${numbers.map(number => `é:${number}\r\n`).join('')}`);
          expect(read(piecesOf(text, size))).toEqual(numbers.map(number => ['é', number + 0]));
          expect(read([hex('0A'), junk, hex('0A')]).every(([, value]) => Number.isFinite(value))).toBe(true);
        },
      ),
    );
  });

  test('the board’s own pace is the rate on offer, and a name that appears later becomes a channel', async () => {
    let text = '3.3\n';
    const sensor = await connect(uartBoard('ESP32', 200, () => text));
    expect(sensor.measurements).toMatchObject([{ name: 'CH1', unit: '', maxRateHz: 5 }]);
    text = '3.3,lux:40\n';
    await pass(1500);
    expect(sensor.measurements.map(({ name }) => name)).toEqual(['CH1', 'lux']);
  });

  test('a micro:bit’s text is read beside its own sensors', async () => {
    const board = microBit('tuvep', () => [0, 0, 0]);
    offerText(board, 100, () => 'soil:512\r\n', true);
    expect(await readingsOf(board)).toMatchObject({ Temperature: 24, soil: 512 });
  });

  test('readings that the radio bunches are spread out again', async () => {
    const { CH1 } = await stream(await connect(uartBoard('ESP32', 5, () => '1\n')), 200);
    await pass(1000);
    const steps = CH1.times.slice(20).map((atMs, index) => atMs - CH1.times[19 + index]);
    expect(Math.min(...steps)).toBeGreaterThan(1);
    expect(Math.max(...steps)).toBeLessThan(9);
  });

  test('a board that sends no numbers times out', async () => {
    await expect(connect(uartBoard('ESP32', 500, () => 'hello\n'))).rejects.toThrow('sensorLink.silent');
  });

  test('a slow board is not taken for a silent one, and reconnects at once', async () => {
    const board = uartBoard('Logger', 3000, () => '20\n');
    const sensor = await connect(board);
    const { CH1 } = await stream(sensor, 1);
    await pass(15_000);
    board.dropLink();
    await pass(15_000);
    expect(sensor.heard.map(({ type }) => type)).toEqual(['dropped', 'described', 'restored']);
    expect(CH1.pacings[1]).toEqual({ kind: 'free', intervalMs: 3000 });
  });
});

test('a bare channel takes a name or a catalogue kind, and its id follows what it carries', async () => {
  const sensor = await connect(uartBoard('ESP32', 20, () => '6.9\n'));
  const [bare] = sensor.measurements;
  sensor.relabel({ [bare.bareId!]: { name: 'Bath', unit: '°F' } });
  const [named] = sensor.measurements;
  sensor.relabel({ [bare.bareId!]: { kindId: 'ph', part: 0 } });
  const [probe] = sensor.measurements;
  expect(named).toMatchObject({ name: 'Bath', quantity: 'temperature', bareId: bare.bareId });
  expect(probe).toMatchObject({ name: 'pH', quantity: 'ph', maxValid: 14, maxRateHz: 10 });
  expect(new Set([bare.id, named.id, probe.id]).size).toBe(3);
  const { pH } = await stream(sensor, 10);
  await pass(50);
  expect(pH.values).toContain(6.9);
});
