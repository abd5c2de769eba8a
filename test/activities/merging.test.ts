import { withNewTile } from '../../App/Models/Arrangement';
import { newPage, type Page } from '../../App/Models/Page';
import { mergedPages } from '../../App/Models/PageMerge';
import { newTile, type Tile } from '../../App/Models/Tile';
import { pagesSchema } from '../../contracts/page';

/** A page for each word. Its first letter is the page, and the rest is what was written on it. */
const pagesOf = (words: string): Page[] =>
  words.split(' ').map((title, order) => ({ id: title[0], title, order, tiles: [] }));

test.each([
  ['edits to different pages', 'a1 b c', 'a b2 c', 'a1 b2 c'],
  ['no change here', 'a b c', 'c x a2', 'c x a2'],
  ['no change there', 'x c a1', 'a b c', 'x c a1'],
  ['a page replaced here', 'a x c', 'a b c', 'a x c'],
  ['pages added by both', 'x a b c', 'a b y c', 'x a b y c'],
  ['pages deleted by both', 'b c', 'a b', 'b'],
  ['a move here', 'c a b', 'a y b2 c', 'c a y b2'],
  ['a move there', 'a x b1 c', 'c b a', 'c b1 a x'],
  ['a move there of a page deleted here', 'a b', 'c a b', 'a b'],
  ['work on pages that the other deleted', 'a1 b', 'b c2', 'a1 b c2'],
  ['one name changed by both', 'a1 b c', 'a2 b c', 'a1 b c'],
  ['every page deleted by one or the other', 'a', 'b c', 'a'],
])('pages merge after %s', (_, edited, current, merged) => {
  const versions = { initial: pagesOf('a b c'), edited: pagesOf(edited), current: pagesOf(current) };
  expect(mergedPages(versions)).toEqual(pagesOf(merged));
});

const text = (x: number) => newTile('text', { x, y: 0, w: 1, h: 4 });
const written = (tile: Tile, markdown: string) => ({ ...tile, config: { markdown } }) as Tile;

function mergedTiles(...versions: [initial: Tile[], edited: Tile[], current: Tile[]]) {
  const page = newPage([]);
  const [initial, edited, current] = versions.map(tiles => [{ ...page, tiles }]);
  return pagesSchema.parse(mergedPages({ initial, edited, current })).map(({ tiles }) => tiles);
}

test('on one page, a tile that was moved here keeps the text that it was given there', () => {
  const [a, b, c, d] = [0, 1, 2, 3].map(text);
  expect(mergedTiles([a, b, c], [{ ...a, y: 4 }, written(b, 'Here')], [written(a, 'There'), b, c, d])).toEqual([
    [written({ ...a, y: 4 }, 'There'), written(b, 'Here'), d],
  ]);
});

test("another tab's tile whose place was taken gets a page of its own", () => {
  const initial = withNewTile([], 'graph');
  const [edited, current] = [withNewTile(initial, 'table'), withNewTile(initial, 'text')];
  expect(mergedTiles(initial, edited, current)).toEqual([edited, [current[1]]]);
});

test('a seventh tile gets a page of its own', () => {
  const [own, other, ...five] = [0, 1, 2, 3, 4, 5, 6].map(text);
  expect(mergedTiles(five, [...five, own], [...five, other])).toEqual([[...five, own], [other]]);
});
