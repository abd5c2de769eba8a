import type { Tile } from '../Models/Tile';
import type { IconName } from './Icon';

/** Each kind's name is `tileKinds.<kind>`. */
export const TILE_ICONS: Record<Tile['kind'], IconName> = {
  graph: 'chart-line',
  bar: 'chart-bar',
  meter: 'gauge',
  digits: 'numeric',
  table: 'table',
  image: 'image-outline',
  video: 'video-outline',
  text: 'text',
  assessment: 'comment-question-outline',
};
