import { MAX_PRE_TRIGGER_SECONDS, MIN_RATE_HZ } from '../../contracts/limits';
import { clamp } from './Clamp';
import type { Setup, StartCondition, StopCondition } from './Experiment';
import type { Phrase } from './Fault';
import type { Column } from './Run';

/** A set-up while it is being typed: flat, and with room for fields that are still empty. */
export interface SetupForm {
  mode: Setup['mode'];
  rateHz: number | null;
  start: StartCondition['kind'];
  triggerId: string | null;
  level: number | null;
  direction: 'rising' | 'falling';
  preTriggerSeconds: number | null;
  stop: StopCondition['kind'];
  seconds: number | null;
  samples: number | null;
  typedColumns: Column[];
}

export type SetupFaults = Partial<Record<keyof SetupForm, Phrase>>;

export function formOfSetup({ mode, rateHz, start, stop, typedColumns }: Setup, inputs: readonly Column[]): SetupForm {
  const threshold = start.kind === 'threshold' ? start : null;
  const trigger = threshold ? inputs.find(input => input.id === threshold.measurementId) : inputs[0];
  return {
    mode,
    rateHz,
    typedColumns,
    start: start.kind,
    triggerId: trigger?.id ?? null,
    level: threshold?.level ?? null,
    direction: threshold?.direction ?? 'rising',
    preTriggerSeconds: threshold?.preTriggerSeconds ?? 0.5,
    stop: stop.kind,
    seconds: stop.kind === 'timed' ? stop.seconds : 10,
    samples: stop.kind === 'count' ? stop.samples : 100,
  };
}

/** `setup` is null while there is a fault. Fields that the chosen mode hides are not judged. */
export function readSetupForm(form: SetupForm, capHz: number): { setup: Setup | null; faults: SetupFaults } {
  const faults: SetupFaults = {};

  function checked(
    field: 'rateHz' | 'level' | 'preTriggerSeconds' | 'seconds' | 'samples',
    holds: (value: number) => boolean,
    fault: Phrase,
  ): number {
    const value = form[field];
    if (value === null || !holds(value)) faults[field] = fault;
    return value ?? NaN;
  }

  function between(field: 'rateHz' | 'preTriggerSeconds', min: number, max: number): number {
    return checked(field, value => value >= min && value <= max, { key: 'setup.between', values: { min, max } });
  }

  function start(): StartCondition {
    if (form.mode !== 'continuous' || form.start === 'manual') return { kind: 'manual' };
    if (form.triggerId === null) faults.triggerId = { key: 'common.required' };
    return {
      kind: 'threshold',
      measurementId: form.triggerId ?? '',
      direction: form.direction,
      level: checked('level', Number.isFinite, { key: 'common.notANumber' }),
      preTriggerSeconds: between('preTriggerSeconds', 0, MAX_PRE_TRIGGER_SECONDS),
    };
  }

  function stop(): StopCondition {
    if (form.mode !== 'continuous' || form.stop === 'manual') return { kind: 'manual' };
    return form.stop === 'timed'
      ? { kind: 'timed', seconds: checked('seconds', value => value > 0, { key: 'setup.aboveZero' }) }
      : {
          kind: 'count',
          samples: checked('samples', value => Number.isSafeInteger(value) && value > 0, { key: 'setup.wholeNumber' }),
        };
  }

  const typedColumns = form.typedColumns.map(column => ({
    ...column,
    name: column.name.trim(),
    unit: column.unit.trim(),
  }));
  const names = new Set(typedColumns.map(column => column.name));
  if (form.mode !== 'continuous' && (names.has('') || names.size < typedColumns.length)) {
    faults.typedColumns = { key: 'setup.nameColumns' };
  }
  const topHz = Math.max(MIN_RATE_HZ, capHz);
  const rateHz =
    form.mode === 'continuous'
      ? between('rateHz', MIN_RATE_HZ, topHz)
      : clamp(form.rateHz ?? topHz, MIN_RATE_HZ, topHz);
  const setup = { mode: form.mode, rateHz, start: start(), stop: stop(), typedColumns };
  return { setup: Object.keys(faults).length === 0 ? setup : null, faults };
}
