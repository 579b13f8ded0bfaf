import { CONTACTS, POSITIONS } from "../../dev/sampleData";
import {
  advanceTime,
  createSmsContacts,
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

const setClockBack = () => jest.setSystemTime(Date.now() - 6 * HOUR_MS);

describe("after the clock is set back 6 h", () => {
  it("a text without a report does not hold up the others", async () => {
    const app = await startAlertScenario({
      contacts: createSmsContacts(2),
      nextSmsOutcomes: ["noReport"],
    });
    setClockBack();
    await advanceTime(2 * MINUTE_MS);
    expect(listSentTexts(app)).toHaveLength(2);
  });

  it("an email keeps its retry", async () => {
    const app = await startAlertScenario({
      contacts: [CONTACTS.emailOnly],
      isSignedIn: true,
      apiSwitches: { mode: "unavailable" },
    });
    setClockBack();
    app.phone.api.setSwitches({ mode: "normal" });
    await advanceTime(MINUTE_MS);
    expect(listSentSubjects(app)).toEqual(["SOS: I need help"]);
  });

  it("location updates continue", async () => {
    const app = await startAlertScenario();
    setClockBack();
    app.phone.setState({ position: POSITIONS.tokyo });
    await advanceTime(5 * MINUTE_MS);
    expect(listSentTexts(app)[1]).toMatch(/^SOS update: .*35\.68124/);
  });

  it("the foreground service still stops after about 1 h", async () => {
    const app = await startAlertScenario();
    setClockBack();
    await advanceTime(HOUR_MS + 2 * MINUTE_MS);
    expect(app.phone.getState().serviceStatus).toBeNull();
  });

  it("test mode still ends after about 1 h", async () => {
    const app = await startScenario({
      settings: { testModeUntilMs: START_TIME_MS + HOUR_MS },
    });
    setClockBack();
    await advanceTime(HOUR_MS + 2 * MINUTE_MS);
    await raiseAlert(app);
    expect(getLatestAlert(app).testMode).toBe(false);
  });

  it("an alert waits for a new fix instead of sending one dated in the future", async () => {
    const app = await startScenario();
    await app.locator.refreshLocation();
    setClockBack();
    app.phone.setState({ position: POSITIONS.tokyo, fixDelayMs: 7000 });
    await raiseAlert(app);
    await advanceTime(2000);
    expect(listSentTexts(app)[0]).toContain("35.68124");
  });
});

it("dates a new fix by the phone's clock when the GPS time is ahead of it", async () => {
  const app = await startScenario();
  jest.spyOn(app.services.location, "requestFix").mockResolvedValue({
    ...POSITIONS.lyon,
    takenAt: "2027-01-10T21:47:00.000Z",
  });
  await app.locator.refreshLocation();
  expect(app.stores.location.getState().fix.takenAt).toBe(
    "2027-01-10T20:47:00.000Z",
  );
});
