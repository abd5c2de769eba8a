import type { ReactElement } from 'react';

import { G, Rect } from 'react-native-svg';
import { Box, Disc, paint, Shape, times, Tube, type Point } from './Strokes';

export function Bench({ y }: { y: number }): ReactElement {
  return <Box at={[12, y, 456, 16]} fill={paint.wood} />;
}

export function Floor({ y }: { y: number }): ReactElement {
  return (
    <G>
      <Shape
        d={times(32)
          .map(step => `M${26 + step * 14} ${y}l-9 10`)
          .join('')}
        colour={paint.faint}
        width={1}
      />
      <Shape d={`M12 ${y}H468`} width={2.5} />
    </G>
  );
}

interface StandProps {
  /** Where the rod meets the bench. */
  at: Point;
  top: number;
  /** Where the jaws of each clamp are. */
  clamps: readonly Point[];
  foot?: number;
}

export function Stand({ at: [x, y], top, clamps, foot = 80 }: StandProps): ReactElement {
  return (
    <G>
      <Tube d={`M${x} ${y - 10}V${top}`} fill={paint.metal} width={6} />
      <Box at={[x - 40, y - 12, foot, 12]} fill={paint.dark} round={3} />
      {clamps.map(([jawX, jawY]) => (
        <G key={jawY}>
          <Tube d={`M${x} ${jawY}H${jawX}`} fill={paint.metal} width={5} />
          <Box at={[x - 10, jawY - 10, 20, 20]} fill={paint.dark} round={4} />
          <Box at={[jawX - 17, jawY - 6, 34, 12]} fill={paint.dark} round={4} />
        </G>
      ))}
    </G>
  );
}

/** Seen from the front, centred on `at`. */
export function Phone({ at: [x, y] }: { at: Point }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Box at={[-21, -38, 42, 76]} fill={paint.dark} round={7} />
      <Rect x={-17} y={-32} width={34} height={64} rx={3} fill={paint.sensor} />
    </G>
  );
}

/** Lying face up, seen from the side. `at` is the middle of its underside. */
export function FlatPhone({ at: [x, y], length = 64 }: { at: Point; length?: number }): ReactElement {
  return (
    <G transform={`translate(${x - length / 2} ${y - 11})`}>
      <Box at={[0, 0, length, 10]} fill={paint.dark} round={4} />
      <Rect x={5} y={1} width={length - 10} height={4} fill={paint.sensor} />
    </G>
  );
}

/** The case of a wireless sensor, centred on `at`. */
export function SensorCase({ at: [x, y], size: [width, height] }: { at: Point; size: Point }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Box at={[-width / 2, -height / 2, width, height]} fill={paint.sensor} round={8} />
      <Disc at={[0, 7]} r={1.5} fill={paint.line} />
      <Shape d="M-6 1q6-6 12 0M-11-4q11-11 22 0" />
    </G>
  );
}

/** `at` is the middle of its base. `level` is the depth of the liquid. */
export function Beaker({
  at: [x, y],
  size: [width, height],
  level = 0,
}: {
  at: Point;
  size: Point;
  level?: number;
}): ReactElement {
  const bowl = `V-10q0 10 10 10H${width - 10}q10 0 10-10`;
  return (
    <G transform={`translate(${x - width / 2} ${y})`}>
      <Shape d={`M0 ${-height}${bowl}V${-height}`} fill={paint.glass} colour="none" />
      {level > 0 && <Shape d={`M0 ${-level}${bowl}V${-level}z`} fill={paint.water} colour={paint.measure} width={1} />}
      <Shape d={`M-7 ${-height - 5}l7 7${bowl}V${2 - height}l4-6`} width={2} />
    </G>
  );
}

/** A cup of water in section, 170 high. `at` is the middle of its base. */
export function Cup({ at: [x, y], wall }: { at: Point; wall: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y - wall / 2 - 2})`}>
      <Shape d="M-72-170L-48 0h96l24-170" fill={paint.white} colour="none" />
      <Shape d="M-62-100L-48 0h96l14-100z" fill={paint.water} colour={paint.measure} width={1} />
      <Tube d="M-72-170L-48 0h96l24-170" fill={paint.white} width={wall} />
    </G>
  );
}

/** A head in profile that faces right, with its neck. */
export function Head({ at: [x, y] }: { at: Point }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Tube d="M-2 14v16" fill={paint.skin} width={12} />
      <Shape d="M-19 0a19 21 0 0 1 38-2l4 8-5 2a19 18 0 0 1-37-8z" fill={paint.skin} />
      <Shape d="M-17 11C-31-24 14-33 19-9Q4-8-3-12q1 14-14 23z" fill={paint.dark} />
      <Disc at={[11, -1]} r={0.8} fill={paint.line} />
    </G>
  );
}
