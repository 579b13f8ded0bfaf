import { CONTACTS } from "../../dev/sampleData";
import {
  advanceTime,
  createSmsContacts,
  getFirstDelivery,
  getLatestAlert,
  HOUR_MS,
  listSentTexts,
  MINUTE_MS,
  START_TIME_MS,
  startAlertScenario,
} from "../../dev/testing/engineScenario";

const SENDING_START_MS = START_TIME_MS + 5000;

const listAttempts = (app) => app.phone.getState().smsAttempts;
const listAttemptTimesSec = (app) =>
  listAttempts(app).map(({ atMs }) => (atMs - SENDING_START_MS) / 1000);

describe("without service", () => {
  it("shows the text as queued", async () => {
    const app = await startAlertScenario({ hasSignal: false });
    await advanceTime(5 * MINUTE_MS);
    expect(getFirstDelivery(app)).toMatchObject({
      state: "queued",
      error: "noService",
    });
  });

  it("retries after 30 s, 2 min, then every 10 min", async () => {
    const app = await startAlertScenario({ hasSignal: false });
    await advanceTime(25 * MINUTE_MS);
    expect(listAttemptTimesSec(app)).toEqual([0, 30, 150, 750, 1350]);
  });

  it("sends to 10 contacts within 2 s of service returning", async () => {
    const app = await startAlertScenario({
      hasSignal: false,
      contacts: createSmsContacts(10),
    });
    await advanceTime(35_000);
    app.phone.setState({ hasSignal: true });
    await advanceTime(2000);
    expect(listSentTexts(app)).toHaveLength(10);
  });

  it("sends within 2 s when service returns before the failure is reported", async () => {
    const app = await startAlertScenario({
      hasSignal: false,
      smsReportDelayMs: 500,
    });
    app.phone.setState({ hasSignal: true });
    await advanceTime(2000);
    expect(listSentTexts(app)).toHaveLength(1);
  });

  it("sends once after a reboot whose event arrives twice", async () => {
    const app = await startAlertScenario({ hasSignal: false });
    app.kill();
    app.phone.setState({ hasSignal: true });
    app.phone.reboot();
    app.phone.sendCommand({ type: "wake" });
    await advanceTime(HOUR_MS);
    expect(listSentTexts(app)).toHaveLength(1);
  });

  it("keeps the destination when the contact is edited", async () => {
    const app = await startAlertScenario({ hasSignal: false });
    app.stores.contacts.setState({
      contacts: [{ ...CONTACTS.smsOnly, phone: "+33639980009" }],
    });
    app.phone.setState({ hasSignal: true });
    await advanceTime(0);
    expect(app.phone.getState().sentTexts).toMatchObject([
      { phone: "+33639980001" },
    ]);
  });

  it("fails the text after 24 h", async () => {
    const app = await startAlertScenario({ hasSignal: false });
    await advanceTime(24 * HOUR_MS);
    expect(getFirstDelivery(app)).toMatchObject({
      state: "failed",
      error: "expired",
    });
  });

  it("sends nothing after Stop", async () => {
    const app = await startAlertScenario({
      hasSignal: false,
      smsReportDelayMs: 500,
    });
    app.engine.stopAlert();
    app.phone.setState({ hasSignal: true });
    await advanceTime(HOUR_MS);
    expect(listSentTexts(app)).toEqual([]);
  });
});

describe("without a clear result", () => {
  it("does not show a text as sent when one part failed", async () => {
    const app = await startAlertScenario({ smsOutcome: "partial" });
    expect(getFirstDelivery(app)).toMatchObject({
      state: "queued",
      error: "noConfirmation",
    });
  });

  it.each(["unknown", "noReport"])(
    "stops after 3 resends when the outcome is always %s",
    async (smsOutcome) => {
      const app = await startAlertScenario({ smsOutcome });
      await advanceTime(2 * HOUR_MS);
      expect(listAttempts(app)).toHaveLength(4);
      expect(getFirstDelivery(app)).toMatchObject({
        state: "failed",
        error: "noConfirmation",
      });
    },
  );

  it("goes on to the next contact", async () => {
    const app = await startAlertScenario({
      contacts: createSmsContacts(2),
      nextSmsOutcomes: ["noReport"],
    });
    await advanceTime(2000);
    expect(listAttemptTimesSec(app)).toEqual([0, 1.5]);
  });

  it("does not resend when the report arrives after its timeout", async () => {
    const app = await startAlertScenario({ smsReportDelayMs: 50_000 });
    await advanceTime(HOUR_MS);
    expect(listAttempts(app)).toHaveLength(1);
  });
});

describe("with two SIMs", () => {
  it.each(["noService", "rejected", "partial"])(
    "uses the other SIM at once after %s",
    async (outcome) => {
      const app = await startAlertScenario({
        simCount: 2,
        smsOutcomeBySimIndex: { 0: outcome },
      });
      expect(listAttempts(app)).toMatchObject([
        { simIndex: 0 },
        { simIndex: 1, outcome: "sent" },
      ]);
    },
  );

  it.each([
    [{ 0: "noService", 1: "partial" }, { 1: "partial" }],
    [{ 0: "partial", 1: "noService" }, { 0: "partial" }],
    [{ 0: "noService", 1: "rejected" }, { 1: "rejected" }],
  ])(
    "waits for service while a data-only SIM fails: %j",
    async (before, after) => {
      const app = await startAlertScenario({
        simCount: 2,
        smsOutcomeBySimIndex: before,
      });
      await advanceTime(HOUR_MS);
      app.phone.setState({ smsOutcomeBySimIndex: after });
      await advanceTime(10 * MINUTE_MS);
      expect(getFirstDelivery(app).state).toBe("sent");
    },
  );
});

it.each([
  ["sent", false],
  ["delivered", true],
])(
  "after the outcome %s, shows a delivery time: %s",
  async (smsOutcome, isDelivered) => {
    const app = await startAlertScenario({ smsOutcome });
    expect(Boolean(getFirstDelivery(app).deliveredAt)).toBe(isDelivered);
  },
);

it("applies a delivery report that arrives after the alert has ended", async () => {
  const app = await startAlertScenario({
    smsOutcome: "delivered",
    smsReportDelayMs: 3000,
  });
  await advanceTime(3000);
  app.engine.stopAlert();
  await advanceTime(3000);
  expect(getFirstDelivery(app).deliveredAt).toBe("2027-01-10T20:47:11.000Z");
});

it("applies a report that arrives after process death", async () => {
  const app = await startAlertScenario({ smsReportDelayMs: 3000 });
  app.kill();
  await advanceTime(HOUR_MS);
  expect(getFirstDelivery(app)).toMatchObject({ state: "sent", attempts: 1 });
});

it("sends a refused text again on Retry", async () => {
  const app = await startAlertScenario({ nextSmsOutcomes: ["rejected"] });
  app.engine.retryDelivery(getLatestAlert(app).id, getFirstDelivery(app).id);
  await advanceTime(0);
  expect(getFirstDelivery(app).state).toBe("sent");
});

it("sends while storage fails", async () => {
  const app = await startAlertScenario({ hasStorageWriteFailure: true });
  expect(listSentTexts(app)).toHaveLength(1);
});

it("sends on time while the server hangs", async () => {
  const app = await startAlertScenario({
    contacts: [CONTACTS.emailOnly, CONTACTS.smsAndEmail, CONTACTS.smsOnly],
    isSignedIn: true,
    apiSwitches: { mode: "hang" },
  });
  expect(listAttemptTimesSec(app)).toEqual([0, 0]);
});
