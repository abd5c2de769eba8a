import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type CameraRef,
  type ScannedObjectType,
} from 'react-native-vision-camera';

import type { CodeScannerProps } from './CameraPort';
import { useLens } from './useLens.native';

const QR_ONLY: ScannedObjectType[] = ['qr'];
const SNAPSHOT_EDGE = 480;
const REST_MS = 250;

function SystemScanner({ onCode, onError }: CodeScannerProps): ReactElement {
  const codes = useObjectOutput({
    types: QR_ONLY,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) onCode(text);
    },
  });
  const outputs = useMemo(() => [codes], [codes]);
  return (
    <Camera isActive device={useLens('back')} outputs={outputs} onError={onError} style={StyleSheet.absoluteFill} />
  );
}

async function codeInView(view: CameraRef): Promise<string | undefined> {
  const whole = await view.takeSnapshot();
  const factor = Math.min(1, SNAPSHOT_EDGE / Math.max(whole.width, whole.height));
  const small = await whole.resizeAsync(Math.round(whole.width * factor), Math.round(whole.height * factor));
  // Android's bitmaps are RGBA in memory.
  const { buffer, width, height } = await small.toRawPixelDataAsync();
  const text = jsQR(new Uint8ClampedArray(buffer), width, height, { inversionAttempts: 'dontInvert' })?.data;
  small.dispose();
  whole.dispose();
  return text;
}

/** On Android the camera library scans only through Google's ML Kit. Reading the preview needs no such service. */
function SnapshotScanner({ onCode, onError }: CodeScannerProps): ReactElement {
  const view = useRef<CameraRef>(null);
  const found = useEffectEvent(onCode);

  useEffect(() => {
    let looking = true;
    let timer = setTimeout(() => void look(), REST_MS);
    async function look(): Promise<void> {
      // Snapshots fail until the preview has started.
      const text = view.current && (await codeInView(view.current).catch(() => undefined));
      if (!looking) return;
      timer = setTimeout(() => void look(), REST_MS);
      if (text) found(text);
    }
    return () => {
      looking = false;
      clearTimeout(timer);
    };
  }, []);

  return (
    <Camera
      ref={view}
      isActive
      device={useLens('back')}
      enableNativeZoomGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export default function CodeScanner(props: CodeScannerProps): ReactElement {
  return Platform.OS === 'ios' ? <SystemScanner {...props} /> : <SnapshotScanner {...props} />;
}
