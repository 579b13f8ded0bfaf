import { createFakeServices } from "./createFakeServices";

const MESSAGE = { phone: "+33639980001", text: "Help", simIndex: 0 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function sendTexts({ sms }, ...messages) {
  for (const [index, message] of messages.entries()) {
    await sms.send({ ...MESSAGE, attemptId: `attempt-${index}`, ...message });
  }
  await jest.advanceTimersByTimeAsync(0);
  return (await sms.getReports()).map(({ outcome }) => outcome);
}

describe("sms", () => {
  it.each([
    [{}, ["sent"], 1],
    [{ smsOutcome: "delivered" }, ["sent", "delivered"], 1],
    [{ smsOutcome: "unknown" }, ["unknown"], 1],
    [{ smsOutcome: "partial" }, ["unknown"], 0],
    [{ smsOutcome: "noReport" }, [], 0],
    [{ hasSignal: false }, ["noService"], 0],
    [{ simCount: 0 }, ["noSim"], 0],
    [{ permissions: { sendSms: "denied" } }, ["noPermission"], 0],
    [{ platform: "ios" }, [], 0],
  ])("with %j reports %j", async (state, expectedOutcomes, expectedCount) => {
    const services = createFakeServices(state);

    expect(await sendTexts(services, {})).toEqual(expectedOutcomes);
    expect(services.phone.getState().sentTexts).toHaveLength(expectedCount);
  });

  it("sends from the second SIM when the first is refused", async () => {
    const services = createFakeServices({
      simCount: 2,
      smsOutcomeBySimIndex: { 0: "rejected" },
    });

    const outcomes = await sendTexts(services, {}, { simIndex: 1 });

    expect(outcomes).toEqual(["rejected", "sent"]);
  });

  it("sends from the remaining SIM when the second was removed", async () => {
    const services = createFakeServices({ simCount: 1 });

    expect(await sendTexts(services, { simIndex: 1 })).toEqual(["sent"]);
  });

  it("counts failed hand-offs towards the limit of 30 parts in 60 s", async () => {
    const services = createFakeServices({ nextSmsOutcomes: ["noService"] });

    await sendTexts(services, { text: "a".repeat(153 * 30) }, {});
    await jest.advanceTimersByTimeAsync(60_000);
    await sendTexts(services, {});

    const { smsAttempts } = services.phone.getState();
    expect(smsAttempts.map(({ outcome }) => outcome)).toEqual([
      "noService",
      "overLimit",
      "sent",
    ]);
  });

  it("keeps a report that arrives after the process has ended", async () => {
    const services = createFakeServices({ smsReportDelayMs: 1000 });
    const { phone } = services;
    await sendTexts(services, {});

    phone.killProcess();
    await jest.advanceTimersByTimeAsync(1000);

    expect(await createFakeServices({ phone }).sms.getReports()).toEqual([
      { attemptId: "attempt-0", outcome: "sent", simCount: 1 },
    ]);
  });
});

it("does not grant background location when location is refused", async () => {
  const { permissions } = createFakeServices({
    permissions: { location: "blocked", backgroundLocation: "undetermined" },
  });

  expect(await permissions.request("backgroundLocation")).toBe("blocked");
});

it.each([
  ["Help #SOSSIREN#", "siren"],
  ["TEST - Help #SOSSIREN#", null],
])("plays, for the incoming text %p, the sound %p", (text, expectedSound) => {
  const { phone } = createFakeServices({
    remoteSirenConfig: {
      senders: "anyone",
      keyword: "#SOSSIREN#",
      contacts: [],
    },
  });

  phone.receiveText({ phone: "+33639980001", text });

  expect(phone.getState().playingSound).toBe(expectedSound);
});

describe("a killed process", () => {
  it("writes nothing", () => {
    const { phone, storage } = createFakeServices();

    phone.killProcess();
    storage.setItem("key", "value");

    expect(phone.getState().storage).toEqual({});
  });

  it("receives no events", () => {
    const { phone, network } = createFakeServices();
    const listener = jest.fn();
    network.onChange(listener);

    phone.killProcess();
    phone.setState({ isOnline: false });

    expect(listener).not.toHaveBeenCalled();
  });

  it("never settles a pending request", async () => {
    const { phone, location } = createFakeServices({ fixDelayMs: 1000 });
    const onSettled = jest.fn();
    location.requestFix(5000).finally(onSettled);

    phone.killProcess();
    await jest.advanceTimersByTimeAsync(5000);

    expect(onSettled).not.toHaveBeenCalled();
  });
});

describe("commands", () => {
  function createKilledApp(state) {
    const { phone } = createFakeServices(state);
    const handler = jest.fn();
    phone.launchApp = () =>
      createFakeServices({ phone }).background.setCommandHandler(handler);
    phone.killProcess();
    return { phone, handler };
  }

  it("launches the app once for a wake-up alarm", async () => {
    const wakeUp = { atMs: Date.now() + 30_000 };
    const { handler } = createKilledApp({ wakeUp });

    await jest.advanceTimersByTimeAsync(90_000);

    expect(handler.mock.calls).toEqual([[{ type: "wake" }]]);
  });

  it("holds a whenOnline wake-up until the internet returns", async () => {
    const wakeUp = { whenOnline: true };
    const { phone, handler } = createKilledApp({ wakeUp, isOnline: false });

    await jest.advanceTimersByTimeAsync(60_000);
    expect(handler).not.toHaveBeenCalled();
    phone.setState({ isOnline: true });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(handler.mock.calls).toEqual([[{ type: "wake" }]]);
  });

  it.each([
    [4, 0],
    [5, 1],
  ])("after %i power presses sends %i triggers", async (count, expected) => {
    const { phone, handler } = createKilledApp({ isPowerButtonRunning: true });

    await phone.pressPowerButton(count);

    expect(handler).toHaveBeenCalledTimes(expected);
  });
});
