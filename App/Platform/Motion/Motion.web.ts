import { clock } from '../Clock/Clock';
import { untilFirstReading } from './FirstReading';
import type { MotionPort } from './MotionPort';

export const motion: MotionPort = {
  maxRateHz: 60,
  start: listener =>
    untilFirstReading(listener, (report, fail) => {
      // Every browser on iOS reports the opposite sign to the standard's.
      const sign = navigator.vendor.startsWith('Apple') ? -1 : 1;
      const hear = ({ accelerationIncludingGravity: reading, timeStamp }: DeviceMotionEvent): void => {
        // A browser with no sensor sends one empty event.
        if (!reading || reading.x === null || reading.y === null || reading.z === null) return fail();
        // Event times leave out sleep, which the shared clock counts.
        report(clock.now() - (performance.now() - timeStamp), sign * reading.x, sign * reading.y, sign * reading.z);
      };
      window.addEventListener('devicemotion', hear);
      return () => window.removeEventListener('devicemotion', hear);
    }),
};
