import { useMemo, useState } from 'react';

import { useAppSelector } from '../../Stores/Hooks';

import { chosenColumns, marksOf, xColumnIdOf } from '../../Models/Display';
import type { Experiment } from '../../Models/Experiment';
import type { FitResult } from '../../Models/FitResult';
import type { Run } from '../../Models/Run';
import { type DisplayConfig, isDisplayTile } from '../../Models/Tile';
import type { ColumnData } from '../../Signal/ColumnData';

type Marks = NonNullable<DisplayConfig['marks']>;

interface Choices {
  yId?: string;
  /** Null is time. */
  xId?: string | null;
  marks?: Marks;
}

export interface PlotChoice {
  y: ColumnData | undefined;
  /** Undefined is time. */
  x: ColumnData | undefined;
  marks: Marks;
  choose: (choices: Choices) => void;
  /** Puts the next calculated column that is added on this axis. */
  awaitFormula: (axis: 'xId' | 'yId') => void;
}

function configOf({ pages, pageIndex }: Experiment, tileId: string | undefined): DisplayConfig {
  const named = pages.flatMap(page => page.tiles).find(tile => tile.id === tileId);
  const tile = named ?? pages.at(pageIndex)?.tiles.find(({ kind }) => kind === 'graph');
  return tile && isDisplayTile(tile) ? tile.config : { measurementIds: [] };
}

/** The run's last fit comes back, unless Analysis was opened from one of several displays and that shows others. */
function fitToRestore(fits: readonly FitResult[], run: Run, shownIds: readonly string[]): FitResult | undefined {
  return fits
    .filter(fit => fit.runId === run.id && (shownIds.length === 0 || shownIds.includes(fit.measurementId)))
    .at(-1);
}

/** The first column, unless another in its unit varies far more, as one of an accelerometer's axes often does. */
function liveliest(columns: readonly ColumnData[], spreads: ReadonlyMap<string, number>): ColumnData | undefined {
  const rivals = columns.filter(column => column.unit === columns[0].unit);
  const spreadOf = ({ id }: ColumnData): number => spreads.get(id) ?? 0;
  return rivals.find(column => rivals.every(rival => spreadOf(rival) <= 4 * spreadOf(column)));
}

/** The axes: what the user chose, or else those of a saved fit, of the display, or of a typed column against a reading. */
export function usePlotChoice(
  experiment: Experiment,
  tileId: string | undefined,
  run: Run,
  columns: readonly ColumnData[],
): PlotChoice {
  const fits = useAppSelector(state => state.workspace.fits);
  const config = configOf(experiment, tileId);
  const [choices, setChoices] = useState((): Choices => {
    const fit = fitToRestore(fits, run, tileId ? config.measurementIds : []);
    return fit ? { yId: fit.measurementId, xId: fit.xId } : {};
  });
  const [awaited, setAwaited] = useState<{ axis: 'xId' | 'yId'; index: number } | null>(null);
  const added = awaited && experiment.formulas.at(awaited.index);
  if (awaited && added) {
    setChoices({ ...choices, [awaited.axis]: added.id });
    setAwaited(null);
  }

  const named = (id: string | undefined): ColumnData | undefined => columns.find(column => column.id === id);
  const x = choices.xId === null ? undefined : (named(choices.xId) ?? named(xColumnIdOf(config, experiment.setup)));
  const spreads = useMemo(
    () => new Map(columns.map(({ id, values }) => [id, values.moments(0, values.length).m2])),
    [columns],
  );
  const y = named(choices.yId) ?? liveliest(chosenColumns(config, columns, x?.id), spreads) ?? x;
  // Both axes are pinned by any choice, so that changing one never moves the other.
  const choose = (next: Choices): void => setChoices({ ...choices, yId: y?.id, xId: x?.id ?? null, ...next });

  return {
    x,
    y,
    marks: choices.marks ?? marksOf(config, run.mode),
    choose,
    awaitFormula: axis => {
      choose({});
      setAwaited({ axis, index: experiment.formulas.length });
    },
  };
}
