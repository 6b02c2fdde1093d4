const path = require('node:path');

const tabsPackage = path.join('@react-navigation', 'material-bottom-tabs');
const webAnimation = /react-native-web.*(?:Timing|Spring|Decay)Animation\.js$/;

/**
 * The file of ours that stands in for a library's import, if any. Metro and jest both ask here.
 * @param {string} request
 * @param {string} importer
 */
exports.swappedModule = (request, importer) => {
  if (request === '@react-navigation/native' && importer.includes(tabsPackage)) {
    return path.join(__dirname, 'src/navigation/tabsAdapter.js');
  }
  // Paper draws every icon with this component, whose font alone weighs 592 KB.
  if (request.endsWith('vector-icons/MaterialCommunityIcons')) {
    return path.join(__dirname, 'src/components/PathIcon.js');
  }
  if (request.endsWith('/NativeAnimatedHelper') && webAnimation.test(importer)) {
    return path.join(__dirname, 'src/components/animationDriver.js');
  }
  return undefined;
};
