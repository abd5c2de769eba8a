import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Phrase } from '../../Models/Fault';
import type { ChannelLabel, Measurement } from '../../Models/Measurement';
import type { Calibration } from '../../Models/Run';
import type { LinkState, RadioState, SensorDevice, Sighting } from '../../Models/SensorDevice';

export interface ConnectedSensor {
  /** A wireless sensor's platform address, or a built-in sensor's id. */
  address: string;
  device: SensorDevice;
  measurements: Measurement[];
}

export interface RememberedSensor extends Omit<Sighting, 'rssi' | 'batteryPct'> {
  /** What it offered last, which tells the experiments that use it. */
  measurementIds: string[];
}

export interface SensorsState {
  /** True while the user is picking sensors. */
  searching: boolean;
  /** Null until the radio has answered the present search. */
  radio: RadioState | null;
  /** Nearest first. */
  nearby: Sighting[];
  connected: ConnectedSensor[];
  /** By address. */
  links: Record<string, LinkState>;
  /** Why a sensor did not connect or was lost, by address. */
  failures: Record<string, Phrase>;
  /** Last used first. */
  remembered: RememberedSensor[];
  /** By measurement id, which stands for a device, port and probe kind. */
  calibrations: Record<string, Calibration>;
  /** By a measurement's `bareId`. */
  labels: Record<string, ChannelLabel>;
}

const MAX_REMEMBERED = 12;

const initialState: SensorsState = {
  searching: false,
  radio: null,
  nearby: [],
  connected: [],
  links: {},
  failures: {},
  remembered: [],
  calibrations: {},
  labels: {},
};

function setOrDelete<Value>(record: Record<string, Value>, key: string, value: Value | null | undefined): void {
  if (value) record[key] = value;
  else Reflect.deleteProperty(record, key);
}

export const sensorsSlice = createSlice({
  name: 'sensors',
  initialState,
  reducers: {
    searchStarted(state): void {
      state.searching = true;
      state.radio = null;
    },
    searchStopped(state): void {
      state.searching = false;
      state.nearby = [];
    },
    radioChanged(state, { payload }: PayloadAction<RadioState | null>): void {
      state.radio = payload;
      if (payload !== 'on') state.nearby = [];
    },
    sighted(state, { payload }: PayloadAction<Sighting[]>): void {
      state.nearby = payload;
    },
    linkChanged(
      state,
      { payload }: PayloadAction<{ address: string; link: LinkState | null; failure?: Phrase }>,
    ): void {
      const { address, link, failure } = payload;
      setOrDelete(state.links, address, link);
      setOrDelete(state.failures, address, failure);
      if (link === null || link === 'lost') state.connected = state.connected.filter(old => old.address !== address);
    },
    described(state, { payload }: PayloadAction<ConnectedSensor>): void {
      const index = state.connected.findIndex(old => old.address === payload.address);
      state.connected[index < 0 ? state.connected.length : index] = payload;
    },
    remembered(state, { payload }: PayloadAction<RememberedSensor>): void {
      const { address, name } = payload;
      // A browser gives a device a new address at each visit, so there the name has to identify it.
      const others = state.remembered.filter(old => old.address !== address && (name === '' || old.name !== name));
      state.remembered = [payload, ...others].slice(0, MAX_REMEMBERED);
    },
    forgotten(state, { payload: address }: PayloadAction<string>): void {
      state.remembered = state.remembered.filter(old => old.address !== address);
      state.nearby = state.nearby.filter(old => old.address !== address);
      setOrDelete<Phrase>(state.failures, address, null);
    },
    calibrated(state, { payload }: PayloadAction<{ measurementId: string; calibration: Calibration | null }>): void {
      setOrDelete(state.calibrations, payload.measurementId, payload.calibration);
    },
    labelled(state, { payload }: PayloadAction<{ bareId: string; label: ChannelLabel | null }>): void {
      setOrDelete(state.labels, payload.bareId, payload.label);
    },
  },
});

export const sensorsActions = {
  ...sensorsSlice.actions,
  /** Opens the system's settings where this state is mended. */
  settingsRequested: createAction<RadioState>('sensors/settingsRequested'),
  /** Opens the browser's own list of devices. */
  chooserRequested: createAction('sensors/chooserRequested'),
  /** Connects the sensor at this address, if need be, and selects its measurements for the open experiment. */
  connectRequested: createAction<string>('sensors/connectRequested'),
  /** Connects the remembered sensors that the open experiment lacks. */
  reconnectRequested: createAction('sensors/reconnectRequested'),
  disconnectRequested: createAction<string>('sensors/disconnectRequested'),
  /** Makes the present reading of the open experiment's input, given by id, its zero. */
  zeroRequested: createAction<string>('sensors/zeroRequested'),
};

export const sensorsPersistence = { version: 1, whitelist: ['remembered', 'calibrations', 'labels'] };
