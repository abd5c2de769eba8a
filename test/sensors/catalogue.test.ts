import { readFileSync } from 'node:fs';

import en from '../../App/Localization/en.json';
import { nameKey } from '../../App/Localization/Names';
import { PROBE_KINDS } from '../../App/Sensors/Catalogue/Catalogue';
import { PROBE_ROWS } from '../../App/Sensors/Catalogue/ProbeRows';
import { MICRO_BIT } from '../../App/Sensors/Drivers/Table/MicroBit';
import { SCIENCE_JOURNAL } from '../../App/Sensors/Drivers/Table/ScienceJournal';
import { SENSOR_TAG } from '../../App/Sensors/Drivers/Table/SensorTag';
import { STANDARD } from '../../App/Sensors/Drivers/Table/Standard';
import { unitsOf } from '../../App/Signal/Units';

const FIELDS = [...MICRO_BIT, ...SCIENCE_JOURNAL, ...SENSOR_TAG, ...STANDARD].flatMap(source => source.fields);
const MEASUREMENTS = [...PROBE_KINDS.flatMap(kind => kind.parts), ...FIELDS];

test('there are more than 80 different kinds, with the ones that schools ask for', () => {
  const ids = PROBE_KINDS.map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids.length).toBeGreaterThan(80);
  // prettier-ignore
  expect(ids).toEqual(expect.arrayContaining([
    'ph', 'temperature', 'force', 'co2-gas', 'voltage-current', 'thermocouple', 'absolute-pressure-temperature',
    'semiconductor-hall-effect-apparatus', 'hand-dynamometer',
  ]));
});

test('every unit of a quantity that has a choice of units can be converted', () => {
  expect(
    MEASUREMENTS.filter(({ quantity, unit }) => unitsOf(quantity).length > 0 && !unitsOf(quantity).includes(unit)),
  ).toEqual([]);
});

test('every name can be translated', () => {
  const known: Record<string, string> = en.measurementNames;
  expect([...PROBE_KINDS, ...MEASUREMENTS].filter(({ name }) => known[nameKey(name)] !== name)).toEqual([]);
});

test('noise around zero, around the start of a one-sided range or around 100% is within limits', () => {
  PROBE_ROWS.forEach(([id, , , ...rows], kind) =>
    rows.forEach(([, unit, , min, max], part) => {
      const { minValid, maxValid } = PROBE_KINDS[kind].parts[part];
      const rests = [0, Math.max(0, min), ...(unit === '%' && max === 100 ? [100] : [])];
      const readings = rests.flatMap(rest => [rest - (max - min) / 100, rest + (max - min) / 100]);
      expect([id, readings.filter(reading => reading < minValid || reading > maxValid)]).toEqual([id, []]);
    }),
  );
});

test('the docs list every kind with its ranges and their basis', () => {
  const lines = readFileSync('docs/probes.md', 'utf8').split('\n');
  for (const [id, , basis, ...rows] of PROBE_ROWS) {
    const line = lines.find(text => text.includes(`\`${id}\``));
    for (const fact of [basis, ...rows.map(([, , , min, max]) => `${min} to ${max}`)]) expect(line).toContain(fact);
  }
});
