import type { SkPicture } from '@shopify/react-native-skia';

import { Emitter } from '../../../Models/Emitter';
import type { Retouch, SoftwareScreen } from '../../../Platform/Drawing/DrawingPort';
import { Pace } from './Pace';
import { FIGURES_EVERY_MS, type Pen, type Scene, type Size } from './Scene';
import type { Easel } from './SkiaPen';

export interface Showing {
  picture?: SkPicture;
  failure?: Error;
}

/** A browser takes about as long again to show software screens, and has its other work to do. */
const HEAVY_IN_SOFTWARE_MS = 4;

const paces = { views: new Pace(), screens: new Pace(HEAVY_IN_SOFTWARE_MS) };

/** Yields between its stages. `intact` says that the screen still shows this scene's last frame. */
export function* showingOn(
  screen: SoftwareScreen,
  scene: Scene,
  easel: Easel,
  size: Size,
  intact: boolean,
): Generator<void> {
  let retouch: Retouch | undefined;
  const draw = (pen: Pen): void => {
    if (scene.drawChanges) retouch = scene.drawChanges(pen, size, intact);
    else scene.draw(pen, size);
  };
  const picture = easel.paint({ draw }, size);
  try {
    yield;
    const changed = screen.draw(picture, size, easel.density, retouch);
    yield;
    screen.show(changed);
  } finally {
    picture.dispose();
  }
}

/**
 * Watches a scene every frame and paints it when it changes, on a software screen or else for Skia's view.
 * It is an external store, because React renders those before the same frame is shown.
 */
export class Projector {
  private showing: Showing = {};
  private readonly undisposed: SkPicture[] = [];
  private readonly changes = new Emitter<void>();

  readonly current = (): Showing => this.showing;

  readonly subscribe = this.changes.listen;

  /** Returns the function that stops. */
  run(scene: Scene, easel: Easel, size: Size, screen: SoftwareScreen | null): () => void {
    let painted: { fonts: number; stamp: number | string; span: number } | undefined;
    const publish = (showing: Showing): void => {
      if (showing.picture) this.undisposed.push(showing.picture);
      this.showing = showing;
      this.changes.emit();
    };
    const pace = screen ? paces.screens : paces.views;
    const stop = pace.everyFrame(function* () {
      // Drawing before the first font has come would lay the scene out twice.
      if (easel.lettering.version === 0) return;
      const sparing = scene.rate === 'figures' || (scene.rate === 'yielding' && pace.isShort());
      const span = sparing ? Math.floor(Date.now() / FIGURES_EVERY_MS) : NaN;
      if (span === painted?.span) return;
      try {
        const [fonts, stamp] = [easel.lettering.version, scene.stamp()];
        const intact = fonts === painted?.fonts;
        if (intact && stamp === painted?.stamp) return;
        painted = { fonts, stamp, span };
        if (!scene.rate) pace.claim();
        if (screen) yield* showingOn(screen, scene, easel, size, intact);
        else publish({ picture: easel.paint(scene, size) });
      } catch (error) {
        stop();
        publish({ failure: error instanceof Error ? error : new Error(String(error)) });
      }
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
