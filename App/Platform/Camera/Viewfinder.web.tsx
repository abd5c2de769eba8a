import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { Fault } from '../../Models/Fault';
import type { PickedMedia } from '../../Models/MediaItem';
import { pickedFrom } from '../MediaFiles/Picked.web';
import { FILLING_VIDEO, frameOf } from '../Video/Frame.web';
import type { ViewfinderProps } from './CameraPort';

let onScreen: HTMLVideoElement | null = null;

export function Viewfinder({ facing, onReady, onError }: ViewfinderProps): ReactElement {
  const view = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const element = view.current;
    let wanted = true;
    const opening = navigator.mediaDevices.getUserMedia({ video: { facingMode: facing, width: 2560, height: 1920 } });
    opening.then(
      stream => wanted && element && (element.srcObject = stream),
      error => wanted && fail(error),
    );
    onScreen = element;
    return () => {
      wanted = false;
      onScreen = null;
      opening.then(
        stream => stream.getTracks().forEach(track => track.stop()),
        () => undefined,
      );
    };
  }, [facing]);

  return <video ref={view} aria-hidden autoPlay muted playsInline onPlaying={onReady} style={FILLING_VIDEO} />;
}

export async function capture(): Promise<PickedMedia> {
  if (!onScreen?.videoWidth) throw new Fault('media.cameraFailed');
  return pickedFrom(await frameOf(onScreen));
}
