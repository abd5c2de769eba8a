import type { ReactElement } from 'react';

import { useNames } from '../../../Helpers/useNames';
import { useAppSelector } from '../../../Stores/Hooks';
import { useRefusedCells } from './useRefusals';

import { styles } from './RowsStyle';

import type { Column } from '../../../Models/Run';
import { selectRuns } from '../../../Stores/Workspace/Selectors';

import { Txt } from '../../../Components/Txt';

interface Props {
  /** The run on show, and its columns in the units shown. */
  runId: string;
  columns: readonly Column[];
  nameOf: (column: Column, row: number) => string;
}

/** Names the run's newest refused cell, or else another run's, which would be forgotten out of sight. */
export function RefusalLine({ runId, columns, nameOf }: Props): ReactElement | null {
  const names = useNames();
  const runs = useAppSelector(selectRuns);
  const lines = useRefusedCells().cells.flatMap(cell => {
    const isOwn = cell.runId === runId;
    const run = runs.find(({ id }) => id === cell.runId);
    const column = (isOwn ? columns : run?.columns)?.find(({ id }) => id === cell.columnId);
    if (!run || !column) return [];
    const text = `${nameOf(column, cell.row)}: ${cell.refusal.message}`;
    return { isOwn, text: isOwn ? text : `${names.run(run)}, ${text}` };
  });
  const line = lines.filter(({ isOwn }) => isOwn).at(-1) ?? lines.at(-1);
  if (!line) return null;
  return (
    <Txt role="alert" kind="small" tone="danger" style={styles.refusal}>
      {line.text}
    </Txt>
  );
}
