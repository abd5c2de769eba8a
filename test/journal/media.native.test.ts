import { newExperiment } from '../../App/Models/Experiment';
import { newId } from '../../App/Models/Id';
import { originalIdOf } from '../../App/Models/JournalEntry';
import type { Page } from '../../App/Models/Page';
import { createJournal } from '../../App/Services/Journal';
import { createMedia } from '../../App/Services/Media';
import { createReports } from '../../App/Services/Reports';
import { createVault } from '../../App/Services/Vault';
import { journalEntrySchema } from '../../contracts/journal';
import { mediaItemSchema, type Annotation } from '../../contracts/media';
import { fakePorts } from '../fakes/ports';
import { quartersOf } from './pixels';
import { holdsLocation, sample } from './samples';

const DAY_MS = 24 * 60 * 60 * 1000;
const PNG = Buffer.from(sample('located.png')).toString('base64');

async function setUp() {
  const ports = fakePorts();
  const vault = createVault({ ports });
  const media = createMedia({ ports, vault });
  const experiment = newExperiment(newId(), 'Pendulum', new Date());
  await vault.create(experiment);
  const aDayPasses = () => (ports.clock.date = () => new Date(Date.now() + DAY_MS));
  return { ports, vault, media, journal: createJournal({ ports, vault, media }), id: experiment.id, aDayPasses };
}

function pageShowing(mediaId: string): Page {
  return {
    id: newId(),
    order: 0,
    title: '',
    tiles: [{ id: newId(), kind: 'image', x: 0, y: 0, w: 4, h: 4, config: { mediaId, caption: '' } }],
  };
}

function withOrientation(name: string, orientation: number) {
  const bytes = Buffer.from(sample(name));
  bytes[bytes.indexOf(Buffer.from('0112000300000001', 'hex')) + 9] = orientation;
  return new Uint8Array(bytes);
}

describe.each(['jpg', 'png', 'webp'])('a %s photo', format => {
  test.each([
    [1, '64×32 red green blue white'],
    [2, '64×32 green red white blue'],
    [3, '64×32 white blue green red'],
    [4, '64×32 blue white red green'],
    [5, '32×64 red blue green white'],
    [6, '32×64 blue red white green'],
    [7, '32×64 white green blue red'],
    [8, '32×64 green white red blue'],
  ])('with orientation %i is stored and printed upright, with no location', async (orientation, upright) => {
    const { media } = await setUp();
    const item = mediaItemSchema.parse(await media.addBytes(withOrientation(`located.${format}`, orientation)));
    expect(upright).toContain(`${item.width}×${item.height}`);
    for (const bytes of [await media.read(item), (await media.pictureOf(item)).bytes]) {
      expect([quartersOf(bytes), holdsLocation(bytes)]).toEqual([upright, false]);
    }
  });
});

test.each(['jpg', 'png', 'webp', 'gif', 'mp4', 'mov'])(
  'a %s is cleaned on every way in, and restored exactly',
  async format => {
    const [here, there, elsewhere] = [await setUp(), await setUp(), await setUp()];
    const located = sample(`located.${format}`);
    here.ports.camera.inView.photo = located;
    const item = await here.media.addPicked(await here.ports.camera.capture());
    const bytes = await here.media.read(item);
    await there.media.restore(item, bytes);
    await elsewhere.media.restore(item, located);

    expect(holdsLocation(bytes)).toBe(false);
    for (const { media } of [there, elsewhere])
      expect([await media.get(item.id), await media.read(item)]).toEqual([item, bytes]);
  },
);

test('restoring never replaces what is here', async () => {
  const { media } = await setUp();
  const item = await media.addBytes(sample('located.jpg'));
  await media.restore({ ...item, width: 1 }, withOrientation('located.jpg', 3));
  expect(await media.get(item.id)).toEqual(item);
  expect(quartersOf(await media.read(item))).toBe('32×64 blue red white green');
});

test('a full disk is reported and leaves nothing', async () => {
  const { ports, vault, media } = await setUp();
  ports.mediaFiles.write = () => Promise.reject(new Error('ENOSPC'));
  await expect(media.addBytes(sample('located.jpg'))).rejects.toThrow('media.notStored');
  expect(await vault.collection('media').list()).toEqual([]);
});

test('media stays while an experiment or an activity uses it, and an unused pick stays a day', async () => {
  const { ports, vault, media, id, aDayPasses } = await setUp();
  const items = await Promise.all(['gif', 'mp4', 'jpg'].map(format => media.addBytes(sample(`located.${format}`))));
  await Promise.all(items.map(media.stillUriOf));
  const activity = { id: newId(), pages: [pageShowing(items[1].id)] };
  await vault.edit(id, { pages: [pageShowing(items[0].id)] });
  await vault.collection('activities').put(activity);
  async function survivors() {
    await media.sweep();
    return (await Promise.all(items.map(item => media.get(item.id)))).flatMap(item => item?.type ?? []);
  }

  expect(await survivors()).toEqual(['gif', 'video', 'photo']);
  expect(ports.mediaFiles.files.size).toBe(5);
  await vault.remove(id);
  expect(await survivors()).toEqual(['video', 'photo']);
  aDayPasses();
  expect(await survivors()).toEqual(['video']);
  await vault.collection('activities').remove(activity.id);
  expect([await survivors(), ports.mediaFiles.files.size]).toEqual([[], 0]);
});

test('annotating or deleting in a duplicate leaves the first experiment alone', async () => {
  const { ports, vault, media, journal, id } = await setUp();
  const original = await media.addBytes(sample('located.jpg'));
  await journal.addMedia(id, original);
  const copyId = await vault.duplicate(id, 'Copy');
  const [copied] = await journal.list(copyId);
  const annotations: Annotation[] = [{ kind: 'pen', ink: 'red', points: [[1, 2]] }];
  await journal.saveAnnotated(copyId, copied.id, { original, annotations, finished: PNG });

  const annotated = journalEntrySchema.parse((await journal.list(copyId))[0]);
  expect(await media.get(originalIdOf(annotated) ?? '')).toMatchObject({ annotations, localUri: original.localUri });
  await journal.remove(copied.id);
  const [first] = await journal.list(id);
  expect([first.item, await ports.mediaFiles.list()]).toEqual([original, [original.localUri]]);
  await journal.remove(first.id);
  expect(await ports.mediaFiles.list()).toEqual([]);
});

test('entry 501 is refused', async () => {
  const { vault, journal, id } = await setUp();
  await vault
    .collection('journal')
    .put(...Array.from({ length: 500 }, (_, order) => ({ id: newId(), experimentId: id, order })));
  await expect(journal.addSnapshot(id, PNG)).rejects.toThrow('journal.full');
});

test('an HTML archive plays its GIF and video, holds no location and outlasts a sweep', async () => {
  const { ports, vault, media, id } = await setUp();
  const reports = createReports({ ports, vault, media, api: { uploadMedia: jest.fn() } });
  ports.video.firstFrame = async () => new Uint8Array(1);
  const added = await Promise.all(['jpg', 'gif', 'mov'].map(format => media.addBytes(sample(`located.${format}`))));
  const items = added.map(item => ({ label: '"><b>', text: '', picture: item.id }));
  const outline = { language: 'he', title: '</title>', byline: [], sections: [{ heading: 'Journal', items }] };
  const kept = await reports.make({ experimentId: id, format: 'html', target: 'share', outline }, {});
  await media.sweep();
  await reports.deliver(kept, {});

  const html = Buffer.from(ports.documents.shared[0].bytes).toString();
  const embedded = [...html.matchAll(/src="data:(.+?);base64,(.+?)"/g)];
  expect(embedded.map(([, mime, data]) => [mime, holdsLocation(Buffer.from(data, 'base64'))])).toEqual([
    ['image/jpeg', false],
    ['image/gif', false],
    ['video/quicktime', false],
  ]);
  expect(html).toContain('dir="rtl"');
  expect(html).toContain('<title>&lt;/title&gt;</title>');
  expect(html).not.toContain('<b>');
});

test('an export names the entry whose picture is lost, and a cancelled one keeps no file', async () => {
  const { ports, vault, media, id } = await setUp();
  const reports = createReports({ ports, vault, media, api: { uploadMedia: jest.fn() } });
  const item = await media.addBytes(sample('located.jpg'));
  const sections = [{ heading: 'Journal', items: [{ label: '1. Photo', text: '', picture: item.id }] }];
  const outline = { language: 'en', title: 'Lab', byline: [], sections };
  const make = (signal?: AbortSignal) =>
    reports.make({ experimentId: id, format: 'pdf', target: 'share', outline }, { signal });

  await expect(make(AbortSignal.abort())).rejects.toThrow('common.cancelled');
  await ports.mediaFiles.remove(item.localUri);
  await expect(make()).rejects.toMatchObject({
    phrase: { key: 'journalExport.badPicture', values: { name: '1. Photo' } },
  });
  expect(await ports.mediaFiles.list()).toEqual([]);
});
