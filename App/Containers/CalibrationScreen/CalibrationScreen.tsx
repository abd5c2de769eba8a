import { useState, type ReactElement } from 'react';

import { useAppSelector } from '../../Stores/Hooks';
import { useRoutes, type ScreenProps } from '../Root/ScreenProps';
import { useLiveMeasurements } from '../Shared/useLiveMeasurements';

import { useWords } from '../../Helpers/useWords';

import type { Experiment } from '../../Models/Experiment';
import { selectBoundInputs } from '../../Stores/Sensors/Selectors';

import { Button } from '../../Components/Button';
import { StateMessage } from '../../Components/StateMessage';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { ReconnectNotice } from '../Shared/ReconnectNotice';
import { Screen } from '../Shared/Screen';
import { Adjustments } from './Adjustments';
import { CalibrationSteps } from './CalibrationSteps';

function Calibration({ experiment, inputId }: { experiment: Experiment; inputId: string }): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  const bound = useAppSelector(selectBoundInputs).find(({ input }) => input.id === inputId);
  const [pointCount, setPointCount] = useState(0);
  useLiveMeasurements(bound ? [bound.measurement.id] : []);

  if (bound && pointCount > 0) {
    return (
      <CalibrationSteps experiment={experiment} bound={bound} pointCount={pointCount} onEnd={() => setPointCount(0)} />
    );
  }
  return (
    <Screen footer={<Button label={t('common.done')} onPress={routes.goBack} />}>
      {bound ? (
        <Adjustments experiment={experiment} bound={bound} onCalibrate={setPointCount} />
      ) : (
        <>
          <ReconnectNotice />
          <StateMessage icon="power-plug-off-outline" text={t('calibration.noReading')} />
        </>
      )}
    </Screen>
  );
}

export default function CalibrationScreen({ route: { params } }: ScreenProps<'Calibration'>): ReactElement {
  return (
    <ExperimentGate experimentId={params.experimentId}>
      {experiment => <Calibration experiment={experiment} inputId={params.inputId} />}
    </ExperimentGate>
  );
}
