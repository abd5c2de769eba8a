import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { layout, palette, size } from '../../Theme';

import { keyProps } from './KeyProps';

import { Icon } from '../Icon';

interface Props {
  label: string;
  /** Its centre, in dp from the graph's left and top. */
  left: number;
  top: number;
  value: { now: number; min: number; max: number; text: string };
  /** A ring leaves the point under it in view. */
  look: 'knob' | 'ring';
  onDrag: (left: number, top: number) => void;
  /** From keys and screen readers: ±1, ±10 for a page, or ±Infinity for an end. */
  onStep: (steps: number) => void;
}

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider's thumb on a graph. */
export function PlotHandle({ label, left, top, value, look, onDrag, onStep }: Props): ReactElement {
  const grip = useRef({ x: 0, y: 0 });
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin: event => {
      grip.current = { x: event.absoluteX - left, y: event.absoluteY - top };
    },
    onUpdate: event => onDrag(event.absoluteX - grip.current.x, event.absoluteY - grip.current.y),
  });
  const keys = keyProps({
    ArrowLeft: () => onStep(-1),
    ArrowDown: () => onStep(-1),
    ArrowRight: () => onStep(1),
    ArrowUp: () => onStep(1),
    PageDown: () => onStep(-10),
    PageUp: () => onStep(10),
    Home: () => onStep(-Infinity),
    End: () => onStep(Infinity),
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        {...keys}
        accessible
        role="slider"
        aria-label={label}
        aria-valuenow={value.now}
        aria-valuemin={value.min}
        aria-valuemax={value.max}
        aria-valuetext={value.text}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={event => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
        style={[styles.target, { start: left - size.target / 2, top: top - size.target / 2 }]}
      >
        <View style={[styles.disc, styles[look]]}>
          {look === 'knob' && <Icon name="unfold-more-vertical" size={size.inlineIcon} colour={palette.page} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { ...layout.centred, position: 'absolute', width: size.target, height: size.target, cursor: 'pointer' },
  disc: { ...layout.centred, width: 26, height: 26, borderRadius: 13 },
  knob: { backgroundColor: palette.deepAccent },
  ring: { borderWidth: 2, borderColor: palette.deepAccent },
});
