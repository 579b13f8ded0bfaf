import { screen, userEvent } from "@testing-library/react-native";

import { advanceTime, pressButton } from "./alertActions";
import { renderApp } from "./renderApp";

// These helpers need jest.useFakeTimers().

export const RECIPIENTS = ["sam@example.com", "noor@example.com"];

export const queryShutter = () =>
  screen.queryByRole("button", { name: "Take photo" });

export const openPhotoMail = (options) =>
  renderApp({
    route: "PhotoMail",
    isSignedIn: true,
    settings: { photoRecipients: RECIPIENTS },
    ...options,
  });

export async function sendPhoto() {
  await pressButton("Take photo");
  await pressButton("Send photo");
}

export async function signIn() {
  await pressButton("Sign in");
  await userEvent.paste(
    screen.getByLabelText("Your email address"),
    "alex@example.com",
  );
  await pressButton("Email me a code");
  await userEvent.paste(screen.getByLabelText("6-digit code"), "123456");
  await advanceTime(1000);
}
