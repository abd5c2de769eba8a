import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type Ref,
} from 'react';

import { useInBackground } from '../../../Helpers/useInBackground';
import { useWords } from '../../../Helpers/useWords';

import { layout } from '../../../Theme';

import type { DrawingPort, SoftwareScreen } from '../../../Platform/Drawing/DrawingPort';
import { letteringFor, type Lettering } from './Lettering';
import { Projector } from './Projector';
import type { DisplayHandle, DisplayPorts, Scene, Size } from './Scene';
import { Easel } from './SkiaPen';
import { snapshotOf } from './Snapshot';
import { useMeasuredSize } from './useMeasuredSize';

import { SkiaPictureView } from '@shopify/react-native-skia';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

interface Props {
  scene: Scene;
  ports: DisplayPorts;
  /** False stops the drawing, and frees a WebGL canvas, of which browsers allow only 16. */
  active?: boolean;
  ref?: Ref<DisplayHandle>;
}

/** Fills its parent with a scene. */
export function SceneCanvas({ scene, ports, active = true, ref }: Props): ReactElement {
  const { language } = useWords();
  const lettering = letteringFor(ports.fonts, language);
  const { size, measured, onLayout } = useMeasuredSize();
  useImperativeHandle(ref, () => ({ snapshot: caption => snapshotOf(scene, size, { ports, language }, caption) }), [
    ports,
    scene,
    size,
    language,
  ]);

  return (
    <View testID="canvas" style={layout.fill} onLayout={onLayout}>
      {(active || ports.drawing.inSoftware()) && measured && (
        <Surface active={active} scene={scene} size={size} lettering={lettering} drawing={ports.drawing} />
      )}
    </View>
  );
}

interface SurfaceProps {
  scene: Scene;
  size: Size;
  lettering: Lettering;
  drawing: DrawingPort;
  active: boolean;
}

function Surface({ scene, size, lettering, drawing, active }: SurfaceProps): ReactElement {
  const inSoftware = drawing.inSoftware();
  const { opaque = false } = scene;
  const host = useRef<View>(null);
  const screen = useRef<SoftwareScreen>(null);
  const { scale } = useWindowDimensions();
  const unseen = useInBackground() || !active;
  const [projector] = useState(() => new Projector());
  const easel = useMemo(() => new Easel(lettering, scale, inSoftware, inSoftware), [lettering, scale, inSoftware]);
  const { picture, failure } = useSyncExternalStore(projector.subscribe, projector.current);

  useEffect(() => {
    const opened = drawing.softwareScreenIn(host.current, opaque);
    screen.current = opened;
    return () => opened?.close();
  }, [drawing, opaque]);
  // In the background, iOS calls for one frame after another with no pause, and Skia's view drops what it is given.
  useEffect(
    () => (unseen ? undefined : projector.run(scene, easel, size, screen.current)),
    [projector, scene, easel, size, unseen],
  );
  useEffect(() => picture && projector.shown(picture), [projector, picture]);
  useEffect(() => () => easel.clear(), [easel]);
  useEffect(() => () => projector.close(), [projector]);

  if (failure) throw failure;
  if (inSoftware) return <View ref={host} style={styles.surface} />;
  return <SkiaPictureView picture={picture} style={styles.surface} />;
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden', pointerEvents: 'none' },
});
