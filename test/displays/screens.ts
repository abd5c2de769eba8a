import { showingOn } from '../../App/Components/Displays/Canvas/Projector';
import type { Scene } from '../../App/Components/Displays/Canvas/Scene';
import { Easel } from '../../App/Components/Displays/Canvas/SkiaPen';
import type { SoftwareScreen } from '../../App/Platform/Drawing/DrawingPort';
import { Raster } from '../../App/Platform/Drawing/Raster.web';
import { lettering } from './ink';

export const SIZE = { width: 300, height: 160 };

export function screenOf(density: number, keepsLayers = false, size = SIZE) {
  const raster = new Raster(CanvasKit, size.width * density, size.height * density, true);
  const easel = new Easel(lettering, density, true, keepsLayers);
  let retouched = 0;
  const screen: SoftwareScreen = {
    close: () => raster.dispose(),
    show: () => undefined,
    draw(picture, _, __, retouch) {
      if (retouch) retouched++;
      return raster.draw(picture, density, retouch);
    },
  };
  return {
    raster,
    retouched: () => retouched,
    show: (scene: Scene, intact: boolean) => [...showingOn(screen, scene, easel, size, intact)],
  };
}

/** The pixels of one picture that are lighter or darker than all those within `slack` in the other. */
export function strays(one: Raster, other: Raster, slack: number) {
  const [{ width }, ours, theirs] = [one.bounds, one.bytes(), other.bytes()];
  const found = [];
  for (let at = 0; at < ours.length; at += 4) {
    if (ours[at] === theirs[at]) continue;
    const near = [];
    for (let dy = -slack; dy <= slack; dy++)
      for (let dx = -slack; dx <= slack; dx++) near.push(theirs[at + (dy * width + dx) * 4]);
    // A rule is 22 darker than the page.
    if (ours[at] < Math.min(...near) - 20 || ours[at] > Math.max(...near) + 20)
      found.push([(at / 4) % width, Math.floor(at / 4 / width)].join());
  }
  return found;
}
