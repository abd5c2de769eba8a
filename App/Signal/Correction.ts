import type { SensorInput } from '../Models/Experiment';
import type { Measurement } from '../Models/Measurement';
import type { Calibration } from '../Models/Run';
import { type Conversion, conversionBetween, convert, shownUnit, type UnitChoices } from './Units';

interface Binding {
  input: Pick<SensorInput, 'unit' | 'zero' | 'reversed'>;
  measurement: Pick<Measurement, 'unit'>;
  calibration?: Pick<Calibration, 'slope' | 'intercept'>;
}

/**
 * From a sensor's own value to the one recorded: calibration, then the input's unit, then its
 * zero, then its sign. Null when the two units do not measure the same thing.
 */
export function correctionFor({ input, measurement, calibration }: Binding): Conversion | null {
  const toUnit = conversionBetween(measurement.unit, input.unit);
  if (!toUnit) return null;
  const { slope = 1, intercept = 0 } = calibration ?? {};
  const sign = input.reversed ? -1 : 1;
  return { scale: sign * slope * toUnit.scale, offset: sign * (intercept * toUnit.scale + toUnit.offset - input.zero) };
}

/** From the input's zero to the value that shows as 0. The two differ where a sensor in °C is shown in K or °F. */
export function zeroShift(input: SensorInput, units: UnitChoices): number {
  return (input.reversed ? -1 : 1) * convert(0, shownUnit(input, units), input.unit);
}
