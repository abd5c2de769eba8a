import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Provider, useStore } from 'react-redux';

import { styles } from './ShellStyle';

import { subscribeLate } from '../../Helpers/AfterPaint';

interface Props {
  covered: boolean;
  /** It knows of a move before the stack renders it. */
  navigation?: { isFocused(): boolean };
  children: ReactNode;
}

const MARK = { dataSet: { layer: true } };

/**
 * One screen's place in a browser's stack. While it is covered, `page.css` hides it but keeps its layout,
 * and it hears of the store's changes a frame late, so that the screen in front answers first.
 */
export function Layer({ covered, navigation, children }: Props): ReactElement {
  const store = useStore();
  const ownStore = useMemo<typeof store>(
    () => ({ ...store, subscribe: hear => subscribeLate(store, hear, () => !navigation?.isFocused()) }),
    [store, navigation],
  );
  return (
    <View {...MARK} aria-hidden={covered} style={styles.layer}>
      <Provider store={ownStore}>{children}</Provider>
    </View>
  );
}
