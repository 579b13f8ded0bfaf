import { getCountries } from "~/countries/countries";

import { CONTACTS, POSITIONS } from "../../dev/sampleData";
import {
  advanceTime,
  HOUR_MS,
  listSentTexts,
  MINUTE_MS,
  raiseAlert,
  START_TIME_MS,
  startAlertScenario,
  startScenario,
} from "../../dev/testing/engineScenario";

const DEFAULT_TEXT =
  "I need help. Please call me now, and call the police if I don't answer.";

it("sends the message, the location and the sender line", async () => {
  const app = await startAlertScenario({ settings: { userName: "Alex" } });
  expect(listSentTexts(app)[0].split("\n")).toEqual([
    DEFAULT_TEXT,
    "Last known location: https://maps.google.com/?q=45.76404,4.83566 (0 min ago)",
    "Alex, France, 10 Jan 21:47 UTC+1, battery 64%",
  ]);
});

it("sends what the preview shows", async () => {
  const app = await startAlertScenario({
    settings: { messageText: "I’m near the café…" },
  });
  expect(listSentTexts(app)).toEqual([app.engine.previewAlert().text]);
});

it("leaves out the location, country and battery level when they are turned off", async () => {
  const app = await startAlertScenario({
    settings: { includeLocation: false, includeBattery: false },
  });
  expect(listSentTexts(app)).toEqual([`${DEFAULT_TEXT}\n10 Jan 21:47 UTC+1`]);
});

it("sends the default text when the message is blank", async () => {
  const app = await startAlertScenario({ settings: { messageText: " \n " } });
  expect(listSentTexts(app)[0]).toContain(DEFAULT_TEXT);
});

it("keeps interpolation syntax in the user's name as text", async () => {
  const app = await startAlertScenario({
    contacts: [CONTACTS.emailOnly],
    isSignedIn: true,
    settings: { userName: "$t(note) {{name}} <b>" },
  });
  expect(app.phone.api.getSentMails()[0].subject).toBe(
    "SOS: $t(note) {{name}} <b> needs help",
  );
});

it.each(["de", "pt", "ar", "fr"])(
  "writes the same link for negative coordinates in the locale %s",
  async (languageCode) => {
    const app = await startAlertScenario({
      position: POSITIONS.rio,
      locales: [{ languageCode, regionCode: "BR" }],
    });
    expect(listSentTexts(app)[0]).toContain(
      "https://maps.google.com/?q=-22.95192,-43.21049 ",
    );
  },
);

it("states the age of a 6 h old fix", async () => {
  const takenAt = new Date(START_TIME_MS - 6 * HOUR_MS).toISOString();
  const app = await startAlertScenario({
    position: null,
    lastKnownFix: { ...POSITIONS.lyon, takenAt },
  });
  await advanceTime(5000);
  expect(listSentTexts(app)[0]).toContain("(360 min ago)");
});

it("names no country from an old fix that no network confirms", async () => {
  const takenAt = new Date(START_TIME_MS - 6 * HOUR_MS).toISOString();
  const app = await startAlertScenario({
    platform: "ios",
    position: null,
    lastKnownFix: { ...POSITIONS.lyon, takenAt },
  });
  await advanceTime(5000);
  expect(listSentTexts(app)).toEqual([expect.not.stringContaining("France")]);
});

it("computes the age when the text leaves", async () => {
  const app = await startAlertScenario({ hasSignal: false });
  await advanceTime(20 * MINUTE_MS);
  app.phone.setState({ hasSignal: true });
  await advanceTime(0);
  expect(listSentTexts(app)[0]).toContain("(20 min ago)");
});

it("labels an IP location as approximate", async () => {
  const ipLocation = {
    lat: 48.85,
    lon: 2.35,
    countryCode: "FR",
    accuracyM: 20_000,
    utcOffsetMinutes: 60,
  };
  const app = await startAlertScenario({
    permissions: { location: "denied" },
    apiSwitches: { ipLocation },
  });
  expect(listSentTexts(app)[0]).toContain(
    "?q=48.85000,2.35000 (0 min ago), approximate",
  );
});

it("lists the country's emergency numbers in the email", async () => {
  const app = await startAlertScenario({
    contacts: [CONTACTS.emailOnly],
    isSignedIn: true,
  });
  expect(app.phone.api.getSentMails()[0].body).toContain(
    "Emergency numbers in France (they work only from there):\nPolice: 17\nFire: 18\nAmbulance: 15",
  );
});

it.each(["en", "fr"])(
  "fits the default %s message with every line in 2 parts, in every country",
  async (language) => {
    const app = await startScenario({
      settings: { language, userName: "Alexandra Dupont-Martin" },
    });
    // "août" has a character outside GSM-7.
    jest.setSystemTime(Date.parse("2027-08-28T12:00:00Z"));
    const fix = { ...POSITIONS.rio, takenAt: new Date().toISOString() };
    const partCounts = getCountries().map(({ code }) => {
      app.stores.location.setState({ fix: { ...fix, countryCode: code } });
      return app.engine.previewAlert({ hasKeyword: true }).partCount;
    });
    expect(Math.max(...partCounts)).toBe(2);
  },
);

describe("siren keyword", () => {
  it("is appended only for contacts with the toggle on", async () => {
    const app = await startAlertScenario({
      contacts: [CONTACTS.smsOnly, CONTACTS.withSiren],
    });
    expect(
      listSentTexts(app).map((text) => text.endsWith("\n#SOSSIREN#")),
    ).toEqual([false, true]);
  });

  it.each(["Help #SOSSIREN#", "Help #sossiren#", "Help #SOS#SOSSIREN#SIREN#"])(
    "is absent from a test of %j",
    async (messageText) => {
      const app = await startScenario({
        contacts: [CONTACTS.withSiren],
        settings: { messageText },
      });
      await raiseAlert(app, { trigger: "test" });
      expect(listSentTexts(app)[0]).toMatch(
        /^TEST - Help\nLast known location[^#]+$/,
      );
    },
  );
});
