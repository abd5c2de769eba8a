import { useEffect, useState } from 'react';

import { afterPaint } from './AfterPaint';
import { ACTS_AT_ONCE } from './AtOnce';

/**
 * Follows a value one painted frame late, so that a tap is answered before the heavy part renders.
 * A transition would not do: every frame of a live graph starts it again.
 */
export function usePainted<Value extends string | boolean>(value: Value, initial = value): Value {
  const [late, setLate] = useState(initial);
  useEffect(() => (ACTS_AT_ONCE ? undefined : afterPaint(() => setLate(value))), [value]);
  return ACTS_AT_ONCE ? value : late;
}
