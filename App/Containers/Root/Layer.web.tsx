import { useLayoutEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Provider, useStore } from 'react-redux';

import { styles } from './ShellStyle';

import { subscribeLate } from '../../Helpers/AfterPaint';

const MARK = { dataSet: { layer: true } };

/**
 * One screen's place in a browser's stack. While it is covered, `page.css` hides it but keeps its layout,
 * and it hears of the store's changes a frame late, so that the screen in front answers first.
 */
export function Layer({ covered, children }: { covered: boolean; children: ReactNode }): ReactElement {
  const store = useStore();
  const isCovered = useRef(covered);
  useLayoutEffect(() => void (isCovered.current = covered));
  const ownStore = useMemo<typeof store>(
    () => ({ ...store, subscribe: hear => subscribeLate(store, hear, () => isCovered.current) }),
    [store],
  );
  return (
    <View {...MARK} aria-hidden={covered} style={styles.layer}>
      <Provider store={ownStore}>{children}</Provider>
    </View>
  );
}
