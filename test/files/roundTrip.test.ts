import fc from 'fast-check';

import type { DecimalMark } from '../../App/Models/Language';
import { imported } from './device';
import { exported, typed, type Recorded } from './exported';

interface Table {
  name: string;
  timed: boolean;
  headings: string[][];
  rows: number;
}

// prettier-ignore
const RUN_NAMES = [
  'Run 1', 'Run 2', 'Run 12', 'Ice', 'Ice (salted)', 'Ice (salted) again', 'Cart [B] fast', 'Time trial 2', 'Time', '20',
  '5 kg', 'Mean', 'a, b; c', '=sum', 'Серия 3',
];
// prettier-ignore
const MEASURED = [
  ['Mass', 'g'], ['Mass', 'kg'], ['Length', 'cm'], ['pH', ''], ['Load', 'coins'], ['Level', 'dB(A)'], ['Ratio (left)', ''],
  ['Pull (max) left', 'N'], ['Left: Force', 'N'], ['Right: Force', 'N'], ['Left: Angle', ''], ['Mix 1:2', ''], ['20', ''],
  ['a/s', ''], ['Total', ''], ['-x', 'm'], ['T (wet) inside', ''], ['T (wet) outside', ''],
];
// prettier-ignore
const LIKE_TIME = [['Time', 's'], ['Time', 'min'], ['Fall time', 's'], ['Period', 's'], ['t', ''], ['Day', '']];

const measured = (maxLength: number) => fc.shuffledSubarray(MEASURED, { minLength: 1, maxLength });
const tableOf = (timed: boolean, headings: fc.Arbitrary<string[][]>): fc.Arbitrary<Table> =>
  fc.record({
    name: fc.constantFrom(...RUN_NAMES),
    timed: fc.constant(timed),
    headings,
    rows: fc.integer({ min: 1, max: 4 }),
  });
const experiments = fc.uniqueArray(
  fc.oneof(
    tableOf(false, measured(1)),
    tableOf(false, fc.subarray(LIKE_TIME, { minLength: 1, maxLength: 1 })),
    tableOf(false, measured(3)),
    tableOf(true, measured(3)),
  ),
  { minLength: 1, maxLength: 4, selector: ({ name }) => name },
);

const valuesOf = (rows: number, run: number, column: number) =>
  Array.from({ length: rows }, (_, row) => 100 * run + 10 * column + row + 0.5);

function recorded({ name, timed, headings, rows }: Table, run: number): Recorded {
  const columns = headings.map(([heading, unit], column) => ({ ...typed(`c${column}`, unit), name: heading }));
  return [
    { name, columns, rateHz: 1, mode: timed ? 'continuous' : 'table' },
    Object.fromEntries(columns.map(({ id }, column) => [id, valuesOf(rows, run, column)])),
  ];
}

function linesOf({ name, timed, headings, rows }: Table, run: number) {
  const columns = headings.map(([heading, unit], column) => {
    const cells = valuesOf(rows, run, column).map((value, row) => (timed ? `${row}=${value}` : value));
    return `${heading}${unit && ` (${unit})`}: ${cells.join(' ')}`;
  });
  return [`[${name}]`, ...columns];
}

test('typed tables and runs with awkward names read back as they were', async () => {
  const property = fc.asyncProperty(experiments, fc.constantFrom<DecimalMark>('.', ','), async (drawn, decimalMark) => {
    const tables = [...drawn].sort((a, b) => Number(a.timed) - Number(b.timed));
    const lines = await imported(await exported(tables.map(recorded), { decimalMark }));
    // A single run's name is not exported.
    const from = tables.length > 1 ? 0 : 1;
    expect(lines.slice(from)).toEqual(tables.flatMap(linesOf).slice(from));
  });
  await fc.assert(property, { numRuns: 1500 });
});

test.each([
  [false, '"A: pH","","B: pH"\r\n0.5,,100.5'],
  [true, '"A: Time (s)","A: pH","B: Time (s)","B: pH"\r\n0,0.5,0,100.5'],
])('an empty column parts runs only if one has no time (timed: %s)', async (timed, text) => {
  const tables = ['A', 'B'].map(name => ({ name, timed, headings: [['pH', '']], rows: 1 }));
  expect(await exported(tables.map(recorded))).toBe(`\ufeff${text}\r\n`);
});

test.each(['All: Time (s),,A: x,B: x\n0,,1,3\n1,,2,4\n', 'Time (s) Auto,,x () A,,x () B\n0,,1,,3\n1,,2,,4\n'])(
  'other runs share a time across an empty column: %j',
  async text => {
    expect(await imported(text)).toEqual(['[A]', 'x: 0=1 1=2', '[B]', 'x: 0=3 1=4']);
  },
);

test('a column added in a spreadsheet joins the table before it', async () => {
  expect(await imported('A: x,,B: y,twice\n1,,2,4\n')).toEqual(['[A]', 'x: 1', '[B]', 'y: 2', 'twice: 4']);
});
