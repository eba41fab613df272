const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration that the phone and the preview share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // inlineRequires defers the evaluation of a module until its first use, so
  // a screen's dependencies load when the screen opens, not at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
