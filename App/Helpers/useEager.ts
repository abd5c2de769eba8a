import { useState } from 'react';

import { afterPaint } from './AfterPaint';

/** Lets a control show its new value at once. Its owner, whose screen is slower to render, hears after that frame. */
export function useEager<Value>(value: Value, onChange: (next: Value) => void): [Value, (next: Value) => void] {
  const [chosen, setChosen] = useState<{ next: Value } | null>(null);

  function choose(next: Value): void {
    setChosen({ next });
    afterPaint(() => {
      setChosen(null);
      onChange(next);
    });
  }

  return [chosen ? chosen.next : value, choose];
}
