import { Platform } from 'react-native';

import { Fault } from '../../Models/Fault';
import { takingTurns } from '../../Models/Turns';
import type { BackgroundPort } from './BackgroundPort';

type Service = (typeof import('react-native-background-actions'))['default'];

/** Android may refuse a service without a word, and its task then never begins. */
const BEGINNING_MS = 10_000;

// Android ends an app that stops a foreground service before it has begun, so a release waits for the hold.
const inTurn = takingTurns();
let running: Service | undefined;

function begin(service: Service, taskTitle: string, taskDesc: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(refuse, BEGINNING_MS);
    function refuse(): void {
      clearTimeout(timer);
      reject(new Fault('backgroundRun.refused'));
    }
    function untilStopped(): Promise<void> {
      clearTimeout(timer);
      resolve();
      return new Promise(() => undefined);
    }
    // Not the launcher's icon: an adaptive one in a notification crashes Android 8.
    const taskIcon = { name: 'kymo_trace', type: 'drawable' };
    service
      .start(untilStopped, {
        taskName: 'KymoRecording',
        taskTitle,
        taskDesc,
        taskIcon,
        foregroundServiceType: ['connectedDevice'],
      })
      .catch(refuse);
  });
}

// iOS needs no call: with the bluetooth-central background mode, each notification wakes the app.
// On Android a foreground service keeps the process, a wake lock and JavaScript's timers alive.
export const background: BackgroundPort = {
  hold: ({ title, text }) =>
    inTurn(async () => {
      if (Platform.OS !== 'android' || running) return;
      running = (await import('react-native-background-actions')).default;
      await begin(running, title, text);
    }),
  release: () =>
    inTurn(async () => {
      const service = running;
      running = undefined;
      await service?.stop();
    }),
};
