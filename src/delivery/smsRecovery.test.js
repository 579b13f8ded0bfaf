import {
  advanceTime,
  getLatestAlert,
  HOUR_MS,
  MINUTE_MS,
  raiseAlert,
  startAlertScenario,
  startScenario,
} from "../../dev/testing/engineScenario";

const WITHOUT_UPDATES = { sendLocationUpdates: false };
const NUMBERED_MESSAGES = { ...WITHOUT_UPDATES, messageText: "x".repeat(4000) };

const listAttempts = (app) => app.phone.getState().smsAttempts;

it("keeps an alarm while it reads the reports", async () => {
  const app = await startScenario({
    hasSignal: false,
    settings: WITHOUT_UPDATES,
  });
  jest
    .spyOn(app.services.sms, "getReports")
    .mockReturnValue(new Promise(() => {}));
  await raiseAlert(app);
  app.kill();
  app.phone.setState({ hasSignal: true });
  await advanceTime(MINUTE_MS);
  expect(app.phone.getState().sentTexts).toHaveLength(1);
});

it("does not resume a stopped full text when a late report arrives", async () => {
  const app = await startAlertScenario({
    settings: NUMBERED_MESSAGES,
    nextSmsOutcomes: ["sent", ...Array(4).fill("noReport")],
  });
  await advanceTime(HOUR_MS);
  app.engine.stopAlert();
  const { attemptId } = getLatestAlert(app).deliveries[1];
  app.phone.addRecord("smsReports", { attemptId, outcome: "sent" });
  await advanceTime(HOUR_MS);
  expect(listAttempts(app)).toHaveLength(5);
});

it("stays within the rate limit when a slow write delays a hand-off", async () => {
  const app = await startScenario({
    settings: { ...WITHOUT_UPDATES, messageText: "x".repeat(7000) },
  });
  const setItem = jest
    .spyOn(app.services.storage, "setItem")
    .mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 200)),
    );
  await raiseAlert(app);
  await advanceTime(10_000);
  setItem.mockRestore();
  await advanceTime(10 * MINUTE_MS);
  expect(listAttempts(app).map(({ outcome }) => outcome)).toEqual([
    "sent",
    "sent",
    "sent",
  ]);
});

it("sends the full text when only the report of a retried short text survives", async () => {
  const app = await startAlertScenario({
    settings: NUMBERED_MESSAGES,
    nextSmsOutcomes: ["rejected"],
  });
  const { id, deliveries } = getLatestAlert(app);
  app.phone.setState({ hasStorageWriteFailure: true, smsReportDelayMs: 3000 });
  app.engine.retryDelivery(id, deliveries[0].id);
  await advanceTime(0);
  app.kill();
  await advanceTime(5 * MINUTE_MS);
  expect(getLatestAlert(app).deliveries[1].state).toBe("sent");
});
