import { overlaps, type GridFrame } from '../../contracts/grid';
import { MAX_TILES_PER_PAGE } from '../../contracts/limits';
import { withWorkOf } from './Assessment';
import { newId } from './Id';
import { renumbered, type Page } from './Page';
import { same } from './Same';
import type { Tile } from './Tile';

/** What an editor began with, what it made of that, and what another tab has made of it meanwhile. */
interface Versions<Value> {
  initial: Value;
  edited: Value;
  current: Value;
}

function partOf<Whole, Part>(versions: Versions<Whole>, part: (whole: Whole) => Part): Versions<Part> {
  return { initial: part(versions.initial), edited: part(versions.edited), current: part(versions.current) };
}

function latest<Value>({ initial, edited, current }: Versions<Value>): Value {
  return same(initial, edited) ? current : edited;
}

/** Every id of both sides. The editor's order counts only if it moved something, and a new id follows its neighbour. */
function mergedOrder({ initial, edited, current }: Versions<string[]>): string[] {
  const isUnmoved = same(
    initial.filter(id => edited.includes(id)),
    edited.filter(id => initial.includes(id)),
  );
  const [order, other] = isUnmoved ? [[...current], edited] : [[...edited], current];
  other.forEach((id, index) => {
    if (!order.includes(id)) order.splice(order.indexOf(other[index - 1]) + 1, 0, id);
  });
  return order;
}

function mergedList<Item extends { id: string }>(
  lists: Versions<readonly Item[]>,
  workIn: (item: Item) => unknown,
  merged: (item: Versions<Item>) => Item | Item[],
): Item[] {
  return mergedOrder(partOf(lists, list => list.map(({ id }) => id))).flatMap(id => {
    const { initial, edited, current } = partOf(lists, list => list.find(item => item.id === id));
    if (initial && edited && current) return merged({ initial, edited, current });
    const only = edited ?? current;
    // Whoever deleted it had not seen the other's work on it.
    return only && !(initial && same(workIn(initial), workIn(only))) ? only : [];
  });
}

const frameOf = ({ x, y, w, h }: Tile): GridFrame => ({ x, y, w, h });
const contentOf = ({ kind, config }: Tile): Pick<Tile, 'kind' | 'config'> => ({ kind, config });

function mergedTile(tile: Versions<Tile>): Tile {
  return { ...tile.current, ...latest(partOf(tile, frameOf)), ...latest(partOf(tile, contentOf)) } as Tile;
}

function fitsAmong(placed: readonly Tile[], tile: Tile): boolean {
  return placed.length < MAX_TILES_PER_PAGE && placed.every(other => !overlaps(other, tile));
}

/** Where two layouts clash, the editor's stays, and the tiles that it has no place for get a page of their own. */
function mergedPage(page: Versions<Page>): Page[] {
  const layouts = partOf(page, each => each.tiles);
  const tiles = mergedList(layouts, contentOf, mergedTile);
  const named = { ...page.current, title: latest(partOf(page, each => each.title)) };
  if (tiles.every((tile, index) => fitsAmong(tiles.slice(0, index), tile))) return [{ ...named, tiles }];

  const laidOut = (places: readonly Tile[]): Tile[] =>
    places.flatMap(place => tiles.filter(({ id }) => id === place.id).map(tile => ({ ...tile, ...frameOf(place) })));
  const spare = laidOut(layouts.current.filter(tile => layouts.edited.every(({ id }) => id !== tile.id)));
  const own = { ...named, tiles: laidOut(layouts.edited) };
  return spare.length > 0 ? [own, { ...named, id: newId(), tiles: spare }] : [own];
}

/** The current pages with only the editor's own changes applied. There may be more than an experiment can hold. */
export function mergedPages(pages: Versions<readonly Page[]>): Page[] {
  const merged = mergedList(pages, ({ title, tiles }) => [title, tiles.map(contentOf)], mergedPage);
  // Each side may have deleted the pages that the other kept.
  return renumbered(withWorkOf(pages.current, merged.length > 0 ? merged : pages.edited));
}
