import type { ReactElement } from 'react';

import { useNames } from '../../Helpers/useNames';
import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { selectMissedSensors, selectUnboundInputs } from '../../Stores/Sensors/Selectors';
import { sensorsActions } from '../../Stores/Sensors/Slice';
import { selectExperiment } from '../../Stores/Workspace/Selectors';

import { Notice } from '../../Components/Notice';

/** Shown while the open experiment lacks a sensor. One tap reconnects the ones that it used last. */
export function ReconnectNotice(): ReactElement | null {
  const { t } = useWords();
  const names = useNames();
  const phrase = usePhrase();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const experiment = useAppSelector(selectExperiment);
  const unbound = useAppSelector(selectUnboundInputs);
  const missed = useAppSelector(selectMissedSensors);
  const links = useAppSelector(({ sensors }) => sensors.links);
  const failure = useAppSelector(({ sensors }) => missed.map(({ address }) => sensors.failures[address]).find(Boolean));
  if (!experiment || experiment.sourceSessionCode || experiment.setup.mode === 'table' || unbound.length === 0)
    return null;

  const lacking = missed.length > 0 ? missed.map(({ model }) => model) : unbound.map(({ name }) => name);
  const values = { names: lacking.map(names.measurement).join(', ') };
  const sought = missed.some(({ address }) => links[address] === 'lost');
  const text = t(sought ? 'sensorConnect.lookingFor' : 'sensorConnect.lacking', values);
  const choose = {
    label: t('sensorConnect.chooseSensors'),
    onPress: () => routes.navigate('SensorConnect', { experimentId: experiment.id }),
  };
  const reconnect = {
    label: t('sensorConnect.reconnect'),
    busy: missed.some(({ address }) => links[address] === 'connecting'),
    onPress: () => dispatch(sensorsActions.reconnectRequested()),
  };
  return (
    <Notice
      icon="power-plug-off-outline"
      text={failure ? `${text}\n${phrase(failure)}` : text}
      action={missed.length > 0 && !sought && !failure ? reconnect : choose}
    />
  );
}
