import { configure } from "@testing-library/react-native";
import { Dimensions } from "react-native";

configure({ asyncUtilTimeout: 10_000 });

// The preset's font scale is 2, which would select the large-text layouts.
const metrics = { ...Dimensions.get("window"), fontScale: 1 };
Dimensions.set({ window: metrics, screen: metrics });

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

function ignoreLogs(level, isIgnored) {
  const log = console[level];
  console[level] = (...args) => {
    if (!isIgnored(...args.map(String))) log(...args);
  };
}

// The stack navigator imports this deprecated module.
ignoreLogs("warn", (message) =>
  message.startsWith("InteractionManager has been deprecated"),
);

// Screen transitions end on a timer of their own, outside any act() call.
ignoreLogs(
  "error",
  (message, componentName) =>
    message.includes("not wrapped in act") &&
    /^(Animated\(|StackView|Card)/.test(componentName),
);
