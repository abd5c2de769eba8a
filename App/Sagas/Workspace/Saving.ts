import { call, type SagaGenerator, select, takeEvery } from 'typed-redux-saga';

import type { Experiment, ExperimentEdit } from '../../Models/Experiment';
import type { Services } from '../../Services/Services';
import type { Vault } from '../../Services/Vault';
import { selectWorkspace } from '../../Stores/Workspace/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';
import { guarded } from '../Guard';

/** What the open experiment holds that the store does not, because it is a draft or a save failed. */
export interface Unsaved {
  whole: boolean;
  fields: Set<keyof ExperimentEdit>;
}

export function editOf(experiment: Experiment, fields: Iterable<keyof ExperimentEdit>): ExperimentEdit {
  return Object.fromEntries([...fields].map(field => [field, experiment[field]]));
}

/** Saves only the fields that changed here, and with them any that an earlier save failed to store. */
function* save(vault: Vault, unsaved: Unsaved, changed: (keyof ExperimentEdit)[]): SagaGenerator<void> {
  const { experiment, draft } = yield* select(selectWorkspace);
  if (!experiment || draft) return;
  const { whole } = unsaved;
  const fields = [...unsaved.fields, ...changed];
  unsaved.whole = false;
  unsaved.fields.clear();
  try {
    if (whole) yield* call(() => vault.create(experiment));
    else if (fields.length > 0) yield* call(() => vault.edit(experiment.id, editOf(experiment, fields)));
  } catch (error) {
    if ((yield* select(selectWorkspace)).experiment?.id === experiment.id) {
      unsaved.whole ||= whole;
      for (const field of fields) unsaved.fields.add(field);
    }
    throw error;
  }
}

export function* saveEachEdit({ vault }: Services, unsaved: Unsaved): SagaGenerator<void> {
  const saveFields = guarded((fields: (keyof ExperimentEdit)[]) => save(vault, unsaved, fields));
  const fits = vault.collection('fits');

  yield* takeEvery(workspaceActions.opened, ({ payload }) => {
    unsaved.whole = payload.draft;
    unsaved.fields.clear();
  });
  yield* takeEvery(workspaceActions.draftKept, () => saveFields([]));
  yield* takeEvery(workspaceActions.edited, ({ payload }) =>
    saveFields(Object.keys(payload) as (keyof ExperimentEdit)[]),
  );
  yield* takeEvery(workspaceActions.tileEdited, () => saveFields(['pages']));
  yield* takeEvery(workspaceActions.runToggled, () => saveFields(['hiddenRunIds']));
  yield* takeEvery(workspaceActions.fitSaved, ({ payload }) => guarded(() => fits.put(payload))());
  yield* takeEvery(workspaceActions.fitRemoved, ({ payload }) => guarded(() => fits.remove(payload))());
}
