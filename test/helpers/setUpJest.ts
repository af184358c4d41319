import fc from 'fast-check';
import '@shopify/flash-list/jestSetup';

fc.configureGlobal({ seed: 20270111, numRuns: 100 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
