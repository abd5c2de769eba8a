import { useEffect, useRef, useState } from 'react';

import { isInBackground } from './useInBackground';

/** Any faster, and the last digits blur. */
const READABLE_MS = 200;

const beats: Record<number, { polls: Set<() => void>; timer?: ReturnType<typeof setInterval> }> = {};

/** Polls of one period share a timer, so that their changes cost one render and one layout. */
function onBeat(everyMs: number, poll: () => void): () => void {
  const beat = (beats[everyMs] ??= { polls: new Set() });
  if (beat.polls.size === 0) beat.timer = setInterval(() => beat.polls.forEach(each => each()), everyMs);
  beat.polls.add(poll);
  return () => {
    if (beat.polls.delete(poll) && beat.polls.size === 0) clearInterval(beat.timer);
  };
}

/**
 * Polls something that changes outside React, such as a reading's text or the elapsed time,
 * and renders again only when the result differs.
 */
export function useTicker<Value extends string | number | boolean | null | undefined>(
  read: () => Value,
  everyMs = READABLE_MS,
): Value {
  const value = read();
  const shown = useRef({ read, value });
  const [, setTick] = useState(0);
  useEffect(() => {
    shown.current = { read, value };
  });
  useEffect(() => {
    function poll(): void {
      if (!isInBackground() && !Object.is(shown.current.read(), shown.current.value)) setTick(tick => tick + 1);
    }
    return onBeat(everyMs, poll);
  }, [everyMs]);
  return value;
}
