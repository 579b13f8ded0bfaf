import {
  advanceTime,
  getLatestAlert,
  startAlertScenario,
  startScenario,
} from "../../dev/testing/engineScenario";

const WITHOUT_UPDATES = { sendLocationUpdates: false };

describe("home region", () => {
  it.each([
    [{ simCountryCode: "GB" }, "GB"],
    [
      {
        simCountryCode: null,
        locales: [{ languageCode: "en", regionCode: "IE" }],
      },
      "IE",
    ],
  ])("at first launch with %j is %s", async (phoneState, expectedRegion) => {
    const app = await startScenario(phoneState);
    expect(app.stores.settings.getState().homeRegion).toBe(expectedRegion);
  });

  it("does not follow a new SIM", async () => {
    const app = await startScenario();
    await advanceTime(0);
    app.phone.setState({ simCountryCode: "NL", networkCountryCode: "NL" });
    await app.restart();
    expect(app.stores.settings.getState().homeRegion).toBe("FR");
  });
});

describe("foreground service", () => {
  it("offers Cancel during the countdown", async () => {
    const app = await startScenario();
    app.engine.startAlert({ trigger: "button" });
    await advanceTime(0);
    expect(app.phone.getState().serviceStatus).toMatchObject({
      title: "Sending SOS",
      cancelAction: { label: "Cancel", alertId: getLatestAlert(app).id },
    });
  });

  it("runs while a text waits for signal", async () => {
    const app = await startAlertScenario({
      hasSignal: false,
      settings: WITHOUT_UPDATES,
    });
    expect(app.phone.getState().serviceStatus).toMatchObject({
      title: "0 of 1 contact alerted",
      body: "No signal. Texts will go as soon as it returns.",
    });
  });

  it("runs while location updates are on", async () => {
    const app = await startAlertScenario();
    expect(app.phone.getState().serviceStatus).toMatchObject({
      title: "1 of 1 contact alerted",
    });
  });

  it("promises no updates while it only waits for the first fix", async () => {
    const app = await startAlertScenario({
      position: null,
      settings: WITHOUT_UPDATES,
    });
    await advanceTime(10_000);
    expect(app.phone.getState().serviceStatus.body).toBe(
      "Looking for your location, to send it to your contacts.",
    );
  });

  it("promises no updates without location access", async () => {
    const app = await startAlertScenario({
      permissions: { location: "denied" },
    });
    expect(app.phone.getState().serviceStatus.body).toBe(
      "Your location can't be read. Open Wayflare to turn it on.",
    );
  });

  it("stops when nothing is left to send", async () => {
    const app = await startAlertScenario({ settings: WITHOUT_UPDATES });
    expect(app.phone.getState().serviceStatus).toBeNull();
  });
});

it("keeps a background command pending until the queued text has gone", async () => {
  const app = await startScenario({
    hasSignal: false,
    settings: WITHOUT_UPDATES,
  });
  const onIdle = jest.fn();
  app
    .handleCommand({ type: "trigger", id: "press-1", source: "power" })
    .then(onIdle);
  await advanceTime(60_000);
  expect(onIdle).not.toHaveBeenCalled();
  app.phone.setState({ hasSignal: true });
  await advanceTime(0);
  expect(onIdle).toHaveBeenCalled();
});

it("arms the alarm again after a failure to arm it", async () => {
  const app = await startScenario();
  await advanceTime(0);
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  jest
    .spyOn(app.services.background, "scheduleWakeUp")
    .mockRejectedValueOnce(new Error("The alarm service is unavailable."));
  app.checkIn.startCheckIn({ durationMs: 30 * 60_000 });
  await advanceTime(60_000);
  logError.mockRestore();
  expect(app.phone.getState().wakeUp.atMs).toBe(
    Date.parse("2027-01-10T21:17:00Z"),
  );
});
