import { act, fireEvent, screen } from "@testing-library/react-native";

import { CONTACTS } from "../../dev/sampleData";
import {
  advanceTime,
  holdSos,
  pressButton,
  raiseAlert,
} from "../../dev/testing/alertActions";
import { renderApp } from "../../dev/testing/renderApp";

const contacts = [CONTACTS.smsOnly];

const triggerAlert = (app) =>
  act(async () => app.engine.startAlert({ trigger: "notification" }));

async function renderEditedForm() {
  const app = await renderApp({ contacts, route: "ContactForm" });
  fireEvent.changeText(screen.getByLabelText("Name"), "Maya");
  await advanceTime(0);
  return app;
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ["welcome", "Onboarding"],
  [null, "Home"],
])(
  "with onboardingStep %s starts on %s",
  async (onboardingStep, expectedRoute) => {
    const app = await renderApp({ settings: { onboardingStep } });

    expect(app.getRouteName()).toBe(expectedRoute);
  },
);

it("reopens the countdown at launch", async () => {
  const app = await renderApp({ contacts });
  await holdSos();

  await app.restart();

  expect(app.getRouteName()).toBe("Countdown");
});

it("reopens the status of an active alert at launch", async () => {
  const app = await renderApp({ contacts });
  await raiseAlert();

  await app.restart();

  expect(app.getRouteName()).toBe("AlertStatus");
});

it("sends the alert and opens its status after Back during the countdown", async () => {
  const app = await renderApp({ contacts });
  await holdSos();

  await app.goBack();
  await advanceTime(5000);

  expect(app.phone.getState().sentTexts).toHaveLength(1);
  expect(app.getRouteName()).toBe("AlertStatus");
});

it("returns to the active alert's status when a second countdown is cancelled", async () => {
  const app = await renderApp({ contacts });
  await raiseAlert();
  await triggerAlert(app);

  await pressButton("Cancel");

  expect(app.getRouteName()).toBe("AlertStatus");
});

it("hides an open dialog while the countdown shows", async () => {
  const app = await renderEditedForm();
  await app.goBack();
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();

  await triggerAlert(app);

  expect(app.getRouteName()).toBe("Countdown");
  expect(
    screen.queryByText("Discard your changes?", {
      includeHiddenElements: true,
    }),
  ).not.toBeOnTheScreen();
});

it("keeps an edited form through a cancelled countdown", async () => {
  const app = await renderEditedForm();

  await triggerAlert(app);
  await pressButton("Cancel");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Maya");
});
