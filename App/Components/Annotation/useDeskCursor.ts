import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import type { ImagePoint } from '../../Models/Annotation';
import type { DrawingPort, WheelTurn } from '../../Platform/Drawing/DrawingPort';
import type { Board } from './Board';
import { keptInside, toImage, toView } from './Framing';

const ARROWS = new Map([
  ['ArrowLeft', [-1, 0]],
  ['ArrowRight', [1, 0]],
  ['ArrowUp', [0, -1]],
  ['ArrowDown', [0, 1]],
]);
const ZOOM_KEYS = new Map([
  ['+', 2],
  ['=', 2],
  ['-', 0.5],
]);
const STEPS_ACROSS = 50;
const WHEEL_PIXELS_TO_DOUBLE = { wheel: 400, pinch: 70 };

/** Zooms with the wheel, and gives the keyboard a cursor to use the tools with. Null until a key is pressed. */
export function useDeskCursor(surface: RefObject<View | null>, drawing: DrawingPort, board: Board): ImagePoint | null {
  const { drafting, image, view, framing, zoom, act, touch, show } = board;
  const [cursor, setCursor] = useState<ImagePoint | null>(null);
  const at = cursor ?? toImage([view.width / 2, view.height / 2], framing);

  function step([across, down]: number[], fine: boolean): void {
    const length = fine ? 1 : Math.max(1, Math.round(Math.max(image.width, image.height) / STEPS_ACROSS / zoom));
    const next = keptInside([at[0] + across * length, at[1] + down * length], image);
    setCursor(next);
    touch('moved', next);
    show(next, keptInside(toView(next, framing), view), zoom);
  }

  /** The pen and the move tool stay down until the next press. For the others a press is a tap. */
  function press(): void {
    const staysDown = drafting.tool === 'pen' || drafting.tool === 'move';
    const isDown = staysDown && (drafting.placed.length > 0 || drafting.held);
    setCursor(at);
    if (!isDown) touch('down', at);
    if (isDown || !staysDown) touch('up', at);
  }

  const onKey = useEffectEvent((key: string, shift: boolean = false) => {
    const [arrow, factor] = [ARROWS.get(key), ZOOM_KEYS.get(key)];
    if (arrow) step(arrow, shift);
    else if (factor) show(at, toView(at, framing), zoom * factor);
    else if (key === 'Enter' || key === ' ') press();
    else if (key === 'Escape') act({ type: 'cancel' });
    else return false;
    return true;
  });

  const onWheel = useEffectEvent(({ x, y, deltaY, pinch }: WheelTurn) => {
    show(toImage([x, y], framing), [x, y], zoom * 2 ** (-deltaY / WHEEL_PIXELS_TO_DOUBLE[pinch ? 'pinch' : 'wheel']));
    return true;
  });

  useEffect(
    () =>
      drawing.watchDesk(surface.current, {
        key: (key: string, shift?: boolean) => onKey(key, shift),
        wheel: turn => onWheel(turn),
      }),
    [drawing, surface],
  );
  return cursor;
}
