import { useMemo, type ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet } from 'react-native';

import { scaleToFit, type PixelSize } from '../../Models/MediaItem';
import type { Framing } from './Framing';

import { Direction } from '../Direction';

/** The largest texture that every graphics chip takes. */
const DECODED_BOX = { width: 4096, height: 4096 };

/**
 * The photo under the marks, which the system draws so that a stroke never repaints it.
 * Phones decode an image at its laid-out size, so that size is fixed and a transform does the zooming.
 */
export function Backdrop({ uri, image, framing }: { uri: string; image: PixelSize; framing: Framing }): ReactElement {
  const source = useMemo(() => ({ uri }), [uri]);
  const laidOut = Math.min(1, scaleToFit(image, DECODED_BOX)) / PixelRatio.get();
  const size = { width: image.width * laidOut, height: image.height * laidOut };
  const transform = [{ translateX: framing.x }, { translateY: framing.y }, { scale: framing.scale / laidOut }];
  return (
    <Direction aria-hidden mirrored={false} style={StyleSheet.absoluteFill}>
      <Image source={source} resizeMethod="resize" resizeMode="stretch" style={[styles.photo, size, { transform }]} />
    </Direction>
  );
}

const styles = StyleSheet.create({ photo: { position: 'absolute', top: 0, start: 0, transformOrigin: 'left top' } });
