import { useCallback, useEffect, useRef, useState } from 'react';

import { isInBackground } from './useInBackground';

/**
 * Polls something that changes outside React, such as a reading's text or the elapsed time,
 * and renders again only when the result differs.
 */
export function useTicker<Value extends string | number | boolean | null | undefined>(
  read: () => Value,
  everyMs = 100,
): Value {
  const value = read();
  const shown = useRef({ read, value });
  const [, setTick] = useState(0);
  useEffect(() => {
    shown.current = { read, value };
  });
  const poll = useCallback(() => {
    if (!isInBackground() && !Object.is(shown.current.read(), shown.current.value)) setTick(tick => tick + 1);
  }, []);
  useEffect(() => {
    const timer = setInterval(poll, everyMs);
    return () => clearInterval(timer);
  }, [poll, everyMs]);
  return value;
}
