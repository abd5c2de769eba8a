import { useNumbers } from '../../Helpers/useNumbers';
import { useWords } from '../../Helpers/useWords';

import { degreesOf, pixelLengthOf, realLengthOf, scaleBarIn, type Annotation } from '../../Models/Annotation';

/** Gives a mark's words, or what it measures by the scale bar among `marks`. A drawing has no label. */
export function useMarkLabel(marks: readonly Annotation[]): (mark: Annotation) => string {
  const { t } = useWords();
  const numbers = useNumbers();
  const bar = scaleBarIn(marks);

  return mark => {
    if (mark.kind === 'text') return mark.text;
    if (mark.kind === 'angle') return `${numbers.format(degreesOf(mark), { decimals: 1 })}°`;
    if (mark.kind !== 'scale' && mark.kind !== 'distance') return '';
    const pixels = numbers.format(pixelLengthOf(mark), { decimals: 0 });
    if (!bar) return t('annotate.pixels', { pixels });
    return t('annotate.realAndPixels', { length: numbers.format(realLengthOf(mark, bar)), unit: bar.unit, pixels });
  };
}
