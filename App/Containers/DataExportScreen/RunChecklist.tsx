import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDates } from '../../Helpers/useDates';
import { useNames } from '../../Helpers/useNames';
import { useWords } from '../../Helpers/useWords';

import { styles } from './DataExportScreenStyle';

import type { Run } from '../../Models/Run';

import { Row } from '../../Components/Row';
import { StateMessage } from '../../Components/StateMessage';

interface Props {
  runs: readonly Run[];
  leftOutIds: readonly string[];
  onChange: (leftOutIds: string[]) => void;
}

export function RunChecklist({ runs, leftOutIds, onChange }: Props): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const dates = useDates();
  if (runs.length === 0) return <StateMessage icon="table-off" text={t('dataExport.noRuns')} />;
  const all = runs.every(run => !leftOutIds.includes(run.id));
  return (
    <View style={styles.runs}>
      {runs.length > 1 && (
        <Row
          title={t('dataExport.allRuns')}
          checked={all}
          onPress={() => onChange(all ? runs.map(run => run.id) : [])}
        />
      )}
      {runs.map(run => {
        const checked = !leftOutIds.includes(run.id);
        return (
          <Row
            key={run.id}
            title={names.run(run)}
            subtitle={dates.dayAndTime(run.startedAt)}
            checked={checked}
            onPress={() => onChange(checked ? [...leftOutIds, run.id] : leftOutIds.filter(id => id !== run.id))}
          />
        );
      })}
    </View>
  );
}
