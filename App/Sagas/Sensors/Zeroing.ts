import type { PayloadAction } from '@reduxjs/toolkit';
import { delay, put, select, type SagaGenerator } from 'typed-redux-saga';

import { Fault } from '../../Models/Fault';
import type { Services } from '../../Services/Services';
import { withAdjustment } from '../../Signal/Binding';
import { AVERAGED_READINGS, settledValue } from '../../Signal/Calibrating';
import { zeroShift } from '../../Signal/Correction';
import { selectIsRecordingHere } from '../../Stores/Sensors/Selectors';
import { selectUnits } from '../../Stores/Settings/Selectors';
import { selectExperiment } from '../../Stores/Workspace/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';

const RATE_HZ = 20;
const TRIES = 3 * RATE_HZ;

/**
 * Averages a few readings, so that one sample's noise does not shift a whole run.
 * The first one counts at once, so a Start that follows the tap is already zeroed.
 */
export function* zero({ hub }: Services, { payload: inputId }: PayloadAction<string>): SagaGenerator<void> {
  if (yield* select(selectIsRecordingHere)) throw new Fault('calibration.recording');
  const asked = yield* select(selectExperiment);
  const input = asked?.inputs.find(({ id }) => id === inputId);
  if (!asked || !input?.boundTo || !hub.find(input.boundTo)) throw new Fault('calibration.noReading');

  const shift = zeroShift(input, yield* select(selectUnits));
  const readings: number[] = [];
  const stopObserving = hub.observe([input.boundTo], RATE_HZ);
  try {
    for (let tries = 0; tries < TRIES && readings.length < AVERAGED_READINGS; tries++) {
      const experiment = yield* select(selectExperiment);
      if (experiment?.id !== asked.id || (yield* select(selectIsRecordingHere))) return;
      const reading = hub.reading({ ...input, zero: 0, reversed: false });
      if (!Number.isNaN(reading)) {
        readings.push(reading);
        yield* put(
          workspaceActions.edited(withAdjustment(experiment, inputId, { zero: settledValue(readings) - shift })),
        );
      }
      yield* delay(1000 / RATE_HZ);
    }
  } finally {
    stopObserving();
  }
  if (readings.length === 0) throw new Fault('calibration.noReading');
}
