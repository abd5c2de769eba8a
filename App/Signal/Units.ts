import type { Quantity } from '../../contracts/quantities';

/** converted = value × scale + offset. A difference or a spread takes the scale alone. */
export interface Conversion {
  scale: number;
  offset: number;
}

export type UnitChoices = Partial<Record<Quantity, string>>;

export const STANDARD_GRAVITY = 9.80665;

type UnitRow = readonly [symbol: string, scale: number, offset?: number];

// Each row converts to the first unit of its quantity.
// prettier-ignore
const UNIT_TABLE: Partial<Record<Quantity, readonly UnitRow[]>> = {
  temperature: [['°C', 1], ['°F', 5 / 9, -160 / 9], ['K', 1, -273.15]],
  pressure: [
    ['kPa', 1], ['Pa', 1e-3], ['hPa', 0.1], ['bar', 100], ['atm', 101.325], ['mmHg', 101.325 / 760],
    ['psi', 6.894757293168361],
  ],
  acceleration: [['m/s²', 1], ['gₙ', STANDARD_GRAVITY], ['ft/s²', 0.3048]],
  force: [['N', 1], ['kN', 1000], ['kgf', STANDARD_GRAVITY], ['lbf', 4.4482216152605]],
  length: [['m', 1], ['cm', 0.01], ['mm', 1e-3], ['km', 1000], ['in', 0.0254], ['ft', 0.3048]],
  speed: [['m/s', 1], ['km/h', 1 / 3.6], ['mph', 0.44704], ['ft/s', 0.3048]],
  mass: [['kg', 1], ['g', 1e-3], ['lb', 0.45359237]],
  volume: [['L', 1], ['mL', 1e-3], ['cm³', 1e-3], ['m³', 1000]],
  angle: [['rad', 1], ['°', Math.PI / 180]],
  angularVelocity: [['rad/s', 1], ['°/s', Math.PI / 180], ['rpm', Math.PI / 30]],
  voltage: [['V', 1], ['mV', 1e-3]],
  current: [['A', 1], ['mA', 1e-3]],
  resistance: [['Ω', 1], ['kΩ', 1000]],
  magneticField: [['mT', 1], ['µT', 1e-3], ['T', 1000], ['G', 0.1]],
  energy: [['J', 1], ['kJ', 1000], ['cal', 4.184]],
  power: [['W', 1], ['mW', 1e-3], ['kW', 1000]],
  conductivity: [['µS/cm', 1], ['mS/cm', 1000]],
  illuminance: [['lx', 1], ['fc', 10.763910416709722]],
};

export const CONVERTIBLE_QUANTITIES = Object.keys(UNIT_TABLE) as Quantity[];

const UNITS = new Map<string, Conversion & { quantity: Quantity }>(
  CONVERTIBLE_QUANTITIES.flatMap(quantity =>
    (UNIT_TABLE[quantity] ?? []).map(([symbol, scale, offset = 0]) => [symbol, { quantity, scale, offset }] as const),
  ),
);

export function unitsOf(quantity: Quantity): string[] {
  return (UNIT_TABLE[quantity] ?? []).map(([symbol]) => symbol);
}

export function quantityOfUnit(unit: string): Quantity {
  return UNITS.get(unit)?.quantity ?? 'other';
}

/** Null when the two units do not measure the same thing. */
export function conversionBetween(from: string, to: string): Conversion | null {
  if (from === to) return { scale: 1, offset: 0 };
  const source = UNITS.get(from);
  const target = UNITS.get(to);
  if (!source || source.quantity !== target?.quantity) return null;
  return { scale: source.scale / target.scale, offset: (source.offset - target.offset) / target.scale };
}

/** NaN when the two units do not measure the same thing. */
export function convert(value: number, from: string, to: string): number {
  const conversion = conversionBetween(from, to);
  return conversion ? value * conversion.scale + conversion.offset : NaN;
}

/** The unit chosen in Settings for a column's quantity, or else the column's own. */
export function shownUnit(column: { quantity: Quantity; unit: string }, choices: UnitChoices): string {
  const chosen = choices[column.quantity];
  return chosen !== undefined && conversionBetween(column.unit, chosen) ? chosen : column.unit;
}
