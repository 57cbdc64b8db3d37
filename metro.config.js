const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With inlineRequires a module is evaluated on first use, which shortens startup.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
