import type { Measurement } from '../../Models/Measurement';
import type { MotionPort } from '../../Platform/Motion/MotionPort';
import { STANDARD_GRAVITY } from '../../Signal/Units';
import type { Hardware } from './BuiltInSensor';

/** Where most phones clip. */
const USUAL_RANGE = 8 * STANDARD_GRAVITY;
/** Some makers state the range in g, and no accelerometer ends short of 2 g. */
const LEAST_RANGE = 19;
/** A maker's calibration moves the clipping value a little. */
const SHARE_IN_RANGE = 0.99;

export function accelerometerMeasurements(deviceId: string, { maxRateHz, range = 0 }: MotionPort): Measurement[] {
  const limit = Math.floor(SHARE_IN_RANGE * (range >= LEAST_RANGE ? range : USUAL_RANGE) * 10) / 10;
  const shared = { deviceId, unit: 'm/s²', quantity: 'acceleration', maxRateHz } as const;
  const axes = (['x', 'y', 'z'] as const).map(component => ({
    ...shared,
    id: `${deviceId}:${component}`,
    name: `Acceleration ${component}`,
    component,
    minValid: -limit,
    maxValid: limit,
  }));
  const maxValid = Math.floor(limit * Math.sqrt(3));
  return [
    ...axes,
    {
      ...shared,
      id: `${deviceId}:magnitude`,
      name: 'Total acceleration',
      component: 'magnitude',
      minValid: 0,
      maxValid,
    },
  ];
}

export function accelerometerHardware(motion: MotionPort): Hardware {
  return report => motion.start((stampMs, x, y, z) => report(stampMs, [x, y, z, Math.hypot(x, y, z)]));
}
