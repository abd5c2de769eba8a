import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { ANSWERS, obstacleOf, type ImportChoices } from '../../App/Models/DataImport';
import { Fault } from '../../App/Models/Fault';
import { experimentSchema } from '../../contracts/experiment';
import { runSchema } from '../../contracts/run';
import { fakeDocument, type FakeDocument } from '../fakes/documents';
import { storedColumns } from '../storage/contents';
import { inWords, newDevice } from './device';
import { contentsOf, storeFullExperiment } from './fullExperiment';

const CPU_CAP_MS = 5000;
const MEMORY_CAP_BYTES = 400e6;

const device = newDevice();

async function checkStored(experimentId: string) {
  const { experiment, runs } = (await device.vault.open(experimentId))!;
  experimentSchema.parse(experiment);
  for (const run of runs) {
    const series = await storedColumns(device.vault, runSchema.parse(run));
    expect(
      Object.values(series)
        .flat()
        .filter(value => Math.abs(value) === Infinity),
    ).toEqual([]);
    for (const { timeId } of run.columns) {
      const times = timeId ? series[timeId] : [];
      expect(times.filter((time, index) => index > 0 && !(time >= times[index - 1]))).toEqual([]);
    }
  }
}

/** Any file either becomes a sound experiment or is refused in words, within the caps. Gives the experiment's id. */
async function survive(content: string | Uint8Array, choices: ImportChoices = {}) {
  const cpu = process.cpuUsage();
  const { arrayBuffers } = process.memoryUsage();
  try {
    const opened = await device.files.open(fakeDocument('file', content));
    if (opened.kind === 'activity') return undefined;
    let experiment = opened.kind === 'experiment' ? opened.experiment : undefined;
    if (opened.kind === 'table') {
      const { preview, store } = await opened.interpret(choices);
      preview.notes.forEach(inWords);
      if (!obstacleOf(preview, choices)) experiment = await store({ title: 'Fuzz', units: {} });
    }
    if (experiment) await checkStored(experiment.id);
    return experiment?.id;
  } catch (error) {
    if (!(error instanceof Fault)) throw error;
    expect(inWords(error.phrase)).not.toContain('{{');
    return undefined;
  } finally {
    expect(process.cpuUsage(cpu).user / 1000).toBeLessThan(CPU_CAP_MS);
    expect(process.memoryUsage().arrayBuffers - arrayBuffers).toBeLessThan(MEMORY_CAP_BYTES);
  }
}

describe('tables', () => {
  // prettier-ignore
  const headings = fc.constantFrom(
    'Time (s)', 'time', 'timestamp', 't', 'Date', 'A: Time (min)', 'A: x', 'B: x', 'x (m) Run 1', 'Time (d) Run 2', '', '()',
    '__proto__', 'constructor', 'x'.repeat(300), `y (${'m'.repeat(60)})`, 'Total',
  );
  // prettier-ignore
  const cells = fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: -5, max: 50 }).map(String) },
    { weight: 2, arbitrary: fc.double().map(String) },
    { weight: 3, arbitrary: fc.constantFrom(
      '', ' ', '1,234', '1.234', '1e308', '-1e308', '1e999', '1700000000000', '12:30', '1/2/2025', '31/12/9999 23:59', '0000-00-00',
      '10:00:00', '59:59.9', '5 kg', '#N/A', '"', '""', 'Total',
    ) },
    { weight: 1, arbitrary: fc.string({ unit: 'grapheme' }) },
  );
  const choices = fc.record(
    Object.fromEntries(Object.entries(ANSWERS).map(([kind, answers]) => [kind, fc.constantFrom(...answers)])),
  );

  test('of odd headings and cells', async () => {
    const table = fc.integer({ min: 1, max: 5 }).chain(width => {
      const row = { minLength: width, maxLength: width };
      return fc.tuple(fc.array(headings, row), fc.array(fc.array(cells, row)));
    });
    const property = fc.asyncProperty(
      table,
      fc.constantFrom(',', ';', '\t'),
      choices,
      async ([header, rows], delimiter, chosen) => {
        await survive([header, ...rows].map(row => row.join(delimiter)).join('\n'), chosen);
      },
    );
    await fc.assert(property, { numRuns: 500 });
  });

  test('of any bytes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 300, size: 'max' }), async bytes => void (await survive(bytes))),
    );
  });

  test.each([
    ['one endless line', '1'.repeat(6e6)],
    ['separators alone', ','.repeat(3e6)],
    ['quotes alone', `a,b\n1,2\n${'"'.repeat(2e6 + 1)}`],
    ['stray quotes', `a,b\n1,2\n"${'a" '.repeat(5e5)}`],
    ['an open quote over many lines', `a,b\n1,"${'1,2\n'.repeat(2e6)}`],
    ['brackets in every heading', `${Array(2000).fill('(a) ['.repeat(120))}\n${Array(2000).fill(1)}\n`],
    [
      'a run for every column',
      `${Array.from({ length: 16_000 }, (_, run) => `x (m) Run ${run}`)}\n${Array(16_000).fill(1)}\n`,
    ],
    [
      'a time for every column',
      `${Array.from({ length: 16_000 }, (_, run) => `lap${run} time`)}\n${Array(16_000).fill(1)}\n${Array(16_000).fill(2)}\n`,
    ],
    ['a header on every other row', 'Time (s),F\n1,2\n'.repeat(1e5)],
    ['time that only falls', `Time (s),F\n${Array.from({ length: 1e5 }, (_, row) => `${-row},1\n`).join('')}`],
  ])('made to be slow: %s', async (_title, text) => void (await survive(text, { backwards: 'split' })));
});

describe('.kymo files', () => {
  let file: Uint8Array;
  let expected: unknown;

  beforeAll(async () => {
    const id = await storeFullExperiment(device, 50);
    file = ((await device.files.writeExperiment(id)) as FakeDocument).bytes;
    expected = await contentsOf(device, id);
  });

  test('with any byte changed are refused, or open unchanged', async () => {
    const place = fc.oneof(
      fc.nat(file.length - 1),
      fc.nat(800).map(back => file.length - 1 - back),
    );
    const property = fc.asyncProperty(place, fc.integer({ min: 1, max: 255 }), async (at, change) => {
      const id = await survive(file.map((byte, index) => (index === at ? byte ^ change : byte)));
      if (id) expect(await contentsOf(device, id)).toEqual(expected);
    });
    await fc.assert(property, { numRuns: 100 });
  });

  test('with any part of the manifest replaced are refused, or are sound', async () => {
    const entries = unzipSync(file);
    const property = fc.asyncProperty(
      fc.nat(450),
      fc.oneof(fc.jsonValue(), fc.constantFrom('__proto__', -1, 1e308, undefined)),
      async (nth, value) => {
        let seen = 0;
        const manifest = JSON.parse(strFromU8(entries['kymo.json']), (_key, old) => (seen++ === nth ? value : old));
        await survive(zipSync({ ...entries, 'kymo.json': strToU8(JSON.stringify(manifest) ?? '') }, { level: 0 }));
      },
    );
    await fc.assert(property, { numRuns: 200 });
  });
});
