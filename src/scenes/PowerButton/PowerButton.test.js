import { act, fireEvent, screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

const ENABLED = { triggers: { button: true, notification: true, power: true } };

const selectOption = (name) =>
  act(async () => fireEvent.press(screen.getByRole("radio", { name })));

function renderPowerButton(options) {
  return renderApp({
    route: "PowerButton",
    platform: "android",
    contacts: [CONTACTS.smsOnly],
    ...options,
  });
}

beforeEach(() => jest.useFakeTimers());

it("cannot be turned on before the question on Android's call is answered", async () => {
  await renderPowerButton();

  expect(screen.getByRole("button", { name: "Turn on" })).toBeDisabled();
});

it("opens Android's emergency setting", async () => {
  const app = await renderPowerButton();

  await pressButton("Open Android settings");

  expect(app.phone.getState().openedSettings).toEqual(["systemEmergency"]);
});

it("starts a countdown on 5 presses after a restart once turned on", async () => {
  const app = await renderPowerButton();
  await selectOption("Yes, it is off");
  await pressButton("Turn on");
  await app.restart();

  await act(async () => {
    app.phone.pressPowerButton();
  });

  expect(app.getRouteName()).toBe("Countdown");
});

it("opens practice at once when the question is answered", async () => {
  const app = await renderPowerButton({ settings: ENABLED });
  await selectOption("Yes, it is off");

  await pressButton("Practise");

  expect(app.getRouteName()).toBe("PowerPractice");
});

it.each([
  ["Yes, it is off", "PowerPractice"],
  ["Cancel", "PowerButton"],
])(
  "asks the question before practice, where %j leads to %s",
  async (answer, expectedRouteName) => {
    const app = await renderPowerButton({ settings: ENABLED });
    await pressButton("Practise");

    await pressButton(answer);

    expect(app.getRouteName()).toBe(expectedRouteName);
  },
);

it("advises against the trigger, without practice, where Android's call stays on", async () => {
  await renderPowerButton();

  await selectOption("My phone won't let me turn it off");
  await pressButton("Turn on anyway");

  expect(
    screen.getByText("We advise against this on your phone"),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Practise" })).toBeNull();
});

it("requests background location after the foreground permission", async () => {
  const app = await renderPowerButton({
    settings: ENABLED,
    permissions: {
      location: "undetermined",
      backgroundLocation: "undetermined",
    },
  });

  await pressButton("Allow");

  expect(app.phone.getState().permissionRequests).toEqual([
    "location",
    "backgroundLocation",
  ]);
  expect(screen.queryByText("Location while locked (optional)")).toBeNull();
});

it("links a stopped service to the battery setting", async () => {
  const app = await renderPowerButton({
    settings: ENABLED,
    isPowerButtonStartRefused: true,
  });

  await pressButton("Open settings");

  expect(app.phone.getState().openedSettings).toEqual(["battery"]);
});

it("stays on as the last trigger", async () => {
  const app = await renderPowerButton({
    settings: { triggers: { button: false, notification: false, power: true } },
  });

  await pressButton("Turn off");

  expect(app.phone.getState().isPowerButtonRunning).toBe(true);
});
