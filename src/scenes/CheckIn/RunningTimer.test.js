import { act, screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

/** Starts a 30 min timer at 21:00, and waits one second. */
async function startTimer(options) {
  const app = await renderApp({
    route: "CheckIn",
    contacts: [CONTACTS.smsAndEmail],
    isSignedIn: true,
    ...options,
  });
  await pressButton("Start timer");
  await advanceTime(1000);
  return app;
}

async function skipToTime(clockTime) {
  jest.setSystemTime(new Date(`2027-01-10T${clockTime}:00+01:00`));
  await advanceTime(1000);
}

async function reconnect(app) {
  await app.setPhoneState({ isOnline: true });
  await advanceTime(0);
}

const listMailStates = (app) =>
  app.phone.api.getMails().map(({ recipients }) => recipients[0].state);

beforeEach(() =>
  jest.useFakeTimers({ now: new Date("2027-01-10T21:00:00+01:00") }),
);

it("counts down", async () => {
  await startTimer();

  await advanceTime(4000);

  expect(screen.getByText("29:55")).toBeOnTheScreen();
});

it("extends the timer and its backup email", async () => {
  await startTimer();

  await pressButton("Add 15 min");

  expect(screen.getByText("Check in by 21:45")).toBeOnTheScreen();
  expect(
    screen.getByText("Backup email scheduled for 21:50"),
  ).toBeOnTheScreen();
});

it("explains the 24 h limit of an extension", async () => {
  const app = await startTimer();
  await act(async () => app.checkIn.extendCheckIn(23 * 3_600_000));

  await pressButton("Add 1 h");

  expect(
    screen.getByText(/can't end more than 24 hours from now/),
  ).toBeOnTheScreen();
});

it("allows a check-in after the clock is set back", async () => {
  await startTimer();

  await skipToTime("20:00");

  expect(
    screen.getByRole("button", { name: "I'm OK, check in" }),
  ).toBeEnabled();
});

it("checks in, returns to Home and cancels the email", async () => {
  const app = await startTimer();

  await pressButton("I'm OK, check in");

  expect(app.getRouteName()).toBe("Home");
  expect(listMailStates(app)).toEqual(["cancelled"]);
});

describe("Home's banner", () => {
  it("shows the time left and opens the timer", async () => {
    const app = await startTimer();
    await app.goBack();
    await skipToTime("21:18");

    await pressButton("Check in within 12 min");

    expect(app.getRouteName()).toBe("CheckIn");
  });

  it("warns of the earlier email after an offline extension", async () => {
    const app = await startTimer();
    await app.setPhoneState({ isOnline: false });
    await pressButton("Add 1 h");

    await app.goBack();

    expect(
      screen.getByText("The backup email may still go at 21:35."),
    ).toBeOnTheScreen();
  });

  it("checks in with one tap", async () => {
    const app = await startTimer();
    await app.goBack();

    await pressButton("I'm OK");

    expect(screen.queryByText(/Check in within/)).toBeNull();
    expect(listMailStates(app)).toEqual(["cancelled"]);
  });
});

describe("backup email", () => {
  it("shows as scheduled only once the server has accepted it", async () => {
    const app = await startTimer({ isOnline: false });
    expect(
      screen.getByText("Backup email not scheduled yet"),
    ).toBeOnTheScreen();

    await reconnect(app);

    expect(
      screen.getByText("Backup email scheduled for 21:35"),
    ).toBeOnTheScreen();
  });

  it("gives the reason when the server refuses it", async () => {
    await startTimer({ apiSwitches: { isQuotaExceeded: true } });

    expect(screen.getByText(/Reason: sending limit reached/)).toBeOnTheScreen();
  });

  it("gives the earlier time after an offline extension", async () => {
    const app = await startTimer();
    await app.setPhoneState({ isOnline: false });

    await pressButton("Add 1 h");

    expect(screen.getByText(/it may still go at 21:35/)).toBeOnTheScreen();
  });

  it("stays pending on Home after an offline check-in, until reconnection", async () => {
    const app = await startTimer();
    await app.setPhoneState({ isOnline: false });

    await pressButton("I'm OK, check in");
    expect(
      screen.getByText("Get online before 21:35, or it will go."),
    ).toBeOnTheScreen();
    await reconnect(app);

    expect(screen.queryByText("Backup email not cancelled yet")).toBeNull();
  });

  it("says that it may have gone once its time has passed offline", async () => {
    const app = await startTimer();
    await app.setPhoneState({ isOnline: false });
    await pressButton("I'm OK, check in");

    await skipToTime("21:36");

    expect(screen.getByText(/It may have gone at 21:35/)).toBeOnTheScreen();
  });
});

describe("a missed timer whose email the server holds", () => {
  async function missTimer(app) {
    await app.setPhoneState({ isOnline: false, isForeground: false });
    await skipToTime("21:30");
    await app.setPhoneState({ isForeground: true });
    await advanceTime(31_000);
  }

  it("leads to the active alert", async () => {
    const app = await startTimer();
    await missTimer(app);
    await app.goBack();
    expect(
      screen.getByText(/the backup email, which goes at 21:35/),
    ).toBeOnTheScreen();

    await pressButton("Open the alert");

    expect(app.getRouteName()).toBe("AlertStatus");
  });

  it("offers a late check-in from Home when no alert started", async () => {
    const app = await startTimer();
    await app.goBack();
    await act(async () => app.stores.contacts.setState({ contacts: [] }));
    await missTimer(app);
    await reconnect(app);

    await pressButton(
      "You missed your check-in, The backup email goes at 21:35.",
    );
    await pressButton("I'm OK, check in");

    expect(listMailStates(app)).toEqual(["cancelled"]);
  });
});
