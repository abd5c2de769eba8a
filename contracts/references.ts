import type { Assessment, Page } from './page';
import type { Formula, Need, Setup } from './setup';

interface Plan {
  needs: Need[];
  setup: Setup;
  formulas: Formula[];
  pages: Page[];
}

function firstRepeat(values: readonly string[]): string | undefined {
  const seen = new Set<string>();
  return values.find(value => seen.size === seen.add(value).size);
}

/** An answer is stored as its option's text, so the options must all differ. */
export function hasUsableOptions({ type, options }: Pick<Assessment, 'type' | 'options'>): boolean {
  const texts = options.map(option => option.trim());
  return type === 'text' || (texts.length >= 2 && !texts.includes('') && firstRepeat(texts) === undefined);
}

/** Names what is wrong between the parts of an activity, each of which is well formed by itself. */
export function* referenceFaults({ needs, setup, formulas, pages }: Plan): Generator<string> {
  const columnIds = [...needs, ...setup.typedColumns, ...formulas].map(column => column.id);
  const known = new Set(columnIds);
  const twice = firstRepeat(columnIds) ?? firstRepeat(pages.flatMap(page => [page, ...page.tiles].map(({ id }) => id)));
  if (twice !== undefined) yield `The id "${twice}" is used twice`;

  const { start } = setup;
  if (start.kind === 'threshold' && !needs.some(need => need.id === start.measurementId)) {
    yield `The start condition watches "${start.measurementId}", which is not one of the needs`;
  }
  for (const { name, inputs } of formulas) {
    const missing = inputs.find(input => !known.has(input.columnId));
    if (missing) yield `The formula "${name}" uses "${missing.columnId}", which is not a column`;
  }
  for (const [index, page] of pages.entries()) {
    for (const { config } of page.tiles) {
      if ('measurementIds' in config) {
        const missing = [...config.measurementIds, config.axes?.x].find(id => id !== undefined && !known.has(id));
        if (missing) yield `A display on page ${index + 1} shows "${missing}", which is not a column`;
      }
      if ('options' in config && !hasUsableOptions(config)) {
        yield `A question on page ${index + 1} needs two or more options that all differ`;
      }
    }
  }
}
