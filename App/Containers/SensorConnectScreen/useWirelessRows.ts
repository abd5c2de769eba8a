import { useState } from 'react';

import { useServices } from '../Root/ServicesContext';
import { useLateSelector } from '../Shared/useLateSelector';

import type { Sighting } from '../../Models/SensorDevice';
import { selectSensors } from '../../Stores/Sensors/Selectors';

/** Nearby sensors, nearest first, then remembered ones. A sensor that is connected stays where it was tapped. */
export function useWirelessRows(): Sighting[] {
  const { builtIn } = useServices().radio;
  const { nearby, remembered, links, failures } = useLateSelector(selectSensors);
  const [shown, setShown] = useState<Sighting[]>([]);

  const inUse = ({ address }: Sighting): boolean => address in links || address in failures;
  const all: Sighting[] = [...builtIn, ...nearby, ...remembered, ...shown.filter(inUse)];
  const known = all
    .filter((row, index) => all.findIndex(({ address }) => address === row.address) === index)
    .slice(builtIn.length);
  const placeOf = (row: Sighting): number =>
    Math.max(
      0,
      shown.findIndex(({ address }) => address === row.address),
    );

  const rows = known.filter(row => !inUse(row));
  for (const row of known.filter(inUse).sort((a, b) => placeOf(a) - placeOf(b))) rows.splice(placeOf(row), 0, row);
  if (rows.length !== shown.length || rows.some((row, index) => row.address !== shown[index].address)) setShown(rows);
  return rows;
}
