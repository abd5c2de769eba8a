import { useEffect, useMemo } from 'react';

interface Lull {
  /** Runs the action once no other has been given for a while. It replaces one that is still waiting. */
  after(action: () => void): void;
  /** Runs the waiting action now, as unmounting also does. */
  flush(): void;
}

export function useLull(waitMs: number): Lull {
  const lull = useMemo(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let waiting: (() => void) | undefined;
    function flush(): void {
      const action = waiting;
      clearTimeout(timer);
      waiting = undefined;
      action?.();
    }
    function after(action: () => void): void {
      clearTimeout(timer);
      waiting = action;
      timer = setTimeout(flush, waitMs);
    }
    return { after, flush };
  }, [waitMs]);
  useEffect(() => lull.flush, [lull]);
  return lull;
}
