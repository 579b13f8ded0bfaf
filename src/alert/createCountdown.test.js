import { POSITIONS } from "../../dev/sampleData";
import {
  advanceTime,
  getLatestAlert,
  listSentTexts,
  MINUTE_MS,
  raiseAlert,
  START_TIME_MS,
  startScenario,
} from "../../dev/testing/engineScenario";
import { getAlertState } from "./selectors";

const getFirstSendTimeMs = (app) =>
  app.phone.getState().sentTexts[0].atMs - START_TIME_MS;

it("sends no SMS when cancelled at 3 s", async () => {
  const app = await startScenario();
  app.engine.startAlert({ trigger: "button" });
  await advanceTime(3000);
  app.engine.cancelAlert();
  await advanceTime(MINUTE_MS);
  expect(getAlertState(getLatestAlert(app))).toBe("cancelled");
  expect(app.phone.getState().smsAttempts).toEqual([]);
});

it.each([
  ["button", 0, 0],
  ["button", 10, 10_000],
  ["power", 0, 3000],
])(
  "sends a %s alert with a %i s setting after %i ms",
  async (trigger, countdownSec, expectedMs) => {
    const app = await startScenario({ settings: { countdownSec } });
    app.engine.startAlert({ trigger });
    await advanceTime(MINUTE_MS);
    expect(getFirstSendTimeMs(app)).toBe(expectedMs);
  },
);

it("vibrates once a second", async () => {
  const app = await startScenario();
  await raiseAlert(app);
  expect(app.phone.getState().vibrations).toEqual(Array(5).fill("tick"));
});

it("sends 3 s after a default button countdown when the GPS and the server hang", async () => {
  const app = await startScenario({
    isGpsHung: true,
    apiSwitches: { mode: "hang" },
  });
  app.engine.prepareAlert();
  await advanceTime(2000);
  app.engine.startAlert({ trigger: "button" });
  await advanceTime(MINUTE_MS);
  expect(getFirstSendTimeMs(app)).toBe(2000 + 5000 + 3000);
});

it("ends the location wait as soon as a fix arrives", async () => {
  const app = await startScenario({ fixDelayMs: 7000 });
  app.engine.startAlert({ trigger: "button" });
  await advanceTime(MINUTE_MS);
  expect(getFirstSendTimeMs(app)).toBe(7000);
});

it("does not wait when the last fix is under 10 min old", async () => {
  const takenAt = new Date(START_TIME_MS - 9 * MINUTE_MS).toISOString();
  const app = await startScenario({
    isGpsHung: true,
    lastKnownFix: { ...POSITIONS.lyon, takenAt },
  });
  await raiseAlert(app);
  expect(listSentTexts(app)).toEqual([expect.stringContaining("(9 min ago)")]);
});

it("does not wait for the IP lookup when location is denied", async () => {
  const app = await startScenario({
    permissions: { location: "denied" },
    apiSwitches: { mode: "hang" },
    isForeground: false,
  });
  await raiseAlert(app, { trigger: "power" });
  expect(listSentTexts(app)).toEqual([
    expect.stringContaining("location unavailable"),
  ]);
});

it("skips the countdown and the location wait on Send now", async () => {
  const app = await startScenario({ isGpsHung: true });
  app.engine.startAlert({ trigger: "button" });
  app.engine.sendNow();
  await advanceTime(0);
  expect(listSentTexts(app)).toHaveLength(1);
});

it("sends on time when the process is killed during the countdown", async () => {
  const app = await startScenario();
  app.engine.startAlert({ trigger: "button" });
  await advanceTime(2000);
  app.kill();
  await advanceTime(MINUTE_MS);
  expect(getFirstSendTimeMs(app)).toBe(5000);
});

it("lets a Cancel that starts the process beat a countdown that has just ended", async () => {
  const app = await startScenario();
  app.engine.startAlert({ trigger: "button" });
  await advanceTime(4000);
  app.kill();
  jest.setSystemTime(START_TIME_MS + 5100);
  app.phone.sendCommand({ type: "cancel", alertId: getLatestAlert(app).id });
  await advanceTime(MINUTE_MS);
  expect(listSentTexts(app)).toEqual([]);
});

it("does not lengthen the countdown when the clock is set back", async () => {
  const app = await startScenario();
  app.engine.startAlert({ trigger: "button" });
  await advanceTime(500);
  jest.setSystemTime(START_TIME_MS - 60 * MINUTE_MS);
  await advanceTime(6000);
  expect(listSentTexts(app)).toHaveLength(1);
});

describe("found more than 2 min overdue", () => {
  async function reopenAfterTenMinutes() {
    const app = await startScenario({ platform: "ios" });
    app.engine.startAlert({ trigger: "button" });
    await advanceTime(1000);
    app.kill();
    await advanceTime(10 * MINUTE_MS);
    await app.launch();
    await advanceTime(0);
    return app;
  }

  it("starts again at 30 s", async () => {
    const app = await reopenAfterTenMinutes();
    expect(getLatestAlert(app).countdownEndsAtMs - Date.now()).toBe(30_000);
  });

  it("gives the original time", async () => {
    const app = await reopenAfterTenMinutes();
    await advanceTime(30_000);
    expect(listSentTexts(app)).toEqual([
      expect.stringContaining("10 Jan 21:47 UTC+1"),
    ]);
  });
});

it("asks for a fix again when the process dies during the countdown", async () => {
  const app = await startScenario({ isGpsHung: true });
  app.engine.startAlert({ trigger: "button" });
  await advanceTime(1000);
  app.kill();
  app.phone.setState({ isGpsHung: false });
  await advanceTime(10_000);
  expect(listSentTexts(app)).toEqual([expect.stringContaining("45.76404")]);
});

it("asks for no fix for an overdue countdown when location is turned off", async () => {
  const app = await startScenario({ settings: { includeLocation: false } });
  app.engine.startAlert({ trigger: "button" });
  jest.setSystemTime(START_TIME_MS + 10 * MINUTE_MS);
  await advanceTime(MINUTE_MS);
  expect(app.phone.getState().fixRequestCount).toBe(0);
});
