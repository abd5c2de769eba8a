import { device } from '../../App/Platform/Device/Device.native';

jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.0', getBuildNumber: () => '7' }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'ar', countryCode: 'EG', languageTag: 'ar-EG', isRTL: true }],
  getNumberFormatSettings: () => ({ decimalSeparator: '٫', groupingSeparator: '٬' }),
}));

test('the phone reports its languages and version, with a point for the Arabic decimal mark', () => {
  expect(device.locale()).toEqual({ tags: ['ar-EG'], decimalMark: '.' });
  expect(device.appVersion()).toBe('1.2.0 (7)');
});
