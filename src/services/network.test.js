import axios from "axios";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { network } from "./network";

jest.mock("axios", () => ({ get: jest.fn() }));
jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const VALIDATED = { isConnected: true, isInternetReachable: true };
const UNVALIDATED = { isConnected: true, isInternetReachable: false };
const DISCONNECTED = { isConnected: false, isInternetReachable: false };

function subscribeListener() {
  const listener = jest.fn();
  network.onChange(listener);
  return { listener, emitState: addNetworkStateListener.mock.lastCall[0] };
}

beforeEach(() => jest.resetAllMocks());

it.each([
  [VALIDATED, true],
  [DISCONNECTED, false],
  [{}, true],
])(
  "reports %j as online: %p, without a request",
  async (state, expectedIsOnline) => {
    getNetworkStateAsync.mockResolvedValue(state);

    expect(await network.isOnline()).toBe(expectedIsOnline);
    expect(axios.get).not.toHaveBeenCalled();
  },
);

it("is online on an unvalidated network that reaches the server", async () => {
  getNetworkStateAsync.mockResolvedValue(UNVALIDATED);
  axios.get.mockResolvedValue({ status: 200 });

  expect(await network.isOnline()).toBe(true);
});

it("is offline behind a captive portal", async () => {
  getNetworkStateAsync.mockResolvedValue(UNVALIDATED);
  axios.get.mockRejectedValue(new Error("Network Error"));

  expect(await network.isOnline()).toBe(false);
});

it("ignores a repeated state while online", async () => {
  const { listener, emitState } = subscribeListener();

  for (const state of [DISCONNECTED, VALIDATED, VALIDATED, DISCONNECTED]) {
    await emitState(state);
  }

  expect(listener.mock.calls).toEqual([[false], [true], [false]]);
});

it("reports a repeated state after a query found the phone offline", async () => {
  const { listener, emitState } = subscribeListener();
  await emitState(VALIDATED);
  getNetworkStateAsync.mockResolvedValue(DISCONNECTED);
  await network.isOnline();

  await emitState(VALIDATED);

  expect(listener.mock.calls).toEqual([[true], [true]]);
});

it("discards the probe of a network that has changed", async () => {
  const { listener, emitState } = subscribeListener();
  axios.get.mockRejectedValue(new Error("Network Error"));

  await Promise.all([emitState(UNVALIDATED), emitState(VALIDATED)]);

  expect(listener.mock.calls).toEqual([[true]]);
});
