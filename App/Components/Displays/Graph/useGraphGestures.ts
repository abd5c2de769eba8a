import { useMemo } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  useExclusiveGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';

import type { GraphProps } from './GraphModel';
import { toValue } from './Scale';
import { Touches } from './Touches';
import type { Viewport } from './Viewport';

const TAP_SLACK = 10;
const PAST_A_TAP: [number, number] = [-TAP_SLACK, TAP_SLACK];
const DOUBLE_TAP_SLACK = 40;
const DOUBLE_TAP_MS = 250;

/** The series live on the JavaScript thread, so the gestures run there too. */
export function useGraphGestures(
  viewport: Viewport,
  { onTap, inScroll }: Pick<GraphProps, 'onTap' | 'inScroll'>,
): ComposedGesture {
  const touches = useMemo(() => new Touches(viewport), [viewport]);

  const pan = usePanGesture({
    disableReanimated: true,
    maxPointers: 1,
    activeOffsetX: PAST_A_TAP,
    activeOffsetY: inScroll ? undefined : PAST_A_TAP,
    failOffsetY: inScroll ? PAST_A_TAP : undefined,
    onBegin: event => touches.fingersDown([event]),
    onUpdate: event =>
      touches.drag({ x: event.changeX, y: event.changeY }, { x: event.translationX, y: event.translationY }),
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onTouchesDown: event => touches.fingersDown(event.allTouches),
    onUpdate: event => touches.pinch(event.scaleChange, { x: event.focalX, y: event.focalY }),
  });
  const doubleTap = useTapGesture({
    disableReanimated: true,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_MS,
    maxDistance: DOUBLE_TAP_SLACK,
    onActivate: () => viewport.reset(),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    enabled: onTap !== undefined,
    maxDistance: TAP_SLACK,
    onActivate: event => {
      const scales = viewport.shown();
      if (scales) onTap?.(toValue(scales.x, event.x), toValue(scales.y[0], event.y));
    },
  });

  return useSimultaneousGestures(pan, pinch, useExclusiveGestures(doubleTap, tap));
}
