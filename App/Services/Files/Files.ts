import type { Activity } from '../../../contracts/activity';
import type { ImportChoices, ImportDetails, ImportPreview } from '../../Models/DataImport';
import type { Experiment } from '../../Models/Experiment';
import type { DecimalMark } from '../../Models/Language';
import type { Run } from '../../Models/Run';
import type { DocumentFile, ReadableFile } from '../../Platform/Documents/DocumentsPort';
import type { ColumnData } from '../../Signal/ColumnData';
import type { UnitChoices } from '../../Signal/Units';
import type { WorkControl } from '../../Signal/Work';
import type { Media } from '../Media/Media';
import type { Vault } from '../Vault/Vault';

export interface Stores {
  vault: Vault;
  media: Pick<Media, 'get' | 'read' | 'restore' | 'settle' | 'sweep'>;
}

/** One way to understand a table. Nothing is stored until `store`, which makes a new experiment of it. */
interface TableReading {
  preview: ImportPreview;
  store(details: ImportDetails, control?: WorkControl): Promise<Experiment>;
}

export interface OpenedTable {
  kind: 'table';
  interpret(choices: ImportChoices, control?: WorkControl): Promise<TableReading>;
}

/** An experiment is already stored. An activity's media is, but the activity is not. */
export type Opened =
  OpenedTable | { kind: 'experiment'; experiment: Experiment } | { kind: 'activity'; activity: Activity };

/** The user's language, as far as a CSV file shows it. */
export interface CsvLocale {
  decimalMark: DecimalMark;
  time: string;
  measurement(name: string): string;
  run(run: Run): string;
}

export interface RunColumns {
  run: Run;
  columns: readonly ColumnData[];
}

export interface CsvRequest {
  experiment: Experiment;
  runs: Run[];
  units: UnitChoices;
  locale: CsvLocale;
}

/** Files in and out. Every failure is a Fault that names its cause, and leaves the stored work as it was. */
export interface Files {
  /** Tells the kind of file from its content, whatever its name. */
  open(file: ReadableFile, control?: WorkControl): Promise<Opened>;
  writeExperiment(experimentId: string, control?: WorkControl): Promise<DocumentFile>;
  writeActivity(activity: Activity, control?: WorkControl): Promise<DocumentFile>;
  writeCsv(request: CsvRequest, control?: WorkControl): Promise<DocumentFile>;
}
