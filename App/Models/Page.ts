import { GRID_COLUMNS, GRID_ROWS } from '../../contracts/limits';
import type { Page } from '../../contracts/page';
import { newId } from './Id';
import { copyTile, newTile, type DisplayKind, type Tile } from './Tile';

export type { Page } from '../../contracts/page';

export function newPage(tiles: Tile[], experimentId?: string): Page {
  return { id: newId(), experimentId, order: 0, title: '', tiles };
}

/** A page that one display fills. */
export function singleDisplayPage(kind: DisplayKind, experimentId?: string): Page {
  return newPage([newTile(kind, { x: 0, y: 0, w: GRID_COLUMNS, h: GRID_ROWS })], experimentId);
}

export function openPageOf({ pages, pageIndex }: { pages: readonly Page[]; pageIndex: number }): Page {
  return pages[Math.min(pageIndex, pages.length - 1)];
}

export function replaceTile(pages: readonly Page[], tile: Tile): Page[] {
  return pages.map(page =>
    page.tiles.some(old => old.id === tile.id)
      ? { ...page, tiles: page.tiles.map(old => (old.id === tile.id ? tile : old)) }
      : page,
  );
}

export function mapTiles(pages: readonly Page[], change: (tile: Tile) => Tile): Page[] {
  return pages.map(page => ({ ...page, tiles: page.tiles.map(tile => change(tile)) }));
}

export function inserted(pages: readonly Page[], index: number, page: Page): Page[] {
  return [...pages.slice(0, index), page, ...pages.slice(index)];
}

export function renumbered(pages: readonly Page[]): Page[] {
  return pages.map((page, order) => (page.order === order ? page : { ...page, order }));
}

/** The same pages under new ids, in their stated order, for an experiment or else for an activity. */
export function copyPages(pages: readonly Page[], experimentId?: string): Page[] {
  const copies = mapTiles(pages, copyTile).map(page => ({ ...page, id: newId(), experimentId }));
  return renumbered(copies.sort((a, b) => a.order - b.order));
}

export function mediaIdsOf(pages: readonly Page[]): string[] {
  const ids = pages
    .flatMap(page => page.tiles)
    .flatMap(tile => ((tile.kind === 'image' || tile.kind === 'video') && tile.config.mediaId) || []);
  return [...new Set(ids)];
}
