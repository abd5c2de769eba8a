import { version } from '../../../package.json';
import type { DevicePort } from './DevicePort';

export const device: DevicePort = {
  screenSize: () => ({ width: window.screen.width, height: window.screen.height }),
  locale: () => ({
    tags: [...navigator.languages],
    decimalMark: (1.5).toLocaleString().includes(',') ? ',' : '.',
  }),
  declareLanguage: language => {
    document.documentElement.lang = language;
  },
  appVersion: () => version,
};
