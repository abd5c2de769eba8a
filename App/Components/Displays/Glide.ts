import { mix } from 'react-native-redash';

import type { Extent } from '../../Signal/Samples';

const GLIDE_MS = 180;

/** Eases an axis to each new range, so that the eye can follow a change of scale. */
export class Glide {
  moving = false;

  private origin: Extent | null = null;
  private target: Extent | null = null;
  private startedAt = 0;

  /** Where the axis is now, on its way to `target`. */
  toward(target: Extent, atOnce: boolean): Extent {
    const now = Date.now();
    if (atOnce || target.min !== this.target?.min || target.max !== this.target.max) {
      this.origin = atOnce || !this.target ? null : this.placeAt(now, this.target);
      this.target = target;
      this.startedAt = now;
    }
    return this.placeAt(now, target);
  }

  private placeAt(now: number, target: Extent): Extent {
    const share = (now - this.startedAt) / GLIDE_MS;
    this.moving = this.origin !== null && share >= 0 && share < 1;
    if (!this.origin || !this.moving) return target;
    const eased = 1 - (1 - share) ** 3;
    return { min: mix(eased, this.origin.min, target.min), max: mix(eased, this.origin.max, target.max) };
  }
}
