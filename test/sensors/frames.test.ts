import fc from 'fast-check';

import { FrameSequencer } from '../../App/Sensors/Drivers/Kymo/FrameSequencer';
import { littleEndian } from '../../App/Sensors/Wireless/Bytes';
import { valuesOfFrames } from '../../dev/inspect/frames';
import { int16 } from '../../dev/radio/Encoding';
import { hex } from './streams';

function frame(sequence: number, ...raw: number[]) {
  return Buffer.from([0, ...littleEndian(sequence, 2), ...int16(...raw)]).toString('hex');
}

function decode(...frames: string[]) {
  return valuesOfFrames({ scale: 1, offset: 0, frames });
}

function live(samplesDue = 0) {
  const batches: [number, number[]][] = [];
  const sequencer = new FrameSequencer(
    { scale: 1, offset: 0 },
    () => samplesDue,
    (start, values) => batches.push([start, Array.from(values)]),
  );
  return { batches, push: (sequence: number, ...raw: number[]) => sequencer.push(hex(frame(sequence, ...raw))) };
}

test('a value is raw × scale + offset, with raw signed and little-endian', () => {
  expect(valuesOfFrames({ scale: 0.25, offset: 10, frames: ['0300000001ffff0080'] })).toEqual([74, 9.75, -8182]);
});

test('a lost frame leaves as many NaN as a frame usually holds', () => {
  expect(decode(frame(0, 1, 2, 3), frame(1, 4), frame(3, 8, 9, 10))).toEqual([1, 2, 3, 4, NaN, NaN, NaN, 8, 9, 10]);
});

test('a gap is sized across the wrap', () => {
  expect(decode(frame(65534, 1), frame(1, 4))).toEqual([1, NaN, NaN, 4]);
});

test('cut and empty frames give no reading', () => {
  expect(decode(frame(0, 1, 2), frame(1, 3, 4).slice(0, -2), frame(2), '00', '', frame(3, 7, 8))).toEqual([
    1,
    2,
    NaN,
    NaN,
    NaN,
    NaN,
    7,
    8,
  ]);
});

test('a frame that comes after its gap was declared is dropped', () => {
  const later = Array.from({ length: 40 }, (_, step) => frame(2 + step, 5));
  expect(decode(frame(0, 5), ...later, frame(1, 9))).toEqual([5, NaN, ...later.map(() => 5)]);
});

test('any loss, duplication and local reordering gives each value its own index', () => {
  const fate = fc.record({ lost: fc.boolean(), twice: fc.boolean(), delay: fc.nat(8) });
  fc.assert(
    fc.property(
      fc.nat(65535),
      fc.integer({ min: 1, max: 120 }),
      fc.array(fate, { maxLength: 80, size: 'max' }),
      (first, size, fates) => {
        const kept = { lost: false, twice: false, delay: 0 };
        const sent = [kept, ...fates, kept].map((item, step) => ({
          ...item,
          step,
          raw: Array.from({ length: size }, (_, place) => step * size + place),
        }));
        const arrivals = sent
          .flatMap(item => (item.lost ? [] : item.twice ? [item, { ...item, delay: 30 }] : [item]))
          .sort((a, b) => a.step + a.delay - b.step - b.delay);
        const values = decode(...arrivals.map(({ step, raw }) => frame((first + step) % 65536, ...raw)));
        expect(values.join()).toBe(sent.flatMap(({ lost, raw }) => (lost ? raw.map(() => NaN) : raw)).join());
      },
    ),
  );
});

test('a missing frame is waited for only briefly', () => {
  const { batches, push } = live();
  push(0, 1);
  push(2, 3);
  expect(batches).toHaveLength(1);
  jest.advanceTimersByTime(150);
  expect(batches[1]).toEqual([2, [3]]);
});

test('a lost first frame is a gap, since the clock says that it was due', () => {
  const { batches, push } = live(4);
  push(1, 3, 4);
  jest.advanceTimersByTime(150);
  expect(batches).toEqual([[2, [3, 4]]]);
});

test('one frame with a wild sequence neither makes a reading nor derails the stream', () => {
  const { batches, push } = live();
  push(0, 1);
  push(20_000, 99);
  jest.advanceTimersByTime(1000);
  push(1, 2);
  jest.advanceTimersByTime(1000);
  expect(batches).toEqual([
    [0, [1]],
    [1, [2]],
  ]);
});

test('a long gap is believed once a second frame bears it out', () => {
  const { batches, push } = live();
  for (const sequence of [0, 600, 601]) {
    push(sequence, 1);
    jest.advanceTimersByTime(1000);
  }
  expect(batches.map(([start]) => start)).toEqual([0, 600, 601]);
});

test('any bytes give rising indices and no more readings than they hold', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 30 }), { maxLength: 60, size: 'max' }), frames => {
      let [end, readings] = [0, 0];
      const sequencer = new FrameSequencer(
        { scale: 1, offset: 0 },
        () => 0,
        (startIndex, values) => {
          expect(startIndex).toBeGreaterThanOrEqual(end);
          end = startIndex + values.length;
          readings += values.length;
        },
      );
      frames.forEach(bytes => sequencer.push(bytes));
      sequencer.flush();
      expect(2 * readings).toBeLessThanOrEqual(frames.reduce((sum, bytes) => sum + bytes.length, 0));
    }),
  );
});
