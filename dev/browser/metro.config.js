const { createMetroConfig } = require("../../create-metro-config");

const config = createMetroConfig(__dirname);
config.resolver.assetExts.push("wasm");

module.exports = config;
