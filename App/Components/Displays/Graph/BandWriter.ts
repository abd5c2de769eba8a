/** A thin band's edge may stray half a pixel, and from this height a whole one, which the pen's margin covers. */
const THICK_FROM = 6;
/** Makes a lone column as wide as a line. */
const OVERHANG = 0.5;

/**
 * Writes pixel columns as the edges of a band: x, top, bottom and so on. It leaves out each edge that
 * straight lines between its neighbours pass closely (the swinging door method).
 */
export class BandWriter {
  open = false;

  private top = 0;
  private bottom = 0;
  /** The newest edge, and the slopes from the last written one that pass all the edges since. */
  private x = 0;
  private topLeast = 0;
  private topMost = 0;
  private bottomLeast = 0;
  private bottomMost = 0;

  constructor(private readonly edges: number[]) {}

  column(left: number, top: number, bottom: number): void {
    // An edge takes the reach of both its columns, so that a spike is a whole pixel wide at its tip.
    if (this.open) this.edge(left, Math.min(top, this.top), Math.max(bottom, this.bottom));
    else this.write(left - OVERHANG, top, bottom);
    this.open = true;
    this.top = top;
    this.bottom = bottom;
  }

  close(right: number): void {
    if (!this.open) return;
    this.edge(right + OVERHANG, this.top, this.bottom);
    this.settle();
    this.edges.push(NaN, NaN, NaN);
    this.open = false;
  }

  private edge(x: number, top: number, bottom: number): void {
    const { edges } = this;
    const tolerance = bottom - top < THICK_FROM ? 0.5 : 1;
    const perPixel = 1 / (x - edges[edges.length - 3]);
    const topRise = top - edges[edges.length - 2];
    const bottomRise = bottom - edges[edges.length - 1];
    const topLeast = Math.max(this.topLeast, (topRise - tolerance) * perPixel);
    const topMost = Math.min(this.topMost, (topRise + tolerance) * perPixel);
    const bottomLeast = Math.max(this.bottomLeast, (bottomRise - tolerance) * perPixel);
    const bottomMost = Math.min(this.bottomMost, (bottomRise + tolerance) * perPixel);
    if (topLeast > topMost || bottomLeast > bottomMost) {
      this.settle();
      return this.edge(x, top, bottom);
    }
    this.x = x;
    this.topLeast = topLeast;
    this.topMost = topMost;
    this.bottomLeast = bottomLeast;
    this.bottomMost = bottomMost;
  }

  private settle(): void {
    const { edges } = this;
    const halfRun = (this.x - edges[edges.length - 3]) / 2;
    const top = edges[edges.length - 2] + (this.topLeast + this.topMost) * halfRun;
    const bottom = edges[edges.length - 1] + (this.bottomLeast + this.bottomMost) * halfRun;
    this.write(this.x, top, bottom);
  }

  private write(x: number, top: number, bottom: number): void {
    this.edges.push(x, top, bottom);
    this.topLeast = this.bottomLeast = -Infinity;
    this.topMost = this.bottomMost = Infinity;
  }
}
