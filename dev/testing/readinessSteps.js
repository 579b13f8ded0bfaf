import { fireEvent, screen, within } from "@testing-library/react-native";

import { CONTACTS } from "../sampleData";
import { advanceTime } from "./alertActions";
import { renderApp } from "./renderApp";

// These helpers need jest.useFakeTimers().

/** Renders Home on a phone that has no readiness problem other than those in `options`. */
export async function renderReadyApp({ settings, ...options } = {}) {
  const app = await renderApp({
    contacts: [CONTACTS.smsOnly],
    settings: { lastTestAlertAt: new Date().toISOString(), ...settings },
    ...options,
  });
  await advanceTime(0);
  return app;
}

export const getBanner = () => screen.getByTestId("readiness-banner");

async function pressFirstButton(container) {
  fireEvent.press(within(container).getAllByRole("button")[0]);
  await advanceTime(0);
}

export const openChecklist = () => pressFirstButton(getBanner());

export const pressFixButton = (problemName) =>
  pressFirstButton(screen.getByTestId(`problem-${problemName}`));

/** Leaves the app, changes the phone as the user would in system settings, and returns. */
export async function changeSystemSettings(app, changes) {
  await app.setPhoneState({ isForeground: false });
  await app.setPhoneState(changes);
  await app.setPhoneState({ isForeground: true });
  await advanceTime(0);
}
