const {configure} = require('@testing-library/react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A screen's modules are transformed when it first opens, which is slow on a cold cache.
jest.setTimeout(120_000);
configure({asyncUtilTimeout: 20_000});

// React Native defines this global, and ECharts detects its environment by it.
globalThis.self = globalThis;
