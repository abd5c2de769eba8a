import type { ComponentType } from 'react';

import { BreathingSeeds, GripFatigue, WalkingFaster } from './Biology';
import { HotPackColdPack, SqueezingAir, VinegarTitration } from './Chemistry';
import { ResistorAndLamp } from './Circuits';
import { EarthquakeRollers, KeepItHot, QuietBox } from './Engineering';
import { BouncingBall, LiftRide, Pendulum, SoftLanding } from './Motion';

export const DIAGRAM_SHEET = '0 0 480 520';

/** The set-up diagrams that an image tile can name. Their labels are in English, like their activities. */
export const DIAGRAMS = new Map<string, ComponentType>([
  ['pendulum', Pendulum],
  ['liftRide', LiftRide],
  ['bouncingBall', BouncingBall],
  ['softLanding', SoftLanding],
  ['resistorAndLamp', ResistorAndLamp],
  ['squeezingAir', SqueezingAir],
  ['vinegarTitration', VinegarTitration],
  ['hotPackColdPack', HotPackColdPack],
  ['walkingFaster', WalkingFaster],
  ['breathingSeeds', BreathingSeeds],
  ['gripFatigue', GripFatigue],
  ['quietBox', QuietBox],
  ['earthquakeRollers', EarthquakeRollers],
  ['keepItHot', KeepItHot],
]);
