const { getDefaultConfig } = require("expo/metro-config");

/** Returns the Metro configuration that the production and development entry points share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push("filbert");
  // On two cores, Metro would leave one idle.
  config.maxWorkers = Math.max(2, config.maxWorkers);
  // `inlineRequires` evaluates a module at its first use, so a launch does not evaluate the editor.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
