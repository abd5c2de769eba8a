import type { Point } from './Scene';

/** Past this cosine between two segments, a mitre would spike, so the corner is bevelled. */
const SHARP_TURN = 0.2;

// The texture's y runs across a ribbon. Its x only alternates, since a flat triangle has no mapping.
const TEXTURE_CORNERS = [
  { x: 0, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
];

/**
 * Builds one triangle strip out of many pieces. Skia draws a strip in one call, several times
 * faster than it strokes a path or fills a rectangle for each pixel column.
 */
export class Strip {
  readonly vertices: Point[] = [];
  private broken = false;

  /** Texture coordinates that fade a ribbon's edges. */
  texture(): Point[] {
    return this.vertices.map((_, index) => TEXTURE_CORNERS[index & 3]);
  }

  /** Adds a line, given as x, y, x, y and so on, with at least two points and none repeated. */
  ribbon(line: readonly number[], halfWidth: number): void {
    let inX = 0;
    let inY = 0;
    for (let index = 0; index < line.length; index += 2) {
      const x = line[index];
      const y = line[index + 1];
      const last = index + 2 >= line.length;
      const dx = last ? 0 : line[index + 2] - x;
      const dy = last ? 0 : line[index + 3] - y;
      const length = last ? 1 : Math.sqrt(dx * dx + dy * dy);
      const outX = dx / length;
      const outY = dy / length;

      const turn = inX * outX + inY * outY;
      if (turn > SHARP_TURN) {
        const mitre = halfWidth / (1 + turn);
        this.rung(x, y, -(inY + outY) * mitre, (inX + outX) * mitre);
      } else {
        // Each segment runs a little past the corner, which rounds off peaks and ends.
        const overrun = halfWidth / 2;
        if (index > 0) this.rung(x + inX * overrun, y + inY * overrun, -inY * halfWidth, inX * halfWidth);
        if (!last) this.rung(x - outX * overrun, y - outY * overrun, -outY * halfWidth, outX * halfWidth);
      }
      inX = outX;
      inY = outY;
    }
    this.broken = true;
  }

  /** Adds the area between two edges, given as x, top, bottom and so on, in which a NaN x is a break. */
  band(edges: readonly number[], margin: number): void {
    for (let index = 0; index < edges.length; index += 3) {
      const top = edges[index + 1];
      const bottom = edges[index + 2];
      if (Number.isNaN(edges[index])) this.broken = true;
      else this.rung(edges[index], (top + bottom) / 2, 0, (bottom - top) / 2 + margin);
    }
    this.broken = true;
  }

  private rung(x: number, y: number, acrossX: number, acrossY: number): void {
    const { vertices } = this;
    const near = { x: x - acrossX, y: y - acrossY };
    // Repeated vertices join two pieces with triangles of no area.
    if (this.broken && vertices.length > 0) vertices.push(vertices[vertices.length - 1], near);
    this.broken = false;
    vertices.push(near, { x: x + acrossX, y: y + acrossY });
  }
}
