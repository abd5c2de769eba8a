import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';

import { layout } from '../../../Theme';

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
  /** False frees the canvas, of which browsers allow only 16. */
  active?: boolean;
  ref?: Ref<DisplayHandle>;
}

/** Fills its parent with a scene. */
export function SceneCanvas({ scene, ports, active = true, ref }: Props): ReactElement {
  const lettering = letteringFor(ports.fonts, useTranslation().i18n.language);
  const { size, measured, onLayout } = useMeasuredSize();
  useImperativeHandle(ref, () => ({ snapshot: caption => snapshotOf(scene, size, lettering, caption) }), [
    scene,
    size,
    lettering,
  ]);

  return (
    <View testID="canvas" style={layout.fill} onLayout={onLayout}>
      {active && measured && (
        <Surface scene={scene} size={size} lettering={lettering} inSoftware={ports.drawing.inSoftware()} />
      )}
    </View>
  );
}

interface SurfaceProps {
  scene: Scene;
  size: Size;
  lettering: Lettering;
  inSoftware: boolean;
}

function Surface({ scene, size, lettering, inSoftware }: SurfaceProps): ReactElement {
  const { scale } = useWindowDimensions();
  const [projector] = useState(() => new Projector());
  const easel = useMemo(() => new Easel(lettering, scale, inSoftware, inSoftware), [lettering, scale, inSoftware]);
  const { picture, failure } = useSyncExternalStore(projector.subscribe, projector.current);

  useEffect(() => projector.run(scene, easel, size), [projector, scene, easel, size]);
  useEffect(() => picture && projector.shown(picture), [projector, picture]);
  useEffect(() => () => easel.clear(), [easel]);
  useEffect(() => () => projector.close(), [projector]);

  if (failure) throw failure;
  return <SkiaPictureView picture={picture} style={styles.surface} />;
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
