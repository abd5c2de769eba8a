import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { useWords } from '../../Helpers/useWords';
import { useMeasuredSize } from '../Displays/Canvas/useMeasuredSize';
import { useDeskCursor } from './useDeskCursor';
import { useFingers } from './useFingers';

import { palette, radius, size, space } from '../../Theme';

import type { ImagePoint } from '../../Models/Annotation';
import { marksInView } from '../../Models/Drafting';
import type { DisplayPorts, Pen } from '../Displays/Canvas/Scene';
import type { Board } from './Board';
import { drawCursor, drawHandle, drawMarks, type Sheet } from './DrawMarks';
import { framingOf, gazePlacing, keptInside, MAX_ZOOM, toImage, toView, WHOLE_IMAGE } from './Framing';

import { SceneCanvas } from '../Displays/Canvas/SceneCanvas';
import { IconButton } from '../IconButton';
import { Txt } from '../Txt';
import { Backdrop } from './Backdrop';

interface Props extends Pick<Board, 'drafting' | 'image' | 'act'>, Pick<Sheet, 'labelOf'> {
  uri: string;
  ports: DisplayPorts;
}

/** A photo to draw and measure on. It fills its parent. */
export function AnnotationCanvas({ uri, image, drafting, act, labelOf, ports }: Props): ReactElement {
  const { t } = useWords();
  const surface = useRef<View>(null);
  const { size: view, onLayout } = useMeasuredSize();
  const [gaze, setGaze] = useState(WHOLE_IMAGE);
  const framing = framingOf(gaze, image, view);
  const { zoom } = gaze;

  const board: Board = {
    drafting,
    image,
    view,
    framing,
    zoom,
    act,
    touch: (type, point) => act({ type, point: keptInside(point, image), reach: size.target / 2 / framing.scale }),
    show: (point, place, nextZoom) => setGaze(gazePlacing(point, place, nextZoom, image, view)),
  };
  const fingers = useFingers(board);
  const cursor = useDeskCursor(surface, ports.drawing, board);

  function zoomBy(factor: number): void {
    const middle: ImagePoint = [view.width / 2, view.height / 2];
    board.show(toImage(middle, framing), middle, zoom * factor);
  }

  function draw(pen: Pen): void {
    drawMarks(pen, marksInView(drafting), { image, framing, zoom, labelOf });
    const { tool, marks, placed } = drafting;
    const shapes = tool === 'move' ? marks : [{ kind: tool, points: placed }];
    const handles = shapes.flatMap(({ kind, points }) => (kind === 'pen' || kind === 'text' ? [] : points));
    for (const point of handles) drawHandle(pen, toView(point, framing));
    if (cursor) drawCursor(pen, toView(cursor, framing));
  }

  return (
    <View style={styles.frame}>
      <View
        ref={surface}
        accessible
        role="application"
        aria-label={t('annotate.canvas')}
        tabIndex={0}
        onLayout={onLayout}
        style={styles.surface}
        {...fingers}
      >
        <Backdrop uri={uri} image={image} framing={framing} />
        <SceneCanvas scene={{ stamp: () => 0, draw }} ports={ports} />
      </View>
      {cursor && (
        <Txt kind="small" aria-live="polite" style={[styles.floating, styles.readout]}>
          {t('annotate.cursor', { x: Math.round(cursor[0]), y: Math.round(cursor[1]) })}
        </Txt>
      )}
      <View style={[styles.floating, styles.zoom]}>
        <IconButton
          small
          icon="magnify-minus-outline"
          label={t('annotate.zoomOut')}
          disabled={zoom === 1}
          onPress={() => zoomBy(0.5)}
        />
        <IconButton
          small
          icon="magnify-plus-outline"
          label={t('annotate.zoomIn')}
          disabled={zoom === MAX_ZOOM}
          onPress={() => zoomBy(2)}
        />
      </View>
    </View>
  );
}

/** Keeps a browser from scrolling, zooming or selecting under a drawing finger. */
const BROWSER_SURFACE: object = { touchAction: 'none', userSelect: 'none', cursor: 'crosshair', outlineOffset: -2 };

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: palette.wash },
  surface: { flex: 1, pointerEvents: 'box-only', ...Platform.select<ViewStyle>({ web: BROWSER_SURFACE }) },
  floating: { position: 'absolute', top: space.xs, borderRadius: radius.control, backgroundColor: `${palette.page}E6` },
  readout: { start: space.xs, paddingHorizontal: space.s, pointerEvents: 'none' },
  zoom: { end: space.xs, flexDirection: 'row' },
});
