import { takingTurns } from '../../Models/Turns';
import type { AwakePort } from './AwakePort';

const inTurn = takingTurns();
let wanted = false;
let lock: WakeLockSentinel | undefined;

function followWish(): void {
  inTurn(async () => {
    if (!wanted) await lock?.release();
    else if (!lock || lock.released) lock = await navigator.wakeLock.request('screen');
    // A hidden tab, a low battery or a plain-HTTP address refuses the lock, and the run goes on without it.
  }).catch(() => undefined);
}

export const awake: AwakePort = {
  keep: on => {
    wanted = on;
    // The browser lets the lock go whenever the tab is hidden.
    document.addEventListener('visibilitychange', followWish);
    followWish();
  },
};
