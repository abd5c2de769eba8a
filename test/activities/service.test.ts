import { Fault } from '../../App/Models/Fault';
import { newId } from '../../App/Models/Id';
import type { Activity } from '../../App/Models/LabActivity';
import type { MediaItem } from '../../App/Models/MediaItem';
import { mapTiles, newPage } from '../../App/Models/Page';
import { isDisplayTile, newTile, type Tile } from '../../App/Models/Tile';
import { createServices } from '../../App/Services/Services';
import { fakePorts } from '../fakes/ports';

import { exampleActivity } from './examples';

function start(ports = fakePorts()) {
  const services = createServices(ports);
  const listing = jest.spyOn(services.api, 'listActivities');
  const download = (...entries: unknown[]) => {
    listing.mockResolvedValueOnce(entries);
    return services.activities.download();
  };
  return { ports, services, activities: services.activities, listing, download };
}

const titles = (activities: Activity[]) => activities.map(({ title }) => title);

describe('the online catalogue', () => {
  test('stays on the device through a failed download and a restart', async () => {
    const { ports, activities, listing, download } = start();
    const lab = exampleActivity();
    await download(lab);
    listing.mockRejectedValueOnce(new Fault('offline'));

    await expect(activities.download()).rejects.toThrow('offline');
    expect(await start(ports).activities.cached()).toEqual([lab]);
  });

  test('takes a higher version only, and drops what the server has withdrawn', async () => {
    const { activities, download } = start();
    const [a, b, c] = ['A', 'B', 'C'].map(title => exampleActivity({ title, version: 2 }));
    await download(a, b, c);

    const shelf = await download({ ...a, title: 'A newer', version: 3 }, { ...b, title: 'B older', version: 1 });
    expect(titles(shelf.activities)).toEqual(['A newer', 'B']);
    expect(await activities.cached()).toEqual(shelf.activities);
  });

  test('keeps the cached version of an activity whose update is invalid', async () => {
    const { download } = start();
    const lab = exampleActivity();
    await download(lab);
    expect(await download({ ...lab, version: 2, pages: [] })).toMatchObject({
      activities: [lab],
      refused: [{ title: lab.title }],
    });
  });

  const { pages, setup } = exampleActivity();
  const frame = { x: 0, y: 0, w: 8, h: 8 };
  const formula = { id: 'f', name: 'F', unit: '', quantity: 'other' as const };
  test.each<[Partial<Activity>, RegExp]>([
    [{ minutes: -1 }, /minutes/],
    [{ pages: [newPage([newTile('graph', frame), newTile('text', frame)])] }, /pages.0.tiles: Two tiles overlap/],
    [{ pages: [pages[0], pages[0]] }, /is used twice/],
    [
      {
        pages: mapTiles(pages, tile =>
          isDisplayTile(tile) ? { ...tile, config: { measurementIds: ['ghost'] } } : tile,
        ),
      },
      /page 3 shows .*ghost/,
    ],
    [
      {
        pages: mapTiles(pages, tile =>
          tile.kind === 'assessment' ? { ...tile, config: { ...tile.config, options: ['A', 'B', 'C', 'A'] } } : tile,
        ),
      },
      /page 2 needs two or more options/,
    ],
    [
      {
        setup: {
          ...setup,
          start: { kind: 'threshold', measurementId: 'ghost', level: 0, direction: 'rising', preTriggerSeconds: 0 },
        },
      },
      /start condition/,
    ],
    [
      { formulas: [{ ...formula, expression: 'g', inputs: [{ symbol: 'g', columnId: 'ghost', unit: '' }] }] },
      /formula .*ghost/,
    ],
    [
      { formulas: [{ ...formula, expression: 'f + 1', inputs: [{ symbol: 'f', columnId: 'f', unit: '' }] }] },
      /circular/,
    ],
  ])('refuses invalid activity %# with its cause, and lists the others', async (change, cause) => {
    const shelf = await start().download(
      exampleActivity({ ...change, title: 'Bad' }),
      null,
      exampleActivity({ title: 'Good' }),
    );

    expect(titles(shelf.activities)).toEqual(['Good']);
    expect(shelf.refused.map(({ title }) => title)).toEqual(['Bad', '#2']);
    expect(JSON.stringify(shelf.refused[0].cause)).toMatch(cause);
  });

  test("fetches an activity's pictures once, and only those that are wanted", async () => {
    const id = newId();
    const item: MediaItem = {
      id,
      type: 'photo',
      localUri: `${id}.png`,
      width: 4,
      height: 3,
      byteLength: 3,
      annotations: [],
    };
    const tile = { ...newTile('image', frame), config: { mediaId: item.id, caption: '' } } as Tile;
    const lab = exampleActivity({ pages: [newPage([tile])] });
    const { services, activities, download } = start();
    const fetching = jest.spyOn(services.api, 'downloadActivityMedia').mockResolvedValue(Uint8Array.of(1, 2, 3));
    const storing = jest.spyOn(services.media, 'restore').mockResolvedValue();
    jest.spyOn(services.media, 'get').mockImplementation(async () => storing.mock.lastCall?.[0]);

    await download({ ...lab, media: [item] });
    await activities.fetchMedia(lab.id, [newId()]);
    expect(fetching).not.toHaveBeenCalled();
    await activities.fetchMedia(lab.id, [id]);
    await activities.fetchMedia(lab.id, [id]);

    expect(fetching.mock.calls).toEqual([[lab.id, item.id]]);
    expect(storing.mock.calls).toEqual([[item, Uint8Array.of(1, 2, 3)]]);
  });
});

describe('Mine', () => {
  test("editing one's own activity saves its next version in its place", async () => {
    const { activities } = start();
    const lab = exampleActivity();
    await activities.save(lab);
    const { activity, isCopy } = await activities.draft({ activityId: lab.id });
    await activities.save({ ...activity, title: 'Better' });

    expect(isCopy).toBe(false);
    expect(await activities.mine()).toEqual([{ ...lab, title: 'Better', version: 2 }]);
  });

  test('of two tabs that edit one activity, the later saves beside the earlier', async () => {
    const { activities } = start();
    const lab = exampleActivity();
    await activities.save(lab);
    const { activity } = await activities.draft({ activityId: lab.id });
    for (const title of ['First', 'First', 'Second']) await activities.save({ ...activity, title });

    const mine = await activities.mine();
    expect(mine.map(({ title, id }) => [title, id === lab.id])).toEqual([
      ['First', true],
      ['Second', false],
    ]);
  });

  test('a file never overwrites an activity, and opening it twice adds it once', async () => {
    const { activities } = start();
    const lab = exampleActivity({ title: 'Edited here' });
    await activities.save(lab);
    await activities.receive({ ...lab, title: 'Handed out', version: 9 });
    await activities.receive({ ...lab, title: 'Handed out', version: 9 });

    expect(titles(await activities.mine())).toEqual(['Edited here', 'Handed out']);
  });

  test('an invalid activity is not stored', async () => {
    const { activities } = start();
    await expect(activities.receive(exampleActivity({ needs: [] }))).rejects.toThrow('library.malformed');
    expect(await activities.mine()).toEqual([]);
  });
});
