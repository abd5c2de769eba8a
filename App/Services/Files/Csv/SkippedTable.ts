import { MAX_COLUMNS } from '../../../../contracts/limits';
import { shapeOf } from './Cell';
import { hasLabel } from './RowSigns';

/**
 * The row at which a table may start, among those that were passed over as export details, or else −1.
 * "Name, Score" over "Ada, 11" cannot be told from "Setting, Value" over "Rate, 100".
 */
export function skippedTableIn(rows: readonly string[][]): number {
  const shapes = rows.map(cells => cells.slice(0, MAX_COLUMNS).map(shapeOf));
  return shapes.findIndex((heading, row) => {
    if (heading.includes('value') || (rows[row - 1] ?? []).filter(Boolean).length > 1) return false;
    const end = shapes.findIndex((shape, below) => below > row && shape.every(cell => cell === 'gap'));
    const body = shapes.slice(row + 1, end < 0 ? undefined : end);
    return heading.some((shape, column) => {
      const values = column > 0 && shape === 'text' ? body.filter(cells => cells[column] === 'value').length : 0;
      return values > 1 || (values === 1 && hasLabel([rows[row][column]]));
    });
  });
}
