import { WHOLE_RANGE } from '../../App/Signal/Points';
import { type Statistics, statisticsOf } from '../../App/Signal/Statistics';
import { finishNow } from '../../App/Signal/Work';
import { readCases } from './cases';

export function inspectStats(path: string): ({ id: string } & Statistics)[] {
  return readCases(path).map(({ id, x, y }) => ({ id, ...finishNow(statisticsOf(x, y, WHOLE_RANGE)) }));
}
