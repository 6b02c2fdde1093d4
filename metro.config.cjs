const { getDefaultConfig } = require('expo/metro-config');
const { swappedModule } = require('./module-swaps.cjs');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('woff2');
config.resolver.resolveRequest = (context, request, platform) => {
  const filePath = swappedModule(request, context.originModulePath);
  return filePath
    ? { type: 'sourceFile', filePath }
    : context.resolveRequest(context, request, platform);
};

module.exports = config;
