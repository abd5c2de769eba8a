import { newExperiment } from '../../App/Models/Experiment';
import { isPhoneScreen } from '../../App/Models/FormFactor';
import { defaultRateHz } from '../../App/Models/SampleRate';
import { formOfSetup, readSetupForm, type SetupForm } from '../../App/Models/SetupForm';
import { typedColumnsFor } from '../../App/Models/TypedColumns';
import { setupSchema } from '../../contracts/setup';

const { setup } = newExperiment('e', 'Test', new Date(0));
const form = formOfSetup(setup, [{ id: 'force', name: 'Force', unit: 'N', quantity: 'force' }]);

test('a threshold start and a timed stop become a valid set-up', () => {
  const read = readSetupForm(
    { ...form, start: 'threshold', level: -2, direction: 'falling', stop: 'timed', seconds: 3 },
    100,
  );
  expect(setupSchema.parse(read.setup)).toMatchObject({
    start: { measurementId: 'force', level: -2, direction: 'falling', preTriggerSeconds: 0.5 },
    stop: { kind: 'timed', seconds: 3 },
  });
});

test.each<[Partial<SetupForm>, string]>([
  [{ rateHz: 101 }, 'rateHz'],
  [{ rateHz: 0.5 }, 'rateHz'],
  [{ start: 'threshold' }, 'level'],
  [{ stop: 'timed', seconds: 0 }, 'seconds'],
  [{ stop: 'count', samples: 2.5 }, 'samples'],
  [
    { mode: 'table', typedColumns: typedColumnsFor('table', []).map(column => ({ ...column, name: 'x ' })) },
    'typedColumns',
  ],
])('%j is refused at its field', (change, field) => {
  const read = readSetupForm({ ...form, ...change }, 100);
  expect([read.setup, Object.keys(read.faults)]).toEqual([null, [field]]);
});

test('the default rate follows the fastest quantity, the settings and the cap', () => {
  expect(defaultRateHz(['acceleration'], {}, 100)).toBe(100);
  expect(defaultRateHz(['acceleration', 'soundLevel'], {}, 20)).toBe(20);
  expect(defaultRateHz(['temperature'], { slow: 5 }, 10)).toBe(5);
});

test('a phone is a screen whose shortest side is under 600', () => {
  expect([isPhoneScreen({ width: 1300, height: 599 }), isPhoneScreen({ width: 600, height: 960 })]).toEqual([
    true,
    false,
  ]);
});
