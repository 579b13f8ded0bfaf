const { projects } = require("../../jest.config");

// The logic project, tuned for long runs.
module.exports = {
  ...projects.find(({ displayName }) => displayName === "logic"),
  rootDir: "../..",
  roots: ["<rootDir>/dev/faultInjection"],
  // Reading a global is slow in Jest's sandbox.
  sandboxInjectedGlobals: [
    "Array",
    "Boolean",
    "JSON",
    "Map",
    "Math",
    "Number",
    "Object",
    "Promise",
    "RegExp",
    "Set",
    "String",
    "Symbol",
  ],
  // Node runs the source's syntax faster than what the Expo preset compiles it to.
  transform: {
    "\\.m?js$": [
      "babel-jest",
      {
        configFile: false,
        plugins: ["@babel/plugin-transform-modules-commonjs"],
      },
    ],
  },
};
