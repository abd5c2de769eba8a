import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** True until a browser has had its chance to paint the caller. Phones paint on a thread of their own. */
export function useFirstFrame(): boolean {
  const [first, setFirst] = useState(Platform.OS === 'web');
  useEffect(() => {
    if (!first) return undefined;
    const timer = setTimeout(() => setFirst(false));
    return () => clearTimeout(timer);
  }, [first]);
  return first;
}
