import fc from 'fast-check';

import { newExperiment, type Experiment, type Need } from '../../App/Models/Experiment';
import { newId } from '../../App/Models/Id';
import type { Measurement } from '../../App/Models/Measurement';
import { meaningOf } from '../../App/Sensors/Catalogue/Meaning';
import {
  candidatesFor,
  withAdjustment,
  withBinding,
  withMeasurement,
  withNeedsFilled,
  withoutInputs,
  withSensor,
} from '../../App/Signal/Binding';
import { isSteady, lineThrough } from '../../App/Signal/Calibrating';

function measurement(id: string, name: string, unit: string, more: Partial<Measurement> = {}): Measurement {
  return { id, deviceId: 'DEVICE', ...meaningOf(name, unit), minValid: -99, maxValid: 99, maxRateHz: 10, ...more };
}

const blank = () => newExperiment(newId(), 'Lab', new Date());
const need = (id: string, unit: string, name = id): Need => ({ id, ...meaningOf(name, unit) });
const pairs = ({ inputs }: Pick<Experiment, 'inputs'>) => inputs.map(({ id, boundTo }) => `${id}←${boundTo}`);

function activity(...needs: Need[]): Experiment {
  return {
    ...blank(),
    labActivityId: newId(),
    inputs: needs.map(item => ({ ...item, boundTo: null, zero: 0, reversed: false })),
  };
}

function picking(experiment: Experiment, offered: Measurement[], connected = offered): Experiment {
  return { ...experiment, ...withSensor(experiment, offered, connected) };
}

const probeA = measurement('a', 'Temperature', '°C');
const probeB = measurement('b', 'Temperature', '°F');
const chip = measurement('chip', 'Chip', '°C', { secondary: true });
const force = measurement('f', 'Force', 'N');

describe('picking a sensor', () => {
  test('selects its main measurements, or its first if it has none, and ends a typed table', () => {
    expect(pairs(picking(blank(), [force, chip]))).toEqual(['f←f']);
    expect(pairs(picking(blank(), [chip]))).toEqual(['chip←chip']);
    expect(picking({ ...blank(), setup: { ...blank().setup, mode: 'table' } }, [force]).setup.mode).toBe('continuous');
  });

  test('fills an activity’s needs with the likeliest measurements, and adds nothing', () => {
    expect(pairs(picking(activity(need('hot', 'K'), need('cold', 'K')), [force, chip, probeA]))).toEqual([
      'hot←a',
      'cold←chip',
    ]);
    expect(pairs(picking(activity(need('hot', 'K')), [force]))).toEqual(['hot←null']);
  });

  test('takes the place of one that is away, without its zero, but joins one that is there', () => {
    const first = picking(blank(), [probeA]);
    const zeroed = { ...first, ...withAdjustment(first, 'a', { zero: 3 }) };
    expect(picking(zeroed, [probeB]).inputs).toMatchObject([{ id: 'a', unit: '°C', boundTo: 'b', zero: 0 }]);
    expect(picking(zeroed, [probeA]).inputs).toMatchObject([{ boundTo: 'a', zero: 3 }]);
    expect(pairs(picking(zeroed, [probeB], [probeA, probeB]))).toEqual(['a←a', 'b←b']);
  });

  test('gives each of two probes its own column, whichever comes back first', () => {
    expect(pairs({ inputs: withNeedsFilled(picking(blank(), [probeA, probeB]).inputs, [probeB], [probeB]) })).toEqual([
      'a←a',
      'b←b',
    ]);
  });
});

test('a need takes only its quantity, a convertible unit and the right axis', () => {
  const [x, z, single] = ['Acceleration x', 'Acceleration z', 'Acceleration'].map(name =>
    measurement(name, name, 'm/s²'),
  );
  const counts = { ...z, id: 'counts', unit: 'counts' };
  expect(candidatesFor(need('up', 'gₙ', 'Acceleration z'), [force, counts, x, single, z])).toEqual([z, single]);
  expect(candidatesFor({ ...need('all', 'm/s²'), component: 'magnitude' }, [x, single])).toEqual([]);
});

test('choosing the other need’s probe swaps the two', () => {
  const lab = picking(activity(need('hot', 'K'), need('cold', 'K')), [probeA, probeB]);
  expect(pairs(withBinding(lab, 'hot', 'b'))).toEqual(['hot←b', 'cold←a']);
});

test('unticking drops a threshold on that input, and keeps an input that a formula reads', () => {
  const lab = picking(blank(), [probeA, force]);
  lab.setup.start = { kind: 'threshold', measurementId: 'f', level: 1, direction: 'rising', preTriggerSeconds: 0 };
  lab.formulas = [{ ...need('twice', '°C'), expression: '2*T', inputs: [{ symbol: 'T', columnId: 'a', unit: '°C' }] }];
  const wiring = withoutInputs(lab, () => true);
  expect([pairs(wiring), wiring.setup.start]).toEqual([['a←null'], { kind: 'manual' }]);
});

test('a measurement displaces one that it cannot run beside', () => {
  const rival = { ...probeA, excludes: ['f'] };
  expect(pairs(withMeasurement(picking(blank(), [force]), rival, [force, rival]))).toEqual(['a←a']);
});

test('two needs are not given measurements that cannot run together', () => {
  const rivals = [{ ...probeA, excludes: ['b'] }, probeB];
  const { inputs } = activity(need('hot', 'K'), need('cold', 'K'));
  expect(pairs({ inputs: withNeedsFilled(inputs, rivals, rivals) })).toEqual(['hot←a', 'cold←null']);
});

test('no sequence of taps gives two inputs one id or one measurement, or loses a need', () => {
  const all = [probeA, probeB, chip, force];
  const taps = fc.array(fc.tuple(fc.nat(3), fc.constantFrom(...all), fc.subarray(all), fc.nat()), {
    maxLength: 20,
    size: 'max',
  });
  fc.assert(
    fc.property(fc.boolean(), taps, (isActivity, steps) => {
      let lab = isActivity ? activity(need('hot', 'K')) : blank();
      for (const [kind, item, others, pick] of steps) {
        const connected = [...others, item];
        const fitting = lab.inputs.filter(input => candidatesFor(input, [item]).length > 0);
        if (kind === 0) lab = picking(lab, [item], connected);
        if (kind === 1) lab = { ...lab, ...withMeasurement(lab, item, connected) };
        if (kind === 2) lab = { ...lab, ...withoutInputs(lab, input => input.boundTo === item.id) };
        if (kind === 3 && fitting.length > 0)
          lab = { ...lab, ...withBinding(lab, fitting[pick % fitting.length].id, item.id) };
      }
      const ids = lab.inputs.map(input => input.id);
      const bound = lab.inputs.flatMap(input => input.boundTo ?? []);
      expect([new Set(ids).size, new Set(bound).size, ids.includes('hot')]).toEqual([
        ids.length,
        bound.length,
        isActivity,
      ]);
    }),
  );
});

describe('calibrating', () => {
  const points = (...given: number[][]) => given.map(([reading, known]) => ({ reading, known }));

  test('two points give the line through both, and one shifts the line in force', () => {
    expect(lineThrough(points([1, 0], [5, 8]), force)).toEqual({ slope: 2, intercept: -2 });
    expect(lineThrough(points([-9, 85]), { quantity: 'soundLevel' })).toEqual({ slope: 1, intercept: 94 });
    expect(lineThrough(points([3, 0]), force, { slope: 2, intercept: -2 })).toEqual({ slope: 2, intercept: -6 });
  });

  test.each([
    ['one buffer typed twice', points([7.4, 7], [4.7, 7]), 'sameValue'],
    ['a reading that has not moved', points([7.4, 7], [7.4, 4]), 'sameReading'],
    ['a probe left in the first buffer', points([7.401, 7], [7.398, 4]), 'implausible'],
    ['buffers in the wrong order', points([4.7, 7], [7.4, 4]), 'implausible'],
  ])('%s is refused', (_, given, problem) => {
    expect(lineThrough(given, { quantity: 'ph' })).toBe(problem);
  });

  test('a bare channel of converter counts may have any scale', () => {
    expect(lineThrough(points([900, 0], [100, 100]), { quantity: 'temperature', bareId: 'x' })).toEqual({
      slope: -0.125,
      intercept: 112.5,
    });
  });

  test('noise is steady, and a drift, a step or too few readings are not', () => {
    const readings = (at: (index: number) => number) =>
      Array.from({ length: 20 }, (_, index) => at(index) + 0.01 * Math.sin(2.4 * index));
    const series = [
      readings(() => 7),
      readings(index => 7 + index / 100),
      readings(index => (index < 19 ? 7 : 4)),
      [7, 7],
    ];
    expect(series.map(isSteady)).toEqual([true, false, false, false]);
  });
});
