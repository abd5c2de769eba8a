import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useNames } from '../../Helpers/useNames';
import { useNumbers } from '../../Helpers/useNumbers';
import { useWords } from '../../Helpers/useWords';

import { styles } from './ImportScreenStyle';

import type { PreviewColumn, PreviewRun } from '../../Models/DataImport';

import { Button } from '../../Components/Button';
import { Panel } from '../../Components/Panel';
import { Txt } from '../../Components/Txt';

interface Props {
  runs: readonly PreviewRun[];
  units: Record<string, string>;
}

const FIRST_RUNS = 3;

function FoundColumn({ name, unit, count, seconds, firstValues }: Omit<PreviewColumn, 'key'>): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const numbers = useNumbers();
  const values = firstValues.map(value => numbers.format(value, { digits: 6 }));
  return (
    <View accessible style={styles.column}>
      <Txt>{names.column({ name, unit })}</Txt>
      <Txt kind="small" figures>
        {[...values, ...(count > values.length ? ['…'] : [])].join('  ·  ')}
      </Txt>
      <Txt kind="small" tone="muted">
        {seconds === null
          ? t('import.values', { count })
          : t('import.valuesOver', { count, seconds: numbers.format(seconds) })}
      </Txt>
    </View>
  );
}

/** The runs as they will be imported. */
export const FoundRuns = memo(function FoundRuns({ runs, units }: Props): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const { wide } = useLayout();
  const [all, setAll] = useState(false);
  const shown = all ? runs : runs.slice(0, wide ? FIRST_RUNS : 1);
  return (
    <>
      {shown.map(({ name, columns }, index) => (
        <Panel key={index} label={names.run({ name, number: index + 1 })}>
          {columns.map(({ key, ...column }) => (
            <FoundColumn key={key} {...column} unit={units[key] ?? column.unit} />
          ))}
        </Panel>
      ))}
      {shown.length < runs.length && (
        <Button kind="plain" label={t('import.showAll', { number: runs.length })} onPress={() => setAll(true)} />
      )}
    </>
  );
});
