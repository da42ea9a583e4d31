// These packages publish JSX, Flow or ES modules, which Jest must transform.
const TRANSFORMED_PACKAGE_PREFIXES = [
  "@expo",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "expo",
  "immer",
  "react-native",
  "react-redux",
  "standard-navigation",
  "uniwind",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // In dev/, *.test.js files belong to Node's test runner.
    testMatch: ["<rootDir>/src/**/*.test.js", "<rootDir>/dev/app/**/*.spec.js"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/src/testing/setupJest.js"],
    moduleNameMapper: { "\\.css$": "<rootDir>/src/testing/emptyModule.js" },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 60_000 };
