import { MAX_COLUMNS } from '../../contracts/limits';
import { inputFor, type Experiment, type Need, type SensorInput, type Setup } from '../Models/Experiment';
import { clash, withoutClashes, type Measurement } from '../Models/Measurement';
import { conversionBetween } from './Units';

/** The part of an experiment that choosing sensors changes. */
export type Wiring = Pick<Experiment, 'inputs' | 'setup'>;

function fits(need: Need, { quantity, unit, component }: Measurement): boolean {
  // A probe with one axis can be pointed along any, but it cannot give a total.
  const pointsRight = !need.component || (component ? component === need.component : need.component !== 'magnitude');
  return quantity === need.quantity && pointsRight && conversionBetween(unit, need.unit) !== null;
}

function likeness(need: Need, { component, name, secondary }: Measurement): number {
  return 4 * Number(component === need.component) + 2 * Number(name === need.name) + Number(!secondary);
}

/** The measurements that could fill a need, the likeliest first. */
export function candidatesFor(need: Need, measurements: readonly Measurement[]): Measurement[] {
  return measurements.filter(item => fits(need, item)).sort((a, b) => likeness(need, b) - likeness(need, a));
}

/** An activity asked for this input, or a formula reads it, so it stays when its sensor goes. */
export function isRequired({ labActivityId, formulas }: Experiment, input: SensorInput): boolean {
  const askedFor = labActivityId !== undefined && input.id !== input.boundTo;
  return askedFor || formulas.some(formula => formula.inputs.some(({ columnId }) => columnId === input.id));
}

/** A zero belongs to the sensor that it was taken on. */
function bound(input: SensorInput, boundTo: string | null): SensorInput {
  return input.boundTo === boundTo ? input : { ...input, boundTo, zero: 0 };
}

function wiringWith({ setup }: Experiment, inputs: SensorInput[]): Wiring {
  const { start } = setup;
  const triggerGone = start.kind === 'threshold' && !inputs.some(({ id }) => id === start.measurementId);
  return { inputs, setup: triggerGone ? { ...setup, start: { kind: 'manual' } } : setup };
}

/** Gives each input that no `connected` measurement fills the likeliest free one of those `offered`. */
export function withNeedsFilled(
  inputs: SensorInput[],
  offered: readonly Measurement[],
  connected: readonly Measurement[],
): SensorInput[] {
  const taken = new Set(inputs.map(input => input.boundTo));
  const filled = inputs.map(input => {
    if (connected.some(({ id }) => id === input.boundTo)) return input;
    const inUse = connected.filter(({ id }) => taken.has(id));
    const free = offered.filter(item => !taken.has(item.id) && !inUse.some(other => clash(item, other)));
    // Two unitless channels have nothing in common but their name.
    const anyName = input.quantity !== 'other' || input.boundTo === null;
    const pick = candidatesFor(input, free).find(({ name }) => anyName || name === input.name);
    if (pick) taken.add(pick.id);
    return pick ? bound(input, pick.id) : input;
  });
  return filled.every((input, index) => input === inputs[index]) ? inputs : filled;
}

/** If the measurement filled another input, the two swap. */
export function withBinding(experiment: Experiment, inputId: string, measurementId: string): Wiring {
  const freed = experiment.inputs.find(({ id }) => id === inputId)?.boundTo ?? null;
  const inputs = experiment.inputs.flatMap(input => {
    if (input.id === inputId) return bound(input, measurementId);
    if (input.boundTo !== measurementId) return input;
    return isRequired(experiment, input) ? bound(input, freed) : [];
  });
  return wiringWith(experiment, inputs);
}

export function withoutInputs(experiment: Experiment, unwanted: (input: SensorInput) => boolean): Wiring {
  const inputs = experiment.inputs.flatMap(input => {
    if (!unwanted(input)) return input;
    return isRequired(experiment, input) ? bound(input, null) : [];
  });
  return wiringWith(experiment, inputs);
}

/** The measurement fills a waiting input or becomes a new one, and displaces any that it cannot run beside. */
export function withMeasurement(experiment: Experiment, added: Measurement, connected: readonly Measurement[]): Wiring {
  const rivals = connected.filter(other => clash(added, other));
  const { inputs, setup } = withoutInputs(experiment, input => rivals.some(({ id }) => id === input.boundTo));
  const filled = withNeedsFilled(inputs, [added], connected);
  const placed = filled.some(input => input.boundTo === added.id) || filled.length >= MAX_COLUMNS;
  const fresh = inputFor(added);
  // Its id can be in use by an input that began with this measurement and has moved to another.
  while (filled.some(({ id }) => id === fresh.id)) fresh.id += '+';
  const sensing: Setup = setup.mode === 'table' ? { ...setup, mode: 'continuous' } : setup;
  return { inputs: placed ? filled : [...filled, fresh], setup: sensing };
}

/** What picking a sensor selects: whatever the experiment was waiting for, or else the sensor's main measurements. */
export function withSensor(
  experiment: Experiment,
  offered: readonly Measurement[],
  connected: readonly Measurement[],
): Wiring {
  const inputs = withNeedsFilled(experiment.inputs, offered, connected);
  const inUse = offered.filter(({ id }) => inputs.some(input => input.boundTo === id));
  const main = withoutClashes(offered.filter(({ secondary }) => !secondary));
  const isActivity = experiment.labActivityId !== undefined && inputs.length > 0;
  const usual = main.length > 0 ? main : offered.slice(0, 1);
  let wiring = wiringWith(experiment, inputs);
  for (const next of inUse.length > 0 || isActivity ? inUse : usual) {
    wiring = withMeasurement({ ...experiment, ...wiring }, next, connected);
  }
  return wiring;
}

export type Adjustment = Partial<Pick<SensorInput, 'zero' | 'reversed'>>;

export function withAdjustment(experiment: Experiment, inputId: string, change: Adjustment): Wiring {
  return wiringWith(
    experiment,
    experiment.inputs.map(input => (input.id === inputId ? { ...input, ...change } : input)),
  );
}
