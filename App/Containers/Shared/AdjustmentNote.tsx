import type { ReactElement } from 'react';

import { useNames } from '../../Helpers/useNames';
import { useAppSelector } from '../../Stores/Hooks';
import { useAdjustments } from './useAdjustments';

import { selectBoundInputs } from '../../Stores/Sensors/Selectors';

import { Txt } from '../../Components/Txt';

/** One line that names each zero, sign and calibration in force in the open experiment. */
export function AdjustmentNote(): ReactElement | null {
  const names = useNames();
  const adjustmentsOf = useAdjustments();
  const notes = useAppSelector(selectBoundInputs).flatMap(bound => {
    const adjustments = adjustmentsOf(bound);
    return adjustments.length > 0 ? `${names.measurement(bound.input.name)}: ${adjustments.join(', ')}` : [];
  });
  return notes.length > 0 ? (
    <Txt kind="small" tone="muted" inBar>
      {notes.join(' · ')}
    </Txt>
  ) : null;
}
