import { MAX_COLUMNS, MAX_RUNS, MAX_TEXT_LENGTH } from '../../contracts/limits';
import type { SharedLayout } from '../../contracts/sessionMessages';

import { assessmentsOf, verdictOf } from './Assessment';
import { unboundInput, type Experiment, type ExperimentEdit } from './Experiment';
import { mapTiles, type Page } from './Page';
import { changedFields, same } from './Same';
import { isDisplayTile, type Tile } from './Tile';

function tilesById(pages: readonly Page[] = []): Map<string, Tile> {
  return new Map(pages.flatMap(page => page.tiles).map(tile => [tile.id, tile]));
}

function mirroredTile(own: Tile | undefined, before: Tile | undefined, next: Tile): Tile {
  if (own?.kind === 'assessment' && next.kind === 'assessment') {
    return { ...next, config: { ...next.config, response: own.config.response } };
  }
  if (!own || !isDisplayTile(own) || !isDisplayTile(next)) return next;
  const { prediction } = own.config;
  const isHostsSketch = before && isDisplayTile(before) && same(before.config.prediction, prediction);
  const tile = { ...own, ...changedFields<Tile>(before, next) } as typeof next;
  return prediction && !isHostsSketch ? { ...tile, config: { ...tile.config, prediction } } : tile;
}

/**
 * Brings a participant's copy up to the host's layout. Only what the host has changed since `before` is touched,
 * and the participant's own formulas stay, as do the answers and predictions on every tile that remains.
 */
export function mirrorEdit(own: Experiment, before: SharedLayout | undefined, next: SharedLayout): ExperimentEdit {
  const { pages, inputs, formulas, hiddenRunIds, media: _media, ...plain } = changedFields(before, next);
  const edit: ExperimentEdit = plain;
  if (inputs) edit.inputs = inputs.map(unboundInput);
  if (pages) {
    const [ownTiles, oldTiles] = [tilesById(own.pages), tilesById(before?.pages)];
    const merged = mapTiles(pages, tile => mirroredTile(ownTiles.get(tile.id), oldTiles.get(tile.id), tile));
    edit.pages = merged.map(page => ({ ...page, experimentId: own.id }));
    edit.pageIndex = Math.min(edit.pageIndex ?? own.pageIndex, pages.length - 1);
  }
  if (formulas) {
    const hostsIds = [...formulas, ...(before?.formulas ?? [])].map(formula => formula.id);
    const added = own.formulas.filter(formula => !hostsIds.includes(formula.id));
    edit.formulas = [...formulas.slice(0, MAX_COLUMNS - added.length), ...added];
  }
  if (hiddenRunIds) {
    const toggled = (id: string): boolean => hiddenRunIds.includes(id) !== !!before?.hiddenRunIds.includes(id);
    edit.hiddenRunIds = [...own.hiddenRunIds.filter(id => !toggled(id)), ...hiddenRunIds.filter(toggled)].slice(
      -MAX_RUNS,
    );
  }
  return edit;
}

/** Each question that the participant has answered and the host has now removed, as the text of a note. */
export function strandedAnswers(own: Experiment, next: SharedLayout): string[] {
  const remaining = tilesById(next.pages);
  return assessmentsOf(own.pages)
    .filter(assessment => verdictOf(assessment) !== 'unanswered' && !remaining.has(assessment.tileId))
    .map(({ prompt, response }) => `${prompt}\n\n${response}`.slice(-MAX_TEXT_LENGTH));
}
