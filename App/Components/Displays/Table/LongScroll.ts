import { clamp } from '../../../Models/Clamp';

/** Browsers cap an element's height, and phones place views in float32, so no scroller is made longer than this. */
export const LONGEST_TRACK = 1_000_000;
/** This much of each end of the track is not squeezed. */
const TRUE_ENDS = 50_000;
/** A longer move is a jump, as by End or the scrubber, and not a wheel or a finger. */
const LONGEST_STEP = 4000;

/** `track` is where the scroller is, and `top` where that puts the content. */
export interface ScrollPlace {
  track: number;
  top: number;
}

function rescale(place: number, from: number, to: number): number {
  if (from === to || place <= TRUE_ENDS) return place;
  if (place >= from - TRUE_ENDS) return to - (from - place);
  return TRUE_ENDS + ((place - TRUE_ENDS) * (to - 2 * TRUE_ENDS)) / (from - 2 * TRUE_ENDS);
}

/** `reach` is how far the content can scroll. */
export function placeOf(top: number, reach: number): ScrollPlace {
  return { top, track: Math.round(rescale(top, reach, Math.min(reach, LONGEST_TRACK))) };
}

/**
 * Scrolls content of any length on a shorter track. Small moves go one to one, so that no row is skipped, and
 * jumps go in proportion. Once the two have drifted apart, the answer has another `track` to move the scroller to.
 */
export function scrolled(from: ScrollPlace, track: number, reach: number): ScrollPlace {
  const step = track - from.track;
  const stepped = reach > LONGEST_TRACK && Math.abs(step) <= LONGEST_STEP;
  const wanted = stepped ? from.top + step : rescale(track, Math.min(reach, LONGEST_TRACK), reach);
  const inStep = placeOf(clamp(wanted, 0, reach), reach);
  const nearEnd = inStep.top < TRUE_ENDS || inStep.top > reach - TRUE_ENDS;
  const slack = nearEnd ? 1 : TRUE_ENDS / 2;
  return stepped && Math.abs(inStep.track - track) > slack ? inStep : { top: inStep.top, track };
}
