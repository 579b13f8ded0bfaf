/** Each layer may import itself and the ones after it. */
const UI_LAYERS = [
  ["app"],
  ["navigation"],
  ["scenes"],
  ["containers"],
  ["components", "hooks"],
  ["theme"],
];
const UI_DIRECTORIES = UI_LAYERS.flat();

const FEATURE_DIRECTORIES = [
  "account",
  "alert",
  "checkIn",
  "contacts",
  "countries",
  "delivery",
  "i18n",
  "location",
  "network",
  "photoMail",
  "readiness",
  "remoteSiren",
  "runtime",
  "storage",
  "stores",
  "triggers",
];

const TEST_FILES = ["**/*.test.js"];

const getPaths = (directories) => directories.map((name) => `src/${name}`);
const getFiles = (directories) => directories.map((name) => `src/${name}/**`);

const ZONES = [
  ...UI_LAYERS.slice(1).map((layer, index) => ({
    target: getPaths(layer),
    from: getPaths(UI_LAYERS.slice(0, index + 1).flat()),
    message: `Imports run one way: ${UI_LAYERS.join(" > ")}.`,
  })),
  {
    target: getPaths(FEATURE_DIRECTORIES),
    from: getPaths(UI_DIRECTORIES),
    message: "Feature logic does not depend on the UI.",
  },
  {
    target: "src/services",
    from: getPaths(UI_DIRECTORIES.filter((name) => name !== "theme")),
    message: "A service does not depend on the UI.",
  },
  {
    target: getPaths([...UI_DIRECTORIES, ...FEATURE_DIRECTORIES]),
    from: ["src/services", "modules"],
    message: "Services arrive as arguments, or through useRuntime().",
  },
  {
    target: ["index.js", "src", "modules"],
    from: "dev",
    message: "Only tests import from dev/.",
  },
];

const DEVICE_MESSAGE = "Device modules are imported only in src/services.";

const DEVICE_IMPORTS = {
  patterns: [
    {
      group: [
        "expo-*",
        "!expo-font",
        "!expo-linear-gradient",
        "!expo-status-bar",
        "@react-native-async-storage/*",
        "react-native-webview",
      ],
      message: DEVICE_MESSAGE,
    },
  ],
  paths: [
    {
      name: "react-native",
      importNames: [
        "AppState",
        "Linking",
        "NativeModules",
        "PermissionsAndroid",
        "Share",
        "Vibration",
      ],
      message: DEVICE_MESSAGE,
    },
  ],
};

const FRAMEWORK_IMPORTS = {
  patterns: [
    {
      regex: "^@?(react|expo)($|[-/])",
      message: "Feature logic imports neither React nor Expo.",
    },
  ],
};

module.exports = {
  configs: [
    {
      files: ["index.js", "src/**", "modules/**"],
      ignores: TEST_FILES,
      rules: { "import/no-restricted-paths": ["error", { zones: ZONES }] },
    },
    {
      files: getFiles(UI_DIRECTORIES),
      ignores: TEST_FILES,
      rules: { "no-restricted-imports": ["error", DEVICE_IMPORTS] },
    },
    {
      files: getFiles(FEATURE_DIRECTORIES),
      rules: { "no-restricted-imports": ["error", FRAMEWORK_IMPORTS] },
    },
  ],
};
