import { createSelector } from '@reduxjs/toolkit';

import type { SensorInput } from '../../Models/Experiment';
import { rateCapHz, type Measurement } from '../../Models/Measurement';
import type { Calibration } from '../../Models/Run';
import type { SensorDevice } from '../../Models/SensorDevice';
import { selectIsRecordingIn } from '../Recording/Selectors';
import type { RootState } from '../Reducers';
import type { ConnectedSensor, SensorsState } from './Slice';

/** An input of the open experiment with the connected measurement that fills it. */
export interface BoundInput {
  input: SensorInput;
  measurement: Measurement;
  device: SensorDevice;
  calibration?: Calibration;
}

const NO_INPUTS: SensorInput[] = [];

function selectInputs(state: RootState): SensorInput[] {
  return state.workspace.experiment?.inputs ?? NO_INPUTS;
}

export function selectSensors(state: RootState): SensorsState {
  return state.sensors;
}

export function selectConnectedSensors(state: RootState): ConnectedSensor[] {
  return state.sensors.connected;
}

export function selectCalibrations(state: RootState): Record<string, Calibration> {
  return state.sensors.calibrations;
}

export const selectMeasurements = createSelector([selectConnectedSensors], sensors =>
  sensors.flatMap(sensor => sensor.measurements),
);

/** In the order of the experiment's inputs. */
export const selectBoundInputs = createSelector(
  [selectInputs, selectConnectedSensors, selectCalibrations],
  (inputs, sensors, calibrations): BoundInput[] =>
    inputs.flatMap(input =>
      sensors.flatMap(({ device, measurements }) =>
        measurements
          .filter(measurement => measurement.id === input.boundTo)
          .map(measurement => ({ input, measurement, device, calibration: calibrations[measurement.id] })),
      ),
    ),
);

export function selectUsesOwnMotion(state: RootState): boolean {
  return selectBoundInputs(state).some(
    ({ device, measurement }) => device.transport === 'builtin' && measurement.quantity === 'acceleration',
  );
}

/** The inputs that no connected sensor fills. */
export const selectUnboundInputs = createSelector([selectInputs, selectBoundInputs], (inputs, bound) =>
  inputs.filter(input => !bound.some(binding => binding.input === input)),
);

export const selectRateCapHz = createSelector([selectBoundInputs], bound =>
  rateCapHz(bound.map(binding => binding.measurement)),
);

/** The remembered sensors that the open experiment last used and that are not connected. */
export const selectMissedSensors = createSelector(
  [selectUnboundInputs, selectConnectedSensors, (state: RootState) => state.sensors.remembered],
  (unbound, connected, remembered) =>
    remembered.filter(
      ({ address, measurementIds }) =>
        !connected.some(sensor => sensor.address === address) &&
        unbound.some(({ boundTo }) => boundTo !== null && measurementIds.includes(boundTo)),
    ),
);

/** A run keeps the sensors, zero, sign and calibration that it started with, so they cannot change meanwhile. */
export function selectIsRecordingHere(state: RootState): boolean {
  return selectIsRecordingIn(state, state.workspace.experiment?.id);
}
