import { useEffect, useState } from 'react';

import { useServices } from '../Root/ServicesContext';

import { SETTLING_READINGS } from '../../Signal/Calibrating';

const EVERY_MS = 100;

/** The sensor's own last readings, oldest first. A gap empties them. */
export function useRecentReadings(measurementId: string): readonly number[] {
  const { hub } = useServices();
  const [readings, setReadings] = useState<number[]>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      const latest = hub.latest(measurementId);
      setReadings(earlier => (Number.isNaN(latest) ? [] : [...earlier, latest].slice(-SETTLING_READINGS)));
    }, EVERY_MS);
    return () => clearInterval(timer);
  }, [hub, measurementId]);
  return readings;
}
