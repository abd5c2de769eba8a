import { useEffect, useEffectEvent } from 'react';

import type { CameraPort, CodeScannerProps, ViewfinderProps } from '../../App/Platform/Camera/CameraPort';
import { pickedOf } from './mediaFiles';

function useOnceShown(action: () => unknown) {
  const act = useEffectEvent(action);
  useEffect(() => void act(), []);
  return null;
}

/** `inView` is what the lens is pointed at. */
export function fakeCamera() {
  const inView: { photo?: Uint8Array; code?: string } = {};
  const Viewfinder = ({ onReady }: ViewfinderProps) => useOnceShown(onReady);
  const CodeScanner = ({ onCode }: CodeScannerProps) => useOnceShown(() => inView.code && onCode(inView.code));
  const port: CameraPort = { Viewfinder, CodeScanner, capture: async () => pickedOf(inView.photo ?? new Uint8Array()) };
  return { ...port, inView };
}
