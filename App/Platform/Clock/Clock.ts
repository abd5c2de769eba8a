import type { ClockPort } from './ClockPort';
import { steadyClock } from './SteadyClock';

export const clock: ClockPort = steadyClock(() => performance.now());
