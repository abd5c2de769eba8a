import { spawn, type SagaGenerator } from 'typed-redux-saga';

import type { Services } from '../Services/Services';
import { guarded } from './Guard';
import { journalSaga } from './JournalSaga';
import { languageSaga } from './LanguageSaga';
import { pickerSaga } from './PickerSaga';

const SAGAS: ((services: Services) => Generator)[] = [journalSaga, languageSaga, pickerSaga];

/** Each topic runs detached, so that a fault in one leaves the others running. */
export function* everySaga(services: Services): SagaGenerator<void> {
  for (const saga of SAGAS) yield* spawn(guarded(saga), services);
}
