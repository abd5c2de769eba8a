import { useEffect, useMemo, useRef, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useWords } from '../../../Helpers/useWords';
import { useLook } from '../Look';
import { useGraphGestures } from './useGraphGestures';

import { layout, palette, size, space } from '../../../Theme';

import { pressKey, turnWheel } from './Desk';
import type { GraphModel, GraphProps, Plot } from './GraphModel';
import { GraphScene } from './GraphScene';
import { summaryOf } from './Summary';
import { Viewport, type Scales } from './Viewport';

import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Direction } from '../../Direction';
import { IconButton } from '../../IconButton';
import { SceneCanvas } from '../Canvas/SceneCanvas';
import { Spoken } from '../Spoken';

const NO_MARKUP = {};
const SUMMARY_EVERY_MS = 1000;
const KEY_OF_ACTION: Record<string, string> = { increment: '+', decrement: '-', activate: '0' };

export function Graph(props: GraphProps): ReactElement {
  const { model, markup = NO_MARKUP, overlay, onPlotChange, plotLeft = 0, ports, large, active, inScroll, ref } = props;
  const { t } = useWords();
  const look = useLook(large);
  const viewport = useViewport(model);
  const scene = useMemo(
    () => new GraphScene({ model, markup, viewport, look, plotLeft }),
    [model, markup, viewport, look, plotLeft],
  );
  const gesture = useGraphGestures(viewport, props);
  const moved = useSyncExternalStore(viewport.subscribe, viewport.isMoved);

  const face = useRef<View>(null);
  const againstTime = model.traces.every(trace => trace.ascending);
  useEffect(
    () =>
      ports.drawing.watchDesk(face.current, {
        key: key => pressKey(viewport, key),
        wheel: turn => {
          const used = turn.pinch || !inScroll;
          if (used) turnWheel(viewport, turn, againstTime);
          return used;
        },
      }),
    [ports.drawing, viewport, againstTime, inScroll],
  );

  return (
    <Direction mirrored={false} style={layout.fill}>
      <GestureDetector gesture={gesture} touchAction={inScroll ? 'pan-y' : 'none'}>
        <Spoken
          ref={face}
          accessible
          collapsable={false}
          role={Platform.OS === 'web' ? 'img' : 'slider'}
          everyMs={SUMMARY_EVERY_MS}
          summary={() => summaryOf(model, moved ? viewport.shown() : null, t, look.numbers)}
          tabIndex={0}
          accessibilityActions={Object.keys(KEY_OF_ACTION).map(name => ({ name }))}
          onAccessibilityAction={event => pressKey(viewport, KEY_OF_ACTION[event.nativeEvent.actionName])}
          style={styles.face}
        >
          <SceneCanvas ref={ref} scene={scene} ports={ports} active={active} />
        </Spoken>
      </GestureDetector>
      {(overlay || onPlotChange) && <Overlay viewport={viewport} overlay={overlay} onPlotChange={onPlotChange} />}
      {moved && (
        <View style={styles.fit}>
          <IconButton
            small
            icon="fit-to-screen-outline"
            colour={palette.deepAccent}
            label={t('displays.autoscale')}
            onPress={() => viewport.reset()}
          />
        </View>
      )}
    </Direction>
  );
}

/** A zoom lasts for as long as the axes mean the same. */
function useViewport({ xAxis, yAxes, followSpan }: GraphModel): Viewport {
  const meaning = JSON.stringify([
    followSpan,
    ...[xAxis, ...yAxes].map(({ name, unit, range }) => [name, unit, range]),
  ]);
  const [held, setHeld] = useState(() => ({ meaning, viewport: new Viewport() }));
  if (held.meaning !== meaning) setHeld({ meaning, viewport: new Viewport(held.viewport.shown()) });
  return held.viewport;
}

function plotOf({ x, y: [y] }: Scales): Plot {
  return {
    left: x.from,
    top: y.to,
    width: x.to - x.from,
    height: y.from - y.to,
    x: { min: x.min, max: x.max },
    y: { min: y.min, max: y.max },
  };
}

function Overlay({
  viewport,
  overlay,
  onPlotChange,
}: Pick<GraphProps, 'overlay' | 'onPlotChange'> & { viewport: Viewport }): ReactNode {
  const scales = useSyncExternalStore(viewport.subscribe, viewport.shown);
  const plot = useMemo(() => scales && plotOf(scales), [scales]);
  useEffect(() => {
    if (plot) onPlotChange?.(plot);
  }, [plot, onPlotChange]);
  return plot && overlay && <View style={[StyleSheet.absoluteFill, styles.overlay]}>{overlay(plot)}</View>;
}

const styles = StyleSheet.create({
  face: { flex: 1, outlineOffset: -2 },
  overlay: { pointerEvents: 'box-none' },
  fit: {
    position: 'absolute',
    bottom: space.xs / 2,
    start: space.xs / 2,
    borderRadius: size.target,
    backgroundColor: palette.tint,
  },
});
