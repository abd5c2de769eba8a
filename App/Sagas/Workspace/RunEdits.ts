import { call, put, type SagaGenerator, select, takeEvery } from 'typed-redux-saga';

import { MAX_NAME_LENGTH } from '../../../contracts/limits';
import { Fault } from '../../Models/Fault';
import { newId } from '../../Models/Id';
import { type Run, typedColumn } from '../../Models/Run';
import type { RunSeries } from '../../Services/Bank/Bank';
import { removeRow, typeCell } from '../../Services/Bank/Rows';
import type { Services } from '../../Services/Services';
import type { RunChange } from '../../Services/Vault/Vault';
import { selectExperiment, selectRuns, selectWorkspace } from '../../Stores/Workspace/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';
import { guarded } from '../Guard';

export function* editRun({ vault }: Services, runId: string, change: RunChange): SagaGenerator<void> {
  yield* put(workspaceActions.runStored(yield* call(() => vault.editRun(runId, change))));
}

function* deleteRun({ vault }: Services, runId: string): SagaGenerator<void> {
  yield* call(() => vault.removeRun(runId));
  yield* put(workspaceActions.runDeleted(runId));
}

function* addTable({ vault, ports }: Services): SagaGenerator<void> {
  yield* put(workspaceActions.draftKept());
  const experiment = yield* select(selectExperiment);
  if (!experiment) return;
  const table: Omit<Run, 'number'> = {
    id: newId(),
    experimentId: experiment.id,
    name: '',
    startedAt: ports.clock.date().toISOString(),
    rateHz: 1,
    state: 'stopped',
    mode: 'table',
    columns: experiment.setup.typedColumns.map(typedColumn),
    markers: [],
  };
  yield* put(workspaceActions.runStored(yield* call(() => vault.addRun(table))));
}

/** Shows the change at once, then saves it. */
function* editRows(
  services: Services,
  runId: string,
  change: (run: Run, series: RunSeries) => void,
): SagaGenerator<void> {
  const run = (yield* select(selectRuns)).find(({ id }) => id === runId);
  if (!run) throw new Fault('storage.runGone');
  const isRelabelled = !(yield* select(selectWorkspace)).runs.includes(run);
  // Closing reports any failure, and comes before the first timed save.
  const writer = yield* call(() => services.bank.write(run, () => undefined));
  try {
    change(run, writer.series);
    yield* put(workspaceActions.seriesEdited());
  } finally {
    yield* call(() => writer.close());
  }
  // Values typed under a unit must not follow the set-up to its next one.
  if (isRelabelled) yield* editRun(services, runId, () => ({ columns: run.columns }));
}

export function* watchRunEdits(services: Services): SagaGenerator<void> {
  const edit = guarded((runId: string, change: RunChange) => editRun(services, runId, change));

  yield* takeEvery(workspaceActions.runRenameRequested, ({ payload: { runId, name } }) =>
    edit(runId, () => ({ name: name.slice(0, MAX_NAME_LENGTH) })),
  );
  yield* takeEvery(workspaceActions.markerRenameRequested, ({ payload: { runId, markerId, label } }) =>
    edit(runId, ({ markers }) => ({
      markers: markers.map(marker =>
        marker.id === markerId ? { ...marker, label: label.slice(0, MAX_NAME_LENGTH) } : marker,
      ),
    })),
  );
  yield* takeEvery(workspaceActions.markerDeleteRequested, ({ payload: { runId, markerId } }) =>
    edit(runId, ({ markers }) => ({ markers: markers.filter(marker => marker.id !== markerId) })),
  );
  yield* takeEvery(workspaceActions.runDeleteRequested, ({ payload }) => guarded(deleteRun)(services, payload));
  yield* takeEvery(workspaceActions.tableRequested, () => guarded(addTable)(services));
  yield* takeEvery(workspaceActions.cellTyped, ({ payload }) =>
    guarded(editRows)(services, payload.runId, (run, series) => typeCell(run, series, payload)),
  );
  yield* takeEvery(workspaceActions.rowDeleteRequested, ({ payload }) =>
    guarded(editRows)(services, payload.runId, (run, series) => removeRow(run, series, payload.row)),
  );
}
