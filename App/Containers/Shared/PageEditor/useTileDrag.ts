import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { GridFrame } from '../../../../contracts/grid';
import { GRID_COLUMNS, GRID_ROWS } from '../../../../contracts/limits';
import type { Grip, Pull } from '../../../Models/Arrangement';

export interface Cell {
  width: number;
  height: number;
}

export interface DragReports {
  /** Called when a drag starts, and then only as it crosses into another cell. */
  onPull: (pull: Pull) => void;
  /** Null when the system took the touch away. */
  onDrop: (pull: Pull | null) => void;
}

interface Drag extends DragReports {
  tileId: string;
  frame: GridFrame;
  cell: Cell;
  held: boolean;
}

const SETTLE = { duration: 140 };
const SLOP = 4;

/** Where the tile is drawn while it is held, in fractions of a cell. */
function following({ x, y, w, h }: GridFrame, grip: Grip, dx: number, dy: number): GridFrame {
  'worklet';
  if (grip === 'body') return { x: x + dx, y: y + dy, w, h };
  if (grip === 'last') {
    return {
      x,
      y,
      w: Math.min(GRID_COLUMNS - x, Math.max(1, w + dx)),
      h: Math.min(GRID_ROWS - y, Math.max(1, h + dy)),
    };
  }
  const width = Math.min(x + w, Math.max(1, w - dx));
  const height = Math.min(y + h, Math.max(1, h - dy));
  return { x: x + w - width, y: y + h - height, w: width, h: height };
}

function useGrip(
  grip: Grip,
  drawn: SharedValue<GridFrame>,
  across: number,
  { tileId, frame, cell, onPull, onDrop }: Drag,
): PanGesture {
  const reached = useSharedValue({ dx: 0, dy: 0 });
  const { x, y, w, h } = frame;
  const down = cell.height;
  return usePanGesture({
    minDistance: SLOP,
    maxPointers: 1,
    activeCursor: 'grabbing',
    onActivate: () => {
      'worklet';
      reached.set({ dx: 0, dy: 0 });
      scheduleOnRN(onPull, { tileId, grip, dx: 0, dy: 0 });
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      drawn.set(following({ x, y, w, h }, grip, translationX / across, translationY / down));
      const dx = Math.round(translationX / across);
      const dy = Math.round(translationY / down);
      if (dx === reached.get().dx && dy === reached.get().dy) return;
      reached.set({ dx, dy });
      scheduleOnRN(onPull, { tileId, grip, dx, dy });
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      scheduleOnRN(onDrop, canceled ? null : { tileId, grip, ...reached.get() });
    },
  });
}

/** Moves a tile under the finger without rendering, and lets it settle into its frame when it is let go. */
export function useTileDrag(
  drag: Drag,
  mirrored: boolean,
): { grips: Record<Grip, PanGesture>; place: ReturnType<typeof useAnimatedStyle<ViewStyle>> } {
  const { held, cell } = drag;
  const { x, y, w, h } = drag.frame;
  const drawn = useSharedValue({ x, y, w, h });
  const across = mirrored ? -cell.width : cell.width;

  useEffect(() => {
    if (!held) drawn.set(withTiming({ x, y, w, h }, SETTLE));
  }, [drawn, held, x, y, w, h]);

  const place = useAnimatedStyle<ViewStyle>(() => {
    const now = drawn.get();
    return {
      width: now.w * cell.width,
      height: now.h * cell.height,
      transform: [{ translateX: now.x * across }, { translateY: now.y * cell.height }],
    };
  });

  const body = useGrip('body', drawn, across, drag);
  const first = useGrip('first', drawn, across, drag);
  const last = useGrip('last', drawn, across, drag);
  return { grips: { body, first, last }, place };
}
