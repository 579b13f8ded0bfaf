import { screen } from "@testing-library/react-native";

import { POSITIONS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

const FIX_TIMEOUT_MS = 30_000;
const CACHED_FIX = {
  ...POSITIONS.lyon,
  countryCode: "FR",
  takenAt: "2027-01-10T17:30:00.000Z",
};

const IP_LOCATION = {
  lat: 48.85,
  lon: 2.35,
  accuracyM: 20_000,
  countryCode: "FR",
  utcOffsetMinutes: 60,
};

const openLocation = (options) => renderApp({ route: "Location", ...options });

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T20:47:00Z") }));

describe("Location", () => {
  it("shows the map, country, coordinates, accuracy and source", async () => {
    await openLocation();

    expect(
      screen.getByTestId("map-view", { includeHiddenElements: true }),
    ).toHaveProp("accessibilityLabel", "Map at 45.76404, 4.83566 (light)");
    expect(screen.getByRole("heading", { name: "France" })).toBeOnTheScreen();
    expect(screen.getByText("45.76404, 4.83566")).toBeOnTheScreen();
    expect(screen.getByText("12 m")).toBeOnTheScreen();
    expect(screen.getByText("GPS")).toBeOnTheScreen();
  });

  it("keeps the age up to date", async () => {
    await openLocation();

    await advanceTime(125_000);

    expect(screen.getByText("2 min ago")).toBeOnTheScreen();
  });

  it("copies the coordinates", async () => {
    const app = await openLocation({ position: POSITIONS.rio });

    await pressButton(/^Copy coordinates/);

    expect(app.phone.getState().copiedTexts).toEqual(["-22.95192, -43.21049"]);
  });

  it("shares the link with the time of the location", async () => {
    const app = await openLocation();

    await pressButton("Share location");

    expect(app.phone.getState().sharedTexts).toEqual([
      "My location on 10 Jan 21:47 UTC+1: https://maps.google.com/?q=45.76404,4.83566",
    ]);
  });

  it("shows the new position after Refresh", async () => {
    const app = await openLocation();
    await app.setPhoneState({ position: POSITIONS.tokyo });

    await pressButton("Refresh");

    expect(
      await screen.findByRole("heading", { name: "Japan" }),
    ).toBeOnTheScreen();
  });

  it("says when Refresh finds nothing newer", async () => {
    const app = await openLocation();
    await app.setPhoneState({ position: null });

    await pressButton("Refresh");
    await advanceTime(FIX_TIMEOUT_MS);

    expect(screen.getByText("No newer location was found.")).toBeOnTheScreen();
  });

  it("names no country on the open sea", async () => {
    await openLocation({ position: POSITIONS.atlantic });

    expect(
      screen.getByRole("heading", { name: "Outside any country" }),
    ).toBeOnTheScreen();
  });

  it("shows the cached location with its time when offline", async () => {
    await openLocation({
      isOnline: false,
      position: null,
      location: { fix: CACHED_FIX },
    });

    expect(screen.getByText("You are offline")).toBeOnTheScreen();
    expect(
      screen.getByText("Last located 10 Jan 2027, 18:30"),
    ).toBeOnTheScreen();
  });

  it("hides an old location in another country than the network's", async () => {
    await openLocation({
      platform: "android",
      position: null,
      networkCountryCode: "JP",
      location: { fix: CACHED_FIX },
    });

    expect(screen.getByText("Finding your location…")).toBeOnTheScreen();
  });

  it("labels a location from the IP address as approximate", async () => {
    await openLocation({
      position: null,
      apiSwitches: { ipLocation: IP_LOCATION },
    });

    expect(screen.getByText("Approximate location")).toBeOnTheScreen();
  });

  it("shares a location from the IP address as approximate", async () => {
    const app = await openLocation({
      position: null,
      apiSwitches: { ipLocation: IP_LOCATION },
    });

    await pressButton("Share location");

    expect(app.phone.getState().sharedTexts[0]).toMatch(
      /^My approximate location/,
    );
  });

  it("keeps the approximate label beside the request for the permission", async () => {
    await openLocation({
      permissions: { location: "denied" },
      apiSwitches: { ipLocation: IP_LOCATION },
    });

    expect(screen.getByText("Approximate location")).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: "Allow location" }),
    ).toBeOnTheScreen();
  });

  it("shows an IP location without an accuracy or a UTC offset", async () => {
    await openLocation({
      platform: "android",
      position: null,
      apiSwitches: {
        ipLocation: { ...IP_LOCATION, accuracyM: null, utcOffsetMinutes: null },
      },
    });

    expect(screen.getByText("Approximate location")).toBeOnTheScreen();
    expect(screen.getByText("Unknown")).toBeOnTheScreen();
  });

  it("offers to try again when the search times out", async () => {
    const app = await openLocation({ position: null });
    await advanceTime(FIX_TIMEOUT_MS);
    await app.setPhoneState({ position: POSITIONS.lyon });

    await pressButton("Try again");

    expect(await screen.findByText("45.76404, 4.83566")).toBeOnTheScreen();
  });

  it("locates the user once they allow it", async () => {
    await openLocation({ permissions: { location: "undetermined" } });

    await pressButton("Allow location");

    expect(await screen.findByText("45.76404, 4.83566")).toBeOnTheScreen();
  });

  it.each([
    ["Open settings", { permissions: { location: "blocked" } }, "app"],
    ["Turn on location", { isLocationServiceEnabled: false }, "location"],
  ])(
    "opens system settings from %j",
    async (label, phoneState, expectedPage) => {
      const app = await openLocation(phoneState);

      await pressButton(label);

      expect(app.phone.getState().openedSettings).toEqual([expectedPage]);
    },
  );
});
