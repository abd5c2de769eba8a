import fc from 'fast-check';

import {
  decodePart,
  encodePart,
  type FloatArray,
  partsOf,
  samplesFrame,
  valuesOf,
} from '../../contracts/sessionFrames';
import { serverMessageSchema } from '../../contracts/sessionMessages';

const runId = '6f1c0a52-8a0e-4d0b-9d55-0d6f3f1f7a11';
const anyBits = fc.uint32Array({ minLength: 200, maxLength: 200 });
const floats = fc.oneof(
  fc.float32Array(),
  fc.float64Array(),
  anyBits.map(bits => new Float32Array(bits.buffer)),
  anyBits.map(bits => new Float64Array(bits.buffer)),
);
const classOf = (values: FloatArray) => (values.BYTES_PER_ELEMENT === 4 ? Float32Array : Float64Array);

test('every float crosses a frame unchanged', () => {
  fc.assert(
    fc.property(floats, fc.string({ minLength: 1 }), (values, measurementId) => {
      const message = serverMessageSchema.parse(
        JSON.parse(samplesFrame([{ runId, measurementId, startIndex: 3, values }])),
      );
      if (message.type !== 'samples') throw new Error(message.type);
      expect(message.batches[0]).toMatchObject({ runId, measurementId, startIndex: 3 });
      expect([...valuesOf(message.batches[0], classOf(values))]).toEqual([...values]);
    }),
  );
});

test('a batch is plain JSON, with a gap as null', () => {
  const frame = samplesFrame([
    { runId, measurementId: 'a', startIndex: 0, values: Float32Array.of(1.5, NaN, 950), overloads: [] },
  ]);
  expect(JSON.parse(frame).batches).toEqual([{ runId, measurementId: 'a', startIndex: 0, values: [1.5, null, 950] }]);
});

test('every float crosses a part unchanged, and a part of the wrong size is refused', () => {
  fc.assert(
    fc.property(floats, values => {
      const overloadFlags = new Uint8Array(Math.ceil(values.length / 8)).fill(1);
      const bytes = new Uint8Array(encodePart({ values, overloadFlags }));
      expect(decodePart(bytes, values.length, classOf(values))).toEqual({ values, overloadFlags });
      expect(decodePart(bytes, values.length + 1, classOf(values))).toBeNull();
    }),
  );
});

test('parts are numbered through the series in order', () => {
  const lengths = [65_537, 0, 65_536].map((length, n) => ({ measurementId: `m${n}`, length }));
  expect(partsOf(lengths)).toEqual([
    { part: 0, measurementId: 'm0', startIndex: 0, count: 65_536 },
    { part: 1, measurementId: 'm0', startIndex: 65_536, count: 1 },
    { part: 2, measurementId: 'm2', startIndex: 0, count: 65_536 },
  ]);
});
