import type { MotionListener } from './MotionPort';

const FIRST_READING_MS = 3000;

/** Only a reading proves that there is a sensor. Resolves at the first one, with the function that unsubscribes. */
export async function untilFirstReading(
  listener: MotionListener,
  subscribe: (report: MotionListener, fail: () => void) => () => void,
): Promise<() => void> {
  let unsubscribe = (): void => undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const found = await new Promise<boolean>(resolve => {
    timer = setTimeout(() => resolve(false), FIRST_READING_MS);
    const report: MotionListener = (stampMs, x, y, z) => {
      resolve(true);
      listener(stampMs, x, y, z);
    };
    unsubscribe = subscribe(report, () => resolve(false));
  });
  clearTimeout(timer);
  if (found) return unsubscribe;
  unsubscribe();
  throw new Error('This device has no accelerometer');
}
