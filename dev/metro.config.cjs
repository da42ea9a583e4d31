const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const repositoryRoot = path.dirname(__dirname);
// uniwind joins its paths to the working directory.
const relativeRoot = path.relative(process.cwd(), repositoryRoot);

module.exports = withUniwindConfig(
  { ...getDefaultConfig(__dirname), watchFolders: [repositoryRoot] },
  {
    cssEntryFile: path.join(relativeRoot, "src/theme.css"),
    dtsFile: path.join(relativeRoot, "node_modules/.uniwind-types.d.ts"),
  },
);
