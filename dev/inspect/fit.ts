import { phraseOf } from '../../App/Models/Fault';
import type { FittedCurve, FitType } from '../../App/Models/FitResult';
import { fitCurve } from '../../App/Signal/Fits/Fit';
import { WHOLE_RANGE } from '../../App/Signal/Points';
import { finishNow } from '../../App/Signal/Work';
import { readCases } from './cases';

export function inspectFit(path: string): ({ id: string } & (FittedCurve | { failure: string }))[] {
  return readCases<{ model: FitType }>(path).map(({ id, model, x, y }) => {
    try {
      return { id, ...finishNow(fitCurve(model, x, y, WHOLE_RANGE)) };
    } catch (error) {
      return { id, failure: phraseOf(error).key };
    }
  });
}
