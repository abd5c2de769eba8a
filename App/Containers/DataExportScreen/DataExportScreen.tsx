import { useState, type ReactElement } from 'react';

import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes, type ScreenProps } from '../Root/ScreenProps';

import { exportActions } from '../../Stores/Export/Slice';
import { selectRuns } from '../../Stores/Workspace/Selectors';

import { Button } from '../../Components/Button';
import { Choice } from '../../Components/Choice';
import { Row } from '../../Components/Row';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { Screen } from '../Shared/Screen';
import { RunChecklist } from './RunChecklist';

const FORMATS = [
  { value: 'csv', icon: 'table' },
  { value: 'kymo', icon: 'package-variant-closed' },
] as const;

function ExportForm({ experimentId }: { experimentId: string }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const runs = useAppSelector(selectRuns);
  const [format, setFormat] = useState<'csv' | 'kymo'>(runs.length > 0 ? 'csv' : 'kymo');
  const [leftOutIds, setLeftOutIds] = useState<string[]>([]);
  const runIds = runs.map(run => run.id).filter(id => !leftOutIds.includes(id));
  const request =
    format === 'csv' ? exportActions.csvRequested({ runIds }) : exportActions.experimentRequested({ experimentId });

  const footer = (
    <Button
      icon="export-variant"
      label={t('dataExport.export')}
      disabled={format === 'csv' && runIds.length === 0}
      onPress={() => dispatch(request)}
    />
  );
  return (
    <Screen footer={footer}>
      <Choice
        label={t('dataExport.format')}
        hint={t(`dataExport.formatHints.${format}`)}
        options={FORMATS.map(option => ({ ...option, label: t(`dataExport.formats.${option.value}`) }))}
        value={format}
        onChange={setFormat}
      />
      {format === 'csv' ? (
        <RunChecklist runs={runs} leftOutIds={leftOutIds} onChange={setLeftOutIds} />
      ) : (
        <Row
          icon="cloud-upload-outline"
          title={t('dataExport.toCloud')}
          onPress={() => routes.navigate('CloudFiles', { experimentId })}
        />
      )}
    </Screen>
  );
}

export default function DataExportScreen({ route }: ScreenProps<'DataExport'>): ReactElement {
  return (
    <ExperimentGate experimentId={route.params.experimentId}>
      {({ id }) => <ExportForm experimentId={id} />}
    </ExperimentGate>
  );
}
