import type { Assessment } from '../../contracts/page';
import { hasUsableOptions } from '../../contracts/references';
import { mapTiles, type Page } from './Page';
import { inReadingOrder, isBlank, isDisplayTile } from './Tile';

export type { Assessment } from '../../contracts/page';

export const ASSESSMENT_TYPES = ['choice', 'dropdown', 'text'] as const;

/** `given` is an answer to a question that has no right answer. */
export type Verdict = 'unanswered' | 'given' | 'right' | 'wrong';

export function verdictOf({ type, options, correctIndex, response }: Assessment): Verdict {
  if (response === undefined || response.trim() === '') return 'unanswered';
  if (type === 'text' || correctIndex === undefined) return 'given';
  return options[correctIndex] === response ? 'right' : 'wrong';
}

/** In the order that a student meets them. A tile that was left empty asks nothing. */
export function assessmentsOf(pages: readonly Page[]): Assessment[] {
  return pages
    .flatMap(page => inReadingOrder(page.tiles))
    .flatMap(tile => (tile.kind === 'assessment' && !isBlank(tile) ? tile.config : []));
}

export function withoutResponses(pages: readonly Page[]): Page[] {
  return mapTiles(pages, tile => {
    if (tile.kind !== 'assessment') return tile;
    const { response: _response, ...config } = tile.config;
    return { ...tile, config };
  });
}

/** Edited pages with the answers and sketches of the `current` ones, which another tab may have changed meanwhile. */
export function withWorkOf(current: readonly Page[], edited: readonly Page[]): Page[] {
  const tiles = new Map(current.flatMap(page => page.tiles).map(tile => [tile.id, tile]));
  return mapTiles(edited, tile => {
    const now = tiles.get(tile.id) ?? tile;
    if (isDisplayTile(tile) && isDisplayTile(now) && tile.config.prediction !== now.config.prediction) {
      return { ...tile, config: { ...tile.config, prediction: now.config.prediction } };
    }
    if (tile.kind === 'assessment' && now.kind === 'assessment' && tile.config.response !== now.config.response) {
      return { ...tile, config: tidied({ ...tile.config, response: now.config.response }) };
    }
    return tile;
  });
}

/** The parts that its author has still to mend. */
export function questionFaults(assessment: Assessment): ('prompt' | 'options')[] {
  const sound = { prompt: assessment.prompt.trim() !== '', options: hasUsableOptions(assessment) };
  return (['prompt', 'options'] as const).filter(part => !sound[part]);
}

export function withType(assessment: Assessment, type: Assessment['type']): Assessment {
  const options = type === 'text' || assessment.options.length > 0 ? assessment.options : ['', ''];
  return { ...assessment, type, options };
}

export function withoutOption({ correctIndex, ...assessment }: Assessment, index: number): Assessment {
  const options = assessment.options.filter((_, at) => at !== index);
  if (correctIndex === undefined || correctIndex === index) return { ...assessment, options };
  return { ...assessment, options, correctIndex: correctIndex > index ? correctIndex - 1 : correctIndex };
}

/** A question as its author leaves it: trimmed, and without what no longer applies. */
export function tidied({
  id,
  tileId,
  type,
  prompt,
  options,
  correctIndex,
  feedback,
  response,
}: Assessment): Assessment {
  const common = { id, tileId, type, prompt: prompt.trim(), feedback: feedback?.trim() || undefined };
  if (type === 'text') return { ...common, options: [], response };
  const texts = options.map(option => option.trim());
  return { ...common, options: texts, correctIndex, response: texts.find(text => text === response) };
}
