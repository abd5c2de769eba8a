import { useDates } from '../../Helpers/useDates';
import { useWords } from '../../Helpers/useWords';

import { lacksScale } from '../../Signal/Calibrating';
import type { BoundInput } from '../../Stores/Sensors/Selectors';

type Adjusted = Omit<BoundInput, 'input'> & Partial<Pick<BoundInput, 'input'>>;

/** Lists what stands between a sensor's own value and the one recorded. */
export function useAdjustments(): (adjusted: Adjusted) => string[] {
  const { t } = useWords();
  const dates = useDates();
  return ({ input, measurement, device, calibration }) => {
    const notes: string[] = [];
    if (calibration) notes.push(t('adjustments.calibrated', { date: dates.day(calibration.madeAt) }));
    else if (lacksScale(device, measurement)) notes.push(t('adjustments.uncalibrated'));
    if (input?.zero) notes.push(t('adjustments.zeroed'));
    if (input?.reversed) notes.push(t('adjustments.reversed'));
    return notes;
  };
}
