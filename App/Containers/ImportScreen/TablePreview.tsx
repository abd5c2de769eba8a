import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { layout } from '../../Theme';
import { styles } from './ImportScreenStyle';

import { MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../../../contracts/limits';
import {
  distinctColumns,
  MAX_CORRECTABLE,
  obstacleOf,
  type ImportChoices,
  type ImportPreview,
} from '../../Models/DataImport';
import { stemOf } from '../../Models/FileName';
import { importActions } from '../../Stores/Import/Slice';

import { Button } from '../../Components/Button';
import { TextField } from '../../Components/TextField';
import { Txt } from '../../Components/Txt';
import { JobProgress } from '../Shared/JobProgress';
import { Screen } from '../Shared/Screen';
import { FoundRuns } from './FoundRuns';
import { Remarks } from './Remarks';
import { TimeFields } from './TimeFields';

interface Props {
  fileName: string;
  preview: ImportPreview;
}

function ImportButton({ disabled, onPress }: { disabled: boolean; onPress: () => void }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const { job, stale } = useAppSelector(state => state.import);
  if (!job) return <Button label={t('import.confirm')} busy={stale} disabled={disabled} onPress={onPress} />;
  return (
    <>
      <JobProgress job={job} onRetry={() => dispatch(importActions.retried())} />
      <Button kind="secondary" label={t('common.cancel')} onPress={routes.goBack} />
    </>
  );
}

export function TablePreview({ fileName, preview }: Props): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { wide } = useLayout();
  const choices = useAppSelector(state => state.import.choices);
  const [typedTitle, setTitle] = useState(stemOf(fileName));
  const [units, setUnits] = useState<Record<string, string>>({});
  const title = typedTitle.trim();
  const columns = distinctColumns(preview.runs.flatMap(run => run.columns)).slice(0, MAX_CORRECTABLE);
  const half = wide ? styles.half : layout.stack;

  function choose(changed: ImportChoices): void {
    dispatch(importActions.chose(changed));
  }

  const footer = (
    <ImportButton
      disabled={!title || obstacleOf(preview, choices) !== null}
      onPress={() => dispatch(importActions.confirmed({ title, units }))}
    />
  );
  return (
    <Screen body="wide" footer={footer}>
      <Txt>{t('import.instruction')}</Txt>
      <Remarks preview={preview} choices={choices} onChoose={choose} />
      <View style={wide ? styles.halves : layout.stack}>
        {preview.runs.length > 0 && (
          <View style={half}>
            <FoundRuns runs={preview.runs} units={units} />
          </View>
        )}
        <View style={half}>
          <TextField
            label={t('import.experimentName')}
            error={title ? undefined : t('common.required')}
            maxLength={MAX_NAME_LENGTH}
            value={typedTitle}
            onChangeText={setTitle}
          />
          <TimeFields preview={preview} choices={choices} onChoose={choose} />
          <View style={styles.units}>
            {columns.map(({ key, name, unit }) => (
              <View key={key} style={styles.unit}>
                <TextField
                  label={t('import.unitOf', { column: name })}
                  autoCapitalize="none"
                  autoCorrect={false}
                  maxLength={MAX_UNIT_LENGTH}
                  value={units[key] ?? unit}
                  onChangeText={typed => setUnits({ ...units, [key]: typed })}
                />
              </View>
            ))}
          </View>
        </View>
      </View>
    </Screen>
  );
}
