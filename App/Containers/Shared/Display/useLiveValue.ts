import { useCallback } from 'react';

import { useServices } from '../../Root/ServicesContext';

import type { SensorInput } from '../../../Models/Experiment';
import { convert } from '../../../Signal/Units';
import type { LiveValue } from './ReadingsOfData';

export function useLiveValue(inputs: readonly SensorInput[]): LiveValue {
  const { hub } = useServices();
  return useCallback(
    column => {
      const input = inputs.find(({ id }) => id === column.id);
      return input ? convert(hub.reading(input), input.unit, column.unit) : NaN;
    },
    [hub, inputs],
  );
}
