import { useMemo, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useWords } from '../../Helpers/useWords';
import { useRoutes, type ScreenProps } from '../Root/ScreenProps';

import { styles } from './HelpScreenStyle';

import { HELP } from '../../Assets/Help';
import { HELP_GROUPS, topicFinder, translatedTopic, type HelpTopic } from '../../Models/HelpTopic';

import { Button } from '../../Components/Button';
import { Notice } from '../../Components/Notice';
import { SearchField } from '../../Components/SearchField';
import { StateMessage } from '../../Components/StateMessage';
import { RichText } from '../../Components/Tiles/RichText';
import { Txt } from '../../Components/Txt';
import { Screen } from '../Shared/Screen';
import { TopicList } from './TopicList';

// So that a screen reader in a browser takes its English voice.
const IN_ENGLISH: ViewProps & { lang: string } = { lang: 'en' };

function Contents({ topics }: { topics: HelpTopic[] }): ReactElement {
  const { t } = useWords();
  const [words, setWords] = useState('');
  const searching = words.trim() !== '';
  const find = useMemo(() => (searching ? topicFinder(topics) : null), [searching, topics]);
  const found = find?.(words);
  return (
    <Screen body="wide">
      <SearchField label={t('help.search')} value={words} onChangeText={setWords} />
      {found?.length === 0 && <StateMessage icon="magnify" text={t('help.noMatch')} />}
      {found ? (
        <TopicList topics={found} />
      ) : (
        <View style={styles.groups}>
          {HELP_GROUPS.map(group => (
            <View key={group} style={styles.group}>
              <TopicList
                label={t(`help.groups.${group}`)}
                topics={topics.filter(topic => HELP[group].some(({ id }) => id === topic.id))}
              />
            </View>
          ))}
        </View>
      )}
    </Screen>
  );
}

function Article({ topic, topics }: { topic: HelpTopic; topics: HelpTopic[] }): ReactElement {
  const { t, language } = useWords();
  const routes = useRoutes();
  return (
    <Screen>
      <Txt role="heading" aria-level={2} kind="heading">
        {topic.title}
      </Txt>
      {language !== 'en' && <Notice icon="translate" text={t('help.inEnglish')} />}
      <View {...IN_ENGLISH}>
        <RichText markdown={topic.markdown} />
      </View>
      <TopicList label={t('help.related')} topics={topics.filter(({ id }) => topic.related.includes(id))} />
      <Button kind="secondary" icon="magnify" label={t('help.allTopics')} onPress={() => routes.push('Help')} />
    </Screen>
  );
}

export default function HelpScreen({ route }: ScreenProps<'Help'>): ReactElement {
  const { t } = useWords();
  const topics = useMemo(
    () => Object.values(HELP).flatMap(group => group.map(source => translatedTopic(source, t))),
    [t],
  );
  const topic = topics.find(({ id }) => id === route.params?.topic);
  return topic ? <Article topic={topic} topics={topics} /> : <Contents topics={topics} />;
}
