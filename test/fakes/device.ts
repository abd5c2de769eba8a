import type { DeviceLocale } from '../../App/Models/Language';
import { SIZES } from '../support/sizes';

export function fakeDevice(screen = SIZES.phone, locale: DeviceLocale = { tags: ['en-GB'], decimalMark: '.' }) {
  return {
    screenSize: () => screen,
    locale: () => locale,
    declareLanguage: () => undefined,
    appVersion: () => '1.0.0',
  };
}
