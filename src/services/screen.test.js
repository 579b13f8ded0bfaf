import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { screen } from "./screen";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

function recordCalls() {
  const calls = [];
  activateKeepAwakeAsync.mockImplementation(async () => calls.push("activate"));
  deactivateKeepAwake.mockImplementation(async () => calls.push("deactivate"));
  return calls;
}

it("clears an earlier activity's keep-awake before activating it", async () => {
  const calls = recordCalls();

  await screen.setKeepAwake(true);

  expect(calls).toEqual(["deactivate", "activate"]);
});

it("ends deactivated when disabled during an activation", async () => {
  const calls = recordCalls();

  await Promise.all([screen.setKeepAwake(true), screen.setKeepAwake(false)]);

  expect(calls.at(-1)).toBe("deactivate");
});
