import { call, delay, flush, put, race, type SagaGenerator, select, take } from 'typed-redux-saga';

import type { Run } from '../../Models/Run';
import { changedFields, same } from '../../Models/Same';
import type { Services } from '../../Services/Services';
import type { ExperimentContents, VaultChange } from '../../Services/Vault/Vault';
import { selectRecording } from '../../Stores/Recording/Selectors';
import { selectVisibleRuns, selectWorkspace } from '../../Stores/Workspace/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';
import { channelOf } from '../Events';
import { guarded } from '../Guard';
import { editOf, type Unsaved } from './Saving';

const LOOK_AGAIN_MS = 1000;

/** What is unchanged keeps its identity, so that screens do not redraw for it. */
function keepingUnchanged<Item extends { id: string }>(shown: readonly Item[], stored: readonly Item[]): Item[] {
  return stored.map(item => shown.find(old => old.id === item.id && same(old, item)) ?? item);
}

function sameItems<Item extends { id: string }>(shown: readonly Item[], stored: readonly Item[]): boolean {
  return shown.length === stored.length && keepingUnchanged(shown, stored).every(item => shown.includes(item));
}

/** Reads again if the workspace changes meanwhile, so that an edit is never undone by an older read. */
function* readSettled({ vault }: Services): SagaGenerator<ExperimentContents | undefined> {
  for (;;) {
    const { experiment, runs, fits } = yield* select(selectWorkspace);
    const stored = experiment ? yield* call(() => vault.open(experiment.id)) : undefined;
    const now = yield* select(selectWorkspace);
    if (now.experiment === experiment && now.runs === runs && now.fits === fits) return stored;
  }
}

function* refreshRecords(services: Services, unsaved: Unsaved): SagaGenerator<void> {
  const stored = yield* readSettled(services);
  const { experiment, runs, fits } = yield* select(selectWorkspace);
  if (!experiment || unsaved.whole) return;
  if (!stored) {
    yield* put(workspaceActions.closed());
    return;
  }
  const edit = { ...stored.experiment, ...editOf(experiment, unsaved.fields), updatedAt: experiment.updatedAt };
  const changes = changedFields(experiment, edit);
  const fresh = {
    ...(Object.keys(changes).length > 0 && { experiment: { ...experiment, ...changes } }),
    ...(!same(runs, stored.runs) && { runs: keepingUnchanged(runs, stored.runs) }),
    ...(!sameItems(fits, stored.fits) && { fits: keepingUnchanged(fits, stored.fits) }),
  };
  if (Object.keys(fresh).length > 0) yield* put(workspaceActions.refreshed(fresh));
}

function* refreshSeries({ bank }: Services, runs: readonly Run[]): SagaGenerator<void> {
  const changeable = runs.filter(run => run.state !== 'stopped' || run.mode !== 'continuous');
  for (const run of changeable) yield* call(() => bank.refresh(run));
  if (changeable.length > 0) yield* put(workspaceActions.seriesEdited());
}

function* isRecordedElsewhere(): SagaGenerator<boolean> {
  const { runId } = yield* select(selectRecording);
  return (yield* select(selectWorkspace)).runs.some(run => run.state === 'recording' && run.id !== runId);
}

/**
 * Shows what imports, sessions and other tabs store in the open experiment. While another tab
 * records, it looks every second, which is also how it learns that the tab has died.
 */
export function* followStore(services: Services, unsaved: Unsaved): SagaGenerator<void> {
  const changes = channelOf<VaultChange>(listener => services.vault.listen(listener));
  try {
    for (;;) {
      const { change, opened, due } = yield* race({
        change: take(changes),
        opened: take(workspaceActions.opened),
        ...((yield* isRecordedElsewhere()) && { due: delay(LOOK_AGAIN_MS) }),
      });
      // Nothing wins only when the store has ended.
      if (!change && !opened && !due) return;
      const { experiment } = yield* select(selectWorkspace);
      const heard = change
        ? [change, ...(yield* flush(changes))].filter(each => each.experimentId === experiment?.id)
        : [];
      if (opened || (change && heard.length === 0)) continue;
      const runsBefore = yield* select(selectVisibleRuns);
      yield* call(guarded(refreshRecords), services, unsaved);
      if (!change || heard.some(each => each.elsewhere)) yield* call(guarded(refreshSeries), services, runsBefore);
    }
  } finally {
    changes.close();
  }
}
