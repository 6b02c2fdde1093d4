/** Packages that are published as modern source, and need Babel as they do under Metro. */
const untranspiled = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  'color',
  'i18n-js',
  'make-plural',
  'uuid',
  '@hookform',
];

const project = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/tests/screens'],
    testMatch: ['**/*.test.js'],
    resolver: '<rootDir>/tests/support/screens/resolver.cjs',
    // The build of axios for phones needs XMLHttpRequest; Node's makes real calls.
    moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/screens/setup.js'],
  };
};

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 60_000,
  // A worker keeps some of every file that it has run, and would reach Node's heap limit.
  workerIdleMemoryLimit: '1GB',
};
