import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { network } from "./network";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{}, true],
])("reports %j as online: %p", async (state, expectedIsOnline) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await network.isOnline()).toBe(expectedIsOnline);
});

it("ignores events that leave the reachability unchanged", () => {
  const listener = jest.fn();
  network.onChange(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  for (const isInternetReachable of [false, true, true, false]) {
    emitState({ isInternetReachable });
  }

  expect(listener.mock.calls).toEqual([[false], [true], [false]]);
});
