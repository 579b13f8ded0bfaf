import * as Location from "expo-location";
import { Platform } from "react-native";

import { lifecycle } from "./lifecycle";
import { location } from "./location";

jest.mock("expo", () => ({ requireNativeModule: () => ({}) }));
jest.mock("expo-linking", () => ({}));
jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

function createPosition(accuracy) {
  return {
    coords: { latitude: -22.9068, longitude: -43.1729, accuracy },
    timestamp: Date.parse("2027-01-10T09:00:00Z"),
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it("converts a position to a fix", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(createPosition(12));

  await expect(location.requestFix(10_000)).resolves.toEqual({
    lat: -22.9068,
    lon: -43.1729,
    accuracyM: 12,
    source: "gps",
    takenAt: "2027-01-10T09:00:00.000Z",
  });
});

it("labels a coarse position as network", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(createPosition(800));

  await expect(location.getLastKnownFix()).resolves.toMatchObject({
    source: "network",
  });
});

it("returns null for a position with a negative accuracy", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(createPosition(-1));

  await expect(location.getLastKnownFix()).resolves.toBeNull();
});

it("returns null at the timeout when the request never returns", async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const fix = location.requestFix(10_000);
  await jest.advanceTimersByTimeAsync(10_000);

  await expect(fix).resolves.toBeNull();
});

it("returns null when the request fails", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("off"));

  await expect(location.requestFix(10_000)).resolves.toBeNull();
});

it("requests no position without the permission", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(location.requestFix(10_000)).resolves.toBeNull();

  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it("disables Android's location settings dialog", async () => {
  await location.requestFix(10_000);

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

if (Platform.OS === "android") {
  it("repeats a background request that preceded the alert service", async () => {
    jest.spyOn(lifecycle, "isForeground").mockReturnValue(false);
    Location.getCurrentPositionAsync
      .mockRejectedValueOnce(new Error("unavailable"))
      .mockResolvedValueOnce(createPosition(12));

    const fix = location.requestFix(10_000);
    await jest.advanceTimersByTimeAsync(1500);

    await expect(fix).resolves.toMatchObject({ accuracyM: 12 });
  });
}
