import { useEffect, useState } from 'react';

/** Whether a followed place last moved on by more than `distance` within `spanMs`. */
export function useRushing(followed: (() => number) | null, distance: number, spanMs: number): boolean {
  const [rushed, setRushed] = useState(false);
  useEffect(() => {
    if (!followed) return;
    let last = followed();
    const timer = setInterval(() => {
      setRushed(followed() - last > distance);
      last = followed();
    }, spanMs);
    return () => {
      clearInterval(timer);
      setRushed(false);
    };
  }, [followed, distance, spanMs]);
  return rushed && followed !== null;
}
