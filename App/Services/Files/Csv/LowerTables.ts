import { Fault } from '../../../Models/Fault';
import { standardUnit } from '../../../Signal/UnitSpelling';
import { excerpt, shapeOf } from './Cell';
import type { ColumnReader, Example } from './ColumnReader';
import type { Header } from './Header';
import { readHeading } from './Heading';
import { hasLabel, saysNoResult } from './RowSigns';
import { labelRuns, type LabelledHeading } from './RunLabels';
import { isKnownUnit, timeUnitOf } from './UnitNames';

/** A text that heads another table if values follow it. */
interface Suspect extends Example {
  column: number;
  /** The columns of values that its row leaves empty. If they go on, it is a remark. */
  beside: number[];
  marksAbove: number;
}

function sameUnit(one: string, other: string): boolean {
  return (timeUnitOf(one) ?? one) === (timeUnitOf(other) ?? other);
}

/** "Trial 2" measures what "Trial 1" does. */
function sameName(one: string, other = ''): boolean {
  const bare = (name: string): string => name.replace(/[\d\s]/g, '').toLowerCase();
  return bare(one) === bare(other);
}

/** Refuses a table that stands under the first and measures something else, since its values cannot join those above. */
export class LowerTables {
  /** The row over the header counts as blank. */
  private lastBlank = -2;
  private lastBreak = -1;
  private suspect?: Suspect;

  constructor(
    private readonly header: Header,
    private readonly readers: readonly ColumnReader[],
    private readonly marked: readonly Example[],
  ) {}

  takeBlank(row: number): void {
    // Some programs write a blank line after every row.
    if (row - this.lastBlank > 2) this.lastBreak = row;
    this.lastBlank = row;
  }

  /** Takes a row with no values. `underHeader` says that it follows a repeat of the header. */
  takeTexts(texts: readonly string[], row: number, above: readonly LabelledHeading[], underHeader: boolean): void {
    const { readers } = this;
    const columns = [...readers.keys()].filter(index => readers[index].holdsValues);
    const beside = columns.filter(index => !texts[index]);
    const ofUnits = underHeader && this.header.units.length > 0;
    for (const index of beside.length === 0 ? columns : []) {
      const heading = readHeading(texts[index]);
      const unit = heading.unit || (ofUnits ? standardUnit(texts[index]) : '');
      const stated = unit !== '' && (ofUnits || isKnownUnit(unit) || heading.name === above[index]?.name);
      if (stated && !sameUnit(unit, readers[index].unit)) throw this.faultAt({ row, text: texts[index] });
    }
    const headed = [...readers.keys()].filter(
      index =>
        shapeOf(texts[index] ?? '') === 'text' &&
        (readers[index].holdsValues || (readers[index].holdsText && hasLabel([texts[index]]))),
    );
    if (!this.mayBeHeading(texts, headed)) return;
    this.settle();
    const headings = labelRuns(texts, []);
    const others = headed.filter(index => {
      const { name, unit } = headings[index];
      return !sameUnit(unit || name, readers[index].unit) && (unit !== '' || !sameName(name, above[index]?.name));
    });
    const column = others.find(index => headings[index].unit) ?? others.at(0);
    if (column !== undefined)
      this.suspect = { row, text: texts[column], column, beside, marksAbove: this.marked.length };
  }

  /** Judges the last text by the rows since. With none, or only marked ones, it was a title, a footnote or a summary's. */
  settle(): void {
    const { suspect, readers } = this;
    if (!suspect) return;
    this.suspect = undefined;
    const summaries = new Set(this.marked.slice(suspect.marksAbove).map(({ row }) => row - suspect.row));
    const under = (column: number): Float64Array => readers[column].soFar.subarray(suspect.row);
    const first = under(suspect.column).findIndex((value, index) => !Number.isNaN(value) && !summaries.has(index));
    if (first >= 0 && !suspect.beside.some(column => under(column).some(Number.isFinite))) throw this.faultAt(suspect);
  }

  /** Under another heading, a row that is too wide for the header belongs to a wider table. */
  refuseWider(): void {
    if (this.suspect?.beside.length === 0) throw this.faultAt(this.suspect);
  }

  /** Tells a heading from a row that went wrong, such as "Bo, forgot kit" or "error, error". */
  private mayBeHeading(texts: readonly string[], headed: readonly number[]): boolean {
    const words = headed.map(index => texts[index]);
    if (words.length > 1 && new Set(words).size === 1) return false;
    const headings = words.map(readHeading);
    if (headings.every(({ name }) => saysNoResult(name))) return false;
    const filled = texts.filter(Boolean).length;
    const echoes = texts.some((text, index) => text && text === this.header.names[index]);
    if (filled > 1 && (echoes || hasLabel(words))) return true;
    const setOff = this.readers.every(reader => reader.soFar.length <= this.lastBreak);
    return setOff || (filled === words.length && headings.some(({ name, unit }) => unit && !/\d/.test(name)));
  }

  private faultAt({ row, text }: Example): Fault {
    return new Fault('fileFaults.otherTable', { row: this.header.bodyStart + row + 1, text: excerpt(text) });
  }
}
