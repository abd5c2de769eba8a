import type { ReactElement } from 'react';

import { useNames } from '../../Helpers/useNames';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import { layout, palette } from '../../Theme';

import type { Experiment, SensorInput } from '../../Models/Experiment';
import type { Measurement } from '../../Models/Measurement';
import { candidatesFor, isRequired, withBinding, withoutInputs } from '../../Signal/Binding';
import {
  selectConnectedSensors,
  selectIsRecordingHere,
  selectMeasurements,
  selectMissedSensors,
  selectUnboundInputs,
} from '../../Stores/Sensors/Selectors';
import { sensorsActions } from '../../Stores/Sensors/Slice';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { View } from 'react-native';
import { Button } from '../../Components/Button';
import { Icon } from '../../Components/Icon';
import { IconButton } from '../../Components/IconButton';
import { Panel } from '../../Components/Panel';
import { Select } from '../../Components/Select';
import { Txt } from '../../Components/Txt';

function NeedLine({ experiment, input }: { experiment: Experiment; input: SensorInput }): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const dispatch = useAppDispatch();
  const sensors = useAppSelector(selectConnectedSensors);
  const candidates = candidatesFor(input, useAppSelector(selectMeasurements));
  const filler = candidates.find(({ id }) => id === input.boundTo);
  const name = names.column(input);

  function sourceOf({ deviceId, name: measured, socket }: Measurement): string {
    const device = sensors.find(sensor => sensor.device.id === deviceId)?.device;
    const what = names.measurement(measured);
    const where = device && device.transport !== 'builtin' ? [names.measurement(device.model), deviceId] : [];
    const first = socket ? t('sensorConnect.port', { port: socket.port, probe: what }) : what;
    return [...new Set([first, ...where])].join(' · ');
  }

  return (
    <View style={layout.row}>
      <Icon name={filler ? 'check-circle' : 'circle-outline'} colour={filler ? palette.deepAccent : palette.outline} />
      <View style={layout.fill}>
        {candidates.length > (filler ? 1 : 0) ? (
          <Select
            label={name}
            options={candidates.map(candidate => ({ value: candidate.id, label: sourceOf(candidate) }))}
            value={filler?.id}
            onChange={id => dispatch(workspaceActions.edited(withBinding(experiment, input.id, id)))}
          />
        ) : (
          <>
            <Txt>{name}</Txt>
            <Txt kind="small" tone="muted">
              {filler ? sourceOf(filler) : t('sensorConnect.waiting')}
            </Txt>
          </>
        )}
      </View>
      {!isRequired(experiment, input) && (
        <IconButton
          small
          icon="delete-outline"
          label={t('sensorConnect.removeNeed', { name })}
          onPress={() => dispatch(workspaceActions.edited(withoutInputs(experiment, other => other === input)))}
        />
      )}
    </View>
  );
}

/** The columns that an activity asks for, and those whose sensor is away. */
export function NeedsPanel({ experiment }: { experiment: Experiment }): ReactElement | null {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const unbound = useAppSelector(selectUnboundInputs);
  const missed = useAppSelector(selectMissedSensors);
  const running = useAppSelector(selectIsRecordingHere);
  const needs = experiment.inputs.filter(input => unbound.includes(input) || isRequired(experiment, input));
  if (running || needs.length === 0) return null;
  return (
    <Panel label={t('sensorConnect.needs')}>
      {needs.map(input => (
        <NeedLine key={input.id} experiment={experiment} input={input} />
      ))}
      {missed.length > 0 && (
        <Button label={t('sensorConnect.reconnect')} onPress={() => dispatch(sensorsActions.reconnectRequested())} />
      )}
    </Panel>
  );
}
