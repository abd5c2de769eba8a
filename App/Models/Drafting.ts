import { MAX_ANNOTATIONS, MAX_PEN_POINTS } from '../../contracts/mediaLimits';
import {
  distanceBetween,
  distanceToAnnotation,
  scaleBarIn,
  type Annotation,
  type ImagePoint,
  type Ink,
} from './Annotation';

export type Tool = 'move' | Annotation['kind'];

/** What the move tool holds: one point of a mark or, with `handle` −1, all of it. */
interface Hold {
  index: number;
  handle: number;
  from: ImagePoint;
}

/** An image's annotations while they are edited. */
export interface Drafting {
  marks: Annotation[];
  tool: Tool;
  ink: Ink;
  /** The points of the mark being made, and where its next one would go. */
  placed: ImagePoint[];
  pointer?: ImagePoint;
  held?: Hold;
  /** A mark that waits for its text or its real length. An `index` past the end adds it. */
  asking?: { index: number; mark: Annotation };
}

/** `reach` is a fingertip's radius in image pixels, which depends on the zoom. */
export interface Touch {
  type: 'down' | 'moved' | 'up';
  point: ImagePoint;
  reach: number;
}

export type DraftingAction =
  | Touch
  | { type: 'cancel' }
  | { type: 'choose'; tool?: Tool; ink?: Ink }
  | { type: 'ask' | 'remove'; index: number }
  | { type: 'answer'; mark: Annotation };

const POINTS_NEEDED = { text: 1, arrow: 2, scale: 2, distance: 2, angle: 3 };
const AT_REST = { placed: [], pointer: undefined, held: undefined, asking: undefined };

export function draftingOf(marks: Annotation[]): Drafting {
  return { marks, tool: 'pen', ink: 'red', placed: [] };
}

function committed(state: Drafting, marks: Annotation[]): Drafting {
  return { ...state, ...AT_REST, marks };
}

function withMark(marks: readonly Annotation[], index: number, mark: Annotation): Annotation[] {
  return [...marks.slice(0, index), mark, ...marks.slice(index + 1)];
}

function indexOfNearest(distances: number[], reach: number): number {
  return distances.lastIndexOf(Math.min(reach, ...distances));
}

/** A line with no length has no direction, and as a scale bar it would divide by zero. */
function isCollapsed({ kind, points }: Annotation): boolean {
  return kind !== 'pen' && points.some((point, index) => index > 0 && distanceBetween(point, points[index - 1]) === 0);
}

function draggedTo(to: ImagePoint, { index, handle, from }: Hold, marks: readonly Annotation[]): Annotation[] {
  const points = marks[index].points.map(([x, y], at): ImagePoint =>
    handle < 0 || handle === at ? [x + to[0] - from[0], y + to[1] - from[1]] : [x, y],
  );
  return withMark(marks, index, { ...marks[index], points });
}

function moving(state: Drafting, { type, point, reach }: Touch): Drafting {
  const { marks, held } = state;
  if (type === 'down') {
    // Words are a larger target than the point at their middle.
    const index = indexOfNearest(
      marks.map(mark => distanceToAnnotation(point, mark) / (mark.kind === 'text' ? 2 : 1)),
      reach,
    );
    if (index < 0) return state;
    const ends = marks[index].kind === 'pen' ? [] : marks[index].points;
    const handle = indexOfNearest(
      ends.map(end => distanceBetween(point, end)),
      reach,
    );
    return { ...state, held: { index, handle, from: point } };
  }
  if (!held) return state;
  if (type === 'moved') return { ...state, pointer: point };
  const moved = draggedTo(point, held, marks);
  return committed(state, distanceBetween(point, held.from) === 0 || isCollapsed(moved[held.index]) ? marks : moved);
}

function drawing(state: Drafting, { type, point, reach }: Touch): Drafting {
  const { placed, marks, ink } = state;
  if (type === 'down') return { ...state, placed: [point] };
  if (placed.length === 0) return state;
  const points = distanceBetween(point, placed[placed.length - 1]) > reach / 20 ? [...placed, point] : placed;
  if (type === 'moved' && points.length < MAX_PEN_POINTS) return { ...state, placed: points };
  // A stroke that reaches the limit goes on as a new one.
  return { ...committed(state, [...marks, { kind: 'pen', ink, points }]), placed: type === 'moved' ? [point] : [] };
}

/** A drag places two points, and a tap one. */
function placing(state: Drafting, kind: keyof typeof POINTS_NEEDED, { type, point, reach }: Touch): Drafting {
  const { marks, ink } = state;
  const placed = type === 'down' && state.placed.length === 0 ? [point] : state.placed;
  if (placed.length === 0) return state;
  if (type !== 'up') return { ...state, placed, pointer: point };
  const isNew = kind !== 'text' && distanceBetween(point, placed[placed.length - 1]) > reach / 4;
  const points = isNew ? [...placed, point] : placed;
  if (points.length < POINTS_NEEDED[kind]) return { ...state, placed: points, pointer: undefined };
  if (kind === 'text')
    return { ...state, ...AT_REST, asking: { index: marks.length, mark: { kind, ink, points, text: '' } } };
  if (kind !== 'scale') return committed(state, [...marks, { kind, ink, points }]);
  // An image has one scale bar, so a new one takes the old one's place.
  const old = scaleBarIn(marks);
  const mark = { kind, ink, points, length: NaN, unit: old?.unit ?? 'cm' };
  return { ...state, ...AT_REST, asking: { index: old ? marks.indexOf(old) : marks.length, mark } };
}

function touched(state: Drafting, touch: Touch): Drafting {
  if (state.tool === 'move') return moving(state, touch);
  if (state.marks.length >= MAX_ANNOTATIONS) return state;
  return state.tool === 'pen' ? drawing(state, touch) : placing(state, state.tool, touch);
}

export function drafted(state: Drafting, action: DraftingAction): Drafting {
  if ('point' in action) return touched(state, action);
  const { marks } = state;
  const rest = committed(state, marks);
  switch (action.type) {
    case 'cancel':
      return rest;
    case 'choose':
      return { ...rest, tool: action.tool ?? rest.tool, ink: action.ink ?? rest.ink };
    case 'ask':
      return { ...rest, asking: { index: action.index, mark: marks[action.index] } };
    case 'answer':
      return state.asking ? committed(rest, withMark(marks, state.asking.index, action.mark)) : rest;
    case 'remove':
      return committed(
        rest,
        marks.filter((_mark, index) => index !== action.index),
      );
  }
}

/** The marks to draw, with the one that is being made. */
export function marksInView({ marks, tool, ink, placed, pointer, held }: Drafting): Annotation[] {
  if (held && pointer) return draggedTo(pointer, held, marks);
  if (placed.length === 0) return marks;
  const points = pointer && distanceBetween(pointer, placed[placed.length - 1]) > 0 ? [...placed, pointer] : placed;
  const whole = (tool === 'arrow' || tool === 'distance' || tool === 'angle') && points.length === POINTS_NEEDED[tool];
  return [...marks, { kind: whole ? tool : 'pen', ink, points }];
}
