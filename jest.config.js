// Set before the workers start, which inherit it.
process.env.TZ = "Europe/Paris";

const NATIVE_TEST_DIRECTORIES = [
  "app",
  "navigation",
  "scenes",
  "containers",
  "components",
  "theme",
  "hooks",
  "services",
].map((name) => `<rootDir>/src/${name}/`);

// Package name prefixes that are published as ES modules or with Flow syntax.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@rapideditor/country-coder",
];

const sharedOptions = {
  modulePathIgnorePatterns: [
    "<rootDir>/(server|android|ios|dist|dev/dist|test-results)/",
  ],
  moduleNameMapper: { "^~/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
    "/node_modules/@react-native/babel-preset/",
  ],
};

function createNativeProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: NATIVE_TEST_DIRECTORIES.map((path) => `${path}**/*.test.js`),
    transform: { "\\.mjs$": "babel-jest" },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setUpNativeTests.js"],
  };
}

module.exports = {
  // The first test of a file also pays for transforming React Native.
  testTimeout: 120_000,
  // A worker's heap grows with each test file, and a large one is too slow to exit.
  workerIdleMemoryLimit: "800MB",
  projects: [
    {
      ...sharedOptions,
      displayName: "logic",
      testMatch: ["<rootDir>/**/*.test.js"],
      testPathIgnorePatterns: ["/node_modules/", ...NATIVE_TEST_DIRECTORIES],
      transform: { "\\.m?js$": "babel-jest" },
    },
    createNativeProject("android"),
    createNativeProject("ios"),
  ],
};
