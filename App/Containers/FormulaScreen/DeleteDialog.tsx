import type { ReactElement } from 'react';

import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import type { Formula } from '../../Models/Experiment';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { Dialog } from '../../Components/Dialog';
import { Notice } from '../../Components/Notice';

interface Props {
  formula: Formula;
  formulas: readonly Formula[];
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteDialog({ formula: { id, name }, formulas, onDeleted, onCancel }: Props): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const fits = useAppSelector(state => state.workspace.fits);
  const readers = formulas.filter(other => other.inputs.some(input => input.columnId === id));

  function remove(): void {
    for (const fit of fits)
      if (fit.measurementId === id || fit.xId === id) dispatch(workspaceActions.fitRemoved(fit.id));
    dispatch(workspaceActions.edited({ formulas: formulas.filter(other => other.id !== id) }));
    onDeleted();
  }

  return (
    <Dialog
      title={t('formula.deleteTitle', { name })}
      message={t('formula.deleteMessage')}
      confirm={{ kind: 'danger', label: t('common.delete'), onPress: remove }}
      onCancel={onCancel}
    >
      {readers.map(reader => (
        <Notice key={reader.id} tone="caution" text={t('formula.inUse', { name: reader.name })} />
      ))}
    </Dialog>
  );
}
