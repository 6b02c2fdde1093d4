const path = require('node:path');
const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const { swapFor } = require('../../../module-swaps.cjs');

module.exports = (request, options) => {
  const standIn = swapFor(request, options.basedir)?.standIn;
  return standIn ? path.join(options.rootDir, standIn) : resolveForReactNative(request, options);
};
