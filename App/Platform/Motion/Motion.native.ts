import { Platform } from 'react-native';
import { accelerometer, SensorTypes, setUpdateIntervalForType, type SensorData } from 'react-native-sensors';

import { STANDARD_GRAVITY } from '../../Signal/Units';
import { clock } from '../Clock/Clock';
import { untilFirstReading } from './FirstReading';
import type { MotionPort } from './MotionPort';

const RATE_HZ = 100;

let range: number | undefined;

export const motion: MotionPort = {
  maxRateHz: RATE_HZ,
  get range() {
    return range;
  },
  start: listener =>
    untilFirstReading(listener, (report, fail) => {
      // iOS reports in g, with z = −1 face up.
      const scale = Platform.OS === 'ios' ? -STANDARD_GRAVITY : 1;
      setUpdateIntervalForType(SensorTypes.accelerometer, 1000 / RATE_HZ);
      const subscription = accelerometer.subscribe({
        next: ({ x, y, z, timestamp, maximumRange }: SensorData & { maximumRange?: number }) => {
          range = maximumRange;
          // The library's stamps follow the calendar, which can be set back. A reading's age does not.
          report(clock.now() - (Date.now() - timestamp), x * scale, y * scale, z * scale);
        },
        error: fail,
      });
      return () => subscription.unsubscribe();
    }),
};
