import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** A Bluetooth run keeps a phone's timers going while nobody can see the screen. */
export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

function watch(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useInBackground(): boolean {
  return useSyncExternalStore(watch, isInBackground);
}
