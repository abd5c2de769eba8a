import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRoutes } from '../Root/ScreenProps';

import { styles } from './HelpScreenStyle';

import type { HelpTopic } from '../../Models/HelpTopic';

import { Row } from '../../Components/Row';
import { Txt } from '../../Components/Txt';

export function TopicList({ label, topics }: { label?: string; topics: readonly HelpTopic[] }): ReactElement {
  const routes = useRoutes();
  return (
    <View>
      {!!label && (
        <Txt role="heading" aria-level={2} kind="strong" tone="accent" style={styles.label}>
          {label}
        </Txt>
      )}
      {topics.map(({ id, title }) => (
        <Row key={id} title={title} onPress={() => routes.push('Help', { topic: id })} />
      ))}
    </View>
  );
}
