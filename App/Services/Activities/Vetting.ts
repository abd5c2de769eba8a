import { z } from 'zod';

import { activitySchema } from '../../../contracts/activity';
import { firstIssueOf } from '../../../contracts/firstIssue';
import { MAX_NAME_LENGTH } from '../../../contracts/limits';
import { mediaItemSchema } from '../../../contracts/media';
import { Fault, phraseOf } from '../../Models/Fault';
import type { Activity, Shelf } from '../../Models/LabActivity';
import { checkFormulas } from '../../Signal/Formulas/Check';

/** What can be read of a catalogue's entry even when it is not a sound activity. */
const coverSchema = z
  .object({ id: z.string().catch(''), title: z.string().catch(''), media: z.array(mediaItemSchema).catch([]) })
  .catch({ id: '', title: '', media: [] });

export function coverOf(entry: unknown): z.infer<typeof coverSchema> {
  return coverSchema.parse(entry);
}

/** Throws a fault that names the first thing wrong. */
export function vetActivity(entry: unknown): Activity {
  const { data: activity, error } = activitySchema.safeParse(entry);
  if (error) throw new Fault('library.malformed', { cause: firstIssueOf(error) });
  const [fault] = checkFormulas(activity.formulas, [...activity.needs, ...activity.setup.typedColumns]);
  if (fault) throw new Fault(fault.phrase.key, fault.phrase.values);
  return activity;
}

/** Each entry is judged alone, so that a bad one hides no other. */
export function vetShelf(entries: readonly unknown[]): Shelf {
  const shelf: Shelf = { activities: [], refused: [] };
  for (const [index, entry] of entries.entries()) {
    try {
      shelf.activities.push(vetActivity(entry));
    } catch (error) {
      const title = coverOf(entry).title.slice(0, MAX_NAME_LENGTH) || `#${index + 1}`;
      shelf.refused.push({ title, cause: phraseOf(error) });
    }
  }
  return shelf;
}
