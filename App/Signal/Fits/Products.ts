/** A column that has less than this share of its square to itself would lose too many digits in the products. */
const MIN_OWN_SHARE = 1e-5;

/**
 * The dot products of two to six columns: for each, those with the columns up to itself.
 * They are spelled out because without a JIT a loop for each pair takes twice as long.
 */
// prettier-ignore
export function productsOf(columns: readonly Float64Array[], rows: number): number[][] {
  const size = columns.length;
  const [first, second, third, fourth, fifth, sixth] = columns;
  let aa = 0, ab = 0, bb = 0, ac = 0, bc = 0, cc = 0, ad = 0, bd = 0, cd = 0, dd = 0;
  let ae = 0, be = 0, ce = 0, de = 0, ee = 0, af = 0, bf = 0, cf = 0, df = 0, ef = 0, ff = 0;
  for (let row = 0; row < rows; row++) {
    const a = first[row], b = second[row];
    aa += a * a; ab += a * b; bb += b * b;
    if (size === 2) continue;
    const c = third[row];
    ac += a * c; bc += b * c; cc += c * c;
    if (size === 3) continue;
    const d = fourth[row];
    ad += a * d; bd += b * d; cd += c * d; dd += d * d;
    if (size === 4) continue;
    const e = fifth[row];
    ae += a * e; be += b * e; ce += c * e; de += d * e; ee += e * e;
    if (size === 5) continue;
    const f = sixth[row];
    af += a * f; bf += b * f; cf += c * f; df += d * f; ef += e * f; ff += f * f;
  }
  return [[aa], [ab, bb], [ac, bc, cc], [ad, bd, cd, dd], [ae, be, ce, de, ee], [af, bf, cf, df, ef, ff]].slice(0, size);
}

/** The columns of the triangle R that has these products (Cholesky). */
export function triangleOf(products: readonly number[][]): number[][] {
  const triangle: number[][] = [];
  for (const [index, own] of products.entries()) {
    const column: number[] = [];
    triangle.push(column);
    for (const [row, product] of own.entries()) {
      const rest = column.reduce((sum, value, above) => sum - value * triangle[row][above], product);
      column.push(row < index ? rest / triangle[row][row] : Math.sqrt(Math.max(0, rest)));
    }
  }
  return triangle;
}

/** Whether a triangle's first `count` columns are unlike enough for it to be worked out from their products. */
export function areUnlike(triangle: readonly (number[] | Float64Array)[], count: number): boolean {
  return triangle
    .slice(0, count)
    .every((column, index) => (column[index] / Math.hypot(...column.slice(0, index + 1))) ** 2 > MIN_OWN_SHARE);
}
