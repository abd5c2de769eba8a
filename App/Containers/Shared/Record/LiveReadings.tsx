import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useLayout } from '../../../Helpers/useLayout';
import { useNumbers } from '../../../Helpers/useNumbers';
import { useDisplayData } from '../Display/useDisplayData';
import { useLiveValue } from '../Display/useLiveValue';

import { styles } from '../RecordBarStyle';

import type { Experiment } from '../../../Models/Experiment';
import { liveReadings, sharingScales } from '../Display/ReadingsOfData';

import { readingText } from '../../../Components/Displays/Readout/Reading';
import { LiveText, LiveTexts } from '../../../Components/LiveText';
import { Txt } from '../../../Components/Txt';

/** Any faster, and the last digits blur. */
const READABLE_MS = 200;

interface ReadingProps {
  name: string;
  index: number;
  unit: string;
  color: string;
  wide: boolean;
}

const Reading = memo(function Reading({ name, index, unit, color, wide }: ReadingProps): ReactElement {
  return (
    <View accessible style={[styles.reading, { borderStartColor: color }]}>
      <Txt kind="small" tone="muted" numberOfLines={1} style={styles.readingName}>
        {name}
      </Txt>
      <Txt figures kind={wide ? 'heading' : 'strong'} numberOfLines={1} style={wide ? styles.wideValue : styles.value}>
        <LiveText index={index} />{' '}
        <Txt kind="small" tone="muted" style={styles.unit}>
          {unit}
        </Txt>
      </Txt>
    </View>
  );
});

/** What each sensor reads now, whether or not a run is going. */
export function LiveReadings({ experiment }: { experiment: Experiment }): ReactElement {
  const { t } = useTranslation();
  const numbers = useNumbers();
  const { wide } = useLayout();
  const data = useDisplayData(experiment);
  const { inputs } = experiment;
  const live = useLiveValue(inputs);
  const read = useMemo(() => {
    const sensed = data.known.filter(column => inputs.some(input => input.id === column.id));
    return sharingScales(liveReadings(data, sensed, live));
  }, [data, inputs, live]);

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('live.readings')}
      tabIndex={0}
      style={styles.readings}
      contentContainerStyle={styles.readingRow}
    >
      <LiveTexts read={() => read().map(reading => readingText(reading, numbers))} everyMs={READABLE_MS}>
        {read().map(({ name, unit, color }, index) => (
          <Reading key={index} name={name} unit={unit} color={color} index={index} wide={wide} />
        ))}
      </LiveTexts>
    </ScrollView>
  );
}
