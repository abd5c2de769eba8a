import { Platform } from 'react-native';

import type { Pull } from '../../../Models/Arrangement';

import type { IconName } from '../../../Components/Icon';

export interface KeyPress {
  key: string;
  shiftKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
  preventDefault(): void;
}

interface Nudge extends Omit<Pull, 'tileId'> {
  name: 'left' | 'right' | 'up' | 'down' | 'wider' | 'narrower' | 'taller' | 'shorter';
  icon: IconName;
  /** Resizing takes Shift with it. */
  key: string;
}

/** The steps that stand in for dragging, on the keyboard and in a tile's menu. */
export function nudges(mirrored: boolean): Nudge[] {
  const right = mirrored ? -1 : 1;
  const [outwards, inwards] = mirrored ? ['ArrowLeft', 'ArrowRight'] : ['ArrowRight', 'ArrowLeft'];
  return [
    { name: 'left', icon: 'arrow-left', key: 'ArrowLeft', grip: 'body', dx: -right, dy: 0 },
    { name: 'right', icon: 'arrow-right', key: 'ArrowRight', grip: 'body', dx: right, dy: 0 },
    { name: 'up', icon: 'arrow-up', key: 'ArrowUp', grip: 'body', dx: 0, dy: -1 },
    { name: 'down', icon: 'arrow-down', key: 'ArrowDown', grip: 'body', dx: 0, dy: 1 },
    { name: 'wider', icon: 'arrow-expand-horizontal', key: outwards, grip: 'last', dx: 1, dy: 0 },
    { name: 'narrower', icon: 'arrow-collapse-horizontal', key: inwards, grip: 'last', dx: -1, dy: 0 },
    { name: 'taller', icon: 'arrow-expand-vertical', key: 'ArrowDown', grip: 'last', dx: 0, dy: 1 },
    { name: 'shorter', icon: 'arrow-collapse-vertical', key: 'ArrowUp', grip: 'last', dx: 0, dy: -1 },
  ];
}

/** Props that hear the keyboard. Only browsers tell a view of key presses. */
export function hearing(onKeyDown: (event: KeyPress) => void): object {
  return Platform.OS === 'web' ? { onKeyDown } : {};
}
