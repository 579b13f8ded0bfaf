import { CONTACTS } from "../../dev/sampleData";
import {
  advanceTime,
  getFirstDelivery,
  getLatestAlert,
  HOUR_MS,
  listSentSubjects,
  startAlertScenario,
} from "../../dev/testing/engineScenario";

const startIosAlert = (options) =>
  startAlertScenario({ platform: "ios", ...options });
const listComposerCalls = (app) => app.phone.getState().composerCalls;

it("opens one composer for all recipients", async () => {
  const app = await startIosAlert({
    contacts: [CONTACTS.smsOnly, CONTACTS.withSiren],
  });
  expect(listComposerCalls(app)).toMatchObject([
    { phones: ["+33639980001", "+33639980003"] },
  ]);
});

it.each([
  [[CONTACTS.withSiren], true],
  [[CONTACTS.withSiren, CONTACTS.smsOnly], false],
])(
  "carries the keyword only if every recipient has the toggle on (case %#)",
  async (contacts, hasKeyword) => {
    const app = await startIosAlert({ contacts });
    expect(listComposerCalls(app)[0].text.includes("#SOSSIREN#")).toBe(
      hasKeyword,
    );
  },
);

it.each([
  ["sent", { state: "sent", error: null }],
  ["unknown", { state: "unknown", error: null }],
  ["cancelled", { state: "failed", error: "composerCancelled" }],
  ["error", { state: "failed", error: "composerUnavailable" }],
])("records the composer result %s as %j", async (composerResult, expected) => {
  const app = await startIosAlert({ composerResult });
  expect(getFirstDelivery(app)).toMatchObject(expected);
});

it("sends email while the composer is open", async () => {
  const app = await startIosAlert({
    contacts: [CONTACTS.smsAndEmail],
    isSignedIn: true,
    composerResult: "open",
  });
  expect(listSentSubjects(app)).toEqual(["SOS: I need help"]);
});

it("waits for the foreground", async () => {
  const app = await startIosAlert({ isForeground: false });
  expect(listComposerCalls(app)).toEqual([]);
  app.phone.setState({ isForeground: true });
  await advanceTime(0);
  expect(listComposerCalls(app)).toHaveLength(1);
});

it("does not reopen after the process dies with the composer open", async () => {
  const app = await startIosAlert({ composerResult: "open" });
  await app.restart();
  await advanceTime(HOUR_MS);
  expect(listComposerCalls(app)).toHaveLength(1);
  expect(getFirstDelivery(app).state).toBe("unknown");
});

it("reopens on Retry", async () => {
  const app = await startIosAlert({ composerResult: "cancelled" });
  app.engine.retryDelivery(getLatestAlert(app).id, getFirstDelivery(app).id);
  await advanceTime(0);
  expect(listComposerCalls(app)).toHaveLength(2);
});

it("carries the full text on Android when the SMS permission is denied", async () => {
  const messageText = "x".repeat(5000);
  const app = await startAlertScenario({
    permissions: { sendSms: "denied" },
    settings: { messageText },
  });
  app.engine.openComposer(getLatestAlert(app).id);
  await advanceTime(0);
  expect(listComposerCalls(app)).toMatchObject([
    { text: expect.stringContaining(messageText) },
  ]);
});
