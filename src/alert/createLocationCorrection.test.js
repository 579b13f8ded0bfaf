import { CONTACTS, POSITIONS } from "../../dev/sampleData";
import {
  advanceTime,
  getLatestAlert,
  HOUR_MS,
  listSentTexts,
  START_TIME_MS,
  startAlertScenario,
} from "../../dev/testing/engineScenario";

const WITH_EMAIL = {
  contacts: [CONTACTS.smsAndEmail],
  isSignedIn: true,
  isOnline: false,
};

/** Raises an alert without signal or GPS, `fixAgeMs` after the last fix in Lyon. */
async function raiseOfflineAlert(fixAgeMs, options) {
  const takenAt = new Date(START_TIME_MS - fixAgeMs).toISOString();
  const app = await startAlertScenario({
    hasSignal: false,
    position: null,
    lastKnownFix: { ...POSITIONS.lyon, takenAt },
    ...options,
  });
  await advanceTime(10_000);
  return app;
}

async function joinNetwork(app, networkCountryCode) {
  app.phone.setState({ hasSignal: true, networkCountryCode });
  await advanceTime(0);
}

it("replaces a fix from before a flight with the network's country", async () => {
  const app = await raiseOfflineAlert(14 * HOUR_MS);
  await joinNetwork(app, "JP");
  expect(listSentTexts(app)).toEqual([
    expect.stringContaining("(location unavailable)\nJapan, "),
  ]);
});

it("also corrects the email when internet returns with the signal", async () => {
  const app = await raiseOfflineAlert(14 * HOUR_MS, WITH_EMAIL);
  app.phone.setState({
    isOnline: true,
    hasSignal: true,
    networkCountryCode: "JP",
  });
  await advanceTime(0);
  expect(app.phone.api.getSentMails()).toMatchObject([
    { body: expect.stringContaining("(location unavailable)\nJapan, ") },
  ]);
});

it("keeps the fix in the history once a message has carried it", async () => {
  const app = await raiseOfflineAlert(14 * HOUR_MS, WITH_EMAIL);
  app.phone.setState({ isOnline: true });
  await advanceTime(0);
  await joinNetwork(app, "JP");
  expect(app.engine.getAlertText(getLatestAlert(app))).toContain("45.76404");
});

it("keeps an old fix that the network confirms", async () => {
  const app = await raiseOfflineAlert(14 * HOUR_MS);
  await joinNetwork(app, "FR");
  expect(listSentTexts(app)).toEqual([expect.stringContaining("45.76404")]);
});

it("keeps the position of the alert when signal returns 2 h later across a border", async () => {
  const app = await raiseOfflineAlert(0);
  await advanceTime(2 * HOUR_MS);
  await joinNetwork(app, "CH");
  expect(listSentTexts(app)).toEqual([expect.stringContaining("45.76404")]);
});
