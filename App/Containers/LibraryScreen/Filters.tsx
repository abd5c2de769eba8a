import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../Helpers/useWords';

import { layout } from '../../Theme';
import { styles } from './LibraryScreenStyle';

import type { ActivityFilter } from '../../Models/ActivitySearch';
import { SUBJECTS, type Activity } from '../../Models/LabActivity';

import { SearchField } from '../../Components/SearchField';
import { Select } from '../../Components/Select';

interface Props {
  activities: readonly Activity[];
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
}

export function Filters({ activities, filter, onChange }: Props): ReactElement {
  const { t } = useWords();
  const quantities = new Set(activities.flatMap(activity => activity.needs.map(need => need.quantity)));
  // A choice made on another tab still applies, so it stays on show.
  if (filter.sensor && filter.sensor !== 'builtIn') quantities.add(filter.sensor);
  const sensors = [...quantities]
    .map(value => ({ value, label: t(`quantities.${value}`) }))
    .sort((a, b) => a.label.localeCompare(b.label));

  return (
    <View style={layout.wrappingRow}>
      <View style={styles.search}>
        <SearchField
          label={t('common.search')}
          value={filter.words}
          onChangeText={words => onChange({ ...filter, words })}
        />
      </View>
      <View style={styles.filter}>
        <Select
          hideLabel
          label={t('library.subject')}
          options={[
            { value: null, label: t('library.allSubjects') },
            ...SUBJECTS.map(value => ({ value, label: t(`library.subjects.${value}`) })),
          ]}
          value={filter.subject}
          onChange={subject => onChange({ ...filter, subject })}
        />
      </View>
      <View style={styles.filter}>
        <Select<ActivityFilter['sensor']>
          hideLabel
          label={t('library.sensor')}
          options={[
            { value: null, label: t('library.allSensors') },
            { value: 'builtIn', label: t('library.builtInOnly') },
            ...sensors,
          ]}
          value={filter.sensor}
          onChange={sensor => onChange({ ...filter, sensor })}
        />
      </View>
    </View>
  );
}
