import { act, fireEvent, screen } from "@testing-library/react-native";

// These helpers need jest.useFakeTimers().

export const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(0);
}

export async function holdSos(durationMs = 2000) {
  const button = screen.getByTestId("sos-button");
  fireEvent(button, "pressIn");
  await advanceTime(durationMs);
  fireEvent(button, "pressOut");
}

/** Holds SOS on Home and skips the countdown. */
export async function raiseAlert() {
  await holdSos();
  await pressButton("Send now");
}
