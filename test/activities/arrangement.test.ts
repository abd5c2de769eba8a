import fc from 'fast-check';

import { afterNudge, afterPull, MIN_TILE_CELLS, withNewTile, type Grip } from '../../App/Models/Arrangement';
import { newPage } from '../../App/Models/Page';
import { STARTER_NAMES, starterDropsWork, starterOf, withStarter } from '../../App/Models/Starters';
import { newTile, TILE_KINDS, type Tile } from '../../App/Models/Tile';
import { pagesSchema } from '../../contracts/page';

const tileAt = (x: number, y: number, w: number, h: number) => newTile('graph', { x, y, w, h });
const frames = (tiles: Tile[]) => tiles.map(({ x, y, w, h }) => [x, y, w, h].join());
const pull = (tiles: Tile[], grip: Grip, dx: number, dy: number, how = afterPull) =>
  frames(how(tiles, { tileId: tiles[0].id, grip, dx, dy }));

test('a moved tile goes where it is put, and stops at the edge of the page', () => {
  expect(pull([tileAt(0, 0, 4, 3)], 'body', 3, 2)).toEqual(['3,2,4,3']);
  expect(pull([tileAt(0, 0, 4, 3)], 'body', 30, -9)).toEqual(['8,0,4,3']);
});

test('a tile that clips another stops beside it, and one that covers half of it changes places', () => {
  const tiles = [tileAt(0, 0, 4, 8), tileAt(6, 0, 6, 8)];
  expect(pull(tiles, 'body', 3, 0)).toEqual(['2,0,4,8', '6,0,6,8']);
  expect(pull(tiles, 'body', 4, 0)).toEqual(['6,0,6,8', '0,0,4,8']);
});

test('one key press changes places on a full page', () => {
  expect(pull([tileAt(0, 0, 8, 8), tileAt(8, 0, 4, 8)], 'body', 1, 0, afterNudge)).toEqual(['8,0,4,8', '0,0,8,8']);
});

test('a growing tile takes room from its neighbours until they are as small as a tile can be', () => {
  const tiles = [tileAt(0, 0, 6, 8), tileAt(6, 0, 6, 4), tileAt(6, 4, 6, 4)];
  expect(pull(tiles, 'last', 2, 0)).toEqual(['0,0,8,8', '8,0,4,4', '8,4,4,4']);
  expect(pull(tiles, 'last', 6, 0)).toEqual(['0,0,10,8', '10,0,2,4', '10,4,2,4']);
});

test('the first corner moves the top and start edges only', () => {
  expect(pull([tileAt(4, 4, 4, 4)], 'first', -2, 9)).toEqual(['2,6,6,2']);
});

test('a new tile takes the largest free space, or else half of the largest tile', () => {
  expect(frames(withNewTile([tileAt(0, 0, 4, 3)], 'text'))).toEqual(['0,0,4,3', '4,0,8,8']);
  expect(frames(withNewTile([tileAt(0, 0, 12, 8)], 'text'))).toEqual(['0,0,6,8', '6,0,6,8']);
});

test('any run of edits leaves a valid page of at most six tiles, and loses none', () => {
  const distance = fc.integer({ min: -14, max: 14 });
  const grips = fc.constantFrom<Grip>('body', 'first', 'last');
  const edit = fc.oneof(
    fc.constantFrom(...TILE_KINDS),
    fc.record({ which: fc.nat(), grip: grips, dx: distance, dy: distance }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...STARTER_NAMES),
      fc.array(edit, { minLength: 5, maxLength: 20 }),
      (starter, edits) => {
        let tiles = withStarter([], starter);
        for (const step of edits) {
          const count = Math.min(6, tiles.length + (typeof step === 'string' ? 1 : 0));
          tiles =
            typeof step === 'string'
              ? withNewTile(tiles, step)
              : afterPull(tiles, { ...step, tileId: tiles[step.which % tiles.length].id });
          expect(tiles.filter(({ w, h }) => Math.min(w, h) >= MIN_TILE_CELLS)).toHaveLength(count);
          expect(pagesSchema.safeParse([newPage(tiles)]).error).toBeUndefined();
        }
      },
    ),
  );
});

test('every starter is recognised after it is applied over any other', () => {
  for (const before of STARTER_NAMES) {
    for (const name of STARTER_NAMES) expect(starterOf(withStarter(withStarter([], before), name))).toBe(name);
  }
});

test('a starter keeps what it has a place for, and says when written work would go', () => {
  const [text, graph, question] = withStarter([], 'guided');
  const tiles = [
    { ...text, config: { markdown: 'Steps' } },
    { ...graph, config: { measurementIds: ['F'] } },
    question,
  ] as Tile[];

  expect(withStarter(tiles, 'briefing')[0].config).toEqual({ markdown: 'Steps' });
  expect(withStarter(tiles, 'meter')[0].config).toEqual({ measurementIds: ['F'] });
  expect([starterDropsWork(tiles, 'briefing'), starterDropsWork(tiles, 'meter')]).toEqual([false, true]);
});
