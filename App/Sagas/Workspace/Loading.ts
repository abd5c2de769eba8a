import type { Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { actionChannel, all, call, put, type SagaGenerator, select, take } from 'typed-redux-saga';

import type { Run } from '../../Models/Run';
import type { Services } from '../../Services/Services';
import { selectVisibleRuns } from '../../Stores/Workspace/Selectors';
import { workspaceActions, workspaceSlice } from '../../Stores/Workspace/Slice';
import { guarded } from '../Guard';

/** Screens draw every run again after each batch, so a batch is this many times the runs before it. */
const BATCH_GROWTH = 10;

/** Holds the visible runs in the bank, the newest first, and lets the others go. */
export function* loadVisibleRuns({ bank }: Services): SagaGenerator<void> {
  const isChange = ({ type }: Action): boolean => type.startsWith(`${workspaceSlice.name}/`);
  const changes = yield* actionChannel(isChange, buffers.sliding<Action>(1));
  const heldIds = new Set<string>();
  // A run that fails to load is tried again only when it is switched off and on.
  const triedIds = new Set<string>();

  const load = guarded(function* (run: Run) {
    triedIds.add(run.id);
    // Any wait for a run that has just begun would cost a second render while its first samples come in.
    if (!bank.holdWritten(run.id)) yield* call(() => bank.load(run));
    heldIds.add(run.id);
  });

  for (;;) {
    const visible = yield* select(selectVisibleRuns);
    const goneIds = [...triedIds].filter(id => !visible.some(run => run.id === id));
    const missing = visible.filter(run => !triedIds.has(run.id));
    if (goneIds.length > 0) {
      const releasedIds = goneIds.filter(id => triedIds.delete(id) && heldIds.delete(id));
      yield* put(workspaceActions.runsLoaded([...heldIds]));
      for (const id of releasedIds) bank.release(id);
    } else if (missing.length > 0) {
      yield* all(missing.slice(-Math.max(1, heldIds.size * BATCH_GROWTH)).map(run => call(load, run)));
      yield* put(workspaceActions.runsLoaded([...heldIds]));
    } else {
      yield* take(changes);
    }
  }
}
