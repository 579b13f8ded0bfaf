import { act, screen, userEvent, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

const confirmDialog = (name) =>
  userEvent.press(
    within(screen.getByTestId("confirm-dialog")).getByRole("button", { name }),
  );
const openAccount = (options) =>
  renderApp({ route: "Account", isSignedIn: true, ...options });

async function startCheckIn(app) {
  await act(async () => app.checkIn.startCheckIn({ durationMs: 30 * 60_000 }));
  await advanceTime(1000);
}

beforeEach(() => jest.useFakeTimers());

it("says how many contacts lose email alerts before signing out", async () => {
  await openAccount({ contacts: Object.values(CONTACTS) });

  await pressButton("Sign out");

  expect(
    screen.getByText(/^2 contacts will stop getting your alerts by email/),
  ).toBeOnTheScreen();
});

it("signs out while offline", async () => {
  await openAccount({ isOnline: false });

  await pressButton("Sign out");
  await confirmDialog("Sign out");

  expect(screen.getByText("Not signed in")).toBeOnTheScreen();
});

it("deletes the account after confirmation", async () => {
  const app = await openAccount();

  await pressButton("Delete account");
  await confirmDialog("Delete account");

  expect(app.phone.api.requests.at(-1).route).toBe("DELETE /account");
  expect(screen.getByText("Not signed in")).toBeOnTheScreen();
});

it("stays signed in and says so when the deletion fails", async () => {
  const app = await openAccount({ isOnline: false });

  await pressButton("Delete account");
  await confirmDialog("Delete account");

  expect(
    screen.getByText(/^We couldn't confirm the deletion/),
  ).toBeOnTheScreen();
  expect(app.stores.account.getState().email).toBe("alex@example.com");
});

it("announces a failed deletion", async () => {
  await openAccount({ isOnline: false });

  await pressButton("Delete account");
  await confirmDialog("Delete account");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^We couldn't confirm the deletion/),
  );
});

it("does not report a deletion when the token was revoked", async () => {
  const app = await openAccount();
  app.phone.api.revokeTokens();

  await pressButton("Delete account");
  await confirmDialog("Delete account");

  expect(
    screen.getByText(/Sign in again to delete your account/),
  ).toBeOnTheScreen();
});

it("offers sign-in for a revoked session", async () => {
  const app = await openAccount();
  await act(async () => app.stores.account.setState({ isRevoked: true }));
  expect(screen.getByText("alex@example.com was signed out")).toBeOnTheScreen();

  await pressButton("Sign in");

  expect(app.getRouteName()).toBe("SignIn");
});

it("clears a revoked session on Stay signed out", async () => {
  const app = await openAccount();
  await act(async () => app.stores.account.setState({ isRevoked: true }));

  await pressButton("Stay signed out");

  expect(screen.getByText("Not signed in")).toBeOnTheScreen();
});

it.each(["Sign out", "Delete account"])(
  "disables %s while a check-in timer runs",
  async (name) => {
    const app = await openAccount({ contacts: [CONTACTS.emailOnly] });

    await startCheckIn(app);

    expect(screen.getByText("End your check-in timer first")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name })).toBeDisabled();
  },
);

it("disables Sign out until the server has cancelled the timer's email", async () => {
  const app = await openAccount({ contacts: [CONTACTS.emailOnly] });
  await startCheckIn(app);
  await app.setPhoneState({ isOnline: false });
  await act(async () => app.checkIn.completeCheckIn());
  expect(screen.getByRole("button", { name: "Sign out" })).toBeDisabled();

  await app.setPhoneState({ isOnline: true });
  await advanceTime(1000);

  expect(screen.getByRole("button", { name: "Sign out" })).toBeEnabled();
});
