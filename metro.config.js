const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's own defaults, in place of Expo's: a module loads at its first use and not at launch, and the bytecode
// is smaller.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: false, inlineRequires: true},
});

module.exports = config;
