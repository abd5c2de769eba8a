import { loadScreen } from '../App/Containers/Root/LoadedScreens';
import { painted } from '../App/Helpers/AfterPaint';
import type { Kymo } from '../App/Launch';
import { translator } from '../App/Localization';
import { datesIn } from '../App/Localization/Dates';
import { lulls } from './lulls';

async function prepare({ services, store }: Kymo): Promise<void> {
  const lull = lulls(store);
  const steps: (() => Promise<unknown>)[] = [
    // Home is not whole without its icons.
    () => painted().then(() => document.fonts.ready),
    // Skia starts first, since nothing can hold it back once it is under way.
    () => Promise.race([services.ports.drawing.ready(), loadScreen('SensorConnect', services)]),
    async () => datesIn(translator.language),
    () => import('../App/Sensors/Wireless'),
    () => loadScreen('DisplaySetup', services),
    () => loadScreen('Library', services),
    () => services.ports.drawing.ready(),
    async () => {
      const { rehearse } = await import('../App/Components/Displays/Canvas/Rehearsal');
      const { firstFrames } = await import('../App/Components/Displays/Graph/Rehearsal');
      await rehearse(services.ports, translator.language, firstFrames(), lull);
    },
    () => loadScreen('LiveCollection', services),
    () => loadScreen('Analysis', services),
    () => import('../App/Containers/HomeScreen/QuestionDialog'),
    () => import('../App/Containers/Shared/ExportDialog'),
    () => services.activities.preloaded(),
    () => loadScreen('Player', services),
  ];
  for (const step of steps) {
    await lull();
    await step();
  }
}

/** Loads what a lesson needs next, a piece at a time, while the user is still reading. */
export function loadAhead(kymo: Kymo): void {
  // What fails here is tried again, and explained, by the screen that needs it.
  prepare(kymo).catch(console.warn);
}
