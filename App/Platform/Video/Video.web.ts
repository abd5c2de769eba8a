import { createElement, type ReactElement } from 'react';

import { Fault } from '../../Models/Fault';
import { FILLING_VIDEO, frameOf } from './Frame.web';
import type { VideoPlayerProps, VideoPort } from './VideoPort';

const PATIENCE_MS = 15_000;

function Player({ uri, label, onError }: VideoPlayerProps): ReactElement {
  const playback = { controls: true, autoPlay: true, playsInline: true };
  return createElement('video', { ...playback, src: uri, 'aria-label': label, style: FILLING_VIDEO, onError });
}

export const video: VideoPort = {
  Player,

  async firstFrame(uri) {
    const element = Object.assign(document.createElement('video'), { muted: true, playsInline: true });
    let timer: number | undefined;
    try {
      await new Promise((resolve, reject) => {
        const fail = (): void => reject(new Fault('media.unplayable'));
        // Safari decodes no frame until it is asked to seek.
        element.onloadedmetadata = () => (element.currentTime = 0.001);
        element.onseeked = resolve;
        element.onerror = fail;
        timer = window.setTimeout(fail, PATIENCE_MS);
        element.src = uri;
      });
      return new Uint8Array(await (await frameOf(element)).arrayBuffer());
    } finally {
      window.clearTimeout(timer);
      element.removeAttribute('src');
      element.load();
    }
  },
};
