import type { FitType } from '../../Models/FitResult';

interface Parameter {
  value: number;
  /** The curve's derivative by this parameter, as a weight for each of the form's columns. */
  gradient: readonly number[];
}

/**
 * Every fit is a weighted sum of terms, such as e^(Bu) and 1. The weights are solved directly, which leaves only the
 * `shape` to search for: the parameters inside the terms (variable projection, after Golub, Pereyra and Kaufman).
 */
export interface Form {
  terms: number;
  /** The terms come first, and then their derivatives by the shape. */
  columns: number;
  /** Where the shape stands among the parameters. */
  shapeAt: readonly number[];
  /** Writes every column's value for each u. */
  fill(u: Float64Array, columns: readonly Float64Array[], shape: readonly number[]): void;
  parameters(weights: readonly number[], shape: readonly number[]): Parameter[];
}

/** A form with no shape. Its terms start with the constant, and its parameters end with it. */
function directForm(terms: number, fill: Form['fill']): Form {
  return {
    terms,
    columns: terms,
    shapeAt: [],
    fill,
    parameters: weights =>
      weights.map((value, term) => ({ value, gradient: weights.map((_, other) => Number(other === term)) })).reverse(),
  };
}

function polynomial(degree: number): Form {
  return directForm(degree + 1, (u, columns) => {
    columns[0].fill(1);
    for (let power = 1; power <= degree; power++) {
      const lower = columns[power - 1];
      const column = columns[power];
      for (let row = 0, rows = u.length; row < rows; row++) column[row] = lower[row] * u[row];
    }
  });
}

const logarithmic = directForm(2, (u, [constant, logarithm]) => {
  constant.fill(1);
  for (let row = 0, rows = u.length; row < rows; row++) logarithm[row] = Math.log(u[row]);
});

const exponential: Form = {
  terms: 2,
  columns: 3,
  shapeAt: [1],
  fill(u, [constant, growth, byRate], [rate]): void {
    constant.fill(1);
    for (let row = 0, rows = u.length; row < rows; row++) {
      growth[row] = Math.exp(rate * u[row]);
      byRate[row] = u[row] * growth[row];
    }
  },
  parameters: ([offset, scale], [rate]) => [
    { value: scale, gradient: [0, 1, 0] },
    { value: rate, gradient: [0, 0, scale] },
    { value: offset, gradient: [1, 0, 0] },
  ],
};

const power: Form = {
  terms: 1,
  columns: 2,
  shapeAt: [1],
  fill(u, [raised, byExponent], [exponent]): void {
    for (let row = 0, rows = u.length; row < rows; row++) {
      const logarithm = Math.log(u[row]);
      raised[row] = Math.exp(exponent * logarithm);
      byExponent[row] = logarithm * raised[row];
    }
  },
  parameters: ([scale], [exponent]) => [
    { value: scale, gradient: [1, 0] },
    { value: exponent, gradient: [0, scale] },
  ],
};

const sine: Form = {
  terms: 3,
  columns: 5,
  shapeAt: [1],
  fill(u, [constant, sin, cos, sinByRate, cosByRate], [rate]): void {
    constant.fill(1);
    for (let row = 0, rows = u.length; row < rows; row++) {
      const place = u[row];
      const angle = rate * place;
      sinByRate[row] = place * (cos[row] = Math.cos(angle));
      cosByRate[row] = -place * (sin[row] = Math.sin(angle));
    }
  },
  parameters([offset, ofSin, ofCos], [rate]): Parameter[] {
    const phase = Math.atan2(ofCos, ofSin);
    return [
      { value: Math.hypot(ofSin, ofCos), gradient: [0, Math.cos(phase), Math.sin(phase), 0, 0] },
      { value: rate, gradient: [0, 0, 0, ofSin, ofCos] },
      { value: phase, gradient: [0, -ofCos, ofSin, 0, 0] },
      { value: offset, gradient: [1, 0, 0, 0, 0] },
    ];
  },
};

const gaussian: Form = {
  terms: 2,
  columns: 4,
  shapeAt: [1, 2],
  fill(u, [constant, bell, byCentre, byWidth], [centre, width]): void {
    constant.fill(1);
    for (let row = 0, rows = u.length; row < rows; row++) {
      const distance = (u[row] - centre) / width;
      bell[row] = Math.exp(-0.5 * distance * distance);
      byCentre[row] = (bell[row] * distance) / width;
      byWidth[row] = byCentre[row] * distance;
    }
  },
  parameters: ([offset, height], [centre, width]) => [
    { value: height, gradient: [0, 1, 0, 0] },
    { value: centre, gradient: [0, 0, height, 0] },
    { value: width, gradient: [0, 0, 0, height] },
    { value: offset, gradient: [1, 0, 0, 0] },
  ],
};

export const FORMS: Record<FitType, Form> = {
  linear: polynomial(1),
  quadratic: polynomial(2),
  cubic: polynomial(3),
  exponential,
  power,
  logarithmic,
  sine,
  gaussian,
};
