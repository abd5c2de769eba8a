/** What a measurement is of. Activities ask for these, and Settings picks a unit for each. */
// prettier-ignore
export const QUANTITIES = [
  'absorbance', 'acceleration', 'airFlow', 'angle', 'angularVelocity', 'carbonDioxide', 'charge', 'concentration',
  'conductance', 'conductivity', 'countRate', 'current', 'dissolvedOxygen', 'energy', 'ethanol', 'force', 'frequency',
  'heartRate', 'humidity', 'illuminance', 'irradiance', 'length', 'magneticField', 'mass', 'oxygen',
  'oxygenSaturation', 'ph', 'photonFlux', 'power', 'pressure', 'resistance', 'salinity', 'soilMoisture', 'soundLevel',
  'speed', 'temperature', 'time', 'transmittance', 'turbidity', 'ultraviolet', 'voltage', 'volume', 'other',
] as const;

export type Quantity = (typeof QUANTITIES)[number];

/** Which part of a vector quantity a measurement is. */
export const COMPONENTS = ['x', 'y', 'z', 'magnitude'] as const;

export type VectorComponent = (typeof COMPONENTS)[number];
