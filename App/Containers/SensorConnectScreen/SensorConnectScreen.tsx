import { useCallback, type ReactElement } from 'react';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes, type ScreenProps } from '../Root/ScreenProps';
import { useServices } from '../Root/ServicesContext';
import { useWhileInFront } from '../Shared/useWhileInFront';
import { useLiveMeasurements } from '../Shared/useLiveMeasurements';

import { layout } from '../../Theme';
import { styles } from './SensorConnectScreenStyle';

import type { Experiment } from '../../Models/Experiment';
import { withoutClashes } from '../../Models/Measurement';
import { withoutInputs } from '../../Signal/Binding';
import { selectBoundInputs, selectIsRecordingHere, selectMeasurements } from '../../Stores/Sensors/Selectors';
import { sensorsActions } from '../../Stores/Sensors/Slice';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { View } from 'react-native';
import { Button } from '../../Components/Button';
import { Notice } from '../../Components/Notice';
import { Row } from '../../Components/Row';
import { Txt } from '../../Components/Txt';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { Screen } from '../Shared/Screen';
import { NeedsPanel } from './NeedsPanel';
import { SensorRow } from './SensorRow';
import { WirelessList } from './WirelessList';

function useSearch(): void {
  const dispatch = useAppDispatch();
  useWhileInFront(
    useCallback(() => {
      dispatch(sensorsActions.searchStarted());
      return () => void dispatch(sensorsActions.searchStopped());
    }, [dispatch]),
  );
}

function SensorConnect({ experiment, flow }: { experiment: Experiment; flow?: 'new' }): ReactElement {
  const { t } = useWords();
  const { wide } = useLayout();
  const { radio } = useServices();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const selected = useAppSelector(selectBoundInputs).map(bound => bound.measurement);
  const offered = useAppSelector(selectMeasurements);
  const running = useAppSelector(selectIsRecordingHere);
  useSearch();
  useLiveMeasurements(
    withoutClashes([...new Set([...selected, ...offered])])
      .map(({ id }) => id)
      .sort(),
  );

  const toDisplaySetup = (): void => routes.navigate('DisplaySetup', { experimentId: experiment.id, flow });

  function typeTable(): void {
    const { inputs, setup } = withoutInputs(experiment, () => true);
    // Leaving first spares this screen a render before the next one shows.
    toDisplaySetup();
    dispatch(workspaceActions.edited({ inputs, setup: { ...setup, mode: 'table' } }));
  }

  const footer = flow ? (
    <Button label={t('common.next')} disabled={selected.length === 0} onPress={toDisplaySetup} />
  ) : (
    <Button label={t('common.done')} onPress={routes.goBack} />
  );
  return (
    <Screen body={wide ? 'wide' : 'page'} footer={footer}>
      {running && <Notice text={t('sensorConnect.recording')} />}
      <Txt tone="muted">{t('sensorConnect.instruction')}</Txt>
      <View style={wide ? styles.sideBySide : layout.stack}>
        <View style={[layout.stack, wide && layout.fill]}>
          <NeedsPanel experiment={experiment} />
          <View>
            <Txt role="heading" aria-level={2} kind="strong">
              {t('sensorConnect.onDevice')}
            </Txt>
            {radio.builtIn.map(sighting => (
              <SensorRow key={sighting.address} builtIn sighting={sighting} />
            ))}
            {flow && <Row icon="table-edit" title={t('sensorConnect.typeTable')} onPress={typeTable} />}
          </View>
        </View>
        <View style={wide && layout.fill}>
          <WirelessList />
        </View>
      </View>
    </Screen>
  );
}

export default function SensorConnectScreen({ route: { params } }: ScreenProps<'SensorConnect'>): ReactElement {
  return (
    <ExperimentGate {...params}>
      {experiment => <SensorConnect experiment={experiment} flow={params.flow} />}
    </ExperimentGate>
  );
}
