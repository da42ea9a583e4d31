const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

function forbidImports(files, workspaceNames) {
  const patterns = workspaceNames.map((name) => ({
    regex: `^(@chocks/|(\\.{1,2}/)+)${name}(/|$)`,
    message: `This layer must not depend on ${name}/. See docs/architecture.md.`,
  }));
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "test-results/", "playwright-report/"]),
  expoConfig,
  {
    // The default resolver cannot read the "exports" field of the workspaces.
    settings: { "import/resolver": { typescript: true } },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
      "id-length": ["error", { min: 2, exceptions: ["x", "y", "z", "_"], properties: "never" }],
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["{server,training,dev,e2e,bench,.ci}/**", "*.config.js"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["src/**/*.test.js", "src/testing/**", "*.test.js"],
    languageOptions: { globals: globals.jest },
  },
  forbidImports(["core/**"], ["src", "server", "training", "dev"]),
  forbidImports(["src/**", "App.js", "index.js"], ["server", "training", "dev"]),
  forbidImports(["server/**"], ["training", "dev"]),
  forbidImports(["training/**"], ["dev"]),
]);
