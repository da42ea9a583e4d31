const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const config = getDefaultConfig(__dirname);
// Metro caches modules with the API URL inlined. Without this, a build keeps the previous URL.
config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = withUniwindConfig(config, {
  cssEntryFile: "./src/theme.css",
  dtsFile: "./node_modules/.uniwind-types.d.ts",
});
