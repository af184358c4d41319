const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@dr.pogodin',
  '@sayem314',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/browser/'],
  testTimeout: 60_000,
  clearMocks: true,
  // With --expose-gc, this also collects garbage after each file. Otherwise a worker grows past
  // 1 GB, and on a loaded machine it cannot exit within the 500 ms that Jest allows.
  logHeapUsage: true,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpJest.ts'],
};
