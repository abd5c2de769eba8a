import { useState, type ReactElement } from 'react';

import { useAppDispatch } from '../../Stores/Hooks';
import { useServices } from '../Root/ServicesContext';
import { useReadingText } from '../Shared/useReadingText';
import { useRecentReadings } from './useRecentReadings';

import { useWords } from '../../Helpers/useWords';

import { layout } from '../../Theme';
import { styles } from './CalibrationScreenStyle';

import type { Quantity } from '../../../contracts/quantities';
import type { Experiment } from '../../Models/Experiment';
import { withAdjustment } from '../../Signal/Binding';
import {
  isSteady,
  lineThrough,
  settledValue,
  type CalibrationPoint,
  type CalibrationProblem,
} from '../../Signal/Calibrating';
import { convert } from '../../Signal/Units';
import type { BoundInput } from '../../Stores/Sensors/Selectors';
import { sensorsActions } from '../../Stores/Sensors/Slice';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { View } from 'react-native';
import { Button } from '../../Components/Button';
import { Notice } from '../../Components/Notice';
import { NumberField } from '../../Components/NumberField';
import { Txt } from '../../Components/Txt';
import { Screen } from '../Shared/Screen';
import { Readout } from './Readout';

interface Props {
  experiment: Experiment;
  bound: BoundInput;
  pointCount: number;
  onEnd: () => void;
}

interface Step {
  instruction: 'first' | 'second' | 'firstBuffer' | 'secondBuffer' | 'unloaded' | 'weight' | 'sound';
  usual: number | null;
}

// prettier-ignore
const ANY_STEPS: readonly Step[] = [{ instruction: 'first', usual: null }, { instruction: 'second', usual: null }];

// prettier-ignore
const STEPS: Partial<Record<Quantity, readonly Step[]>> = {
  ph: [{ instruction: 'firstBuffer', usual: 7 }, { instruction: 'secondBuffer', usual: 4 }],
  force: [{ instruction: 'unloaded', usual: 0 }, { instruction: 'weight', usual: null }],
  soundLevel: [{ instruction: 'sound', usual: null }],
};

/** One page for each point: bring the sensor to a standard, wait, and say what it should read. */
export function CalibrationSteps({ experiment, bound, pointCount, onEnd }: Props): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { clock } = useServices().ports;
  const { input, measurement } = bound;
  const { unit, write } = useReadingText(measurement);
  const steps = STEPS[measurement.quantity] ?? ANY_STEPS;
  const [taken, setTaken] = useState<CalibrationPoint[]>([]);
  const [known, setKnown] = useState(steps[0].usual);
  const [problem, setProblem] = useState<CalibrationProblem | null>(null);
  const readings = useRecentReadings(measurement.id);
  const reading = settledValue(readings);
  const overloaded = reading < measurement.minValid || reading > measurement.maxValid;
  const isLast = taken.length + 1 === pointCount;

  function showStep(points: CalibrationPoint[]): void {
    setTaken(points);
    setKnown(steps[points.length].usual);
    setProblem(null);
  }

  function takePoint(): void {
    const points = [...taken, { reading, known: convert(known ?? NaN, unit, measurement.unit) }];
    if (!isLast) return showStep(points);
    const line = lineThrough(points, measurement, bound.calibration);
    if (typeof line === 'string') return setProblem(line);
    const calibration = { ...line, madeAt: clock.date().toISOString() };
    dispatch(sensorsActions.calibrated({ measurementId: measurement.id, calibration }));
    // The sensor now reads what was typed, which an earlier zero or sign would undo.
    dispatch(workspaceActions.edited(withAdjustment(experiment, input.id, { zero: 0, reversed: false })));
    onEnd();
  }

  const footer = (
    <View style={layout.wrappingRow}>
      <Button
        kind="secondary"
        label={t(taken.length > 0 ? 'common.back' : 'common.cancel')}
        onPress={taken.length > 0 ? () => showStep([]) : onEnd}
        style={styles.action}
      />
      <Button
        label={t(isLast ? 'common.save' : 'common.next')}
        disabled={known === null || Number.isNaN(reading) || overloaded}
        onPress={takePoint}
        style={styles.action}
      />
    </View>
  );
  const steady = isSteady(readings);
  return (
    <Screen footer={footer}>
      <Txt role="heading" aria-level={2} kind="heading">
        {t('calibration.point', { number: taken.length + 1, total: pointCount })}
      </Txt>
      <Txt>{t(`calibration.steps.${steps[taken.length].instruction}`)}</Txt>
      <Readout label={t('calibration.ownReading')} value={write(reading, measurement.unit)}>
        <Txt kind="small" tone={steady ? 'accent' : 'muted'}>
          {t(steady ? 'calibration.steady' : 'calibration.settling')}
        </Txt>
      </Readout>
      <NumberField
        key={taken.length}
        label={t('calibration.known')}
        unit={unit}
        value={known}
        error={problem ? t(`calibration.problems.${problem}`) : undefined}
        onChange={setKnown}
      />
      {overloaded && <Notice tone="danger" text={t('calibration.problems.overloaded')} />}
    </Screen>
  );
}
