const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@rneui',
  '@shopify/react-native-skia',
  '@wuba',
  'echarts',
  'zrender',
  'cheap-ruler',
  'lodash-es',
  'standard-navigation',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${untranspiledPackages.join('|')})`,
];

module.exports = {
  projects: [
    {
      // Domain logic and services need no renderer.
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/platform/'],
      transformIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
      testMatch: [
        '<rootDir>/__tests__/**/*.test.tsx',
        '<rootDir>/__tests__/platform/**/*.test.ts',
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        '@shopify/react-native-skia/jestSetup.js',
        '<rootDir>/__tests__/support/setUpNative.js',
      ],
      transformIgnorePatterns,
    },
  ],
};
