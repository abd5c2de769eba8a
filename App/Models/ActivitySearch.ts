import MiniSearch from 'minisearch';

import type { Quantity } from '../../contracts/quantities';
import { needsOnlyPhone, type Activity, type Subject } from './LabActivity';

export interface ActivityFilter {
  words: string;
  subject: Subject | null;
  /** `builtIn` keeps the activities that a phone can do by itself. */
  sensor: Quantity | 'builtIn' | null;
}

export const NO_FILTER: ActivityFilter = { words: '', subject: null, sensor: null };

/** So that "co2" finds "CO₂" and "CO~2~", and "cafe" finds "café". */
function plainTerm(term: string): string {
  return term
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]|[~^]/g, '')
    .toLowerCase();
}

function indexOf(activities: readonly Activity[], nameOf: (quantity: Quantity) => string): MiniSearch {
  const index = new MiniSearch({
    fields: ['title', 'question', 'sensors', 'opening'],
    processTerm: plainTerm,
    searchOptions: {
      prefix: true,
      combineWith: 'AND',
      fuzzy: term => (term.length > 5 ? 1 : false),
      boost: { title: 6, question: 3, sensors: 3 },
    },
  });
  index.addAll(
    activities.map(({ title, question, needs, pages }, id) => ({
      id,
      title,
      question,
      sensors: needs.map(need => `${need.name} ${nameOf(need.quantity)}`).join(' '),
      opening: pages[0].tiles.map(tile => (tile.kind === 'text' ? tile.config.markdown : '')).join(' '),
    })),
  );
  return index;
}

/** Gives the best matches first. The index is built at the first search. */
export function activityFinder(
  activities: readonly Activity[],
  nameOf: (quantity: Quantity) => string,
): (filter: ActivityFilter) => Activity[] {
  let index: MiniSearch | undefined;

  function matching(words: string): readonly Activity[] {
    if (words.trim() === '') return activities;
    index ??= indexOf(activities, nameOf);
    return index.search(words).map(hit => activities[Number(hit.id)]);
  }

  return ({ words, subject, sensor }) =>
    matching(words)
      .filter(activity => subject === null || activity.subject === subject)
      .filter(
        activity =>
          sensor === null ||
          (sensor === 'builtIn' ? needsOnlyPhone(activity) : activity.needs.some(need => need.quantity === sensor)),
      );
}
