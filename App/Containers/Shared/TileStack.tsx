import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useMeasuredSize } from '../../Components/Displays/Canvas/useMeasuredSize';
import { useAppSelector } from '../../Stores/Hooks';

import { layout, space } from '../../Theme';
import { styles } from './PageViewStyle';

import { clamp } from '../../Models/Clamp';
import { isDisplayTile, type DisplayKind, type Tile } from '../../Models/Tile';
import { selectIsRecordingHere } from '../../Stores/Sensors/Selectors';

interface Props {
  tiles: readonly Tile[];
  children: (tile: Tile) => ReactNode;
}

const FULL_HEIGHTS: Record<DisplayKind, number> = { graph: 340, bar: 320, meter: 320, digits: 220, table: 320 };
const LEAST_HEIGHT = 160;

/** A page as one column. Start brings its first display into view, from under the instructions. */
export function TileStack({ tiles, children }: Props): ReactElement {
  const { size, onLayout } = useMeasuredSize();
  const recording = useAppSelector(selectIsRecordingHere);
  const scroller = useRef<ScrollView>(null);
  const heights = useRef(new Map<string, number>());
  const wasRecording = useRef(recording);

  useEffect(() => {
    const started = recording && !wasRecording.current;
    wasRecording.current = recording;
    const upToDisplay = tiles.slice(0, tiles.findIndex(isDisplayTile) + 1);
    if (!started || upToDisplay.length === 0) return;
    // Browsers report a view's new size but not its new place, so the place is added up.
    const bottom = upToDisplay.reduce<number>((sum, { id }) => sum + (heights.current.get(id) ?? 0) + space.s, space.s);
    scroller.current?.scrollTo({ y: Math.max(0, bottom - size.height) });
  }, [recording, tiles, size.height]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
      style={layout.fill}
      contentContainerStyle={styles.stack}
    >
      {tiles.map(tile => (
        <View
          key={tile.id}
          onLayout={({ nativeEvent }) => heights.current.set(tile.id, nativeEvent.layout.height)}
          style={[
            styles.frame,
            isDisplayTile(tile) && { height: clamp(size.height - 2 * space.s, LEAST_HEIGHT, FULL_HEIGHTS[tile.kind]) },
          ]}
        >
          {children(tile)}
        </View>
      ))}
    </ScrollView>
  );
}
