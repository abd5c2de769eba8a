import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';

import { space } from '../../Theme';

interface Props {
  /** In a phone's stack a tile is as tall as its content, and the stack scrolls. */
  stacked?: boolean;
  /** Keeps the end in view as the content grows. */
  followEnd?: boolean;
  onRoom?: (room: LayoutRectangle) => void;
  onContentHeight?: (height: number) => void;
  children: ReactNode;
}

export function TileScroll({ stacked, followEnd, onRoom, onContentHeight, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  if (stacked) return <View style={styles.content}>{children}</View>;

  function onResize(_width: number, height: number): void {
    onContentHeight?.(height);
    if (followEnd) scroller.current?.scrollToEnd();
    scroller.current?.flashScrollIndicators();
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      persistentScrollbar
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => onRoom?.(nativeEvent.layout)}
      onContentSizeChange={onResize}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: space.m } });
