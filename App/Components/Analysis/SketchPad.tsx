import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, PointerType, usePanGesture } from 'react-native-gesture-handler';

import { palette } from '../../Theme';

import { MAX_STROKE_POINTS } from '../../../contracts/limits';
import { clamp } from '../../Models/Clamp';
import type { Plot } from '../Displays/Graph/GraphModel';
import { keyProps } from './KeyProps';

export type Stroke = [x: number, y: number][];

interface Props {
  label: string;
  plot: Plot;
  /** The stroke so far, in the axes' units. */
  onDraw: (stroke: Stroke) => void;
  onLift: (stroke: Stroke) => void;
}

/** Shares of the plot, from its left and its bottom. */
interface Place {
  across: number;
  up: number;
}

const KEY_STEP = 0.05;
const PEN_SIZE = 14;

/** Covers a graph's plot, to draw on with a finger, a mouse or the keyboard. */
export function SketchPad({ label, plot, onDraw, onLift }: Props): ReactElement {
  const { left, top, width, height, x, y } = plot;
  const stroke = useRef<Stroke>([]);
  const [pen, setPen] = useState<Place | null>(null);

  function draw({ across, up }: Place): void {
    // A very long stroke gives up every other point, so that it never stops short.
    const before = stroke.current.filter((_, index, all) => all.length < MAX_STROKE_POINTS || index % 2 === 0);
    stroke.current = [
      ...before,
      [x.min + clamp(across, 0, 1) * (x.max - x.min), y.min + clamp(up, 0, 1) * (y.max - y.min)],
    ];
    onDraw(stroke.current);
  }

  function lift(): void {
    if (stroke.current.length > 0) onLift(stroke.current);
    stroke.current = [];
  }

  function movePen(across: number, up: number): void {
    setPen({
      across: clamp((pen?.across ?? 0) + across * KEY_STEP, 0, 1),
      up: clamp((pen?.up ?? 0) + up * KEY_STEP, 0, 1),
    });
  }

  // In browsers the gesture library also reports Enter, as a touch in the middle of the pad.
  function touch(event: { x: number; y: number; pointerType: PointerType }): void {
    if (event.pointerType !== PointerType.KEY) draw({ across: event.x / width, up: 1 - event.y / height });
  }

  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin: touch,
    onUpdate: touch,
    onFinalize: event => event.pointerType !== PointerType.KEY && lift(),
  });
  const keys = keyProps({
    ArrowLeft: () => movePen(-1, 0),
    ArrowRight: () => movePen(1, 0),
    ArrowDown: () => movePen(0, -1),
    ArrowUp: () => movePen(0, 1),
    Enter: () => (pen ? draw(pen) : movePen(0, 0)),
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        {...keys}
        accessible
        role="application"
        aria-label={label}
        onBlur={lift}
        style={[styles.pad, { start: left, top, width, height }]}
      >
        {pen && <View style={[styles.pen, { start: pen.across * width, bottom: pen.up * height }]} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { position: 'absolute' },
  pen: {
    position: 'absolute',
    width: PEN_SIZE,
    height: PEN_SIZE,
    margin: -PEN_SIZE / 2,
    borderRadius: PEN_SIZE / 2,
    backgroundColor: palette.deepAccent,
  },
});
