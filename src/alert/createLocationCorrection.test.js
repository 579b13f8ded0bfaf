import { POSITIONS } from "../../dev/sampleData";
import {
  advanceTime,
  HOUR_MS,
  listSentTexts,
  START_TIME_MS,
  startAlertScenario,
} from "../../dev/testing/engineScenario";

/** Raises an alert without signal or GPS, `fixAgeMs` after the last fix in Lyon. */
async function raiseOfflineAlert(fixAgeMs) {
  const takenAt = new Date(START_TIME_MS - fixAgeMs).toISOString();
  const app = await startAlertScenario({
    hasSignal: false,
    position: null,
    lastKnownFix: { ...POSITIONS.lyon, takenAt },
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
