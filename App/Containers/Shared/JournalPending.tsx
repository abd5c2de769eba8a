import type { ReactElement } from 'react';

import type { OpenJournal } from './useJournal';

import { FailureMessage } from '../../Components/FailureMessage';
import { StateMessage } from '../../Components/StateMessage';

/** Stands in for a journal that is loading or could not be read. */
export function JournalPending({ journal: { failure, reload } }: { journal: OpenJournal }): ReactElement {
  if (!failure) return <StateMessage />;
  return <FailureMessage failure={failure} onRetry={reload} />;
}
