function find(text: string, character: string, from: number): number {
  const at = text.indexOf(character, from);
  return at < 0 ? text.length : at;
}

/**
 * Gives the text of cells by their place in the `bytes` of whole lines.
 * Cells must be asked for in order, and only ASCII ones may be passed over.
 */
export class CellCutter {
  /** The byte after the last cell that was cut. */
  end = 0;
  /** How many more bytes than characters have passed. */
  private surplus = 0;
  /** Where the text next has each character that no plain cell holds, and the nearest of those places. */
  private readonly stops = ['\n', '\r', '"'].map(character => ({ character, at: -1 }));
  private nextStop = -1;
  private nextDelimiter = -1;

  constructor(
    private readonly bytes: Uint8Array,
    private readonly text: string,
    private readonly delimiter: string,
  ) {}

  /** The text of the cell at a byte, up to any quote in it. */
  cut(start: number): string {
    const { bytes, text } = this;
    const from = start - this.surplus;
    if (this.nextStop < from) {
      this.nextStop = text.length;
      for (const stop of this.stops) {
        if (stop.at < from) stop.at = find(text, stop.character, from);
        if (stop.at < this.nextStop) this.nextStop = stop.at;
      }
    }
    if (this.nextDelimiter < from) this.nextDelimiter = find(text, this.delimiter, from);
    const to = this.nextDelimiter < this.nextStop ? this.nextDelimiter : this.nextStop;
    this.end = text.length === bytes.length ? to : bytes.indexOf(text.charCodeAt(to), start);
    this.surplus = this.end - to;
    return text.slice(from, to);
  }
}
