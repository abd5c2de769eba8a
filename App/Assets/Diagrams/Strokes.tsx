import type { ReactElement } from 'react';

import { lettering, palette } from '../../Theme';

import { Circle, G, Path, Rect, Text } from 'react-native-svg';

export type Point = readonly [x: number, y: number];

export const paint = {
  line: palette.ink,
  faint: palette.outline,
  white: palette.page,
  wall: palette.wash,
  sensor: palette.accent,
  screen: palette.tint,
  dark: '#3B4A48',
  metal: '#BFC9CB',
  glass: '#F4FAFC',
  water: '#BFE3F5',
  wood: '#EBD5AE',
  card: '#D2AE7A',
  cloth: '#8FB8DE',
  skin: '#D9A77F',
  leaf: '#8CC063',
  yellow: '#F4D35E',
  motion: '#C4500A',
  measure: '#0067A3',
} as const;

const TYPE_SIZE = 19;
const LINE_STEP = 22;
const OUTLINE = { stroke: paint.line, strokeWidth: 1.75, strokeLinejoin: 'round', strokeLinecap: 'round' } as const;

interface ShapeProps {
  d: string;
  fill?: string;
  colour?: string;
  width?: number;
  dashed?: boolean;
}

export function Shape({ d, fill = 'none', colour = paint.line, width = 1.75, dashed }: ShapeProps): ReactElement {
  const dashes = dashed ? '5 6' : undefined;
  return <Path {...OUTLINE} d={d} fill={fill} stroke={colour} strokeWidth={width} strokeDasharray={dashes} />;
}

interface BoxProps {
  at: readonly [x: number, y: number, width: number, height: number];
  fill: string;
  round?: number;
}

export function Box({ at: [x, y, width, height], fill, round = 2 }: BoxProps): ReactElement {
  return <Rect {...OUTLINE} x={x} y={y} width={width} height={height} rx={round} fill={fill} />;
}

export function Disc({ at: [x, y], r, fill }: { at: Point; r: number; fill: string }): ReactElement {
  return <Circle {...OUTLINE} cx={x} cy={y} r={r} fill={fill} />;
}

/** A thick line with an outline: a rod, a lead or a limb. */
export function Tube({ d, fill, width }: { d: string; fill: string; width: number }): ReactElement {
  return (
    <G>
      <Shape d={d} width={width + 3.5} />
      <Shape d={d} width={width} colour={fill} />
    </G>
  );
}

interface ArrowProps {
  from: Point;
  to: Point;
  both?: boolean;
  colour?: string;
  width?: number;
}

export function Arrow({ from, to, both, colour = paint.motion, width = 3 }: ArrowProps): ReactElement {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const degrees = (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
  const head = 6 + width * 2;
  const wing = head * 0.4;
  const tail = both ? `M0 0l${head} ${wing}v${-2 * wing}z` : '';
  return (
    <G transform={`translate(${from[0]} ${from[1]}) rotate(${degrees})`}>
      <Shape d={`M${both ? head : 0} 0H${length - head}`} colour={colour} width={width} />
      <Path d={`M${length} 0l${-head} ${wing}v${-2 * wing}z${tail}`} fill={colour} />
    </G>
  );
}

interface LabelProps {
  /** A bar starts a new line. */
  words: string;
  at: Point;
  /** What the leader line points to. It also decides which side of `at` the words are on. */
  to?: Point;
  anchor?: 'start' | 'middle' | 'end';
  colour?: string;
  bold?: boolean;
}

export function Label({ words, at: [x, y], to, anchor, colour = paint.line, bold }: LabelProps): ReactElement {
  const lines = words.split('|');
  const side = anchor ?? (!to ? 'middle' : to[0] < x ? 'start' : 'end');
  const edge = to && to[1] < y ? y - LINE_STEP + 2 : y + (lines.length - 1) * LINE_STEP + 7;
  const start = { start: `${x - 5} ${y - 5}`, end: `${x + 5} ${y - 5}`, middle: `${x} ${edge}` }[side];
  return (
    <G>
      {to && <Shape d={`M${start}L${to[0]} ${to[1]}`} colour={paint.dark} width={1} />}
      {to && <Circle cx={to[0]} cy={to[1]} r={2.5} fill={paint.line} stroke={paint.white} strokeWidth={0.75} />}
      {lines.map((line, index) => (
        <Text
          key={line}
          x={x}
          y={y + index * LINE_STEP}
          textAnchor={side}
          fill={colour}
          fontFamily={lettering.body.fontFamily}
          fontSize={TYPE_SIZE}
          fontWeight={bold ? '700' : '400'}
        >
          {line}
        </Text>
      ))}
    </G>
  );
}

/** A measured length, with its words centred on `at`. */
export function Span({ from, to, words, at }: { from: Point; to: Point; words: string; at: Point }): ReactElement {
  return (
    <G>
      <Arrow from={from} to={to} both colour={paint.measure} width={1.5} />
      <Label words={words} at={at} colour={paint.measure} bold />
    </G>
  );
}

export function times(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}
