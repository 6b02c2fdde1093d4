const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const { swappedModule } = require('../../../module-swaps.cjs');

module.exports = (request, options) =>
  swappedModule(request, options.basedir) ?? resolveForReactNative(request, options);
