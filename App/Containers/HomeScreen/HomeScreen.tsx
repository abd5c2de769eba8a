import { lazy, memo, startTransition, Suspense, useCallback, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import { layout, size } from '../../Theme';
import { styles } from './HomeScreenStyle';

import { experimentsActions } from '../../Stores/Experiments/Slice';
import { importActions } from '../../Stores/Import/Slice';
import type { ScreenProps } from '../Root/ScreenProps';

import { KymoMark } from '../../Assets/Images/KymoMark';
import { FailureMessage } from '../../Components/FailureMessage';
import type { MenuItem } from '../../Components/PopupMenu';
import { StateMessage } from '../../Components/StateMessage';
import { Txt } from '../../Components/Txt';
import { Screen } from '../Shared/Screen';
import { ExperimentRow, type Question } from './ExperimentRow';
import { HomeActions } from './HomeActions';

const QuestionDialog = lazy(() => import('./QuestionDialog'));

function NoExperiments(): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { recent, failure } = useAppSelector(state => state.experiments);
  if (failure) return <FailureMessage failure={failure} onRetry={() => dispatch(experimentsActions.listRequested())} />;
  return recent ? <StateMessage icon="chart-timeline-variant" text={t('home.empty')} /> : <StateMessage />;
}

const Welcome = memo(function Welcome(): ReactElement {
  const { t } = useWords();
  const { wide } = useLayout();
  return (
    <View style={[styles.top, wide && styles.roomyTop]}>
      <View style={styles.welcome}>
        <KymoMark size={size.header} />
        <Txt kind={wide ? 'heading' : 'body'} style={layout.fill}>
          {t('home.welcome')}
        </Txt>
      </View>
      <HomeActions />
      <Txt role="heading" aria-level={2} tone="muted">
        {t('home.recent')}
      </Txt>
    </View>
  );
});

function Recent({ onAsk }: { onAsk: (question: Question) => void }): ReactElement {
  return (
    <FlatList
      data={useAppSelector(state => state.experiments.recent)}
      renderItem={({ item }) => <ExperimentRow summary={item} onAsk={onAsk} />}
      windowSize={5}
      contentContainerStyle={styles.list}
      ListEmptyComponent={NoExperiments}
      ListHeaderComponent={Welcome}
    />
  );
}

export default function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const [question, setQuestion] = useState<Question | null>(null);
  // Outside a transition, React would hold a dialog that has just loaded back for 300 ms.
  const ask = useCallback((asked: Question) => startTransition(() => setQuestion(asked)), []);

  const menu: MenuItem[] = [
    { label: t('home.openFile'), icon: 'file-import-outline', onSelect: () => dispatch(importActions.pickRequested()) },
    { label: t('home.cloudFiles'), icon: 'cloud-outline', onSelect: () => navigation.navigate('CloudFiles') },
  ];

  return (
    <Screen menu={menu} body="fill">
      <Recent onAsk={ask} />
      <Suspense>{question && <QuestionDialog question={question} onClose={() => setQuestion(null)} />}</Suspense>
    </Screen>
  );
}
