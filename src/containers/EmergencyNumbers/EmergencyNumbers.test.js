import { screen, userEvent, within } from "@testing-library/react-native";

import { POSITIONS } from "../../../dev/sampleData";
import { renderApp } from "../../../dev/testing/renderApp";

const NO_LOCATION_ACCESS = { permissions: { location: "denied" } };

const findButton = (name) =>
  within(screen.getByTestId("emergency-numbers")).findByRole("button", {
    name,
  });

beforeEach(() => jest.useFakeTimers());

describe("the emergency numbers on Home", () => {
  it("shows France's numbers for a location in France", async () => {
    await renderApp({
      position: POSITIONS.lyon,
      networkCountryCode: "US",
      simCountryCode: "US",
    });

    expect(
      await findButton("France, From your location · just now"),
    ).toBeOnTheScreen();
    expect(await findButton("Police, call 17")).toBeOnTheScreen();
    expect(await findButton("Fire, call 18")).toBeOnTheScreen();
    expect(await findButton("Ambulance, call 15")).toBeOnTheScreen();
  });

  it("shows the last known country while the GPS has no answer", async () => {
    const takenAt = new Date(Date.now() - 20.5 * 60_000).toISOString();
    await renderApp({
      isGpsHung: true,
      hasSignal: false,
      location: { fix: { ...POSITIONS.rio, countryCode: "BR", takenAt } },
    });

    expect(
      await findButton("Brazil, From your location · 20 min ago"),
    ).toBeOnTheScreen();
  });

  it("refreshes the country when Home regains focus", async () => {
    const app = await renderApp({ route: "Countries" });
    await app.setPhoneState({ position: POSITIONS.tokyo });

    await app.goBack();

    expect(await findButton("Police, call 110")).toBeOnTheScreen();
  });

  it("refreshes the country when the app returns to the foreground", async () => {
    const app = await renderApp();
    await app.setPhoneState({ isForeground: false, position: POSITIONS.tokyo });

    await app.setPhoneState({ isForeground: true });

    expect(await findButton("Police, call 110")).toBeOnTheScreen();
  });

  it("marks the SIM's country as a guess", async () => {
    await renderApp({
      ...NO_LOCATION_ACCESS,
      platform: "android",
      hasSignal: false,
      simCountryCode: "GB",
    });

    expect(
      await findButton("United Kingdom, A guess from your SIM card"),
    ).toBeOnTheScreen();
  });

  it("marks the IP address's country as a guess", async () => {
    const utcOffsetMinutes = -new Date().getTimezoneOffset();
    await renderApp({
      ...NO_LOCATION_ACCESS,
      hasSignal: false,
      apiSwitches: {
        ipLocation: {
          lat: 52.5,
          lon: 13.4,
          accuracyM: 50_000,
          countryCode: "DE",
          utcOffsetMinutes,
        },
      },
    });

    expect(
      await findButton("Germany, A guess from your internet connection"),
    ).toBeOnTheScreen();
  });

  describe("without any source", () => {
    const options = { ...NO_LOCATION_ACCESS, hasSignal: false, simCount: 0 };

    it("dials 112", async () => {
      const app = await renderApp(options);

      await userEvent.press(await findButton(/call 112$/));

      expect(app.phone.getState().dialledNumbers).toEqual(["112"]);
    });

    it("opens the country list", async () => {
      const app = await renderApp(options);

      await userEvent.press(await findButton(/^Country unknown/));

      expect(app.getRouteName()).toBe("Countries");
    });
  });
});
