import { COMPONENTS, type Quantity, type VectorComponent } from '../../../contracts/quantities';
import type { Measurement } from '../../Models/Measurement';
import { standardUnit } from '../../Signal/UnitSpelling';
import { quantityOfUnit } from '../../Signal/Units';

export type Meaning = Pick<Measurement, 'name' | 'unit' | 'quantity' | 'component'>;

/** The quantities that their unit alone does not give away. */
const CLUES: readonly (readonly [unit: string, name: RegExp, quantity: Quantity])[] = [
  ['pH', /^/, 'ph'],
  ['dB', /^/, 'soundLevel'],
  ['NTU', /^/, 'turbidity'],
  ['W/m²', /^/, 'irradiance'],
  ['L/s', /^/, 'airFlow'],
  ['nC', /^/, 'charge'],
  ['bpm', /heart|pulse/i, 'heartRate'],
  ['ppm', /CO[2₂]|carbon/i, 'carbonDioxide'],
  ['mW/m²', /UV/, 'ultraviolet'],
  ['mg/L', /\bDO\b|oxygen/i, 'dissolvedOxygen'],
  ['mg/L', /^/, 'concentration'],
  ['%', /humid/i, 'humidity'],
  ['%', /saturation/i, 'oxygenSaturation'],
  ['%', /\bO[2₂]|oxygen/i, 'oxygen'],
  ['%', /ethanol/i, 'ethanol'],
  ['%', /transmit/i, 'transmittance'],
  ['', /absorbance/i, 'absorbance'],
];

export function componentIn(name: string): VectorComponent | undefined {
  const letter = /(?:^|\s)([xyz])(?:[- ]axis|$)/i.exec(name)?.[1].toLowerCase();
  return COMPONENTS.find(component => component === letter);
}

/** Works out what a channel measures from the name and unit that a device or a user gives it. */
export function meaningOf(name: string, givenUnit: string): Meaning {
  const unit = name === 'pH' && givenUnit === '' ? 'pH' : standardUnit(givenUnit);
  const clue = CLUES.find(([clueUnit, pattern]) => clueUnit === unit && pattern.test(name));
  // Boards write both grams and gravities as "g", so it must not be converted as either.
  const quantity = clue?.[2] ?? (unit === 'g' ? 'other' : quantityOfUnit(unit));
  return { name, unit, quantity, component: componentIn(name) };
}
