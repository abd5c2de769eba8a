import {
  MANIFEST_PATH,
  MAX_KYMO_BYTES,
  mediaPathOf,
  type ExperimentManifest,
  type Manifest,
} from '../../../../contracts/kymoFile';
import { underNewIds } from '../../../Models/ExperimentCopy';
import { storedSeriesOf, type Run } from '../../../Models/Run';
import { pacer, type WorkControl } from '../../../Signal/Work';
import type { Stage } from '../../Vault/Vault';
import { bytesOf, tallied } from '../ByteStream';
import type { Opened, Stores } from '../Files';
import { refuseAbove } from '../Limits';
import type { ZipEntry } from '../Zip/ZipReader';
import { invalid, readManifest } from './Manifest';
import { readValues, soundness, VALUE_BYTES } from './SeriesBytes';

/** Hands out an entry once only, so that a small file cannot ask for its bytes many times over. */
type Claim = (path: string) => ZipEntry;

async function restoreMedia({ media }: Stores, manifest: Manifest, claim: Claim): Promise<void> {
  let file: { path: string; bytes: Uint8Array } | undefined;
  for (const item of [...manifest.media].sort((a, b) => (a.localUri < b.localUri ? -1 : 1))) {
    const path = mediaPathOf(item);
    if (file?.path !== path) {
      const { size, stream } = claim(path);
      if (size !== item.byteLength) throw invalid(path);
      file = { path, bytes: await bytesOf(stream) };
    }
    await media.restore(item, file.bytes);
  }
}

async function discardMedia({ media }: Stores, items: Manifest['media']): Promise<void> {
  for (const { id } of items) await media.settle(id);
  if (items.length > 0) await media.sweep();
}

async function stageRun(stage: Stage, run: Run, listings: ExperimentManifest['series'], claim: Claim): Promise<void> {
  for (const series of storedSeriesOf(run)) {
    const listing = listings.find(({ id }) => id === series.id);
    if (!listing) throw invalid('series');
    const { path, size, stream } = claim(listing.path);
    const length = size / VALUE_BYTES[series.precision];
    const overload = listing.overloadPath === undefined ? null : claim(listing.overloadPath);
    if (!Number.isInteger(length) || (overload && overload.size !== Math.ceil(length / 8))) throw invalid(path);
    const flags = overload && (await bytesOf(overload.stream));
    const isSound = soundness(run.columns.some(column => column.timeId === series.id));
    await readValues(stream, series.precision, length, (values, startIndex) => {
      if (!isSound(values)) throw invalid(path);
      return stage.append(run.id, series, values, flags?.subarray(startIndex / 8));
    });
  }
}

/** A run that was being recorded when the file was made is over now. */
function ended(run: Run): Run {
  return run.state === 'imported' ? run : { ...run, state: 'stopped' };
}

async function store(stores: Stores, manifest: Manifest, claim: Claim): Promise<Opened> {
  if (manifest.kind === 'activity') {
    await restoreMedia(stores, manifest, claim);
    return { kind: 'activity', activity: manifest.activity };
  }
  const copy = underNewIds({ ...manifest, runs: manifest.runs.map(ended) });
  await stores.vault.stage(async stage => {
    for (const [index, run] of copy.runs.entries()) {
      await stageRun(
        stage,
        run,
        manifest.series.filter(({ runId }) => runId === manifest.runs[index].id),
        claim,
      );
    }
    await restoreMedia(stores, manifest, claim);
    return copy;
  });
  return { kind: 'experiment', experiment: copy.experiment };
}

/** Stores a `.kymo` file's experiment under new ids, all or nothing, or gives its activity with the media stored. */
export async function readKymo(stores: Stores, entries: readonly ZipEntry[], control?: WorkControl): Promise<Opened> {
  const total = entries.reduce((bytes, entry) => bytes + entry.size, 0);
  refuseAbove(total, MAX_KYMO_BYTES, 'fileFaults.unpacksTooLarge');
  const paced = tallied(total, pacer(control));
  const unclaimed = new Map(entries.map(entry => [entry.path, entry]));
  const claim: Claim = path => {
    const entry = unclaimed.get(path);
    if (!entry) throw invalid(path);
    unclaimed.delete(path);
    return { ...entry, stream: paced(entry.stream) };
  };

  const manifest = await readManifest(claim(MANIFEST_PATH));
  const known = await Promise.all(manifest.media.map(({ id }) => stores.media.get(id)));
  try {
    return await store(stores, manifest, claim);
  } catch (error) {
    const added = manifest.media.filter((_item, index) => !known[index]);
    // If this fails too, a later sweep removes them.
    await discardMedia(stores, added).catch(() => undefined);
    throw error;
  }
}
