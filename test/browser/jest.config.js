/** Targets Node, so that functions passed to page.evaluate need no Babel helpers. */
const babelOptions = {
  configFile: false,
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};

module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/*.test.ts'],
  testTimeout: 180_000,
  maxWorkers: 2,
  transform: { '\\.ts$': ['babel-jest', babelOptions] },
  globalSetup: '<rootDir>/helpers/globalSetup.ts',
  globalTeardown: '<rootDir>/helpers/globalTeardown.ts',
};
