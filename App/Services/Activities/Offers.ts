import type { Offer } from '../../Models/LabActivity';
import type { MotionPort } from '../../Platform/Motion/MotionPort';
import { accelerometerMeasurements } from '../../Sensors/BuiltIn/Accelerometer';
import { soundMeasurements } from '../../Sensors/BuiltIn/SoundLevel';
import { PROBE_KINDS } from '../../Sensors/Catalogue/Catalogue';

/** Every different measurement of the built-in sensors and the probe catalogue. */
export function offeredMeasurements(motion: MotionPort): Offer[] {
  const all = [
    ...accelerometerMeasurements('', motion),
    ...soundMeasurements(''),
    ...PROBE_KINDS.flatMap(kind => kind.parts),
  ];
  const offers = new Map<string, Offer>();
  for (const { name, unit, quantity, component, maxRateHz } of all) {
    const key = `${quantity} ${component ?? name}`;
    const first = offers.get(key) ?? { name, unit, quantity, component, maxRateHz };
    offers.set(key, { ...first, maxRateHz: Math.max(first.maxRateHz, maxRateHz) });
  }
  return [...offers.values()];
}
