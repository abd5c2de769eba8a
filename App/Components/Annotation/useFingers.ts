import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

import { distanceBetween, type ImagePoint } from '../../Models/Annotation';
import type { Board } from './Board';
import { toImage } from './Framing';

interface Grip {
  /** The view's corner on the page. */
  origin: ImagePoint;
  /** The point of the image that stays under the fingers while it is panned or pinched. */
  anchor: ImagePoint;
  zoomPerSpread?: number;
  /** A second finger has come, so the tool stays off until all are lifted. */
  pinched?: boolean;
}

function placeOf({ pageX, pageY }: GestureResponderEvent['nativeEvent'], { origin }: Grip): ImagePoint {
  return [pageX - origin[0], pageY - origin[1]];
}

/** One finger or the mouse uses the tool. Two fingers pan and zoom. */
export function useFingers({ drafting, framing, zoom, act, touch, show }: Board): GestureResponderHandlers {
  const gripRef = useRef<Grip>({ origin: [0, 0], anchor: [0, 0] });

  function pinch([first, second]: ImagePoint[]): void {
    const grip = gripRef.current;
    const middle: ImagePoint = [(first[0] + second[0]) / 2, (first[1] + second[1]) / 2];
    const spread = Math.max(1, distanceBetween(first, second));
    if (grip.zoomPerSpread) return show(grip.anchor, middle, grip.zoomPerSpread * spread);
    gripRef.current = { ...grip, anchor: toImage(middle, framing), zoomPerSpread: zoom / spread, pinched: true };
    act({ type: 'cancel' });
  }

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const grip = gripRef.current;
    if (nativeEvent.touches.length > 1) return pinch(nativeEvent.touches.map(finger => placeOf(finger, grip)));
    if (grip.pinched) return;
    const place = placeOf(nativeEvent, grip);
    if (drafting.tool === 'move' && !drafting.held) show(grip.anchor, place, zoom);
    else touch('moved', toImage(place, framing));
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
      const anchor = toImage([locationX, locationY], framing);
      gripRef.current = { origin: [pageX - locationX, pageY - locationY], anchor };
      touch('down', anchor);
    },
    onResponderStart: follow,
    onResponderMove: follow,
    onResponderEnd() {
      gripRef.current.zoomPerSpread = undefined;
    },
    onResponderRelease({ nativeEvent }) {
      if (!gripRef.current.pinched) touch('up', toImage(placeOf(nativeEvent, gripRef.current), framing));
    },
    onResponderTerminate: () => act({ type: 'cancel' }),
  };
}
