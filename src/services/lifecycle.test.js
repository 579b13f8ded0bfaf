import { AppState } from "react-native";

import { lifecycle } from "./lifecycle";

function collectChanges(states) {
  AppState.currentState = "active";
  const changes = [];
  lifecycle.onChange((isForeground) => changes.push(isForeground));
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  states.forEach((state) => emitState(state));
  return changes;
}

it("stays in the foreground under a system prompt", () => {
  expect(collectChanges(["inactive", "active"])).toEqual([]);
});

it("reports leaving and returning once each", () => {
  const states = ["inactive", "background", "inactive", "active"];

  expect(collectChanges(states)).toEqual([false, true]);
});
