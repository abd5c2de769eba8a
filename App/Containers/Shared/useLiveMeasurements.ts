import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../Root/ServicesContext';

const READOUT_RATE_HZ = 10;

/** Streams these measurements, in or out of the experiment, while the caller's screen is in front. */
export function useLiveMeasurements(measurementIds: readonly string[]): void {
  const { hub } = useServices();
  const wanted = JSON.stringify(measurementIds);
  const inFront = useIsFocused();
  useEffect(() => (inFront ? hub.observe(JSON.parse(wanted), READOUT_RATE_HZ) : undefined), [hub, wanted, inFront]);
}
