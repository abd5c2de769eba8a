import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch } from '../../Stores/Hooks';
import type { ScreenProps } from '../Root/ScreenProps';
import { useShelf } from './useShelf';

import { layout } from '../../Theme';
import { styles } from './LibraryScreenStyle';

import { activityFinder, NO_FILTER } from '../../Models/ActivitySearch';
import { ACTIVITY_SOURCES, type Activity } from '../../Models/LabActivity';
import { importActions } from '../../Stores/Import/Slice';
import { libraryActions } from '../../Stores/Library/Slice';

import { Button } from '../../Components/Button';
import { Dialog } from '../../Components/Dialog';
import { Tabs } from '../../Components/Tabs';
import { Screen } from '../Shared/Screen';
import { ActivityRow } from './ActivityRow';
import { EmptyShelf } from './EmptyShelf';
import { Filters } from './Filters';
import { ShelfNotices } from './ShelfNotices';

export default function LibraryScreen({ route, navigation }: ScreenProps<'Library'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { isPhone, wide } = useLayout();
  const source = ACTIVITY_SOURCES.find(tab => tab === route.params?.tab) ?? 'preloaded';
  const shelf = useShelf(source);
  const [filter, setFilter] = useState(NO_FILTER);
  const [doomed, setDoomed] = useState<Activity | null>(null);
  const find = useMemo(
    () => activityFinder(shelf.activities, quantity => t(`quantities.${quantity}`)),
    [shelf.activities, t],
  );

  function remove({ id }: Activity): void {
    dispatch(libraryActions.removeRequested(id));
    setDoomed(null);
  }

  return (
    <Screen body="fill">
      <Tabs
        tabs={ACTIVITY_SOURCES.map(value => ({ value, label: t(`library.tabs.${value}`) }))}
        value={source}
        onChange={tab => navigation.setParams({ tab })}
      />
      <FlatList
        key={`${source} ${wide}`}
        data={find(filter)}
        renderItem={({ item }) => <ActivityRow activity={item} onDelete={source === 'mine' ? setDoomed : undefined} />}
        numColumns={wide ? 2 : 1}
        columnWrapperStyle={wide ? styles.columns : undefined}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, wide && styles.wideList]}
        ListEmptyComponent={<EmptyShelf source={source} shelf={shelf} onClearFilter={() => setFilter(NO_FILTER)} />}
        ListHeaderComponent={
          <View style={styles.top}>
            {source === 'mine' && (
              <View style={layout.wrappingRow}>
                {!isPhone && (
                  <Button
                    icon="plus"
                    label={t('library.newActivity')}
                    onPress={() => navigation.navigate('ActivityEditor')}
                    style={styles.action}
                  />
                )}
                <Button
                  kind="secondary"
                  icon="file-import-outline"
                  label={t('home.openFile')}
                  onPress={() => dispatch(importActions.pickRequested())}
                  style={styles.action}
                />
              </View>
            )}
            {shelf.activities.length > 0 && (
              <Filters activities={shelf.activities} filter={filter} onChange={setFilter} />
            )}
            {source === 'online' && <ShelfNotices shelf={shelf} />}
          </View>
        }
      />
      {doomed && (
        <Dialog
          title={t('home.deleteTitle', { title: doomed.title })}
          message={t('library.deleteWarning')}
          confirm={{ kind: 'danger', label: t('common.delete'), onPress: () => remove(doomed) }}
          onCancel={() => setDoomed(null)}
        />
      )}
    </Screen>
  );
}
