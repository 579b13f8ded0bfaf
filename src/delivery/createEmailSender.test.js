import { TEST_LOGIN } from "../../dev/fakes/api";
import { CONTACTS } from "../../dev/sampleData";
import {
  advanceTime,
  getFirstDelivery,
  getLatestAlert,
  HOUR_MS,
  listSentSubjects,
  MINUTE_MS,
  START_TIME_MS,
  startAlertScenario,
} from "../../dev/testing/engineScenario";

const SUBJECT = "SOS: I need help";

const startEmailAlert = (options) =>
  startAlertScenario({
    contacts: [CONTACTS.emailOnly],
    isSignedIn: true,
    ...options,
  });
const listPosts = (app) =>
  app.phone.api.requests.filter(({ route }) => route === "POST /mail");
const retryFirstDelivery = (app) =>
  app.engine.retryDelivery(getLatestAlert(app).id, getFirstDelivery(app).id);

describe("when the server fails", () => {
  it("retries after 30 s, 2 min and 10 min, then fails", async () => {
    const app = await startEmailAlert({ apiSwitches: { mode: "unavailable" } });
    await advanceTime(HOUR_MS);
    expect(
      listPosts(app).map(
        ({ receivedAtMs }) => (receivedAtMs - START_TIME_MS - 5000) / 1000,
      ),
    ).toEqual([0, 30, 150, 750]);
    expect(getFirstDelivery(app)).toMatchObject({
      state: "failed",
      error: "serverUnavailable",
    });
  });

  it("fails at once on a 4xx", async () => {
    const app = await startEmailAlert({
      apiSwitches: { isQuotaExceeded: true },
    });
    expect(getFirstDelivery(app)).toMatchObject({
      state: "failed",
      error: "quotaExceeded",
    });
  });

  it("yields one mail when an accepted request times out", async () => {
    const app = await startEmailAlert({
      apiSwitches: { mode: "acceptThenHang" },
    });
    app.phone.api.setSwitches({ mode: "normal" });
    await advanceTime(MINUTE_MS);
    expect(getFirstDelivery(app).state).toBe("sent");
    expect(listSentSubjects(app)).toEqual([SUBJECT]);
  });
});

it("uses a new id when the server has already cancelled the current one", async () => {
  const app = await startEmailAlert({ apiSwitches: { mode: "unavailable" } });
  app.phone.api.setSwitches({ mode: "normal" });
  await app.api.cancelMail(getFirstDelivery(app).id);
  await advanceTime(MINUTE_MS);
  expect(listSentSubjects(app)).toEqual([SUBJECT]);
});

describe("offline", () => {
  it("queues the email without using an attempt", async () => {
    const app = await startEmailAlert({ isOnline: false });
    await advanceTime(HOUR_MS);
    expect(getFirstDelivery(app)).toMatchObject({
      state: "queued",
      error: "offline",
      attempts: 0,
    });
  });

  it("sends on reconnection after a restart", async () => {
    const app = await startEmailAlert({ isOnline: false });
    await app.restart();
    app.phone.setState({ isOnline: true });
    await advanceTime(0);
    expect(listSentSubjects(app)).toEqual([SUBJECT]);
  });

  it("sends on reconnection with the app closed", async () => {
    const app = await startEmailAlert({
      isOnline: false,
      settings: { includeLocation: false },
    });
    app.kill();
    app.phone.setState({ isOnline: true });
    await advanceTime(1000);
    expect(listSentSubjects(app)).toEqual([SUBJECT]);
  });

  it("skips the rest of a retry delay on reconnection", async () => {
    const app = await startEmailAlert({ apiSwitches: { mode: "unavailable" } });
    app.phone.setState({ isOnline: false });
    await advanceTime(1000);
    app.phone.api.setSwitches({ mode: "normal" });
    app.phone.setState({ isOnline: true });
    await advanceTime(0);
    expect(listSentSubjects(app)).toEqual([SUBJECT]);
  });
});

describe("signed out", () => {
  it("fails the email and still sends the text", async () => {
    const app = await startEmailAlert({
      contacts: [CONTACTS.smsAndEmail],
      isSignedIn: false,
    });
    expect(getLatestAlert(app).deliveries).toMatchObject([
      { state: "sent" },
      { state: "failed", error: "signedOut" },
    ]);
  });

  it("sends the email after sign-in", async () => {
    const app = await startEmailAlert({ isSignedIn: false });
    await app.api.requestCode(TEST_LOGIN);
    await app.account.signIn(TEST_LOGIN);
    await advanceTime(0);
    expect(listSentSubjects(app)).toEqual([SUBJECT]);
  });
});

describe("after the 202", () => {
  async function startRefusedEmail() {
    const app = await startEmailAlert({ apiSwitches: { isMailHeld: true } });
    await advanceTime(5000);
    app.phone.api.failRecipient("noor@example.com", "blocked");
    app.phone.api.setSwitches({ isMailHeld: false });
    await advanceTime(MINUTE_MS);
    return app;
  }

  it("replaces sent with a failure that the server reports", async () => {
    const app = await startRefusedEmail();
    expect(getFirstDelivery(app)).toMatchObject({
      state: "failed",
      error: "blocked",
    });
  });

  it("retries a reported failure under a new id", async () => {
    const app = await startRefusedEmail();
    retryFirstDelivery(app);
    await advanceTime(0);
    expect(listSentSubjects(app)).toEqual([SUBJECT]);
  });

  it("stops polling once the mail is final", async () => {
    const app = await startEmailAlert();
    await advanceTime(HOUR_MS);
    expect(
      app.phone.api.requests.filter(({ route }) => route === "GET /mail/{id}"),
    ).toHaveLength(1);
  });

  it.each([
    [true, "cancelled"],
    [false, "sent"],
  ])(
    "with the mail still on the server: %s, Stop leaves it %s",
    async (isMailHeld, expectedState) => {
      const app = await startEmailAlert({ apiSwitches: { isMailHeld } });
      app.engine.stopAlert();
      await advanceTime(0);
      expect(getFirstDelivery(app).state).toBe(expectedState);
    },
  );

  it("cancels on the server after a Stop made offline", async () => {
    const app = await startEmailAlert({ apiSwitches: { isMailHeld: true } });
    app.phone.setState({ isOnline: false });
    app.engine.stopAlert();
    await advanceTime(MINUTE_MS);
    app.phone.setState({ isOnline: true });
    await advanceTime(0);
    app.phone.api.releaseMails();
    expect(listSentSubjects(app)).toEqual([]);
  });
});

describe("a cancellation that has not reached the server", () => {
  async function stopDuringOutage() {
    const app = await startEmailAlert({ apiSwitches: { isMailHeld: true } });
    app.phone.api.setSwitches({ mode: "unavailable" });
    app.engine.stopAlert();
    await advanceTime(0);
    return app;
  }

  it("survives clearing the history", async () => {
    const app = await stopDuringOutage();
    app.engine.clearHistory();
    app.phone.api.setSwitches({ mode: "normal" });
    await advanceTime(MINUTE_MS);
    app.phone.api.releaseMails();
    expect(listSentSubjects(app)).toEqual([]);
  });

  it("stops waking the phone after 24 h", async () => {
    const app = await stopDuringOutage();
    jest.setSystemTime(Date.now() + 24 * HOUR_MS);
    await advanceTime(MINUTE_MS);
    expect(app.phone.getState().wakeUp.atMs).toBeNull();
  });
});
