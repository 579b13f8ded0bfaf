import { CONTACTS } from "../../dev/sampleData";
import { createTestRuntime } from "../../dev/testing/createTestRuntime";

const getConfiguration = (app) => app.phone.getState().remoteSirenConfig;

async function startApp(settings) {
  const app = await createTestRuntime({
    contacts: [CONTACTS.withSiren, CONTACTS.emailOnly],
    settings,
  });
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

async function sendAlert(app, trigger) {
  app.engine.startAlert({ trigger });
  await jest.advanceTimersByTimeAsync(6000);
}

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse("2027-03-01T12:00:00Z") }),
);
afterEach(() => jest.restoreAllMocks());

it("is off by default, and lists only contacts with a phone number", async () => {
  const app = await startApp();

  expect(getConfiguration(app)).toEqual({
    senders: "off",
    keyword: "#SOSSIREN#",
    contacts: [{ name: "Jo Tanaka", phone: "+33639980003" }],
    mutedUntilMs: null,
  });
});

it("drops a deleted contact", async () => {
  const app = await startApp();

  app.stores.contacts.setState({ contacts: [] });

  expect(getConfiguration(app).contacts).toEqual([]);
});

it("writes nothing after an unrelated change", async () => {
  const app = await startApp();
  const configure = jest.spyOn(app.services.remoteSiren, "configure");

  app.stores.settings.setState({ countdownSec: 2 });

  expect(configure).not.toHaveBeenCalled();
});

it("retries a failed write at the next change", async () => {
  const app = await startApp();
  jest.spyOn(console, "error").mockImplementation();
  jest
    .spyOn(app.services.remoteSiren, "configure")
    .mockRejectedValueOnce(new Error("Disk full"));
  app.stores.settings.setState({ remoteSirenSenders: "anyone" });
  await jest.advanceTimersByTimeAsync(0);

  app.stores.settings.setState({ countdownSec: 2 });

  expect(getConfiguration(app).senders).toBe("anyone");
});

it("is muted for at most 24 h by this phone's own alert", async () => {
  const app = await startApp();

  await sendAlert(app, "button");

  expect(getConfiguration(app).mutedUntilMs).toBe(
    Date.parse("2027-03-02T12:00:00Z"),
  );
});

it("is unmuted when the alert is stopped", async () => {
  const app = await startApp();
  await sendAlert(app, "button");

  app.engine.stopAlert();

  expect(getConfiguration(app).mutedUntilMs).toBeNull();
});

it("is not muted by a test alert", async () => {
  const app = await startApp();

  app.engine.startAlert({ trigger: "test" });

  expect(getConfiguration(app).mutedUntilMs).toBeNull();
});

it.each([
  ["button", "siren"],
  ["test", null],
])(
  "on a second phone, an alert from the %s trigger plays %s",
  async (trigger, expectedSound) => {
    const sender = await startApp();
    const receiver = await startApp({ remoteSirenSenders: "anyone" });
    receiver.kill();
    await sendAlert(sender, trigger);

    const [{ text }] = sender.phone.getState().sentTexts;
    receiver.phone.receiveText({ phone: "+33639980009", text });

    expect(receiver.phone.getState().playingSound).toBe(expectedSound);
  },
);
