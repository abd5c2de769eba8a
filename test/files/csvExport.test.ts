import fc from 'fast-check';

import { showLanguage } from '../../App/Localization';
import type { Formula } from '../../App/Models/Experiment';
import { LANGUAGE_CODES, LANGUAGES, type DecimalMark } from '../../App/Models/Language';
import type { RunColumn } from '../../App/Models/Run';
import { isCancellation } from '../../App/Signal/Work';
import { runOf, storeRamps } from '../storage/contents';
import { imported, notesOn } from './device';
import { device, exported, typed, type Recorded } from './exported';

afterEach(() => showLanguage('en'));

test('a run has names and units in its header, time from 0, and empty gaps', async () => {
  const run: Recorded = [{}, { force: [9.81, NaN, -0.1] }];
  expect(await exported([run])).toBe('\ufeff"Time (s)","Force (N)"\r\n0,9.81\r\n0.01,\r\n0.02,-0.1\r\n');
  expect(await exported([run], { decimalMark: ',' })).toBe(
    '\ufeff"Time (s)";"Force (N)"\r\n0;9,81\r\n0,01;\r\n0,02;-0,1\r\n',
  );
});

test('it follows the units in Settings, and includes calculated columns', async () => {
  const columns: RunColumn[] = [{ id: 't', name: 'Water', unit: '°C', quantity: 'temperature', origin: 'sensor' }];
  const twice: Formula = {
    id: 'f',
    name: 'Twice',
    unit: '',
    quantity: 'other',
    expression: '2 * T',
    inputs: [{ symbol: 'T', columnId: 't', unit: '°C' }],
  };
  expect(await exported([[{ columns }, { t: [100, 22.5] }]], { units: { temperature: '°F' }, formulas: [twice] })).toBe(
    '\ufeff"Time (s)","Water (°F)","Twice"\r\n0,212,200\r\n0.01,72.5,45\r\n',
  );
});

test('text is never a formula, and reads back as it was typed', async () => {
  const names = ['=1+1', '+A1', '-x', '@SUM', 'say "a", b; c', 'Ratio (left)', '20', 'a/s'];
  const text = await exported([
    [{ mode: 'table', columns: names.map(name => typed(name)) }, Object.fromEntries(names.map(name => [name, [1]]))],
  ]);
  expect(text).toContain(`"'=1+1","'+A1","'-x","'@SUM"`);
  expect(await imported(text)).toEqual(['[]', ...names.map(name => `${name}: 1`)]);
  const named = await exported([
    [{ name: '\t=cmd()' }, { force: [1] }],
    [{}, { force: [2] }],
  ]);
  expect(named).toContain(`"'=cmd(): Time (s)"`);
});

test.each(LANGUAGE_CODES)('runs of every kind import back in %s', async language => {
  await showLanguage(language);
  const text = await exported(
    [
      [{ name: 'Fast', columns: [typed('Level', 'dB(A)')] }, { Level: [1.234, NaN, 2.345] }],
      [
        { name: 'Kept', mode: 'keep', columns: [typed('V', 'mL', 'kept'), typed('Fall time', 's', 'kept')] },
        { kept: [3.5, 9], V: [20, 10], 'Fall time': [1, 2] },
      ],
      [{ name: 'Typed', mode: 'table', columns: [typed('V', 'mL')] }, { V: [5, 6.5] }],
    ],
    { decimalMark: LANGUAGES[language][1] },
  );
  expect(await imported(text)).toEqual([
    ...['[Typed]', 'V (mL): 5 6.5'],
    ...['[Fast]', 'Level (dB(A)): 0=1.234 0.01=NaN 0.02=2.345'],
    ...['[Kept]', 'V (mL): 3.5=20 9=10', 'Fall time (s): 3.5=1 9=2'],
  ]);
  expect(await notesOn(text)).toEqual([]);
});

test('an export can be cancelled while its run is still being read', async () => {
  const { experiment, runs } = await storeRamps(device.vault, [600_000]);
  const cancel = new AbortController();
  const { readBlocks } = device.vault;
  let batches = 0;
  jest.spyOn(device.vault, 'readBlocks').mockImplementationOnce((runId, seriesId, visit) =>
    readBlocks(runId, seriesId, blocks => {
      batches++;
      cancel.abort();
      return visit(blocks);
    }),
  );
  const locale = { decimalMark: '.', time: 'Time', measurement: String, run: String } as const;
  const writing = device.files.writeCsv({ experiment, runs, units: {}, locale }, { signal: cancel.signal });
  expect(await writing.catch(isCancellation)).toBe(true);
  expect(batches).toBe(1);
  expect(device.bank.peek(runs[0].id)).toBeUndefined();
  expect(await device.bank.using(runs[0], series => series.get('force')?.length)).toBe(600_000);
});

test('a column named like a time reads back as values, and retimes nothing', async () => {
  const columns = [typed('x', 'm'), typed('t', 's'), typed('v', 'm/s')];
  const text = await exported([
    [
      { columns, rateHz: 1 },
      { x: [1, 2], t: [5, 6], v: [3, 4] },
    ],
  ]);
  expect(await imported(text)).toEqual(['[]', 't (s): 0=5 1=6', 'x (m): 0=1 1=2', 'v (m/s): 0=3 1=4']);
});

test('so do several such columns in one run', async () => {
  const columns = [typed('Fall time', 's'), typed('t', 's'), typed('x', 'm')];
  const text = await exported([
    [
      { columns, rateHz: 1 },
      { 'Fall time': [9, 2], t: [5, 6], x: [3, 4] },
    ],
  ]);
  expect(await imported(text)).toEqual(['[]', 't (s): 0=5 1=6', 'Fall time (s): 0=9 1=2', 'x (m): 0=3 1=4']);
});

test('runs with the same name stay apart', async () => {
  const text = await exported([
    [{ name: 'Try: a' }, { force: [1] }],
    [{ name: 'Try: a' }, { force: [2] }],
  ]);
  expect(await imported(text)).toEqual(['[Try a #1]', 'Force (N): 0=1', '[Try a #2]', 'Force (N): 0=2']);
});

test('every float32 reading and float64 value reads back exactly, with no question asked', async () => {
  const finite = { noNaN: true, noDefaultInfinity: true };
  const thousandths = fc.integer({ min: 1001, max: 999_999 }).map(whole => whole / 1000);
  const rows = fc.array(
    fc.oneof(fc.tuple(fc.float(finite), fc.double(finite)), fc.tuple(thousandths.map(Math.fround), thousandths)),
    { minLength: 1, maxLength: 6 },
  );
  await fc.assert(
    fc.asyncProperty(rows, fc.constantFrom<DecimalMark>('.', ','), async (pairs, decimalMark) => {
      const series = { force: pairs.map(([reading]) => reading + 0), x: pairs.map(([, value]) => value + 0) };
      const columns = [...runOf('').columns, typed('x')];
      const [, force, x] = await imported(await exported([[{ columns, rateHz: 1 }, series]], { decimalMark }));
      const valuesIn = (line: string) => [...line.matchAll(/=(\S+)/g)].map(match => Number(match[1]));
      expect({ force: valuesIn(force).map(Math.fround), x: valuesIn(x) }).toEqual(series);
    }),
  );
});
