import { CONTACTS } from "../../dev/sampleData";
import {
  advanceTime,
  HOUR_MS,
  listSentSubjects,
  listSentTexts,
  MINUTE_MS,
  raiseAlert,
  startAlertScenario,
} from "../../dev/testing/engineScenario";

const listAllClearPhones = (app) =>
  app.phone
    .getState()
    .sentTexts.filter(({ text }) => text.startsWith("I'm safe now"))
    .map(({ phone }) => phone);

async function sendAllClear(app) {
  app.engine.sendAllClear();
  await advanceTime(MINUTE_MS);
}

it("tells the contact that the user is safe", async () => {
  const app = await startAlertScenario({
    contacts: [CONTACTS.withSiren],
    settings: { userName: "Alex" },
  });
  await sendAllClear(app);
  expect(listSentTexts(app)[1]).toBe(
    "I'm safe now. You don't need to do anything more.\nAlex, 10 Jan 21:47 UTC+1",
  );
});

it.each([
  ["sent", ["+33639980001"]],
  ["unknown", ["+33639980001"]],
  ["noService", []],
  ["rejected", []],
])(
  "after the outcome %s, sends the all-clear to %j",
  async (outcome, expectedPhones) => {
    const app = await startAlertScenario({ nextSmsOutcomes: [outcome] });
    await sendAllClear(app);
    expect(listAllClearPhones(app)).toEqual(expectedPhones);
  },
);

it.each([
  ["sent", ["+33639980001"]],
  ["noService", []],
])(
  "when a text in progress ends as %s, sends the all-clear to %j",
  async (outcome, expectedPhones) => {
    const app = await startAlertScenario({
      nextSmsOutcomes: [outcome],
      smsReportDelayMs: 3000,
    });
    await sendAllClear(app);
    expect(listAllClearPhones(app)).toEqual(expectedPhones);
  },
);

it.each([
  [false, ["SOS: I need help", "I'm safe now"]],
  [true, []],
])(
  "with the alert email still on the server: %s, the contact gets %j",
  async (isMailHeld, expectedSubjects) => {
    const app = await startAlertScenario({
      contacts: [CONTACTS.emailOnly],
      isSignedIn: true,
      apiSwitches: { isMailHeld },
    });
    await sendAllClear(app);
    app.phone.api.releaseMails();
    expect(listSentSubjects(app)).toEqual(expectedSubjects);
  },
);

it("reaches a contact who got only the alert that was replaced", async () => {
  const app = await startAlertScenario();
  app.phone.setState({ hasSignal: false });
  await raiseAlert(app);
  await sendAllClear(app);
  app.phone.setState({ hasSignal: true });
  await advanceTime(0);
  expect(listAllClearPhones(app)).toEqual(["+33639980001"]);
});

it("drops a queued all-clear when a new alert is sent", async () => {
  const app = await startAlertScenario();
  app.phone.setState({ hasSignal: false });
  await sendAllClear(app);
  await raiseAlert(app);
  app.phone.setState({ hasSignal: true });
  await advanceTime(HOUR_MS);
  expect(listAllClearPhones(app)).toEqual([]);
});

it("sends no all-clear on Stop", async () => {
  const app = await startAlertScenario();
  app.engine.stopAlert();
  await advanceTime(HOUR_MS);
  expect(listAllClearPhones(app)).toEqual([]);
});

it("still owes an all-clear that a newer alert dropped", async () => {
  const app = await startAlertScenario();
  app.phone.setState({ hasSignal: false });
  await sendAllClear(app);
  await raiseAlert(app);
  await sendAllClear(app);
  app.phone.setState({ hasSignal: true });
  await advanceTime(0);
  expect(listAllClearPhones(app)).toEqual(["+33639980001"]);
});
