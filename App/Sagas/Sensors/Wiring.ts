import { put, select, type SagaGenerator } from 'typed-redux-saga';

import type { Experiment } from '../../Models/Experiment';
import type { Measurement } from '../../Models/Measurement';
import { same } from '../../Models/Same';
import { withMeasurement, withNeedsFilled, withoutInputs, withSensor, type Wiring } from '../../Signal/Binding';
import { selectIsRecordingHere, selectMeasurements, selectSensors } from '../../Stores/Sensors/Selectors';
import { selectExperiment } from '../../Stores/Workspace/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';

type Rewiring = (experiment: Experiment, connected: Measurement[]) => Partial<Wiring>;

/** A run keeps the sensors that it started with, and an experiment from a shared session has only its host's. */
function* rewire(change: Rewiring): SagaGenerator<void> {
  const experiment = yield* select(selectExperiment);
  if (!experiment || experiment.sourceSessionCode || (yield* select(selectIsRecordingHere))) return;
  const { inputs, setup } = experiment;
  const wiring = { inputs, setup, ...change(experiment, yield* select(selectMeasurements)) };
  if (!same(wiring, { inputs, setup })) yield* put(workspaceActions.edited(wiring));
}

export function* fillNeeds(offered?: readonly Measurement[]): SagaGenerator<void> {
  yield* rewire(({ inputs }, connected) => ({ inputs: withNeedsFilled(inputs, offered ?? connected, connected) }));
}

/** New measurements are added to the experiment only while the user is picking sensors. */
export function* offer(offered: readonly Measurement[]): SagaGenerator<void> {
  const { searching } = yield* select(selectSensors);
  yield* searching ? rewire((experiment, connected) => withSensor(experiment, offered, connected)) : fillNeeds(offered);
}

/** Follows a sensor whose probes were plugged or unplugged, or whose bare channels were labelled. */
export function* followChange(before: readonly Measurement[], after: readonly Measurement[]): SagaGenerator<void> {
  const gone = before.filter(({ id }) => !after.some(other => other.id === id));
  const added = after.filter(({ id }) => !before.some(other => other.id === id));
  const relabelled = after.flatMap(next => {
    const old = before.find(({ bareId }) => bareId !== undefined && bareId === next.bareId);
    return old && (old.id !== next.id || old.name !== next.name) ? [{ old, next }] : [];
  });
  for (const { old, next } of relabelled) {
    yield* rewire((experiment, connected) => {
      const cleared = { ...experiment, ...withoutInputs(experiment, input => input.boundTo === old.id) };
      return withMeasurement(cleared, next, connected);
    });
  }
  // Away from the list of sensors, a probe that comes loose keeps its column for when it is plugged back.
  if ((yield* select(selectSensors)).searching) {
    yield* rewire(experiment => withoutInputs(experiment, input => gone.some(({ id }) => id === input.boundTo)));
  }
  if (added.length > 0) yield* offer(added);
}
