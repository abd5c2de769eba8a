import { useEffect, useState, type ReactElement } from 'react';

import { useNames } from '../../Helpers/useNames';
import { useTicker } from '../../Helpers/useTicker';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';
import { useServices } from '../Root/ServicesContext';
import { useAdjustments } from '../Shared/useAdjustments';
import { useReadingText } from '../Shared/useReadingText';

import { layout, palette } from '../../Theme';
import { styles } from './SensorConnectScreenStyle';

import { inputFor, type SensorInput } from '../../Models/Experiment';
import type { Measurement } from '../../Models/Measurement';
import type { SensorDevice } from '../../Models/SensorDevice';
import { withMeasurement, withoutInputs } from '../../Signal/Binding';
import { NO_VALUE } from '../../Signal/NumberText';
import { selectCalibrations, selectIsRecordingHere, selectMeasurements } from '../../Stores/Sensors/Selectors';
import { selectExperiment } from '../../Stores/Workspace/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { View } from 'react-native';
import { Icon } from '../../Components/Icon';
import { IconButton } from '../../Components/IconButton';
import { Spinner } from '../../Components/Spinner';
import { Tappable } from '../../Components/Tappable';
import { Txt } from '../../Components/Txt';
import { LabelDialog } from './LabelDialog';

interface Props {
  measurement: Measurement;
  device: SensorDevice;
}

/** Some channels speak only when something happens, and a spinner must not promise more. */
const FIRST_READING_MS = 5000;

function LiveValue({ measurement, input }: { measurement: Measurement; input: SensorInput }): ReactElement {
  const { hub } = useServices();
  const { write } = useReadingText(measurement);
  const text = useTicker(() => write(hub.reading(input), input.unit));
  const [awaited, setAwaited] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setAwaited(false), FIRST_READING_MS);
    return () => clearTimeout(timer);
  }, []);
  if (text === null && awaited) return <Spinner />;
  return (
    <Txt figures tone="accent">
      {text ?? NO_VALUE}
    </Txt>
  );
}

export function MeasurementRow({ measurement, device }: Props): ReactElement | null {
  const { t } = useWords();
  const names = useNames();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const experiment = useAppSelector(selectExperiment);
  const connected = useAppSelector(selectMeasurements);
  const calibration = useAppSelector(selectCalibrations)[measurement.id];
  const running = useAppSelector(selectIsRecordingHere);
  const overloaded = useAppSelector(({ recording }) =>
    recording.overloads.some(item => item.measurement.id === measurement.id),
  );
  const [labelling, setLabelling] = useState(false);

  const { id, socket, bareId } = measurement;
  const name = names.measurement(measurement.name);
  const input = experiment?.inputs.find(({ boundTo }) => boundTo === id);
  const port = socket ? [t('sensorConnect.port', { port: socket.port, probe: names.measurement(socket.probe) })] : [];
  const notes = [...port, ...useAdjustments()({ input, measurement, device, calibration })];
  if (!experiment) return null;

  const toggle = (): void => {
    const wiring = input
      ? withoutInputs(experiment, other => other === input)
      : withMeasurement(experiment, measurement, connected);
    dispatch(workspaceActions.edited(wiring));
  };

  return (
    <View style={styles.offered}>
      <Tappable
        role="checkbox"
        aria-checked={input !== undefined}
        disabled={running}
        onPress={toggle}
        style={styles.tick}
      >
        <Icon name={input ? 'checkbox-marked' : 'checkbox-blank-outline'} colour={palette.deepAccent} />
        <View style={layout.fill}>
          <View style={styles.nameAndValue}>
            <Txt style={styles.name}>{name}</Txt>
            <View style={styles.value}>
              <LiveValue measurement={measurement} input={input ?? inputFor(measurement)} />
            </View>
          </View>
          {overloaded && (
            <Txt role="alert" kind="small" tone="danger">
              {t('sensorConnect.overload')}
            </Txt>
          )}
          {notes.length > 0 && (
            <Txt kind="small" tone="muted">
              {notes.join(' · ')}
            </Txt>
          )}
        </View>
      </Tappable>
      {bareId && (
        <IconButton
          small
          icon="pencil-outline"
          disabled={running}
          label={t('channelLabel.open', { name })}
          onPress={() => setLabelling(true)}
        />
      )}
      <View style={styles.toolSlot}>
        {input && (
          <IconButton
            small
            icon="tune-variant"
            label={t('calibration.open', { name })}
            onPress={() => routes.navigate('Calibration', { experimentId: experiment.id, inputId: input.id })}
          />
        )}
      </View>
      {labelling && bareId && (
        <LabelDialog bareId={bareId} measurement={measurement} onClose={() => setLabelling(false)} />
      )}
    </View>
  );
}
