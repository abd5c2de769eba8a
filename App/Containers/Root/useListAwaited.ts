import { useEffect, useState } from 'react';

import { useAppSelector } from '../../Stores/Hooks';

import { selectIsListed } from '../../Stores/Experiments/Selectors';

const PATIENCE_MS = 600;

/** True for a moment at launch. Drawing Home would hold up its list, and then have to be done again. */
export function useListAwaited(): boolean {
  const [late, setLate] = useState(false);
  const awaited = useAppSelector(state => !late && !selectIsListed(state));
  useEffect(() => {
    if (!awaited) return;
    const timer = setTimeout(() => setLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [awaited]);
  return awaited;
}
