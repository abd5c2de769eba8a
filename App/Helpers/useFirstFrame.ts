import { useDeferredValue } from 'react';
import { Platform } from 'react-native';

/**
 * True until a browser has had its chance to paint the caller. What follows is rendered in slices,
 * which let taps and sensor readings through. Phones paint on a thread of their own.
 */
export function useFirstFrame(): boolean {
  return useDeferredValue(false, Platform.OS === 'web');
}
