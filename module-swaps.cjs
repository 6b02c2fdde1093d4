const path = require('node:path');

/**
 * Imports inside libraries that get a file of ours instead or, without a `standIn`, an empty module.
 * Metro and jest both read this list, and tests/ops/module-swaps.test.js checks that it still matches.
 * @type {{ library: string, request: RegExp, importer?: RegExp, standIn?: string }[]}
 */
const swaps = [
  // The tabs are written for React Navigation 6.
  {
    library: '@react-navigation/material-bottom-tabs',
    request: /^@react-navigation\/native$/,
    standIn: 'src/navigation/tabsAdapter.js',
  },
  // Paper draws every icon with this component, whose font alone weighs 592 KB.
  {
    library: 'react-native-paper',
    request: /vector-icons\/MaterialCommunityIcons$/,
    standIn: 'src/components/PathIcon.js',
  },
  // The web has no native animation driver, and would warn of that on every page.
  {
    library: 'react-native-web',
    request: /\/NativeAnimatedHelper$/,
    importer: /(?:Timing|Spring|Decay)Animation\.js$/,
    standIn: 'src/components/animationDriver.js',
  },
  // Zod's messages in sixty languages weigh 40 KB compressed, and the app words its own.
  { library: 'zod', request: /^\.\.\/locales\/index\./ },
];

/**
 * @param {string} request
 * @param {string} importer The importing file or, from jest, its folder.
 */
const swapFor = (request, importer) =>
  swaps.find(
    (swap) =>
      swap.request.test(request) &&
      importer.includes(path.join('node_modules', swap.library, '/')) &&
      (swap.importer?.test(importer) ?? true),
  );

module.exports = { swaps, swapFor };
