import { palette } from '../../../Theme';

import { grown } from '../../../Models/Box';
import type { Retouch } from '../../../Platform/Drawing/DrawingPort';
import type { Layer, Pen, Rate, Scene, Size } from '../Canvas/Scene';
import type { Look } from '../Look';
import { barFaces } from './Bars';
import { digitFaces, figureEms } from './Digits';
import type { FaceMaker, Mover } from './Face';
import { meterFaces } from './Meter';
import { scaleOf, stampOf, type Reading } from './Reading';

const FACES = { digits: digitFaces, meter: meterFaces, bar: barFaces } satisfies Record<string, FaceMaker>;
/** Smoothed edges and snapped text reach a little beyond their boxes. */
const FRINGE = 2;
/** Dials that have stood for this many frames are likely to stay. */
const SETTLED_FRAMES = 8;

export type ReadoutKind = keyof typeof FACES;

interface Shown {
  /** Holds all that the faces' still parts depend on. */
  key: string;
  readings: readonly Reading[];
  movers: Mover[];
}

export class ReadoutScene implements Scene {
  readonly opaque = true;
  readonly rate: Rate;

  private onScreen?: Shown;
  private still?: { key: string; frames: number; layer?: Layer };

  constructor(
    private readonly kind: ReadoutKind,
    private readonly read: () => readonly Reading[],
    private readonly look: Look,
  ) {
    this.rate = kind === 'digits' ? 'figures' : 'yielding';
  }

  stamp(): string {
    return stampOf(this.read(), this.look.numbers);
  }

  draw(pen: Pen, size: Size): Shown {
    const { look } = this;
    const readings = this.read();
    const faces = FACES[this.kind](pen, size, readings, look);
    const stills = readings.map(reading => {
      const { name, unit, source, color } = reading;
      return [name, unit, source, color, scaleOf(reading), figureEms(reading, look.numbers)];
    });
    const key = JSON.stringify([this.kind, size, look, stills]);
    const movers = faces.flatMap(face => face.movers);

    this.drawStill(pen, key, steady => {
      steady.ground(palette.page);
      faces.forEach(face => face.drawStill(steady));
    });
    movers.forEach(mover => mover.draw(pen));
    return { key, readings, movers };
  }

  drawChanges(pen: Pen, size: Size, intact: boolean): Retouch | undefined {
    const before = this.onScreen;
    this.onScreen = this.draw(pen, size);
    const { key, readings, movers } = this.onScreen;
    if (!intact || key !== before?.key || movers.length === 0) return undefined;
    return {
      fresh: movers.map(mover => grown(mover.sweptSince(before.readings[readings.indexOf(mover.reading)]), FRINGE)),
    };
  }

  /** In software, a dial's curves cost far more than a copy of their pixels. */
  private drawStill(pen: Pen, key: string, draw: (pen: Pen) => void): void {
    if (this.still?.key !== key) this.still = { key, frames: 0 };
    const layer = this.kind === 'meter' && pen.keepsLayers && ++this.still.frames > SETTLED_FRAMES && pen.layer(0);
    if (!layer) return pen.reused(key, draw);
    if (layer !== this.still.layer) {
      draw(layer.pen);
      layer.publish();
      this.still.layer = layer;
    }
    layer.show(pen);
  }
}
