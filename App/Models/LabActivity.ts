import type { Activity } from '../../contracts/activity';
import type { Quantity } from '../../contracts/quantities';
import { withoutResponses } from './Assessment';
import { newExperiment, plannedColumns, unboundInput, type Experiment, type Need } from './Experiment';
import type { Phrase } from './Fault';
import { newId } from './Id';
import { copyPages, mapTiles, type Page } from './Page';
import { isDisplayTile } from './Tile';

export type { Activity } from '../../contracts/activity';

export const ACTIVITY_SOURCES = ['preloaded', 'online', 'mine'] as const;
export const SUBJECTS = ['physics', 'chemistry', 'biology', 'engineering', 'other'] as const;
export const LEVELS = ['primary', 'middle', 'high'] as const;

export type ActivitySource = (typeof ACTIVITY_SOURCES)[number];
export type Subject = Activity['subject'];

/** The activities of one source, and why any of its entries cannot be used. */
export interface Shelf {
  activities: Activity[];
  refused: { title: string; cause: Phrase }[];
}

/** A measurement that an activity can ask for, with the rate of the fastest sensor that offers it. */
export interface Offer extends Omit<Need, 'id'> {
  maxRateHz: number;
}

const LESSON_MINUTES = 45;
const BUILT_IN_QUANTITIES: readonly Quantity[] = ['acceleration', 'soundLevel'];

export function needsOnlyPhone({ needs }: Activity): boolean {
  return needs.every(need => BUILT_IN_QUANTITIES.includes(need.quantity));
}

export function experimentFrom(activity: Activity, id: string, now: Date): Experiment {
  return {
    ...newExperiment(id, activity.title, now),
    labActivityId: activity.id,
    pages: withoutResponses(copyPages(activity.pages, id)),
    inputs: activity.needs.map(unboundInput),
    setup: activity.setup,
    formulas: activity.formulas,
  };
}

/** Drops sketched predictions, and every mention of a column that students will not have. */
export function displaysForStudents(pages: readonly Page[], columnIds: ReadonlySet<string>): Page[] {
  return mapTiles(pages, tile => {
    if (!isDisplayTile(tile)) return tile;
    const { prediction: _prediction, axes, measurementIds, ...config } = tile.config;
    const keptAxes = axes && (axes.x === undefined || columnIds.has(axes.x)) ? { axes } : {};
    const keptIds = measurementIds.filter(id => columnIds.has(id));
    return { ...tile, config: { ...config, ...keptAxes, measurementIds: keptIds } };
  });
}

/** A new activity with an experiment's pages and set-up, and none of the work done in it. */
export function activityFrom(experiment: Experiment): Activity {
  const columnIds = new Set(plannedColumns(experiment).map(column => column.id));
  const inputs = experiment.setup.mode === 'table' ? [] : experiment.inputs;
  return {
    id: newId(),
    title: experiment.title,
    subject: 'other',
    version: 1,
    question: '',
    level: 'middle',
    minutes: LESSON_MINUTES,
    needs: inputs.map(({ boundTo: _boundTo, zero: _zero, reversed: _reversed, ...need }) => need),
    setup: experiment.setup,
    formulas: experiment.formulas,
    pages: displaysForStudents(withoutResponses(copyPages(experiment.pages)), columnIds),
  };
}

export function byTitle(activities: readonly Activity[]): Activity[] {
  const collator = new Intl.Collator();
  return [...activities].sort((a, b) => collator.compare(a.title, b.title));
}
