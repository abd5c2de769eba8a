import { decimalMarkFor, languageOfDevice, type DecimalMark, type Language } from '../../Models/Language';
import type { UnitChoices } from '../../Signal/Units';
import type { RootState } from '../Reducers';

export function selectLanguage({ settings }: RootState): Language {
  return settings.language ?? languageOfDevice(settings.deviceLocale);
}

export function selectDecimalMark(state: RootState): DecimalMark {
  return decimalMarkFor(selectLanguage(state), state.settings.deviceLocale);
}

export function selectUnits({ settings }: RootState): UnitChoices {
  return settings.units;
}
