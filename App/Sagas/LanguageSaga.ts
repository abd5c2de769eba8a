import { call, put, select, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import { showLanguage } from '../Localization';
import { Fault } from '../Models/Fault';
import type { Services } from '../Services/Services';
import type { RootState } from '../Stores/Reducers';
import { selectLanguage } from '../Stores/Settings/Selectors';
import { settingsActions } from '../Stores/Settings/Slice';
import { guarded } from './Guard';

function* followLanguage({ ports }: Services): SagaGenerator<void> {
  const language = yield* select(selectLanguage);
  try {
    yield* call(showLanguage, language);
  } catch {
    const shown = yield* select((state: RootState) => state.settings.shownLanguage);
    yield* put(settingsActions.languageShown(shown ?? 'en'));
    throw new Fault('common.languageUnavailable');
  }
  ports.device.declareLanguage(language);
  yield* put(settingsActions.languageShown(language));
}

export function* languageSaga(services: Services): SagaGenerator<void> {
  yield* takeLatest(
    [settingsActions.deviceLocaleRead, settingsActions.languageChosen],
    guarded(followLanguage),
    services,
  );
  yield* put(settingsActions.deviceLocaleRead(services.ports.device.locale()));
}
