import { fitsGrid, overlaps, type GridFrame } from '../../contracts/grid';
import { GRID_COLUMNS, GRID_ROWS, MAX_TILES_PER_PAGE } from '../../contracts/limits';
import { clamp } from './Clamp';
import { newTile, type Tile, type TileKind } from './Tile';

/** The part of a tile that is pulled: all of it, its first corner or its last. */
export type Grip = 'body' | 'first' | 'last';

/** A drag or a key press, in whole cells. */
export interface Pull {
  tileId: string;
  grip: Grip;
  dx: number;
  dy: number;
}

export const MIN_TILE_CELLS = 2;
/** A dragged tile changes places with another once it covers this share of the smaller of the two. */
const SWAP_SHARE = 0.5;

function frameOf({ x, y, w, h }: GridFrame): GridFrame {
  return { x, y, w, h };
}

function area({ w, h }: GridFrame): number {
  return w * h;
}

function sharedArea(a: GridFrame, b: GridFrame): number {
  if (!overlaps(a, b)) return 0;
  return (Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x)) * (Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y));
}

function best<Item>(items: readonly Item[], score: (item: Item) => number): Item | undefined {
  return items.reduce<Item | undefined>((top, item) => (top && score(top) >= score(item) ? top : item), undefined);
}

function freeFrames(tiles: readonly Tile[], w: number, h: number): GridFrame[] {
  return Array.from({ length: GRID_COLUMNS * GRID_ROWS }, (_, cell) => ({
    x: cell % GRID_COLUMNS,
    y: Math.floor(cell / GRID_COLUMNS),
    w,
    h,
  })).filter(frame => fitsGrid(frame) && !tiles.some(tile => overlaps(tile, frame)));
}

function reframed(tiles: readonly Tile[], frames: Record<string, GridFrame>): Tile[] {
  return tiles.map(tile => {
    const frame = frames[tile.id];
    const unmoved = !frame || (['x', 'y', 'w', 'h'] as const).every(side => frame[side] === tile[side]);
    return unmoved ? tile : { ...tile, ...frameOf(frame) };
  });
}

function moved(tiles: readonly Tile[], tile: Tile, { dx, dy }: Pull, swapShare: number): Tile[] {
  const others = tiles.filter(other => other !== tile);
  const aim = {
    ...frameOf(tile),
    x: clamp(tile.x + dx, 0, GRID_COLUMNS - tile.w),
    y: clamp(tile.y + dy, 0, GRID_ROWS - tile.h),
  };
  const covered = (other: Tile): number => sharedArea(aim, other) / Math.min(area(aim), area(other));
  const rival = best(
    others.filter(other => overlaps(aim, other)),
    covered,
  );
  if (rival && covered(rival) >= swapShare) return reframed(tiles, { [tile.id]: rival, [rival.id]: tile });
  const nearest = best(freeFrames(others, tile.w, tile.h), frame => -Math.hypot(frame.x - aim.x, frame.y - aim.y));
  return reframed(tiles, { [tile.id]: nearest ?? tile });
}

/** The largest part of a tile that lies clear of `cut`, if it is still large enough. */
function trimmed(tile: Tile, cut: GridFrame): GridFrame | undefined {
  if (!overlaps(tile, cut)) return tile;
  const { x, y, w, h } = tile;
  const parts = [
    { x, y, w: cut.x - x, h },
    { x, y, w, h: cut.y - y },
    { x: cut.x + cut.w, y, w: x + w - cut.x - cut.w, h },
    { x, y: cut.y + cut.h, w, h: y + h - cut.y - cut.h },
  ];
  return best(
    parts.filter(part => Math.min(part.w, part.h) >= MIN_TILE_CELLS),
    area,
  );
}

function stretched(
  start: number,
  length: number,
  limit: number,
  grip: Grip,
  by: number,
): [start: number, length: number] {
  const least = Math.min(MIN_TILE_CELLS, length);
  if (grip === 'last') return [start, clamp(length + by, least, limit - start)];
  const from = clamp(start + by, 0, start + length - least);
  return [from, start + length - from];
}

function resized(tiles: readonly Tile[], tile: Tile, grip: Grip, dx: number, dy: number): Tile[] | undefined {
  const [x, w] = stretched(tile.x, tile.w, GRID_COLUMNS, grip, dx);
  const [y, h] = stretched(tile.y, tile.h, GRID_ROWS, grip, dy);
  const frames: Record<string, GridFrame> = {};
  for (const other of tiles) {
    const frame = other === tile ? { x, y, w, h } : trimmed(other, { x, y, w, h });
    if (!frame) return undefined;
    frames[other.id] = frame;
  }
  return reframed(tiles, frames);
}

function stepsBack(from: number, limit: number): number[] {
  const count = Math.min(limit, Math.abs(from));
  return Array.from({ length: count + 1 }, (_, step) => Math.sign(from) * (count - step));
}

/**
 * The page after a pull, always inside the grid and without overlap. A moved tile takes the nearest free place, or
 * changes places with the tile under it. A growing tile takes room from its neighbours for as long as they can spare it.
 */
export function afterPull(tiles: readonly Tile[], pull: Pull, swapShare = SWAP_SHARE): Tile[] {
  const tile = tiles.find(({ id }) => id === pull.tileId);
  if (!tile) return [...tiles];
  if (pull.grip === 'body') return moved(tiles, tile, pull, swapShare);
  const reaches = stepsBack(pull.dx, GRID_COLUMNS).flatMap(dx => stepsBack(pull.dy, GRID_ROWS).map(dy => ({ dx, dy })));
  for (const { dx, dy } of reaches.sort((a, b) => Math.hypot(b.dx, b.dy) - Math.hypot(a.dx, a.dy))) {
    const result = resized(tiles, tile, pull.grip, dx, dy);
    if (result) return result;
  }
  return [...tiles];
}

/** One step by keyboard or menu. It could never cover half of a neighbour, so it changes places at first touch. */
export function afterNudge(tiles: readonly Tile[], pull: Pull): Tile[] {
  return afterPull(tiles, pull, 0);
}

/** Adds a tile, last, in the largest free space. If there is none, it takes half of the largest tile. */
export function withNewTile(tiles: readonly Tile[], kind: TileKind): Tile[] {
  if (tiles.length >= MAX_TILES_PER_PAGE) return [...tiles];
  const sides = (limit: number): number[] => stepsBack(limit, limit).filter(cells => cells >= MIN_TILE_CELLS);
  const free = best(
    sides(GRID_COLUMNS).flatMap(w => sides(GRID_ROWS).flatMap(h => freeFrames(tiles, w, h))),
    area,
  );
  if (free) return [...tiles, newTile(kind, free)];

  const donor = best(tiles, area);
  if (!donor) return [...tiles];
  const { x, y, w, h } = donor;
  const [halfW, halfH] = [Math.floor(w / 2), Math.floor(h / 2)];
  const half = w > h ? { x: x + w - halfW, y, w: halfW, h } : { x, y: y + h - halfH, w, h: halfH };
  const rest = w > h ? { x, y, w: w - halfW, h } : { x, y, w, h: h - halfH };
  return [...reframed(tiles, { [donor.id]: rest }), newTile(kind, half)];
}
