import { useCallback } from 'react';

import { useAppSelector } from '../../../Stores/Hooks';
import { useServices } from '../../Root/ServicesContext';

import type { SensorInput } from '../../../Models/Experiment';
import { convert } from '../../../Signal/Units';
import type { LiveValue } from './ReadingsOfData';

export function useLiveValue(inputs: readonly SensorInput[]): LiveValue {
  const { hub, session } = useServices();
  const copyId = useAppSelector(({ workspace: { experiment } }) => experiment?.sourceSessionCode && experiment.id);
  return useCallback(
    column => {
      const input = inputs.find(({ id }) => id === column.id);
      if (!input) return NaN;
      return convert(copyId ? session.reading(copyId, input.id) : hub.reading(input), input.unit, column.unit);
    },
    [hub, session, copyId, inputs],
  );
}
