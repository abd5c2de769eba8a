import bouncingBall from './bouncing-ball.json';
import breathingSeeds from './breathing-seeds.json';
import earthquakeRollers from './earthquake-rollers.json';
import gripFatigue from './grip-fatigue.json';
import hotPackColdPack from './hot-pack-cold-pack.json';
import keepItHot from './keep-it-hot.json';
import liftRide from './lift-ride.json';
import pendulum from './pendulum.json';
import quietBox from './quiet-box.json';
import resistorAndLamp from './resistor-and-lamp.json';
import softLanding from './soft-landing.json';
import squeezingAir from './squeezing-air.json';
import vinegarTitration from './vinegar-titration.json';
import walkingFaster from './walking-faster.json';

/** In the library's order: first those that need only a phone. */
export const PRELOADED: readonly unknown[] = [
  pendulum,
  bouncingBall,
  liftRide,
  walkingFaster,
  earthquakeRollers,
  quietBox,
  softLanding,
  resistorAndLamp,
  hotPackColdPack,
  squeezingAir,
  vinegarTitration,
  breathingSeeds,
  gripFatigue,
  keepItHot,
];
