import { CONTACTS, POSITIONS } from "../../dev/sampleData";
import {
  advanceTime,
  getLatestAlert,
  HOUR_MS,
  listSentSubjects,
  listSentTexts,
  MINUTE_MS,
  raiseAlert,
  START_TIME_MS,
  startAlertScenario,
  startScenario,
} from "../../dev/testing/engineScenario";
import { getLocationUpdateState } from "./selectors";

// 0.001 degrees of latitude are 111 m.
const offsetNorth = (degrees, accuracyM = 12) => ({
  ...POSITIONS.lyon,
  lat: POSITIONS.lyon.lat + degrees,
  accuracyM,
});
const createDrive = (minuteCount) =>
  Array.from({ length: minuteCount }, (_, index) =>
    offsetNorth(0.01 * (index + 1)),
  );
const listUpdates = (app) =>
  listSentTexts(app).filter((text) => text.startsWith("SOS update"));

/** Holds each position for one minute. */
async function replay(app, positions) {
  for (const position of positions) {
    app.phone.setState({ position });
    await advanceTime(MINUTE_MS);
  }
}

it("sends an update every 2 min during a drive", async () => {
  const app = await startAlertScenario({ settings: { userName: "Alex" } });
  await replay(app, createDrive(5));
  expect(listUpdates(app)).toEqual([
    "SOS update: https://maps.google.com/?q=45.78404,4.83566\nAlex, 10 Jan 21:49 UTC+1, battery 64%",
    "SOS update: https://maps.google.com/?q=45.80404,4.83566\nAlex, 10 Jan 21:51 UTC+1, battery 64%",
  ]);
});

it("sends nothing for a stationary phone with GPS jitter", async () => {
  const app = await startAlertScenario();
  await replay(
    app,
    [0.0003, -0.0008, 0.0005, 0.0008].map((degrees) => offsetNorth(degrees)),
  );
  await replay(app, [offsetNorth(0.004, 600), offsetNorth(-0.005, 900)]);
  expect(listUpdates(app)).toEqual([]);
});

it("sends the exit's position after a tunnel", async () => {
  const app = await startAlertScenario();
  app.phone.setState({ hasSignal: false });
  await replay(app, [...createDrive(2), null, null, null, offsetNorth(0.06)]);
  app.phone.setState({ hasSignal: true });
  await advanceTime(MINUTE_MS);
  expect(listUpdates(app)).toEqual([
    "SOS update: https://maps.google.com/?q=45.82404,4.83566\n10 Jan 21:53 UTC+1, battery 64%",
  ]);
});

it("never overtakes the alert", async () => {
  const app = await startAlertScenario({ hasSignal: false });
  await replay(app, createDrive(4));
  app.phone.setState({ hasSignal: true });
  await advanceTime(1000);
  expect(listSentTexts(app).map((text) => text.slice(0, 10))).toEqual([
    "I need hel",
    "SOS update",
  ]);
});

it("is one GSM-7 part without the keyword, whatever the name", async () => {
  const app = await startAlertScenario({
    contacts: [CONTACTS.withSiren],
    settings: { language: "fr", userName: "François 山田 ".repeat(4) },
  });
  await replay(app, createDrive(2));
  expect(app.phone.getState().sentTexts[1]).toMatchObject({
    partCount: 1,
    text: expect.not.stringContaining("#"),
  });
});

it("stops after 12 updates", async () => {
  const app = await startAlertScenario();
  await replay(app, createDrive(40));
  expect(listUpdates(app)).toHaveLength(12);
});

it("pauses after 1 h", async () => {
  const app = await startAlertScenario();
  await advanceTime(HOUR_MS);
  expect(
    getLocationUpdateState(
      getLatestAlert(app),
      app.stores.settings.getState(),
      Date.now(),
    ),
  ).toBe("paused");
});

it("sends again when resumed", async () => {
  const app = await startAlertScenario();
  await advanceTime(HOUR_MS);
  await replay(app, createDrive(4));
  app.engine.resumeLocationUpdates();
  await advanceTime(1000);
  expect(listUpdates(app)).toHaveLength(1);
});

it.each([{ sendLocationUpdates: false }, { includeLocation: false }])(
  "sends none with %j",
  async (settings) => {
    const app = await startAlertScenario({ settings });
    await replay(app, createDrive(5));
    expect(listUpdates(app)).toEqual([]);
  },
);

it("sends none for a test", async () => {
  const app = await startScenario();
  await raiseAlert(app, { trigger: "test" });
  await replay(app, createDrive(5));
  expect(listUpdates(app)).toEqual([]);
});

it("follows a 6 h old fix with the first new one at once", async () => {
  const lastKnownFix = {
    ...POSITIONS.lyon,
    takenAt: new Date(START_TIME_MS - 6 * HOUR_MS).toISOString(),
  };
  const app = await startAlertScenario({
    lastKnownFix,
    fixDelayMs: 20_000,
    settings: { sendLocationUpdates: false },
  });
  await advanceTime(15_000);
  expect(listUpdates(app)).toHaveLength(1);
});

describe("on iOS", () => {
  const options = {
    platform: "ios",
    contacts: [CONTACTS.smsAndEmail],
    isSignedIn: true,
  };

  it("sends updates by email and opens no composer", async () => {
    const app = await startAlertScenario(options);
    await replay(app, createDrive(3));
    expect(listSentSubjects(app)).toEqual([
      "SOS: I need help",
      "SOS update: my new location",
    ]);
    expect(listUpdates(app)).toEqual([]);
  });

  it("texts the new location on request", async () => {
    const app = await startAlertScenario(options);
    app.phone.setState({ position: offsetNorth(0.01) });
    await app.engine.textCurrentLocation();
    await advanceTime(0);
    expect(listUpdates(app)).toEqual([
      expect.stringContaining("?q=45.77404,4.83566"),
    ]);
  });
});

it("sends the position after a retry, although it changed while the alert had failed", async () => {
  const app = await startAlertScenario({ nextSmsOutcomes: ["rejected"] });
  await replay(app, Array(5).fill(offsetNorth(0.01)));
  const { id, deliveries } = getLatestAlert(app);
  app.engine.retryDelivery(id, deliveries[0].id);
  await advanceTime(0);
  expect(listUpdates(app)).toEqual([expect.stringContaining("45.77404")]);
});
