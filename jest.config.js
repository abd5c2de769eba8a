// These ship only ES modules, or source that needs compiling.
// prettier-ignore
const compiled = [
  'ml-.*', 'is-any-array', 'uuid', 'htmlparser2', 'dom.*', 'entities', 'cookie', 'content-disposition', 'immer',
  '@reduxjs', 'react-redux', 'typed-redux-saga', 'markdown-it.*', 'image-dimensions', 'jsep', 'fflate', 'standard-navigation',
  '@?react-native.*', '@react-navigation', '@shopify', '@sayem314', '@tanstack',
];

const shared = {
  transformIgnorePatterns: [`node_modules/(?!(.*/node_modules/)?(${compiled.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

const plainNode = {
  ...shared,
  transform: { '\\.[mc]?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
};

module.exports = {
  // Jest would use one worker on two cores.
  maxWorkers: 2,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...plainNode,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.native\\.test\\.ts$', '<rootDir>/test/cluster/'],
    },
    {
      ...shared,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/**/*.native.test.ts'],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest', '\\.ttf$': '<rootDir>/test/support/assetPath.js' },
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts', '<rootDir>/test/support/setupNative.ts'],
    },
    { ...plainNode, displayName: 'cluster', testMatch: ['<rootDir>/test/cluster/**/*.test.ts'] },
  ],
};
