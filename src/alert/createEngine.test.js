import { CONTACTS } from "../../dev/sampleData";
import {
  advanceTime,
  getLatestAlert,
  HOUR_MS,
  listSentTexts,
  raiseAlert,
  START_TIME_MS,
  startAlertScenario,
  startScenario,
} from "../../dev/testing/engineScenario";
import { getAlertState, selectActiveAlert, selectAlerts } from "./selectors";

const listAlerts = (app) => selectAlerts(app.stores.outbox.getState());

describe("starting", () => {
  it("refuses an alert without contacts", async () => {
    const app = await startScenario({ contacts: [] });
    expect(app.engine.startAlert({ trigger: "button" })).toBe("noContacts");
    expect(listAlerts(app)).toEqual([]);
  });

  it("ignores a trigger during a real countdown", async () => {
    const app = await startScenario();
    app.engine.startAlert({ trigger: "button" });
    expect(app.engine.startAlert({ trigger: "power" })).toBe("ignored");
  });

  it("ignores a repeated trigger id after a restart", async () => {
    const app = await startScenario();
    app.engine.startAlert({ trigger: "notification", triggerId: "tap-1" });
    app.engine.cancelAlert();
    await advanceTime(0);
    await app.restart();
    expect(
      app.engine.startAlert({ trigger: "notification", triggerId: "tap-1" }),
    ).toBe("ignored");
  });

  it("replaces a test countdown with a real one", async () => {
    const app = await startScenario();
    app.engine.startAlert({ trigger: "test" });
    await raiseAlert(app);
    expect(listSentTexts(app)).toEqual([expect.stringMatching(/^I need help/)]);
  });

  it("refuses a test during a real alert", async () => {
    const app = await startAlertScenario();
    expect(app.engine.startAlert({ trigger: "test" })).toBe("ignored");
  });
});

describe("a second alert", () => {
  it("leaves the first one's queued text alone when it is cancelled", async () => {
    const app = await startAlertScenario({ hasSignal: false });
    app.engine.startAlert({ trigger: "button" });
    app.engine.cancelAlert();
    app.phone.setState({ hasSignal: true });
    await advanceTime(0);
    expect(listSentTexts(app)).toHaveLength(1);
  });

  it("replaces the first one's queued text when it starts sending", async () => {
    const app = await startAlertScenario({ hasSignal: false });
    await raiseAlert(app);
    app.phone.setState({ hasSignal: true });
    await advanceTime(5000);
    expect(listAlerts(app).map(getAlertState)).toEqual(["sent", "cancelled"]);
  });
});

describe("state", () => {
  const twoContacts = [CONTACTS.smsOnly, CONTACTS.withSiren];

  it.each([
    ["sent", ["sent", "sent"]],
    ["partial", ["sent", "rejected"]],
    ["failed", ["rejected", "rejected"]],
    ["sending", ["sent", "noService"]],
  ])("is %s after the outcomes %j", async (expectedState, nextSmsOutcomes) => {
    const app = await startAlertScenario({
      contacts: twoContacts,
      nextSmsOutcomes,
    });
    expect(getAlertState(getLatestAlert(app))).toBe(expectedState);
  });

  it.each([
    ["cancelled", ["noService"]],
    ["partial", ["sent", "noService"]],
    ["sent", ["sent", "sent"]],
  ])(
    "is %s when stopped after the outcomes %j",
    async (expectedState, nextSmsOutcomes) => {
      const app = await startAlertScenario({
        contacts: twoContacts,
        nextSmsOutcomes,
      });
      app.engine.stopAlert();
      expect(getAlertState(getLatestAlert(app))).toBe(expectedState);
    },
  );

  it("stops being active after 24 h", async () => {
    const app = await startAlertScenario();
    await advanceTime(24 * HOUR_MS);
    expect(selectActiveAlert(app.stores.outbox.getState())).toBeNull();
  });
});

describe("test alerts", () => {
  it("go only to the chosen contacts", async () => {
    const app = await startScenario({
      contacts: [CONTACTS.smsOnly, CONTACTS.withSiren],
    });
    await raiseAlert(app, {
      trigger: "test",
      contactIds: [CONTACTS.withSiren.id],
    });
    expect(app.phone.getState().sentTexts.map(({ phone }) => phone)).toEqual([
      "+33639980003",
    ]);
  });

  it("end once their deliveries are final", async () => {
    const app = await startScenario();
    await raiseAlert(app, { trigger: "test" });
    expect(getLatestAlert(app).endReason).toBe("finished");
  });

  it.each([
    ["sent", "2027-01-10T20:47:05.000Z"],
    ["rejected", null],
  ])(
    "with the outcome %s set the last test date to %s",
    async (smsOutcome, expectedDate) => {
      const app = await startScenario({ smsOutcome });
      await raiseAlert(app, { trigger: "test" });
      expect(app.stores.settings.getState().lastTestAlertAt).toBe(expectedDate);
    },
  );

  it("stop applying when test mode expires", async () => {
    const app = await startScenario({
      settings: { testModeUntilMs: START_TIME_MS + HOUR_MS },
    });
    await advanceTime(HOUR_MS);
    await raiseAlert(app);
    expect(getLatestAlert(app).testMode).toBe(false);
  });
});

describe("history", () => {
  it("keeps the last 50 alerts", async () => {
    const app = await startScenario();
    for (let index = 0; index < 52; index += 1) {
      app.engine.startAlert({ trigger: "button" });
      app.engine.cancelAlert();
    }
    await advanceTime(0);
    await app.restart();
    expect(listAlerts(app)).toHaveLength(50);
  });

  it("keeps an alert with a queued text when it is cleared", async () => {
    const app = await startScenario();
    await raiseAlert(app, { trigger: "test" });
    app.phone.setState({ hasSignal: false });
    await raiseAlert(app);
    app.engine.clearHistory();
    expect(listAlerts(app).map(getAlertState)).toEqual(["sending"]);
  });
});

it("stops an earlier alert that a newer one without recipients did not replace", async () => {
  const app = await startAlertScenario({ hasSignal: false });
  app.engine.startAlert({ trigger: "button" });
  app.stores.contacts.setState({ contacts: [] });
  await advanceTime(5000);
  app.engine.stopAlert();
  app.phone.setState({ hasSignal: true });
  await advanceTime(0);
  expect(listSentTexts(app)).toEqual([]);
});
