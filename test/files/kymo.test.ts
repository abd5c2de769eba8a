import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { newExperiment } from '../../App/Models/Experiment';
import { newId } from '../../App/Models/Id';
import { mediaPathOf, type ExperimentManifest } from '../../contracts/kymoFile';
import { readActivityFile } from '../../server/activities/activityFile';
import { exampleActivity } from '../activities/examples';
import { fakeDocument, type FakeDocument } from '../fakes/documents';
import { fakeStorage } from '../fakes/storage';
import { sample } from '../journal/samples';
import { FORCE, runOf, storedValues } from '../storage/contents';
import { newBrowser } from '../storage/stores';
import { newDevice, refusalOf, type Device } from './device';
import { contentsOf, storeFullExperiment, videoPage } from './fullExperiment';

type Entries = Record<string, Uint8Array>;

async function bytesOf(device: Device, experimentId: string) {
  return ((await device.files.writeExperiment(experimentId)) as FakeDocument).bytes;
}

async function open(device: Device, bytes: Uint8Array, name = 'lab.kymo') {
  const opened = await device.files.open(fakeDocument(name, bytes));
  if (opened.kind !== 'experiment') throw new Error('Not an experiment');
  return opened.experiment.id;
}

const phone = newDevice();
let original: string;
let file: Uint8Array;

beforeAll(async () => {
  original = await storeFullExperiment(phone, 40_001);
  file = await bytesOf(phone, original);
});

function edited(edit: (manifest: ExperimentManifest, entries: Entries) => unknown) {
  const entries = unzipSync(file);
  const manifest = JSON.parse(strFromU8(entries['kymo.json']));
  edit(manifest, entries);
  return zipSync({ ...entries, 'kymo.json': strToU8(JSON.stringify(manifest)) });
}

test('an experiment goes from SQLite to IndexedDB and back exactly', async () => {
  const browser = newDevice(newBrowser()());
  const other = newDevice();
  const there = await open(browser, file);
  const back = await open(other, await bytesOf(browser, there));
  const expected = await contentsOf(phone, original);
  expect(expected.series[0].overloaded).toEqual([5, 40_000]);
  expect(await contentsOf(browser, there)).toEqual(expected);
  expect(await contentsOf(other, back)).toEqual(expected);
});

test('opening a file never overwrites the experiment that it came from', async () => {
  const device = newDevice();
  const id = await storeFullExperiment(device);
  const saved = await bytesOf(device, id);
  await device.vault.edit(id, { title: 'Later work' });
  const before = await contentsOf(device, id);
  await device.vault.remove(await open(device, saved));
  await device.media.sweep();
  expect(await contentsOf(device, id)).toEqual(before);
});

test('a file that was zipped again, under any name, opens the same', async () => {
  const device = newDevice();
  expect(
    await contentsOf(
      device,
      await open(
        device,
        edited(() => undefined),
        'lab.kymo.zip',
      ),
    ),
  ).toEqual(await contentsOf(phone, original));
});

test('samples whose bytes look like the markers of a zip are only samples', async () => {
  const device = newDevice();
  const experiment = newExperiment(newId(), 'Markers', new Date());
  const values = new Float32Array(Uint32Array.of(0x08074b50, 0x04034b50, 0x02014b50, 0x06054b50).buffer);
  const run = runOf(experiment.id);
  await device.vault.stage(async stage => {
    await stage.append(run.id, FORCE, values);
    return { experiment, runs: [run] };
  });
  const copy = await device.vault.open(await open(device, await bytesOf(device, experiment.id)));
  expect(await storedValues(device.vault, copy!.runs[0].id)).toEqual([...values]);
});

test('a run that was being recorded opens as stopped', async () => {
  const device = newDevice();
  const id = await open(
    device,
    edited(manifest => (manifest.runs[0].state = 'recording')),
  );
  expect((await device.vault.open(id))!.runs.map(run => run.state)).toEqual(['stopped', 'imported', 'stopped']);
});

test('a copy whose title has grown too long is still exported', async () => {
  const id = await open(
    phone,
    await bytesOf(phone, await phone.vault.duplicate(original, `${'a'.repeat(200)} (copy)`)),
  );
  expect((await phone.vault.open(id))!.experiment.title).toBe('a'.repeat(200));
});

test('an activity travels with its media', async () => {
  const video = await phone.media.addBytes(sample('located.mp4'));
  const activity = exampleActivity({ pages: [videoPage(video.id, 0)] });
  const student = newDevice();
  expect(await student.files.open(await phone.files.writeActivity(activity))).toEqual({ kind: 'activity', activity });
  expect(await student.media.read((await student.media.get(video.id))!)).toEqual(await phone.media.read(video));
});

test("the server's command reads the activity file that the app hands out", async () => {
  const video = await phone.media.addBytes(sample('located.mp4'));
  const activity = exampleActivity({ pages: [videoPage(video.id, 0)] });
  const path = join(tmpdir(), `${newId()}.kymo`);
  writeFileSync(path, ((await phone.files.writeActivity(activity)) as FakeDocument).bytes);
  const read = await readActivityFile(path).finally(() => rmSync(path));
  expect(read.activity).toEqual(activity);
  expect(read.media.map(({ bytes }) => [...bytes])).toEqual([[...(await phone.media.read(video))]]);
});

test('a file of format version 1 still opens', async () => {
  const device = newDevice();
  const contents = await contentsOf(
    device,
    await open(device, readFileSync(join(__dirname, 'fixtures/version-1.kymo'))),
  );
  expect(contents).toMatchObject({
    experiment: { title: 'Pendel 振り子', nextRunNumber: 7, hiddenRunIds: [contents.runs[1].id] },
    runs: [{ number: 1, markers: [{ label: 'Let go' }] }, { number: 3, mode: 'keep' }, { name: 'Empty' }],
    fits: [{ type: 'linear', runId: contents.runs[0].id }],
    journal: [{ text: '<b>It swings</b>' }, { kind: 'image' }],
    series: [{ overloaded: [5, 2999] }, { values: [0.1, 2.7] }, { values: [Math.PI, -0] }, { values: [] }],
    items: [{ type: 'video' }, { type: 'photo' }, { annotations: [{ kind: 'arrow' }] }],
  });
  expect(contents.series[0].values.slice(0, 4)).toEqual([0, Math.fround(1 / 3), NaN, 1]);
});

describe('a bad file names its fault and changes nothing', () => {
  const float64 = (...values: number[]) => new Uint8Array(Float64Array.from(values).buffer);
  function claimingSize(size: number) {
    const bytes = Buffer.from(edited(() => undefined));
    bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02', 0, 'latin1') + 24);
    return bytes;
  }

  test.each<[string, () => Uint8Array, string]>([
    ['cut short', () => file.subarray(0, file.length - 30), 'damaged or incomplete'],
    [
      'one bit of a sample changed',
      () => file.map((byte, at) => (at === 1000 ? byte ^ 1 : byte)),
      'damaged or incomplete',
    ],
    ['not a zip', () => strToU8('<html>Sign in</html>'), 'damaged or incomplete'],
    [
      'a newer version',
      () => edited(manifest => Object.assign(manifest, { version: 2, runs: 'changed' })),
      'A newer version of Kymo',
    ],
    [
      'an impossible rate',
      () => edited(manifest => (manifest.runs[0].rateHz = 0)),
      '“runs.0.rateHz” is missing or not valid',
    ],
    ['a missing series', () => edited((_, entries) => delete entries['runs/2/2.float64']), '“runs/2/2.float64”'],
    [
      'half a value',
      () => edited((_, entries) => (entries['runs/2/2.float64'] = new Uint8Array(12))),
      '“runs/2/2.float64”',
    ],
    [
      'an infinite value',
      () => edited((_, entries) => (entries['runs/2/2.float64'] = float64(1, Infinity))),
      '“runs/2/2.float64”',
    ],
    [
      'time that runs backwards',
      () => edited((_, entries) => (entries['runs/2/1.float64'] = float64(2, 1))),
      '“runs/2/1.float64”',
    ],
    [
      'one entry used for two runs',
      () => edited(({ series }) => (series[3].path = series[0].path)),
      '“runs/1/1.float32”',
    ],
    [
      'the last of its media missing',
      () => edited(({ media }, entries) => Reflect.deleteProperty(entries, media.map(mediaPathOf).sort().pop()!)),
      '“media/',
    ],
    ['more bytes than it states', () => claimingSize(160_008), 'damaged'],
    ['too much once unpacked', () => claimingSize(3e9), 'Unpacked, this file is larger than the limit of 2000 MB.'],
  ])('%s', async (_title, make, message) => {
    const storage = fakeStorage();
    const device = newDevice(storage);
    expect(await refusalOf(open(device, make()))).toContain(message);
    expect(await device.vault.summaries()).toEqual([]);
    expect(storage.database.prepare('SELECT count(*) AS blocks FROM blocks').get()).toEqual({ blocks: 0 });
    expect([...device.ports.mediaFiles.files.keys()]).toEqual([]);
  });
});

test('writing and opening can be cancelled', async () => {
  const cancelled = { signal: AbortSignal.abort() };
  const device = newDevice();
  expect(await refusalOf(phone.files.writeExperiment(original, cancelled))).toBe('Cancelled.');
  expect(await refusalOf(device.files.open(fakeDocument('lab.kymo', file), cancelled))).toBe('Cancelled.');
  expect(await device.vault.summaries()).toEqual([]);
});
