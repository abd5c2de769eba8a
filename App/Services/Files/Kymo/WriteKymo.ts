import { strToU8 } from 'fflate';

import type { Activity } from '../../../../contracts/activity';
import {
  KYMO_VERSION,
  MANIFEST_PATH,
  MAX_KYMO_BYTES,
  MAX_MANIFEST_BYTES,
  mediaPathOf,
  type Manifest,
  type SeriesListing,
} from '../../../../contracts/kymoFile';
import { MAX_NAME_LENGTH } from '../../../../contracts/limits';
import { joined } from '../../../Models/Bytes';
import { Fault } from '../../../Models/Fault';
import { inJournalOrder, mediaIdsIn, type JournalEntry } from '../../../Models/JournalEntry';
import type { MediaItem } from '../../../Models/MediaItem';
import { mediaIdsOf } from '../../../Models/Page';
import { storedSeriesOf } from '../../../Models/Run';
import type { SampleBlock } from '../../../Models/SampleBlock';
import type { Append } from '../../../Platform/Documents/DocumentsPort';
import { pacer, type WorkControl } from '../../../Signal/Work';
import type { ExperimentContents } from '../../Vault/Vault';
import { fileOf, streamOf, tallied, type ByteStream } from '../ByteStream';
import type { Stores } from '../Files';
import { refuseAbove } from '../Limits';
import { writeZip, type AddEntry } from '../Zip/ZipWriter';
import { checkedManifest } from './Manifest';
import { VALUE_BYTES } from './SeriesBytes';

const ENVELOPE = { format: 'kymo', version: KYMO_VERSION } as const;

function whole(bytes: Uint8Array): ByteStream {
  return streamOf(fileOf('', bytes));
}

/** A picture that never reached this device, as from a session that ended early, stays an empty tile. */
async function itemsOf({ media }: Stores, ids: readonly string[]): Promise<MediaItem[]> {
  const items = await Promise.all([...new Set(ids)].map(id => media.get(id)));
  return items.filter(item => item !== undefined);
}

async function writeSeries({ vault }: Stores, add: AddEntry, listing: SeriesListing): Promise<SeriesListing> {
  const flagged: Pick<SampleBlock, 'startIndex' | 'overloadFlags'>[] = [];
  let length = 0;
  await add(listing.path, take =>
    vault.readBlocks(listing.runId, listing.id, blocks => {
      for (const { startIndex, values, overloadFlags } of blocks) {
        if (startIndex !== length) throw new Fault('fileFaults.changed');
        if (overloadFlags)
          flagged.push({ startIndex, overloadFlags: overloadFlags.slice(0, Math.ceil(values.length / 8)) });
        length += values.length;
      }
      return take(
        joined(blocks.map(({ values }) => new Uint8Array(values.buffer, values.byteOffset, values.byteLength))),
      );
    }),
  );
  if (flagged.length === 0) return listing;
  const bitset = new Uint8Array(Math.ceil(length / 8));
  for (const { startIndex, overloadFlags } of flagged) bitset.set(overloadFlags ?? [], startIndex / 8);
  const overloadPath = `${listing.path}.overload`;
  await add(overloadPath, whole(bitset), 'deflated');
  return { ...listing, overloadPath };
}

interface Parts {
  items: MediaItem[];
  sampleBytes: number;
  /** Adds the samples, and gives the manifest that lists them. */
  describe(add: AddEntry): Promise<Manifest>;
}

function writeParts(stores: Stores, append: Append, parts: Parts, control?: WorkControl): Promise<void> {
  const files = new Map(parts.items.map(item => [mediaPathOf(item), item]));
  const total = [...files.values()].reduce((bytes, item) => bytes + item.byteLength, parts.sampleBytes);
  const paced = tallied(total, pacer(control));
  return writeZip(append, MAX_KYMO_BYTES, async add => {
    const manifest = await parts.describe((path, stream, packing) => add(path, paced(stream), packing));
    for (const [path, item] of files) await add(path, paced(whole(await stores.media.read(item))));
    // A file that would not open must fail now, while the work is still here.
    const json = strToU8(JSON.stringify(checkedManifest(manifest)));
    refuseAbove(json.length, MAX_MANIFEST_BYTES, 'fileFaults.tooLarge');
    await add(MANIFEST_PATH, paced(whole(json)), 'deflated');
  });
}

export async function writeExperiment(
  stores: Stores,
  contents: ExperimentContents,
  append: Append,
  control?: WorkControl,
): Promise<void> {
  const { runs } = contents;
  // The title of a copy can have grown past the limit.
  const experiment = { ...contents.experiment, title: contents.experiment.title.slice(0, MAX_NAME_LENGTH) };
  const journal = inJournalOrder(await stores.vault.collection<JournalEntry>('journal').list(experiment.id));
  const items = await itemsOf(stores, [...mediaIdsOf(experiment.pages), ...mediaIdsIn(journal)]);
  const listings: SeriesListing[] = [];
  let sampleBytes = 0;
  for (const [runIndex, run] of runs.entries()) {
    for (const [index, { id, precision }] of storedSeriesOf(run).entries()) {
      listings.push({ runId: run.id, id, path: `runs/${runIndex + 1}/${index + 1}.${precision}` });
      sampleBytes += (await stores.vault.seriesLength(run.id, id)) * VALUE_BYTES[precision];
    }
  }
  async function describe(add: AddEntry): Promise<Manifest> {
    const series: SeriesListing[] = [];
    for (const listing of listings) series.push(await writeSeries(stores, add, listing));
    return { ...ENVELOPE, kind: 'experiment', ...contents, experiment, series, journal, media: items };
  }
  await writeParts(stores, append, { items, sampleBytes, describe }, control);
}

export async function writeActivity(
  stores: Stores,
  activity: Activity,
  append: Append,
  control?: WorkControl,
): Promise<void> {
  const items = await itemsOf(stores, mediaIdsOf(activity.pages));
  const describe = async (): Promise<Manifest> => ({ ...ENVELOPE, kind: 'activity', activity, media: items });
  await writeParts(stores, append, { items, sampleBytes: 0, describe }, control);
}
