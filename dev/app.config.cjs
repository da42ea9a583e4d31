const path = require("node:path");

const appConfig = require("../app.json");

// Asset paths in app.json are relative to the repository root, not to this project.
function resolveAssetPath(_key, value) {
  const isRelativePath = typeof value === "string" && value.startsWith("./");
  return isRelativePath ? path.join(__dirname, "..", value) : value;
}

module.exports = JSON.parse(JSON.stringify(appConfig), resolveAssetPath);
