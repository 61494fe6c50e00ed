const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const appRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [appRoot];
config.resolver.nodeModulesPaths = [path.join(appRoot, 'node_modules')];
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]node_modules[\\/]/].flat();

module.exports = withNativeWind(config, {
  input: './preview.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
