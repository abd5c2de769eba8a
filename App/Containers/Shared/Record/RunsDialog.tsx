import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useNames } from '../../../Helpers/useNames';
import { useWords } from '../../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../../Stores/Hooks';
import { useRunColumns } from '../useRunColumns';

import { layout } from '../../../Theme';

import { selectRuns, selectVisibleRuns } from '../../../Stores/Workspace/Selectors';
import { workspaceActions } from '../../../Stores/Workspace/Slice';

import { Button } from '../../../Components/Button';
import { Dialog } from '../../../Components/Dialog';
import { NameDialog } from '../../../Components/NameDialog';
import { RunRow, type RunQuestion } from './RunRow';

const ROWS_AT_A_TIME = 12;

/** Grows to `total` in steps, so that the dialog opens as fast with a hundred runs as with ten. */
function useRowCount(total: number): number {
  const [count, setCount] = useState(ROWS_AT_A_TIME);
  useEffect(() => {
    if (count >= total) return undefined;
    const timer = setTimeout(() => setCount(count + ROWS_AT_A_TIME));
    return () => clearTimeout(timer);
  }, [count, total]);
  return count;
}

export function RunsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const runs = useAppSelector(selectRuns);
  const visible = useAppSelector(selectVisibleRuns);
  const { columns } = useRunColumns(visible);
  const [question, setQuestion] = useState<RunQuestion | null>(null);
  const listed = runs.slice(-useRowCount(runs.length)).reverse();
  const hide = (hidden: typeof runs): void =>
    void dispatch(workspaceActions.edited({ hiddenRunIds: hidden.map(run => run.id) }));

  return (
    <Dialog
      title={t('live.runs')}
      message={runs.length === 0 ? t('live.noRuns') : undefined}
      cancelLabel={t('common.done')}
      onCancel={onClose}
    >
      {runs.length > 2 && (
        <View style={layout.wrappingRow}>
          <Button kind="plain" label={t('live.showAll')} onPress={() => hide([])} />
          <Button kind="plain" label={t('live.showNewest')} onPress={() => hide(runs.slice(0, -1))} />
        </View>
      )}
      <View>
        {listed.map(run => (
          <RunRow
            key={run.id}
            run={run}
            shown={visible.includes(run)}
            columns={columns.filter(column => column.runId === run.id)}
            onAsk={setQuestion}
          />
        ))}
      </View>
      {question && <QuestionDialog question={question} onClose={() => setQuestion(null)} />}
    </Dialog>
  );
}

function QuestionDialog({ question, onClose }: { question: RunQuestion; onClose: () => void }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const runName = useNames().run(question.run);
  const runId = question.run.id;

  function remove(): void {
    dispatch(workspaceActions.runDeleteRequested(runId));
    onClose();
  }

  switch (question.kind) {
    case 'renameMarker':
      return (
        <NameDialog
          title={t('live.renameMarker')}
          initial={question.marker.label}
          onSave={label =>
            dispatch(workspaceActions.markerRenameRequested({ runId, markerId: question.marker.id, label }))
          }
          onClose={onClose}
        />
      );
    case 'rename':
      return (
        <NameDialog
          title={t('live.renameRun')}
          initial={runName}
          onSave={name => dispatch(workspaceActions.runRenameRequested({ runId, name }))}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <Dialog
          title={t('home.deleteTitle', { title: runName })}
          message={t('live.deleteWarning')}
          confirm={{ label: t('common.delete'), kind: 'danger', onPress: remove }}
          onCancel={onClose}
        />
      );
  }
}
