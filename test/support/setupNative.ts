import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Menus and toasts move at once. On real timers their frames would render between a test's steps.
Platform.constants.isDisableAnimations = true;

// A screen is compiled when it is first opened.
configure({ asyncUtilTimeout: 30_000 });

// The library's own clean-up waits a turn first, in which a list's overdue timer would render outside `act`.
afterEach(cleanupAsync);
