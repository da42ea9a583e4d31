// Reads the release bundles' source maps and fails if one includes a module that must not ship.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["ios", "android", "web"];
const RELEASE_MODULE_PATTERN = /^\/(index\.js|App\.js|app\.json|src\/|core\/|assets\/)/;

function listProjectModules(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, "_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources)
    .filter((modulePath) => modulePath.startsWith("/") && !modulePath.startsWith("/node_modules/"));
}

for (const platform of PLATFORMS) {
  const modulePaths = listProjectModules(process.argv[2], platform);
  assert.ok(modulePaths.includes("/App.js"), `The ${platform} source map does not list /App.js`);
  const unexpectedPaths = modulePaths.filter(
    (modulePath) => !RELEASE_MODULE_PATTERN.test(modulePath) || modulePath.includes("/testing/"),
  );
  assert.deepEqual(unexpectedPaths, []);
  console.log(`${platform}: ${modulePaths.length} project modules, none from dev/ or the tests`);
}
