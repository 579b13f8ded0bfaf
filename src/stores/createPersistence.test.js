import { CONTACTS } from "../../dev/sampleData";
import {
  advanceTime,
  getLatestAlert,
  startAlertScenario,
  startScenario,
} from "../../dev/testing/engineScenario";

const listStoredValues = (app) => Object.values(app.phone.getState().storage);

it("stores each value with its format version", async () => {
  const app = await startAlertScenario();
  expect(
    new Set(listStoredValues(app).map((text) => JSON.parse(text).version)),
  ).toEqual(new Set([1]));
});

describe.each([
  ["malformed JSON", '{"version":1,"data":'],
  ["a wrong shape", '{"version":1,"data":{"countdownSec":"five"}}'],
  ["a newer format", '{"version":2,"data":{}}'],
])("settings with %s", (_, text) => {
  const startWithUnreadableSettings = () =>
    startScenario({ storage: { settings: text } });

  it("are kept aside when new settings are written", async () => {
    const app = await startWithUnreadableSettings();
    app.stores.settings.setState({ userName: "Alex" });
    await advanceTime(0);
    expect(listStoredValues(app)).toContain(text);
  });

  it("are reported once, also after a restart", async () => {
    const app = await startWithUnreadableSettings();
    await advanceTime(0);
    await app.restart();
    expect(app.stores.storageStatus.getState().unreadableKeys).toEqual([
      expect.stringMatching(/settings$/),
    ]);
  });

  it("leave the contacts readable", async () => {
    const app = await startWithUnreadableSettings();
    expect(app.stores.contacts.getState().contacts).toEqual([CONTACTS.smsOnly]);
  });
});

it("does not overwrite a value that failed to load", async () => {
  const app = await startScenario({ storageKeysWithReadFailure: ["contacts"] });
  app.stores.contacts.setState({ contacts: [CONTACTS.emailOnly] });
  await advanceTime(10_000);
  expect(app.phone.getState().storage.contacts).toContain("Camille Martin");
});

it("reports a failed write", async () => {
  const app = await startAlertScenario({ hasStorageWriteFailure: true });
  expect(app.stores.storageStatus.getState().hasWriteFailure).toBe(true);
});

it("retries a failed write", async () => {
  const app = await startAlertScenario({ hasStorageWriteFailure: true });
  app.phone.setState({ hasStorageWriteFailure: false });
  await advanceTime(2000);
  await app.restart();
  expect(getLatestAlert(app).deliveries).toMatchObject([{ state: "sent" }]);
});

it("erases contacts, history, location and unreadable values", async () => {
  const app = await startAlertScenario({ storage: { account: "Camille" } });
  await app.eraseAllData();
  await advanceTime(0);
  expect(listStoredValues(app).join()).not.toMatch(/Camille|45\.76/);
});

it("erases a value that failed to load", async () => {
  const app = await startScenario({ storageKeysWithReadFailure: ["contacts"] });
  await app.eraseAllData();
  expect(listStoredValues(app).join()).not.toContain("Camille");
});

it("stores no fix that was requested before the erasure", async () => {
  const app = await startScenario({ fixDelayMs: 5000 });
  app.locator.refreshLocation();
  await app.eraseAllData();
  await advanceTime(10_000);
  expect(listStoredValues(app).join()).not.toContain("45.76");
});
