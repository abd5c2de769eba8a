import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNumbers } from '../../../Helpers/useNumbers';
import { useWords } from '../../../Helpers/useWords';
import { useServices } from '../../Root/ServicesContext';
import { useDisplayData } from '../Display/useDisplayData';
import { useRecordingHere } from './useRecordingHere';

import { layout } from '../../../Theme';
import { styles } from '../RecordBarStyle';

import type { Experiment } from '../../../Models/Experiment';
import { clockText, secondsOf } from './RunFacts';

import { LiveText, LiveTexts } from '../../../Components/LiveText';
import { Txt } from '../../../Components/Txt';

/** The time of the run being recorded, or else the length of the newest one on show. */
export function Elapsed({ experiment, large }: { experiment: Experiment; large?: boolean }): ReactElement {
  const { t } = useWords();
  const { recorder } = useServices();
  const numbers = useNumbers();
  const { phase } = useRecordingHere(experiment.id);
  const newest = useDisplayData(experiment).runs.at(0);
  const seconds = (): number => (phase !== 'idle' ? recorder.elapsedSeconds() : newest ? secondsOf(newest) : 0);
  const going = phase === 'recording' || !!newest?.growing;

  return (
    <View accessible role="timer" style={layout.row}>
      <View style={[styles.lamp, going && styles.lit, phase === 'armed' && styles.primed]} />
      {phase === 'armed' ? (
        <Txt kind={large ? 'large' : 'strong'} inBar>
          {t('live.armed')}
        </Txt>
      ) : (
        <Txt figures kind={large ? 'large' : 'heading'} tone={going ? 'ink' : 'muted'} inBar>
          <LiveTexts read={() => [clockText(seconds(), numbers)]}>
            <LiveText />
          </LiveTexts>
        </Txt>
      )}
    </View>
  );
}
