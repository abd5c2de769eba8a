import type { Experiment, ExperimentEdit, ExperimentSummary } from '../../Models/Experiment';
import type { FitResult } from '../../Models/FitResult';
import type { Run, StoredSeries } from '../../Models/Run';
import type { SampleBlock } from '../../Models/SampleBlock';

export type CollectionName = 'fits' | 'journal' | 'exports' | 'media' | 'activities' | 'catalogue';

/** An item with an `experimentId` is deleted with that experiment. */
export interface CollectionItem {
  id: string;
  experimentId?: string;
}

/** Plain records, stored as JSON. Each call is one transaction. */
export interface Collection<Item extends CollectionItem> {
  get(id: string): Promise<Item | undefined>;
  /** In no particular order. Without `experimentId`, every item. */
  list(experimentId?: string): Promise<Item[]>;
  put(...items: Item[]): Promise<void>;
  remove(...ids: string[]): Promise<void>;
}

export interface ExperimentContents {
  experiment: Experiment;
  /** By number. */
  runs: Run[];
  fits: FitResult[];
}

/** A large write that leaves no trace, even after a crash, until it is committed. */
export interface Stage {
  /**
   * Adds the next values of a series of a new run, in chunks of any size and any order of series.
   * Await each call. `overloadFlags` has one bit for each of `values`, and both may then be reused.
   */
  append(
    runId: string,
    series: StoredSeries,
    values: ArrayLike<number>,
    overloadFlags?: Uint8Array | null,
  ): Promise<void>;
}

/** What a stage commits: a new experiment, or more runs for a stored one, which numbers them afresh. */
export type Staged =
  | { experiment: Experiment; runs: Run[]; fits?: FitResult[]; journal?: CollectionItem[] }
  | { experimentId: string; runs: Run[] };

/** The samples of a run that changed since they were last saved. */
export interface SampleChanges {
  /** Series whose stored blocks go first, because values were corrected or removed. */
  replacedIds: string[];
  blocks: SampleBlock[];
}

export type NewRun = Omit<Run, 'number'> & { number?: number };

export type RunChange = (run: Run) => Partial<Pick<Run, 'name' | 'markers' | 'columns'>>;

export interface VaultChange {
  experimentId: string;
  /** Whether another tab made it. */
  elsewhere: boolean;
}

/** Everything that is stored. It throws faults that the user can be shown. */
export interface Vault {
  /** Brings the store up to date. Every other call does this first. */
  ready(): Promise<void>;
  /** The most recently changed first. It reads no page and no run. */
  summaries(): Promise<ExperimentSummary[]>;
  summary(experimentId: string): Promise<ExperimentSummary | undefined>;
  experiments(): Promise<Experiment[]>;
  open(experimentId: string): Promise<ExperimentContents | undefined>;
  /** Stores a new experiment that has no run yet. */
  create(experiment: Experiment): Promise<void>;
  /**
   * Changes only the fields given, so that another tab's edits to the rest survive.
   * A function is given the experiment as it is stored at that moment.
   */
  edit(experimentId: string, edit: ExperimentEdit | ((stored: Experiment) => ExperimentEdit)): Promise<void>;
  /** Copies its runs, fits and journal too, and gives the copy's id. */
  duplicate(experimentId: string, title: string): Promise<string>;
  remove(experimentId: string): Promise<void>;

  /** Gives the run the experiment's next number, or a higher one that it asks for. Refuses run 101. */
  addRun(run: NewRun): Promise<Run>;
  /** `change` is given the run as it is stored at that moment. */
  editRun(runId: string, change: RunChange): Promise<Run>;
  /** Removes its blocks and fits too. */
  removeRun(runId: string): Promise<void>;
  /** A run added as `recording` stays so until its `last` save. To other tabs, it must also be saved every few seconds. */
  saveSamples(runId: string, changes: SampleChanges, last: boolean): Promise<void>;
  /** Whether a tab began to record the run and has not stopped it. It may be closed, or only frozen. */
  isUnfinished(runId: string): Promise<boolean>;
  /** Hands a stored series to `visit` in order, a batch of blocks at a time. */
  readBlocks(
    runId: string,
    seriesId: string,
    visit: (blocks: SampleBlock[]) => Promise<void> | void,
    fromIndex?: number,
  ): Promise<void>;
  seriesLength(runId: string, seriesId: string): Promise<number>;

  /** Stores what `fill` appends and returns, all or nothing. If it throws, nothing is left. */
  stage(fill: (stage: Stage) => Promise<Staged>): Promise<void>;
  collection<Item extends CollectionItem>(name: CollectionName): Collection<Item>;
  usedBytes(): Promise<number>;
  /** Tells of each change to an experiment or its runs, made here or in another tab. */
  listen(listener: (change: VaultChange) => void): () => void;
}
