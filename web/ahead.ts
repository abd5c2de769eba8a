import { loadScreen } from '../App/Containers/Root/LoadedScreens';
import type { Kymo } from '../App/Launch';
import { translator } from '../App/Localization';
import { datesIn } from '../App/Localization/Dates';

/** Lets a frame and a waiting tap through. */
const BREATH_MS = 30;
const AFTER_INPUT_MS = 300;

let lastInputAt = -Infinity;

/** Home and the answer to a tap come first, and nothing may stall a run. */
async function rest({ store }: Kymo): Promise<void> {
  for (;;) {
    const { recent, failure } = store.getState().experiments;
    await new Promise(resolve => setTimeout(resolve, BREATH_MS));
    const busy = store.getState().recording.phase !== 'idle' || performance.now() < lastInputAt + AFTER_INPUT_MS;
    if ((recent || failure) && !busy) return;
  }
}

async function prepare(kymo: Kymo): Promise<void> {
  const { services } = kymo;
  const steps: (() => Promise<unknown>)[] = [
    () => loadScreen('SensorConnect', services),
    // The first formatter is the slow one, since it reads the language's calendar.
    async () => datesIn(translator.language).day(new Date().toISOString()),
    () => import('../App/Sensors/Wireless'),
    () => loadScreen('DisplaySetup', services),
    () => loadScreen('Library', services),
    () => services.ports.drawing.ready(),
    async () => {
      const { rehearse } = await import('../App/Components/Displays/Canvas/Rehearsal');
      await rehearse(services.ports, translator.language, () => rest(kymo));
    },
    () => loadScreen('LiveCollection', services),
    () => loadScreen('Analysis', services),
    () => services.activities.preloaded(),
    () => loadScreen('Player', services),
  ];
  for (const step of steps) {
    await rest(kymo);
    await step();
  }
}

/** Loads what a lesson needs next, a piece at a time, while the user is still reading. */
export function loadAhead(kymo: Kymo): void {
  for (const type of ['pointerdown', 'pointerup', 'keydown']) {
    addEventListener(type, () => (lastInputAt = performance.now()), true);
  }
  // What fails here is tried again, and explained, by the screen that needs it.
  prepare(kymo).catch(console.warn);
}
