import type { GridFrame } from '../../contracts/grid';
import { isBlank, isDisplayTile, newTile, type Tile, type TileKind } from './Tile';

export interface Slot extends GridFrame {
  kind: TileKind;
}

function slot(kind: TileKind, x = 0, y = 0, w = 12, h = 8): Slot {
  return { kind, x, y, w, h };
}

export const STARTERS = {
  graph: [slot('graph')],
  bar: [slot('bar')],
  meter: [slot('meter')],
  digits: [slot('digits')],
  table: [slot('table')],
  graphAndTable: [slot('graph', 0, 0, 8, 8), slot('table', 8, 0, 4, 8)],
  dashboard: [slot('graph', 0, 0, 8, 8), slot('digits', 8, 0, 4, 4), slot('meter', 8, 4, 4, 4)],
  guided: [slot('text', 0, 0, 5, 8), slot('graph', 5, 0, 7, 5), slot('assessment', 5, 5, 7, 3)],
  text: [slot('text')],
  viewing: [slot('video', 0, 0, 8, 8), slot('assessment', 8, 0, 4, 8)],
  briefing: [slot('text', 0, 0, 6, 8), slot('image', 6, 0, 6, 8)],
  quiz: [
    slot('assessment', 0, 0, 6, 4),
    slot('assessment', 6, 0, 6, 4),
    slot('assessment', 0, 4, 6, 4),
    slot('assessment', 6, 4, 6, 4),
  ],
};

export type StarterName = keyof typeof STARTERS;

export const STARTER_NAMES = Object.keys(STARTERS) as StarterName[];

export function starterOf(tiles: readonly Tile[]): StarterName | undefined {
  const outline = (slots: readonly Slot[]): string =>
    slots
      .map(({ kind, x, y, w, h }) => [kind, x, y, w, h].join())
      .sort()
      .join(' ');
  return STARTER_NAMES.find(name => outline(STARTERS[name]) === outline(tiles));
}

/** Lays a page out afresh. Its tiles move into the slots of their kind, and a new display shows what the first one did. */
export function withStarter(tiles: readonly Tile[], name: StarterName): Tile[] {
  const spare = [...tiles];
  const shown = tiles.find(isDisplayTile)?.config;
  return STARTERS[name].map(({ kind, ...frame }) => {
    const index = spare.findIndex(tile => tile.kind === kind);
    if (index >= 0) return { ...spare.splice(index, 1)[0], ...frame };
    const tile = newTile(kind, frame);
    if (!shown || !isDisplayTile(tile)) return tile;
    return { ...tile, config: { measurementIds: shown.measurementIds, axes: shown.axes, marks: shown.marks } };
  });
}

/** Whether a starter has no slot for something that was written, added or sketched on the page. */
export function starterDropsWork(tiles: readonly Tile[], name: StarterName): boolean {
  const kept = new Set(withStarter(tiles, name).map(tile => tile.id));
  return tiles.some(tile => !kept.has(tile.id) && (isDisplayTile(tile) ? !!tile.config.prediction : !isBlank(tile)));
}
