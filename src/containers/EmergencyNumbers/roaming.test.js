import { act, screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { renderApp } from "../../../dev/testing/renderApp";

const MINUTE_MS = 60_000;
const TOKYO_TIMEZONE_OFFSET_MINUTES = -540;
const LONDON = { lat: 51.50735, lon: -0.12776, countryCode: "GB" };
const ANNEMASSE = { lat: 46.19439, lon: 6.23775, countryCode: "FR" };

const createFix = (position, ageMinutes) => ({
  ...position,
  accuracyM: 15,
  source: "gps",
  takenAt: new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString(),
});

/** The GPS gives nothing new, and roaming data leaves through London. */
function renderTravellerInJapan(options) {
  jest
    .spyOn(Date.prototype, "getTimezoneOffset")
    .mockReturnValue(TOKYO_TIMEZONE_OFFSET_MINUTES);
  return renderApp({
    contacts: [CONTACTS.smsOnly],
    position: null,
    simCountryCode: "GB",
    networkCountryCode: "JP",
    apiSwitches: {
      ipLocation: { ...LONDON, accuracyM: 20_000, utcOffsetMinutes: 0 },
    },
    ...options,
  });
}

async function sendAlert(app) {
  await act(() => app.engine.startAlert({ trigger: "button" }));
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  const { sentTexts, composerCalls } = app.phone.getState();
  return [...sentTexts, ...composerCalls][0].text;
}

const getButton = (name) => screen.getByRole("button", { name });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe("a British SIM in Japan, with yesterday's fix from London", () => {
  const renderTraveller = () =>
    renderTravellerInJapan({
      platform: "android",
      location: { fix: createFix(LONDON, 24 * 60) },
    });

  it("shows Japan's numbers on Home", async () => {
    await renderTraveller();

    expect(getButton("Japan, From your mobile network")).toBeOnTheScreen();
    expect(getButton("Police, call 110")).toBeOnTheScreen();
    expect(getButton("Ambulance, call 119")).toBeOnTheScreen();
  });

  it("sends an alert that places the user in Japan, not in London", async () => {
    const text = await sendAlert(await renderTraveller());

    expect(text).toMatch(/location unavailable/i);
    expect(text).toContain("Japan");
    expect(text).not.toMatch(/maps\.google|United Kingdom/);
  });
});

describe("a British iPhone in Japan, with no fix", () => {
  const renderTraveller = () => renderTravellerInJapan({ platform: "ios" });

  it("offers 112 on Home instead of Britain's numbers", async () => {
    const app = await renderTraveller();

    expect(app.stores.location.getState().ipFix.countryCode).toBe("GB");
    expect(getButton(/^Country unknown/)).toBeOnTheScreen();
    expect(getButton(/call 112$/)).toBeOnTheScreen();
  });

  it("sends an alert that does not place the user in London", async () => {
    const text = await sendAlert(await renderTraveller());

    expect(text).toMatch(/location unavailable/i);
    expect(text).not.toMatch(/maps\.google|United Kingdom/);
  });
});

describe("a 15-minute-old fix in France, on a Swiss network", () => {
  const renderTraveller = () =>
    renderApp({
      platform: "android",
      contacts: [CONTACTS.smsOnly],
      position: null,
      networkCountryCode: "CH",
      location: { fix: createFix(ANNEMASSE, 15) },
    });

  it("shows the numbers of the network that carries the call", async () => {
    await renderTraveller();

    expect(
      getButton("Switzerland, From your mobile network"),
    ).toBeOnTheScreen();
    expect(getButton("Police, call 117")).toBeOnTheScreen();
  });

  it("still sends the fix", async () => {
    const text = await sendAlert(await renderTraveller());

    expect(text).toContain(
      "https://maps.google.com/?q=46.19439,6.23775 (15 min ago)",
    );
  });
});
