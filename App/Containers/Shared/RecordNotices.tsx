import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useNames } from '../../Helpers/useNames';
import { useNumbers } from '../../Helpers/useNumbers';
import { usePhrase } from '../../Helpers/usePhrase';
import { useTicker } from '../../Helpers/useTicker';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';
import { useRecordingHere } from './Record/useRecordingHere';
import { useRunColumns } from './useRunColumns';

import { space } from '../../Theme';

import { records } from '../../Models/Display';
import type { Experiment } from '../../Models/Experiment';
import type { Column } from '../../Models/Run';
import { convert, shownUnit } from '../../Signal/Units';
import { selectRecording } from '../../Stores/Recording/Selectors';
import { recordingActions } from '../../Stores/Recording/Slice';
import { selectUnboundInputs, selectUsesOwnMotion } from '../../Stores/Sensors/Selectors';
import { selectUnits } from '../../Stores/Settings/Selectors';
import { selectVisibleRuns } from '../../Stores/Workspace/Selectors';
import { missingIn } from './Record/RunFacts';

import { Notice } from '../../Components/Notice';
import { ReconnectNotice } from './ReconnectNotice';

type Banner = Parameters<typeof Notice>[0] & { id: string };

const COUNT_EVERY_MS = 1000;

function useSensorBanners(experiment: Experiment): Banner[] {
  const { id: experimentId, inputs, setup } = experiment;
  const { t } = useWords();
  const names = useNames();
  const numbers = useNumbers();
  const phrase = usePhrase();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const recording = useAppSelector(selectRecording);
  const { phase, busyExperimentId } = useRecordingHere(experimentId);
  if (!records(experiment)) return [];

  function amount(value: number, column: Column): string {
    const unit = shownUnit(column, units);
    return `${numbers.format(convert(value, column.unit, unit))} ${unit}`.trim();
  }

  const banners = recording.overloads.map(({ model, measurement, limit }): Banner => ({
    id: measurement.id,
    tone: 'danger',
    text: t('live.overload', {
      sensor: names.measurement(model),
      measurement: names.measurement(measurement.name),
      limit: amount(limit, measurement),
    }),
  }));
  for (const { deviceId, model } of recording.dropouts) {
    banners.push({
      id: deviceId,
      tone: 'caution',
      icon: 'bluetooth-off',
      text: t('live.dropout', { sensor: names.measurement(model) }),
    });
  }

  if (recording.notice && recording.experimentId === experimentId) {
    const action = { label: t('common.close'), onPress: () => void dispatch(recordingActions.noticeDismissed()) };
    banners.push({ id: 'ended', tone: 'caution', text: phrase(recording.notice), action });
  }
  if (busyExperimentId) banners.push({ id: 'busy', text: t('recording.busy') });
  if (inputs.length === 0) {
    const action = {
      label: t('sensorConnect.chooseSensors'),
      onPress: () => routes.navigate('SensorConnect', { experimentId }),
    };
    banners.push({ id: 'needed', icon: 'power-plug-off-outline', text: t('displays.hints.connect'), action });
  }

  const { start } = setup;
  const trigger = start.kind === 'threshold' && inputs.find(input => input.id === start.measurementId);
  if (phase === 'armed' && trigger) {
    const text = t(`live.waitingFor.${start.direction}`, {
      measurement: names.measurement(trigger.name),
      level: amount(start.level, trigger),
    });
    banners.push({ id: 'armed', tone: 'caution', icon: 'timer-sand', text });
  }
  return banners;
}

function useDataBanners(): Banner[] {
  const { t } = useWords();
  const names = useNames();
  const phrase = usePhrase();
  const runs = useAppSelector(selectVisibleRuns);
  const { columns, failure, retry } = useRunColumns(runs);
  const { short } = useLayout();
  const newest = runs.at(-1);
  const count = useTicker(() => missingIn(columns.filter(column => column.runId === newest?.id)), COUNT_EVERY_MS);
  // A banner resizes the displays, and a slow browser would drop more motion readings meanwhile.
  const waitsForStop = useAppSelector(selectUsesOwnMotion) && newest?.state === 'recording';

  const banners: Banner[] = [];
  if (failure)
    banners.push({
      id: 'columns',
      tone: 'caution',
      text: phrase(failure),
      action: { label: t('common.retry'), onPress: retry },
    });
  // The list of runs has the count too, and a low window needs the room for the graph.
  if (newest && count > 0 && !short && !waitsForStop)
    banners.push({ id: 'missing', text: t('live.runMisses', { run: names.run(newest), count }) });
  return banners;
}

/** Banners for overload, the link, a sensor that is needed, the armed state and missing samples. */
export function RecordNotices({ experiment }: { experiment: Experiment }): ReactElement | null {
  const banners = [...useSensorBanners(experiment), ...useDataBanners()];
  const lacksSensor = useAppSelector(selectUnboundInputs).length > 0 && records(experiment);
  if (banners.length === 0 && !lacksSensor) return null;
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.banners}>
      {banners.map(({ id, ...banner }) => (
        <Notice key={id} {...banner} />
      ))}
      <ReconnectNotice />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  banners: { gap: space.xs, paddingHorizontal: space.s, paddingTop: space.s },
});
