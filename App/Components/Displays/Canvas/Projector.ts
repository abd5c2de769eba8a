import type { SkPicture } from '@shopify/react-native-skia';

import { Emitter } from '../../../Models/Emitter';
import type { Scene, Size } from './Scene';
import type { Easel } from './SkiaPen';

export interface Showing {
  picture?: SkPicture;
  failure?: Error;
}

const ticks = new Set<() => void>();
let frame = 0;

function tickAll(): void {
  frame = requestAnimationFrame(tickAll);
  ticks.forEach(tick => tick());
}

/** Every canvas shares one callback a frame, so that React hands all their pictures over in one pass. */
function everyFrame(tick: () => void): () => void {
  if (ticks.size === 0) frame = requestAnimationFrame(tickAll);
  ticks.add(tick);
  return () => {
    if (ticks.delete(tick) && ticks.size === 0) cancelAnimationFrame(frame);
  };
}

/**
 * Watches a scene every frame and paints it when it changes. It is an external store,
 * because React renders those before the same frame is shown.
 */
export class Projector {
  private showing: Showing = {};
  private readonly undisposed: SkPicture[] = [];
  private readonly changes = new Emitter<void>();

  readonly current = (): Showing => this.showing;

  readonly subscribe = this.changes.listen;

  /** Returns the function that stops. */
  run(scene: Scene, easel: Easel, size: Size): () => void {
    let painted: string | undefined;
    const stop = everyFrame(() => {
      // Drawing before the first font has come would lay the scene out twice.
      if (easel.lettering.version === 0) return;
      try {
        const stamp = `${easel.lettering.version}|${scene.stamp()}`;
        if (stamp === painted) return;
        painted = stamp;
        const picture = easel.paint(scene, size);
        this.undisposed.push(picture);
        this.showing = { picture };
      } catch (error) {
        stop();
        this.showing = { failure: error instanceof Error ? error : new Error(String(error)) };
      }
      this.changes.emit();
    });
    // Without the font, the scene is drawn with no text, and the lettering tries again.
    easel.lettering.prepare('').catch(() => undefined);
    return stop;
  }

  /** Frees the pictures from before the one that the view now holds. */
  shown(picture: SkPicture): void {
    this.undisposed.splice(0, this.undisposed.indexOf(picture)).forEach(old => old.dispose());
  }

  close(): void {
    this.showing = {};
    this.undisposed.splice(0).forEach(picture => picture.dispose());
  }
}
