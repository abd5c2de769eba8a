import { call, put, select, take, takeEvery, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import type { Services } from '../Services/Services';
import { selectCalibrations, selectMissedSensors, selectSensors } from '../Stores/Sensors/Selectors';
import { sensorsActions } from '../Stores/Sensors/Slice';
import { workspaceActions } from '../Stores/Workspace/Slice';
import { channelOf } from './Events';
import { guarded } from './Guard';
import { connectChosen, connectListed } from './Sensors/Links';
import { fillNeeds } from './Sensors/Wiring';
import { zero } from './Sensors/Zeroing';

function* search({ radio }: Services): SagaGenerator<void> {
  if (!(yield* select(selectSensors)).searching) return;
  const events = channelOf(radio.search);
  try {
    for (;;) {
      const event = yield* take(events);
      if (event.type === 'radio') yield* put(sensorsActions.radioChanged(event.state));
      else yield* put(sensorsActions.sighted(event.sightings));
    }
  } finally {
    events.close();
  }
}

function* reconnect(): SagaGenerator<void> {
  for (const { address } of yield* select(selectMissedSensors)) yield* put(sensorsActions.connectRequested(address));
}

/** A wireless sensor waits for Reconnect, since another group may have it on their bench by now. */
function* equip({ radio }: Services): SagaGenerator<void> {
  yield* fillNeeds();
  for (const { address } of yield* select(selectMissedSensors)) {
    if (yield* call(() => radio.isAtHand(address))) yield* put(sensorsActions.connectRequested(address));
  }
}

function* shareSettings({ hub, radio }: Services): SagaGenerator<void> {
  hub.setCalibrations(yield* select(selectCalibrations));
  radio.setLabels((yield* select(selectSensors)).labels);
}

export function* sensorsSaga(services: Services): SagaGenerator<void> {
  const { searchStarted, searchStopped, calibrated, labelled, settingsRequested } = sensorsActions;
  yield* shareSettings(services);
  yield* takeEvery([calibrated, labelled], shareSettings, services);
  yield* takeLatest([searchStarted, searchStopped], guarded(search), services);
  yield* takeEvery(
    sensorsActions.chooserRequested,
    guarded(() => connectChosen(services)),
  );
  yield* takeEvery(sensorsActions.connectRequested, guarded(connectListed), services);
  yield* takeEvery(sensorsActions.reconnectRequested, reconnect);
  yield* takeEvery(sensorsActions.zeroRequested, guarded(zero), services);
  yield* takeEvery(
    settingsRequested,
    guarded(({ payload }: ReturnType<typeof settingsRequested>) => services.radio.openSettings(payload)),
  );
  yield* takeEvery(workspaceActions.opened, () => guarded(equip)(services));
}
