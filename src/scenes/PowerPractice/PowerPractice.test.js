import { act, screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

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

it("resets the count on Practise again", async () => {
  const app = await renderPractice();
  await pressPowerButton(app, 5);

  await pressButton("Practise again");
  await pressPowerButton(app, 2);

  expect(screen.getByText("2 of 5 presses counted")).toBeOnTheScreen();
});
