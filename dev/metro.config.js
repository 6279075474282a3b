const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const fromRoot = (path) => join(__dirname, '..', path);
const config = getDefaultConfig(__dirname);
config.watchFolders.push(fromRoot('src'), fromRoot('assets'));

module.exports = withNativeWind(config, {
  input: fromRoot('src/theme/global.css'),
  configPath: fromRoot('tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
