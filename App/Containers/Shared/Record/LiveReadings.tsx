import { memo, useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useBarGrowth } from '../../../Helpers/useBarGrowth';
import { useLayout } from '../../../Helpers/useLayout';
import { useNumbers } from '../../../Helpers/useNumbers';
import { useWords } from '../../../Helpers/useWords';
import { useDisplayData } from '../Display/useDisplayData';
import { useLiveValue } from '../Display/useLiveValue';

import { space } from '../../../Theme';
import { READING_NAME_SIZE, styles, VALUE_WIDTHS } from '../RecordBarStyle';

import { emsOf } from '../../../Helpers/TextWidth';
import type { Experiment } from '../../../Models/Experiment';
import { inputsFor } from '../../../Signal/Formulas/Suggest';
import { liveReadings, sharingScales } from '../Display/ReadingsOfData';

import { readingText } from '../../../Components/Displays/Readout/Reading';
import { LiveText, LiveTexts } from '../../../Components/LiveText';
import { Txt } from '../../../Components/Txt';

/** Wide enough for most readings, so that the graph beside them is not resized as they change. */
const COLUMN_WIDTH = 132;

const ARRANGEMENTS = {
  row: { horizontal: true, style: styles.readings, contentContainerStyle: styles.readingRow },
  grid: { style: [styles.readings, styles.lowReadings], contentContainerStyle: styles.readingGrid },
  column: { style: styles.uprightReadings, contentContainerStyle: styles.readingColumn },
};

interface ReadingProps {
  name: string;
  index: number;
  unit: string;
  color: string;
  wide: boolean;
  inGrid: boolean;
}

const Reading = memo(function Reading({ name, index, unit, color, wide, inGrid }: ReadingProps): ReactElement {
  const line = { numberOfLines: 1, inBar: true };
  return (
    <View accessible style={[styles.reading, inGrid && styles.gridCell, { borderStartColor: color }]}>
      <Txt {...line} kind="small" tone="muted" style={inGrid ? styles.symbol : styles.readingName}>
        {name}
      </Txt>
      <Txt {...line} figures kind={wide ? 'heading' : 'strong'} style={wide ? styles.wideValue : styles.value}>
        <LiveText index={index} />{' '}
        <Txt kind="small" tone="muted" inBar style={styles.unit}>
          {unit}
        </Txt>
      </Txt>
    </View>
  );
});

function rowWidth(readings: readonly { name: string }[], wide: boolean): number {
  const valueWidth = VALUE_WIDTHS[wide ? 'wide' : 'usual'];
  return readings.reduce((sum, { name }) => sum + space.m + Math.max(valueWidth, emsOf(name) * READING_NAME_SIZE), 0);
}

/** What each sensor reads now, whether or not a run is going. Too many for one row stand in a grid, by their symbols. */
export function LiveReadings({ experiment, upright }: { experiment: Experiment; upright: boolean }): ReactElement {
  const { t } = useWords();
  const numbers = useNumbers();
  const { wide, width, fontScale } = useLayout();
  const textScale = Math.min(fontScale, useBarGrowth() ?? Infinity);
  const data = useDisplayData(experiment);
  const { inputs } = experiment;
  const live = useLiveValue(inputs);
  const sensed = useMemo(() => data.known.filter(({ id }) => inputs.some(input => input.id === id)), [data, inputs]);
  const read = useMemo(() => sharingScales(liveReadings(data, sensed, live)), [data, sensed, live]);

  const readings = read();
  const inGrid = !upright && readings.length > 1 && textScale * rowWidth(readings, wide) > width;
  const arrangement = ARRANGEMENTS[upright ? 'column' : inGrid ? 'grid' : 'row'];
  const names = inGrid ? inputsFor(sensed, []).map(({ symbol }) => symbol) : readings.map(({ name }) => name);

  return (
    <ScrollView
      {...arrangement}
      style={[arrangement.style, upright && { minWidth: textScale * COLUMN_WIDTH }]}
      role="group"
      aria-label={t('live.readings')}
      tabIndex={0}
    >
      <LiveTexts read={() => read().map(reading => readingText(reading, numbers))}>
        {readings.map(({ unit, color }, index) => (
          <Reading
            key={index}
            name={names[index]}
            unit={unit}
            color={color}
            index={index}
            wide={wide && !upright}
            inGrid={inGrid}
          />
        ))}
      </LiveTexts>
    </ScrollView>
  );
}
