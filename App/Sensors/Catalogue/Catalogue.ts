import type { ProbeKind } from '../../Models/ProbeKind';
import { restingLimits, shareLimits } from './Limits';
import { componentIn } from './Meaning';
import { PROBE_ROWS } from './ProbeRows';

function isShare(unit: string, min: number, max: number): boolean {
  return min === 0 && ((unit === '%' && max === 100) || (unit === '' && max === 1));
}

export const PROBE_KINDS: readonly ProbeKind[] = PROBE_ROWS.map(([id, kindName, , ...parts]) => ({
  id,
  name: kindName,
  parts: parts.map(([name, unit, quantity, min, max, maxRateHz]) => ({
    name,
    unit,
    quantity,
    component: componentIn(name),
    maxRateHz,
    ...(isShare(unit, min, max) ? shareLimits(max) : restingLimits(min, max)),
  })),
}));

export function probeKind(id: string): ProbeKind | undefined {
  return PROBE_KINDS.find(kind => kind.id === id);
}
