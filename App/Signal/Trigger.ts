import type { StartCondition } from '../Models/Experiment';

type Threshold = Pick<Extract<StartCondition, { kind: 'threshold' }>, 'level' | 'direction'>;

/**
 * Gives a test for each value in turn. It passes on reaching the level from the other
 * side, so a signal that is already past the level does not start a run.
 */
export function crossingOf({ level, direction }: Threshold): (value: number) => boolean {
  let primed = false;
  return value => {
    const beyond = direction === 'rising' ? value - level : level - value;
    if (beyond < 0) primed = true;
    return primed && beyond >= 0;
  };
}
