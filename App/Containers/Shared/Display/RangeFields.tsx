import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../../Helpers/useWords';

import { layout, space } from '../../../Theme';

import type { AxisRange } from '../../../Models/Tile';
import type { Extent } from '../../../Signal/Samples';
import { isDrawable } from '../../../Signal/Ticks';

import { NumberField } from '../../../Components/NumberField';
import { Toggle } from '../../../Components/Toggle';

interface Props {
  /** The axis's name. */
  name: string;
  unit: string;
  range: Extent | undefined;
  onChange: (range: AxisRange | undefined) => void;
}

interface Limits {
  min: number | null;
  max: number | null;
}

/** An axis fits the data until both limits are typed, the lower first. */
export function RangeFields({ name, unit, range, onChange }: Props): ReactElement {
  const { t } = useWords();
  const [limits, setLimits] = useState<Limits | null>(range ?? null);
  const wrong =
    limits !== null && limits.min !== null && limits.max !== null && !isDrawable({ min: limits.min, max: limits.max });

  function change(next: Limits | null): void {
    const typed = { min: next?.min ?? NaN, max: next?.max ?? NaN, unit };
    setLimits(next);
    onChange(isDrawable(typed) ? typed : undefined);
  }

  return (
    <View role="group" aria-label={name}>
      <Toggle
        label={t('displays.fixRange', { name })}
        value={limits !== null}
        onChange={fixed => change(fixed ? { min: 0, max: null } : null)}
      />
      {limits && (
        <View style={styles.pair}>
          <View style={layout.fill}>
            <NumberField
              label={t('displays.from')}
              unit={unit}
              value={limits.min}
              onChange={min => change({ ...limits, min })}
            />
          </View>
          <View style={layout.fill}>
            <NumberField
              label={t('displays.to')}
              unit={unit}
              value={limits.max}
              error={wrong ? t('displays.rangeOrder') : undefined}
              onChange={max => change({ ...limits, max })}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.s },
});
