import { useIsFocused } from '@react-navigation/native';
import { useEffect, type EffectCallback } from 'react';

/** Like `useFocusEffect`, but in a browser it waits until a move has been painted. Wrap the effect in `useCallback`. */
export function useWhileInFront(effect: EffectCallback): void {
  const inFront = useIsFocused();
  useEffect(() => (inFront ? effect() : undefined), [effect, inFront]);
}
