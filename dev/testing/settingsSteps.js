import { act, fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./alertActions";

export const getSwitch = (name) => screen.getByRole("switch", { name });

export const getContacts = (app) => app.stores.contacts.getState().contacts;

export const fillField = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const getSentTexts = (app) =>
  app.phone.getState().sentTexts.map(({ text }) => text);

/** Starts an alert and passes the default countdown. It needs jest.useFakeTimers(). */
export async function sendAlert(app) {
  await act(() => app.engine.startAlert({ trigger: "button" }));
  await advanceTime(6000);
}
