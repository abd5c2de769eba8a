import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useLull } from '../../Helpers/useLull';
import { useWords } from '../../Helpers/useWords';

import { styles } from './AnalysisScreenStyle';

import { type Range, RANGE_ENDS } from '../../Signal/Points';
import type { Analysis } from './useAnalysis';

import { Button } from '../../Components/Button';
import { NumberField } from '../../Components/NumberField';

type Limits = Record<keyof Range, number | null>;

const TYPING_MS = 400;

export function RangeFields({ analysis: { subject, range, extent, select } }: { analysis: Analysis }): ReactElement {
  const { t } = useWords();
  const lull = useLull(TYPING_MS);
  // What is typed stands, sound or not, until the range changes.
  const [typed, setTyped] = useState<{ limits: Limits; over: Range | null } | null>(null);
  const limits = (typed?.over === range ? typed.limits : (range ?? extent)) ?? { from: null, to: null };
  const isReversed = limits.from !== null && limits.to !== null && limits.from > limits.to;

  function choose(next: Range | null): void {
    setTyped(null);
    select(next);
  }

  function type(next: Limits): void {
    const { from, to } = next;
    setTyped({ limits: next, over: range });
    lull.after(() => from !== null && to !== null && from <= to && choose({ from, to }));
  }

  function selectAll(): void {
    lull.flush();
    choose(null);
  }

  return (
    <View style={styles.rangeFields}>
      {RANGE_ENDS.map(end => (
        <View key={end} style={styles.rangeField}>
          <NumberField
            label={t(end === 'from' ? 'analysis.from' : 'analysis.to')}
            unit={subject.x.unit}
            value={limits[end]}
            error={end === 'to' && isReversed ? t('analysis.reversed') : undefined}
            onChange={value => type({ ...limits, [end]: value })}
            onBlur={lull.flush}
            onSubmitEditing={lull.flush}
          />
        </View>
      ))}
      <Button kind="plain" label={t('analysis.selectAll')} onPress={selectAll} style={styles.selectAll} />
    </View>
  );
}
