import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useNames } from '../../Helpers/useNames';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRows } from './Rows/useRows';

import { layout } from '../../Theme';
import { styles } from './Rows/RowsStyle';

import { selectVisibleRuns } from '../../Stores/Workspace/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { Button } from '../../Components/Button';
import { Select } from '../../Components/Select';
import { StateMessage } from '../../Components/StateMessage';
import { Txt } from '../../Components/Txt';
import { RowsEditor } from './Rows/RowsEditor';

/** The open experiment's table of typed values. It fills its parent. */
export function TypedTable(): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const dispatch = useAppDispatch();
  const tables = useAppSelector(selectVisibleRuns).filter(run => run.mode === 'table');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const run = tables.find(({ id }) => id === chosenId) ?? tables.at(-1);
  const rows = useRows(run);

  const isFresh = useAppSelector(
    ({ workspace: { experiment } }) => experiment?.nextRunNumber === 1 && !experiment.sourceSessionCode,
  );
  useEffect(() => {
    if (isFresh) dispatch(workspaceActions.tableRequested());
  }, [dispatch, isFresh]);

  function addTable(): void {
    setChosenId(null);
    dispatch(workspaceActions.tableRequested());
  }

  const add = { label: t('typedTable.new'), onPress: addTable };
  if (!run && !isFresh) return <StateMessage icon="table-edit" text={t('typedTable.empty')} action={add} />;
  if (!run || rows.columns.length === 0) return <StateMessage text={t('common.loading')} />;
  return (
    <View style={styles.panel}>
      <View style={styles.bar}>
        <View style={layout.fill}>
          {tables.length > 1 ? (
            <Select
              hideLabel
              label={t('analysis.run')}
              options={tables.map(table => ({ value: table.id, label: names.run(table) }))}
              value={run.id}
              onChange={setChosenId}
            />
          ) : (
            <Txt kind="strong">{names.run(run)}</Txt>
          )}
        </View>
        <Button {...add} kind="plain" icon="plus" />
      </View>
      <RowsEditor key={run.id} runId={run.id} mode="table" rows={rows} />
    </View>
  );
}
