import type { Measurement } from '../../Models/Measurement';
import type { MotionPort } from '../../Platform/Motion/MotionPort';
import type { Hardware } from './BuiltInSensor';

/** Just inside 8 g, where most phones clip. No system tells the true range. */
const AXIS_LIMIT = 78;

export function accelerometerMeasurements(deviceId: string, { maxRateHz }: MotionPort): Measurement[] {
  const shared = { deviceId, unit: 'm/s²', quantity: 'acceleration', maxRateHz } as const;
  const axes = (['x', 'y', 'z'] as const).map(component => ({
    ...shared,
    id: `${deviceId}:${component}`,
    name: `Acceleration ${component}`,
    component,
    minValid: -AXIS_LIMIT,
    maxValid: AXIS_LIMIT,
  }));
  const maxValid = Math.floor(AXIS_LIMIT * Math.sqrt(3));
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
