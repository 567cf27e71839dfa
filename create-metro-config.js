const { getDefaultConfig } = require("expo/metro-config");

/** An inlined import costs a call at each use. These modules are used in hot loops. */
const NON_INLINED_REQUIRES = [
  "react",
  "react/jsx-dev-runtime",
  "react/jsx-runtime",
  "react-native",
  ...["scalar", "point", "segment", "bounds"].map((name) => `@/engine/geometry/${name}`),
];

/** Returns the Metro configuration that the production and development entry points share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push("filbert");
  // On two cores, Metro would leave one idle.
  config.maxWorkers = Math.max(2, config.maxWorkers);
  // `inlineRequires` evaluates a module at its first use, so a launch does not evaluate the editor.
  config.transformer.getTransformOptions = async () => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: true,
      nonInlinedRequires: NON_INLINED_REQUIRES,
    },
  });
  return config;
}

module.exports = { createMetroConfig };
