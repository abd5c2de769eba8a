import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { clamp } from '../../../Models/Clamp';
import { LONGEST_TRACK, placeOf, scrolled } from './LongScroll';

/** Asked when it is needed, since rows arrive between renders. */
type Place = () => number;

interface LongScroll {
  scroller: RefObject<ScrollView | null>;
  trackLength: number;
  top: number;
  reach: number;
  /** The `followedTop`, while the view stays there. */
  followed: Place | null;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  jumpTo: (top: number) => void;
}

const AT_END_WITHIN = 2;

/**
 * While `followedTop` is set, the view stays there until the user scrolls back, and again once they reach the end.
 * Meanwhile the scroller rests at the end of a track of fixed length, so that new rows never fight a finger.
 */
export function useLongScroll(wholeReach: Place, followedTop: Place | null): LongScroll {
  const scroller = useRef<ScrollView>(null);
  const place = useRef({ track: 0, top: 0 });
  const [top, setTop] = useState(0);
  // The end holds still while the user looks back, or at 1000 Hz they could never catch it again.
  const [heldReach, setHeldReach] = useState<number | null>(null);
  const reach = heldReach ?? wholeReach();
  const strayed = heldReach !== null;
  const live = followedTop !== null;
  if (!live && strayed) setHeldReach(null);
  const followed = strayed ? null : followedTop;
  const [last, setLast] = useState({ followed });
  if (last.followed !== followed) {
    setLast({ followed });
    // A run that ends leaves its last row in view.
    if (last.followed && !live) setTop(last.followed());
  }

  const shownTop = Math.min(followed?.() ?? top, reach);
  const following = followed !== null;
  const trackLength = following ? LONGEST_TRACK : Math.min(reach, LONGEST_TRACK);
  const latest = useRef({ shownTop, reach });
  useLayoutEffect(() => {
    latest.current = { shownTop, reach };
  });
  useLayoutEffect(() => {
    place.current = following
      ? { track: LONGEST_TRACK, top: 0 }
      : placeOf(latest.current.shownTop, latest.current.reach);
    scroller.current?.scrollTo({ y: place.current.track, animated: false });
  }, [following]);

  function settle(next: typeof place.current, scrollerAt: number): void {
    place.current = next;
    if (next.track !== scrollerAt) scroller.current?.scrollTo({ y: next.track, animated: false });
    setTop(next.top);
    const end = heldReach ?? wholeReach();
    setHeldReach(live && next.top < end - AT_END_WITHIN ? end : null);
  }

  return {
    scroller,
    trackLength,
    top: shownTop,
    reach,
    followed,
    onScroll({ nativeEvent }) {
      const track = clamp(nativeEvent.contentOffset.y, 0, trackLength);
      if (!followed) return settle(scrolled(place.current, track, reach), track);
      const back = LONGEST_TRACK - track;
      if (back > AT_END_WITHIN) settle({ track, top: Math.max(0, followed() - back) }, track);
    },
    jumpTo(wanted) {
      if (!following || wanted < reach - AT_END_WITHIN) settle(placeOf(clamp(wanted, 0, reach), reach), NaN);
    },
  };
}
