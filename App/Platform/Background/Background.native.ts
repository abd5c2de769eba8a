import { Platform } from 'react-native';

import type { BackgroundPort } from './BackgroundPort';

type Service = (typeof import('react-native-background-actions'))['default'];

/** Android may refuse a service without a word, and its task then never begins. */
const BEGINNING_MS = 5000;

let running: Service | undefined;

// iOS needs no call: with the bluetooth-central background mode, each notification wakes the app.
// On Android the foreground service keeps the process, a wake lock and JavaScript's timers alive.
export const background: BackgroundPort = {
  async hold({ title, text }) {
    if (Platform.OS !== 'android' || running) return;
    const service = (await import('react-native-background-actions')).default;
    running = service;
    // Android ends an app that stops a foreground service before it has begun, so this waits for the task.
    await new Promise<void>((resolve, reject) => {
      const timer = setTimeout(resolve, BEGINNING_MS);
      const untilStopped = (): Promise<void> => {
        clearTimeout(timer);
        resolve();
        return new Promise(() => undefined);
      };
      service
        .start(untilStopped, {
          taskName: 'KymoRecording',
          taskTitle: title,
          taskDesc: text,
          taskIcon: { name: 'ic_launcher', type: 'mipmap' },
          foregroundServiceType: ['connectedDevice'],
        })
        .catch(reject);
    });
  },
  async release() {
    const service = running;
    running = undefined;
    await service?.stop();
  },
};
