import type { Kymo } from '../App/Launch';
import { selectIsListed } from '../App/Stores/Experiments/Selectors';

/** Lets a frame and a waiting tap through. */
const BREATH_MS = 30;
/** After a tap: when its screen has been drawn, when the next tap becomes likely, and when the user has paused. */
const DRAWN_MS = 300;
const NEXT_TAP_MS = 900;
const PAUSED_MS = 2000;

/** Gives a function that waits for a moment when long work is unlikely to hold up a tap, and cannot stall a run. */
export function lulls(store: Kymo['store']): () => Promise<void> {
  let tappedAt: number | undefined;
  for (const type of ['pointerdown', 'pointerup', 'keydown']) {
    addEventListener(type, () => (tappedAt = performance.now()), true);
  }

  function isLull(): boolean {
    const state = store.getState();
    if (!selectIsListed(state) || state.recording.phase !== 'idle') return false;
    // Home's arrival counts as a screen that has just been drawn.
    tappedAt ??= performance.now() - DRAWN_MS;
    const since = performance.now() - tappedAt;
    return (since >= DRAWN_MS && since < NEXT_TAP_MS) || since >= PAUSED_MS;
  }

  return async () => {
    do await new Promise(resolve => setTimeout(resolve, BREATH_MS));
    while (!isLull());
  };
}
