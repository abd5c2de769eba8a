import type { TFunction } from 'i18next';

import type { Column, Run } from '../Models/Run';

export interface Names {
  /** A measurement's or sensor model's name, translated if Kymo knows it. */
  measurement(name: string): string;
  /** "Force (N)" */
  column(column: Pick<Column, 'name' | 'unit'>): string;
  run(run: Pick<Run, 'name' | 'number'>): string;
  /** A run's own x-axis: time, or the row in a typed table. */
  clock(run: Pick<Run, 'mode'>): Pick<Column, 'name' | 'unit'>;
}

/** The key under `measurementNames`: "CO₂ concentration" gives "co2-concentration". */
export function nameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.:_/-]+/g, '-');
}

export function namesIn(t: TFunction): Names {
  const measurement = (name: string): string => {
    const key = `measurementNames.${nameKey(name)}`;
    // Only Kymo's own spelling is translated, so a name that a user typed stays as typed.
    return t(key, { lng: 'en', defaultValue: '' }) === name ? t(key) : name;
  };
  return {
    measurement,
    column: ({ name, unit }) => (unit && unit !== name ? `${measurement(name)} (${unit})` : measurement(name)),
    run: ({ name, number }) => name || t('common.run', { number }),
    clock: run =>
      run.mode === 'table' ? { name: t('displays.row'), unit: '' } : { name: t('common.time'), unit: 's' },
  };
}
