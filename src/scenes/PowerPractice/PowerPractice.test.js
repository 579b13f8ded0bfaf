import { act, fireEvent, screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { renderApp } from "../../../dev/testing/renderApp";

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));
const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

function pressPowerButton(app, pressCount) {
  return act(async () => {
    app.phone.pressPowerButton(pressCount);
  });
}

function renderPractice() {
  return renderApp({
    route: "PowerPractice",
    platform: "android",
    contacts: [CONTACTS.smsOnly],
    settings: { triggers: { button: true, notification: true, power: true } },
  });
}

beforeEach(() => jest.useFakeTimers());

it("counts presses", async () => {
  const app = await renderPractice();

  await pressPowerButton(app, 3);

  expect(screen.getByText("3 of 5 presses counted")).toBeOnTheScreen();
});

it("sends nothing after 5 presses that lock the phone", async () => {
  const app = await renderPractice();
  await app.setPhoneState({ isForeground: false });

  await pressPowerButton(app, 5);
  await advanceTime(15_000);

  expect(screen.getByText("That would send an SOS")).toBeOnTheScreen();
  expect(app.stores.outbox.getState().entries).toEqual({});
});

it("keeps a success after the press that wakes the phone", async () => {
  const app = await renderPractice();
  await pressPowerButton(app, 5);

  await pressPowerButton(app, 1);

  expect(screen.getByText("That would send an SOS")).toBeOnTheScreen();
});

it("restores the real trigger on Done", async () => {
  const app = await renderPractice();
  await pressButton("Done");

  await pressPowerButton(app, 5);

  expect(app.getRouteName()).toBe("Countdown");
});

it("restores the real trigger after 1 min, and says so", async () => {
  const app = await renderPractice();

  await advanceTime(60_000);

  expect(app.phone.getState().isPowerPracticeEnabled).toBe(false);
  expect(
    screen.getByText("Five presses now send a real SOS."),
  ).toBeOnTheScreen();
});

it("starts a new session after the timeout", async () => {
  const app = await renderPractice();
  await advanceTime(60_000);

  await pressButton("Practise again");

  expect(app.phone.getState().isPowerPracticeEnabled).toBe(true);
  expect(screen.getByText("Press the power button 5 times")).toBeOnTheScreen();
});
