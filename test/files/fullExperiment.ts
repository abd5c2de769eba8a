import { newId } from '../../App/Models/Id';
import { inJournalOrder, mediaIdsIn, mediaUriFor, type JournalEntry } from '../../App/Models/JournalEntry';
import { experimentFrom } from '../../App/Models/LabActivity';
import { mediaIdsOf, newPage } from '../../App/Models/Page';
import { storedSeriesOf, type RunColumn } from '../../App/Models/Run';
import { exampleActivity } from '../activities/examples';
import { sample } from '../journal/samples';
import { fitOf, FORCE, runOf } from '../storage/contents';
import type { Device } from './device';

const MADE_AT = '2027-01-07T09:00:00.000Z';

export function videoPage(mediaId: string, order: number, experimentId?: string) {
  return {
    ...newPage(
      [{ id: newId(), kind: 'video', x: 0, y: 0, w: 6, h: 4, config: { mediaId, caption: 'Set-up' } }],
      experimentId,
    ),
    order,
  };
}

/** Stores an experiment with one of everything that a file must carry. */
export async function storeFullExperiment({ vault, media }: Device, length = 3000) {
  const photo = await media.addBytes(sample('located.jpg'));
  const marked = await media.annotate(photo, [
    {
      kind: 'arrow',
      ink: 'red',
      points: [
        [1, 2],
        [3, 4],
      ],
    },
  ]);
  const video = await media.addBytes(sample('located.mp4'));
  const plain = experimentFrom(exampleActivity({ title: 'Pendel 振り子' }), newId(), new Date(MADE_AT));
  const { id } = plain;
  const volume: RunColumn = {
    id: 'volume',
    name: 'Volume',
    unit: 'mL',
    quantity: 'volume',
    origin: 'typed',
    timeId: 'kept',
  };
  const runs = [
    runOf(id, { markers: [{ id: newId(), seconds: 1.5, label: 'Let go' }] }),
    runOf(id, { number: 3, name: 'Kept', mode: 'keep', state: 'imported', columns: [volume] }),
    runOf(id, { number: 4, name: 'Empty' }),
  ];
  const experiment = {
    ...plain,
    pages: [...plain.pages, videoPage(video.id, plain.pages.length, id)],
    hiddenRunIds: [runs[1].id],
    nextRunNumber: 7,
  };
  const entry = { experimentId: id, createdAt: MADE_AT };
  const journal: JournalEntry[] = [
    { ...entry, id: newId(), kind: 'note', text: '<b>It swings</b>', order: 0 },
    {
      ...entry,
      id: newId(),
      kind: 'image',
      mediaUri: mediaUriFor(photo.id),
      originalUri: mediaUriFor(marked.id),
      order: 1,
    },
  ];
  const flags = new Uint8Array(Math.ceil(length / 8));
  for (const index of [5, length - 1]) flags[index >> 3] |= 1 << (index & 7);
  await vault.stage(async stage => {
    await stage.append(
      runs[0].id,
      FORCE,
      Float32Array.from({ length }, (_, index) => (index === 2 ? NaN : index / 3)),
      flags,
    );
    await stage.append(runs[1].id, { id: 'kept', precision: 'float64' }, [0.1, 2.7]);
    await stage.append(runs[1].id, { id: 'volume', precision: 'float64' }, [Math.PI, -0]);
    return { experiment, runs, fits: [fitOf(runs[0])], journal };
  });
  return id;
}

/** All that is stored of an experiment. Its own ids, which a copy changes, are numbered in the order they appear. */
export async function contentsOf({ vault, bank, media }: Device, experimentId: string) {
  const { experiment, runs, fits } = (await vault.open(experimentId))!;
  const journal = inJournalOrder(await vault.collection<JournalEntry>('journal').list(experimentId));
  const mediaIds = [...mediaIdsOf(experiment.pages), ...mediaIdsIn(journal)];
  const items = await Promise.all(mediaIds.map(async id => (await media.get(id))!));
  const series = [];
  for (const run of runs) {
    const held = await bank.using(run, all => storedSeriesOf(run).map(({ id }) => all.get(id)!));
    for (const one of held) {
      const values = [...one.read(0, one.length)];
      series.push({ values, overloaded: [...values.keys()].filter(index => one.isOverloaded(index)) });
    }
  }
  const sorted = (_key: string, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort())
      : value;
  const numbers = new Map<string, string>(mediaIds.map(id => [id, id]));
  const records = JSON.stringify({ experiment: { ...experiment, updatedAt: '' }, runs, fits, journal }, sorted).replace(
    /[\da-f]{8}-[\da-f-]{27}/g,
    id => numbers.get(id) ?? numbers.set(id, `id ${numbers.size}`).get(id)!,
  );
  return { ...JSON.parse(records), series, items, bytes: await Promise.all(items.map(item => media.read(item))) };
}
