import { put, type SagaGenerator, select, take, takeEvery } from 'typed-redux-saga';

import { phraseOf } from '../Models/Fault';
import { same } from '../Models/Same';
import type { HubEvent } from '../Services/Hub/Hub';
import type { Services } from '../Services/Services';
import type { RootState } from '../Stores/Reducers';
import { recordingActions } from '../Stores/Recording/Slice';
import { uiActions } from '../Stores/Ui/Slice';
import { channelOf } from './Events';

function selectWanted({ recording, workspace: { experiment } }: RootState): { ids: string[]; rateHz: number } | null {
  if (!experiment || recording.viewers === 0 || experiment.setup.mode === 'table') return null;
  return { ids: experiment.inputs.flatMap(input => input.boundTo ?? []), rateHz: experiment.setup.rateHz };
}

function* hear(event: HubEvent): SagaGenerator<void> {
  if (event.type === 'overloads') {
    yield* put(recordingActions.overloadsChanged(event.overloads));
  } else if (event.type === 'failed') {
    yield* put(uiActions.toasted({ tone: 'error', phrase: phraseOf(event.error) }));
  } else if (event.type !== 'described') {
    const { id: deviceId, model } = event.sensor.device;
    yield* put(recordingActions.linkChanged({ deviceId, model, dropped: event.type === 'dropped' }));
  }
}

/** Streams the open experiment's sensors while a screen shows live readings, and reports overloads and dropouts. */
export function* observeForViewers({ hub }: Services): SagaGenerator<void> {
  yield* takeEvery(
    channelOf<HubEvent>(listener => hub.listen(listener)),
    hear,
  );
  let observed: ReturnType<typeof selectWanted> = null;
  let stopObserving: (() => void) | undefined;
  try {
    for (;;) {
      yield* take('*');
      const wanted = yield* select(selectWanted);
      if (same(wanted, observed)) continue;
      observed = wanted;
      // The new wish comes first, so that a sensor which both need is never switched off.
      const stopEarlier = stopObserving;
      stopObserving = wanted ? hub.observe(wanted.ids, wanted.rateHz) : undefined;
      stopEarlier?.();
    }
  } finally {
    stopObserving?.();
  }
}
