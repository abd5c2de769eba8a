import { useNumbers } from '../../Helpers/useNumbers';
import { useAppSelector } from '../../Stores/Hooks';

import { clamp } from '../../Models/Clamp';
import { NO_LIMIT, type Measurement } from '../../Models/Measurement';
import { convert, shownUnit } from '../../Signal/Units';
import { selectUnits } from '../../Stores/Settings/Selectors';

interface ReadingText {
  /** The unit chosen in Settings, or else the measurement's own. */
  unit: string;
  /** Null for a missing reading. */
  write(value: number, valueUnit: string): string | null;
}

/** Writes a measurement's readings with a steady number of decimals, which its range decides. */
export function useReadingText(measurement: Measurement): ReadingText {
  const numbers = useNumbers();
  const unit = shownUnit(measurement, useAppSelector(selectUnits));
  const [low, high] = [measurement.minValid, measurement.maxValid].map(limit => convert(limit, measurement.unit, unit));
  return {
    unit,
    write(value, valueUnit) {
      const shown = convert(value, valueUnit, unit);
      if (Number.isNaN(shown)) return null;
      const span = measurement.maxValid === NO_LIMIT ? Math.max(1, 2 * Math.abs(shown)) : high - low;
      const decimals = clamp(Math.floor(4.7 - Math.log10(span)), 0, span < 10 ? 3 : 2);
      return `${numbers.format(shown, { decimals })} ${unit}`.trim();
    },
  };
}
