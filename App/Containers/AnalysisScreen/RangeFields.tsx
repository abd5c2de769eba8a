import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { useLull } from '../../Helpers/useLull';
import { useReveal } from '../../Helpers/useReveal';
import { useWords } from '../../Helpers/useWords';

import { styles } from './AnalysisScreenStyle';

import { type Range, RANGE_ENDS } from '../../Signal/Points';
import type { Analysis } from './useAnalysis';

import { Button } from '../../Components/Button';
import { NumberField, type Refusal } from '../../Components/NumberField';
import { Txt } from '../../Components/Txt';

type Limits = Record<keyof Range, number | null>;

const TYPING_MS = 400;

export function RangeFields({ analysis: { subject, range, extent, select } }: { analysis: Analysis }): ReactElement {
  const { t } = useWords();
  const lull = useLull(TYPING_MS);
  // What is typed stands, sound or not, until the range changes.
  const [typed, setTyped] = useState<{ limits: Limits; over: Range | null } | null>(null);
  const limits = (typed?.over === range ? typed.limits : (range ?? extent)) ?? { from: null, to: null };
  const isReversed = limits.from !== null && limits.to !== null && limits.from > limits.to;
  const [refusals, setRefusals] = useState<Partial<Record<keyof Range, Refusal>>>({});
  const message = (refusals.from ?? refusals.to)?.message ?? (isReversed ? t('analysis.reversed') : undefined);
  const frame = useReveal<View>(message);
  const editing = useRef<{ began: Range | null; reached: Range | null }>(null);

  function type(next: Limits): void {
    const { from, to } = next;
    const sound = from !== null && to !== null && from <= to ? { from, to } : null;
    const began = editing.current?.reached === range ? editing.current.began : range;
    // A refused limit may have been a sound one at the last pause, and 1,800 must not stay as 1.8.
    const reached = sound ?? began;
    setTyped({ limits: next, over: range });
    lull.after(() => {
      editing.current = { began, reached };
      setTyped(sound ? null : { limits: next, over: reached });
      if (reached !== range) select(reached);
    });
  }

  function finish(): void {
    lull.flush();
    editing.current = null;
  }

  function selectAll(): void {
    finish();
    setTyped(null);
    select(null);
  }

  return (
    <View style={styles.rangeFields}>
      <View ref={frame} style={styles.limits}>
        {RANGE_ENDS.map(end => (
          <View key={end} style={styles.rangeField}>
            <NumberField
              label={t(end === 'from' ? 'analysis.from' : 'analysis.to')}
              unit={subject.x.unit}
              value={limits[end]}
              error={end === 'to' && isReversed ? message : undefined}
              held={{ refusal: refusals[end], onChange: refusal => setRefusals(old => ({ ...old, [end]: refusal })) }}
              onChange={value => type({ ...limits, [end]: value })}
              onBlur={finish}
              onSubmitEditing={finish}
            />
          </View>
        ))}
        {!!message && (
          <Txt role="alert" kind="small" tone="danger" style={styles.rangeFault}>
            {message}
          </Txt>
        )}
      </View>
      <Button kind="plain" label={t('analysis.selectAll')} onPress={selectAll} style={styles.selectAll} />
    </View>
  );
}
