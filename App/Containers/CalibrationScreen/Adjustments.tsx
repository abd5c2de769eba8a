import type { ReactElement } from 'react';

import { useDates } from '../../Helpers/useDates';
import { useNames } from '../../Helpers/useNames';
import { useNumbers } from '../../Helpers/useNumbers';
import { useTicker } from '../../Helpers/useTicker';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useServices } from '../Root/ServicesContext';
import { useReadingText } from '../Shared/useReadingText';

import { layout } from '../../Theme';
import { styles } from './CalibrationScreenStyle';

import type { Experiment } from '../../Models/Experiment';
import { withAdjustment, type Adjustment } from '../../Signal/Binding';
import { lacksScale } from '../../Signal/Calibrating';
import { zeroShift } from '../../Signal/Correction';
import { selectIsRecordingHere, type BoundInput } from '../../Stores/Sensors/Selectors';
import { sensorsActions } from '../../Stores/Sensors/Slice';
import { selectUnits } from '../../Stores/Settings/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { View } from 'react-native';
import { Button } from '../../Components/Button';
import { Notice } from '../../Components/Notice';
import { Panel, PanelLine } from '../../Components/Panel';
import { Toggle } from '../../Components/Toggle';
import { Txt } from '../../Components/Txt';
import { Readout } from './Readout';

interface Props {
  experiment: Experiment;
  bound: BoundInput;
  onCalibrate: (pointCount: number) => void;
}

function AdjustedReading({ input, measurement }: BoundInput): ReactElement {
  const { hub } = useServices();
  const { write } = useReadingText(measurement);
  const value = useTicker(() => write(hub.reading(input), input.unit));
  return <Readout label={useNames().measurement(input.name)} value={value} />;
}

/** The zero, sign and calibration in force, each with its way to change and reset. */
export function Adjustments({ experiment, bound, onCalibrate }: Props): ReactElement {
  const { t } = useWords();
  const dates = useDates();
  const numbers = useNumbers();
  const dispatch = useAppDispatch();
  const running = useAppSelector(selectIsRecordingHere);
  const { input, measurement, device, calibration } = bound;
  const zeroedAt = input.zero + zeroShift(input, useAppSelector(selectUnits));
  const { write } = useReadingText(measurement);

  const adjust = (change: Adjustment): void =>
    void dispatch(workspaceActions.edited(withAdjustment(experiment, input.id, change)));
  const reset = (): void =>
    void dispatch(sensorsActions.calibrated({ measurementId: measurement.id, calibration: null }));
  const action = { kind: 'secondary', disabled: running, style: styles.action } as const;
  return (
    <>
      {running && <Notice text={t('calibration.recording')} />}
      <AdjustedReading {...bound} />
      <Panel label={t('calibration.forExperiment')}>
        {input.zero !== 0 && <PanelLine name={t('calibration.zeroedAt')} value={write(zeroedAt, input.unit) ?? ''} />}
        <View style={layout.wrappingRow}>
          <Button
            {...action}
            label={t('calibration.zero')}
            onPress={() => dispatch(sensorsActions.zeroRequested(input.id))}
          />
          {input.zero !== 0 && (
            <Button {...action} label={t('calibration.clearZero')} onPress={() => adjust({ zero: 0 })} />
          )}
        </View>
        <Toggle
          label={t('calibration.reverse')}
          value={input.reversed}
          disabled={running}
          onChange={reversed => adjust({ reversed })}
        />
      </Panel>
      <Panel label={t('calibration.forSensor')}>
        {calibration ? (
          <>
            <PanelLine name={t('calibration.madeAt')} value={dates.dayAndTime(calibration.madeAt)} />
            <PanelLine name={t('calibration.slope')} value={numbers.format(calibration.slope)} />
            <PanelLine
              name={t('calibration.offset')}
              value={`${numbers.format(calibration.intercept)} ${measurement.unit}`}
            />
          </>
        ) : (
          <Txt kind="small">{t(lacksScale(device, measurement) ? 'calibration.microphone' : 'calibration.none')}</Txt>
        )}
        <View style={layout.wrappingRow}>
          <Button {...action} label={t('calibration.onePoint')} onPress={() => onCalibrate(1)} />
          {measurement.quantity !== 'soundLevel' && (
            <Button {...action} label={t('calibration.twoPoints')} onPress={() => onCalibrate(2)} />
          )}
        </View>
        {calibration && <Button kind="plain" disabled={running} label={t('calibration.reset')} onPress={reset} />}
      </Panel>
    </>
  );
}
