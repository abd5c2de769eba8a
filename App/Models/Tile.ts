import type { GridFrame } from '../../contracts/grid';
import type { Tile } from '../../contracts/page';
import { newId } from './Id';

export type { AxisRange, DisplayConfig, Sketch, Tile } from '../../contracts/page';

export const DISPLAY_KINDS = ['graph', 'bar', 'meter', 'digits', 'table'] as const;
export const TILE_KINDS = [...DISPLAY_KINDS, 'text', 'image', 'video', 'assessment'] as const;

export type DisplayKind = (typeof DISPLAY_KINDS)[number];
export type TileKind = (typeof TILE_KINDS)[number];
export type DisplayTile = Extract<Tile, { kind: DisplayKind }>;
export type MediaTile = Extract<Tile, { kind: 'image' | 'video' }>;
export type AssessmentTile = Extract<Tile, { kind: 'assessment' }>;
/** A tile that holds what a teacher wrote or added, and no measurements. */
export type AuthoredTile = Exclude<Tile, DisplayTile>;

export function isDisplayKind(kind: TileKind): kind is DisplayKind {
  return (DISPLAY_KINDS as readonly string[]).includes(kind);
}

export function isDisplayTile(tile: Tile): tile is DisplayTile {
  return isDisplayKind(tile.kind);
}

export function inReadingOrder(tiles: readonly Tile[]): Tile[] {
  return [...tiles].sort((a, b) => a.y - b.y || a.x - b.x);
}

export function newTile(kind: TileKind, { x, y, w, h }: GridFrame): Tile {
  const placed = { id: newId(), x, y, w, h };
  switch (kind) {
    case 'text':
      return { ...placed, kind, config: { markdown: '' } };
    case 'image':
    case 'video':
      return { ...placed, kind, config: { caption: '' } };
    case 'assessment':
      return { ...placed, kind, config: { id: newId(), tileId: placed.id, type: 'text', prompt: '', options: [] } };
    default:
      return { ...placed, kind, config: { measurementIds: [] } };
  }
}

export function copyTile(tile: Tile): Tile {
  const id = newId();
  if (tile.kind !== 'assessment') return { ...tile, id };
  return { ...tile, id, config: { ...tile.config, id: newId(), tileId: id } };
}

/** True until its author has put something in it. */
export function isBlank(tile: AuthoredTile): boolean {
  switch (tile.kind) {
    case 'text':
      return tile.config.markdown.trim() === '';
    case 'assessment':
      return tile.config.prompt.trim() === '';
    case 'image':
      return !tile.config.mediaId && !tile.config.diagram;
    case 'video':
      return !tile.config.mediaId;
  }
}
