import { Dimensions } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import { getLocales, getNumberFormatSettings } from 'react-native-localize';

import type { DevicePort } from './DevicePort';

export const device: DevicePort = {
  screenSize: () => Dimensions.get('screen'),
  locale: () => ({
    tags: getLocales().map(locale => locale.languageTag),
    decimalMark: getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
  }),
  // Phones pick voices and fonts from the text itself.
  declareLanguage: () => undefined,
  appVersion: () => `${getVersion()} (${getBuildNumber()})`,
};
