const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const jestPlugin = require("eslint-plugin-jest");
const playwrightPlugin = require("eslint-plugin-playwright");
const globals = require("globals");

const accessibilityRules = require("./scripts/eslint/accessibility");
const importRules = require("./scripts/eslint/imports");
const runtimeRules = require("./scripts/eslint/runtime");

const JEST_FILES = ["**/*.test.js", "dev/testing/**"];

module.exports = defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "**/*.d.ts",
    "android/",
    "ios/",
    "server/",
    "coverage/",
    "playwright-report/",
    "test-results/",
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: "jsconfig.json" } },
      // React Native is published with Flow syntax, which the import rules cannot parse.
      "import/ignore": ["node_modules"],
    },
    rules: {
      "max-lines": ["error", 250],
      "no-warning-comments": "error",
    },
  },
  {
    files: [
      "**/*.config.js",
      "dev/stack/**",
      "e2e/**",
      "plugins/**",
      "scripts/**",
      ...JEST_FILES,
    ],
    languageOptions: { globals: globals.node },
    rules: { "expo/no-env-var-destructuring": "off" },
  },
  {
    // These scripts have their own package.json, which `npm ci` does not install.
    files: ["scripts/map/**"],
    rules: { "import/no-unresolved": "off" },
  },
  ...importRules.configs,
  {
    files: ["src/**"],
    ignores: JEST_FILES,
    rules: {
      "no-restricted-globals": ["error", ...runtimeRules.restrictedGlobals],
      "no-restricted-properties": [
        "error",
        ...runtimeRules.restrictedProperties,
      ],
      "no-restricted-syntax": [
        "error",
        ...accessibilityRules.restrictedSyntax,
        ...runtimeRules.restrictedSyntax,
      ],
    },
  },
  {
    // The map is a DOM component, which runs in a web view.
    files: ["src/services/map/**"],
    rules: { "no-restricted-globals": "off" },
  },
  {
    files: JEST_FILES,
    extends: [jestPlugin.configs["flat/recommended"]],
    rules: {
      "jest/expect-expect": [
        "error",
        { assertFunctionNames: ["expect", "expect*", "fc.assert"] },
      ],
    },
  },
  {
    files: ["dev/testing/**"],
    rules: { "jest/no-standalone-expect": "off" },
  },
  {
    files: ["e2e/**/*.spec.js"],
    extends: [playwrightPlugin.configs["flat/recommended"]],
    rules: {
      "playwright/expect-expect": [
        "error",
        {
          assertFunctionNames: ["capture"],
          assertFunctionPatterns: ["^expect"],
        },
      ],
    },
  },
]);
