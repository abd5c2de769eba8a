import { useCallback } from 'react';

import { useServices } from '../Root/ServicesContext';
import { useWhileInFront } from './useWhileInFront';

const READOUT_RATE_HZ = 10;

/** Streams these measurements, in or out of the experiment, while the caller's screen is in front. */
export function useLiveMeasurements(measurementIds: readonly string[]): void {
  const { hub } = useServices();
  const wanted = JSON.stringify(measurementIds);
  useWhileInFront(useCallback(() => hub.observe(JSON.parse(wanted), READOUT_RATE_HZ), [hub, wanted]));
}
