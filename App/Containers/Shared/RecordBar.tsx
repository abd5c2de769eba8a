import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRecordingHere } from './Record/useRecordingHere';
import { useObserving } from './useObserving';

import { layout } from '../../Theme';
import { styles } from './RecordBarStyle';

import { records } from '../../Models/Display';
import type { Experiment } from '../../Models/Experiment';
import { recordingActions } from '../../Stores/Recording/Slice';
import { selectUnboundInputs } from '../../Stores/Sensors/Selectors';

import { Button, type ButtonProps } from '../../Components/Button';
import { Elapsed } from './Record/Elapsed';
import { ToolButton } from './Record/ToolButton';
import { RunSelector } from './RunSelector';

interface Props {
  experiment: Experiment;
  readings: ReactNode;
  large?: boolean;
  /** More tool buttons. */
  children?: ReactNode;
}

const ONE_LINE_FROM = 600;

/** Start and Stop, the time, the live readings, markers and the run selector. */
export function RecordBar({ experiment, readings, large, children }: Props): ReactElement {
  useObserving();
  const { width, short, wide, board } = useLayout();
  const recordable = records(experiment);
  const timed = recordable || (!!experiment.sourceSessionCode && experiment.setup.mode === 'continuous');
  const oneLine = width >= ONE_LINE_FROM;
  const readingsInLine = oneLine && (board || short || (wide && experiment.inputs.length <= 2));

  const tools = (
    <View style={styles.tools}>
      {recordable && <MarkerButton />}
      <RunSelector />
      {children}
    </View>
  );

  return (
    <View style={styles.bar}>
      {!readingsInLine && readings}
      {(timed || oneLine) && (
        <View style={styles.line}>
          {recordable && (
            <StartStop
              experiment={experiment}
              style={!oneLine ? layout.fill : large && wide ? styles.largeStart : styles.start}
            />
          )}
          {timed && <Elapsed experiment={experiment} large={large && wide} />}
          {oneLine && <View style={layout.fill}>{readingsInLine && readings}</View>}
          {oneLine && tools}
        </View>
      )}
      {!oneLine && tools}
    </View>
  );
}

function StartStop({ experiment, style }: Pick<Props, 'experiment'> & Pick<ButtonProps, 'style'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { phase, busyExperimentId } = useRecordingHere(experiment.id);
  const unbound = useAppSelector(selectUnboundInputs);
  const look = { style, inBar: true };
  // The run ends only once its last samples are on the disk.
  const [saving, setSaving] = useState(false);
  if (saving && phase === 'idle') setSaving(false);

  function stop(): void {
    setSaving(true);
    dispatch(recordingActions.stopRequested());
  }

  if (phase === 'armed')
    return <Button kind="secondary" icon="close" label={t('common.cancel')} onPress={stop} {...look} />;
  if (phase !== 'idle')
    return (
      <Button kind="danger" icon={saving ? 'timer-sand' : 'stop'} label={t('live.stop')} onPress={stop} {...look} />
    );
  const blocked = experiment.inputs.length === 0 || unbound.length > 0 || busyExperimentId !== null;
  return (
    <Button
      icon="play"
      label={t('live.start')}
      disabled={blocked}
      onPress={() => dispatch(recordingActions.startRequested())}
      {...look}
    />
  );
}

/** A marker is set at once under the next number, since the moment would pass while a name was typed. */
function MarkerButton(): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const run = useAppSelector(({ workspace, recording }) => workspace.runs.find(({ id }) => id === recording.runId));
  const mark = (): void =>
    void dispatch(
      recordingActions.markerRequested({ label: t('live.markerName', { number: (run?.markers.length ?? 0) + 1 }) }),
    );
  return <ToolButton icon="flag-outline" label={t('live.mark')} disabled={!run} onPress={mark} />;
}
