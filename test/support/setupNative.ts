import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A screen is compiled when it is first opened.
configure({ asyncUtilTimeout: 30_000 });
