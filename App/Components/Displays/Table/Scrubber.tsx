import { useRef, type ReactElement } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { palette, size, space } from '../../../Theme';

import { clamp } from '../../../Models/Clamp';

import { StyleSheet, View } from 'react-native';

interface Props {
  /** The rail's place down the table. */
  top: number;
  height: number;
  /** From 0 to 1. */
  share: number;
  onChange: (share: number) => void;
}

/** A scroll thumb that a finger can drag, since flicking cannot cross a million rows. Keys scroll the table itself. */
export function Scrubber({ top, height, share, onChange }: Props): ReactElement {
  const travel = Math.max(1, height - size.target);
  const grip = useRef({ share, y: 0 });
  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin: event => {
      grip.current = { share, y: event.absoluteY };
    },
    onUpdate: event => onChange(clamp(grip.current.share + (event.absoluteY - grip.current.y) / travel, 0, 1)),
  });
  return (
    <GestureDetector gesture={drag}>
      <View aria-hidden testID="scrubber" collapsable={false} style={[styles.grip, { top: top + share * travel }]}>
        <View style={styles.thumb} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grip: {
    position: 'absolute',
    end: 0,
    width: size.target,
    height: size.target,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  thumb: { flex: 1, width: space.s, borderRadius: space.xs, backgroundColor: palette.outline },
});
