import {
  act,
  fireEvent,
  screen,
  userEvent,
} from "@testing-library/react-native";

import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

const pasteText = (label, text) =>
  userEvent.paste(screen.getByLabelText(label), text);

async function requestCode({ email = "alex@example.com", ...options } = {}) {
  const app = await renderApp({ route: "SignIn", ...options });
  await pasteText("Your email address", email);
  await pressButton("Email me a code");
  return app;
}

const findRequests = (app, route) =>
  app.phone.api.requests.filter((request) => request.route === route);

beforeEach(() => jest.useFakeTimers());

describe("email step", () => {
  it("requests the code for the normalised address", async () => {
    const app = await requestCode({ email: " Alex@Example.COM " });

    expect(findRequests(app, "POST /auth/code")).toMatchObject([
      { body: { email: "alex@example.com", language: "en" } },
    ]);
  });

  it("refuses an invalid address without a request", async () => {
    const app = await requestCode({ email: "alex@example" });

    expect(
      screen.getByText("Enter an email address like name@example.com."),
    ).toBeOnTheScreen();
    expect(findRequests(app, "POST /auth/code")).toEqual([]);
  });

  it.each(["offline", "unavailable", "hang"])(
    "shows Sign-in unavailable and keeps the address in mode %s",
    async (mode) => {
      await requestCode({ apiSwitches: { mode } });

      await advanceTime(8000);

      expect(screen.getByText("Sign-in unavailable")).toBeOnTheScreen();
      expect(screen.getByLabelText("Your email address")).toHaveDisplayValue(
        "alex@example.com",
      );
    },
  );

  it("continues once the server is back", async () => {
    const app = await requestCode({ apiSwitches: { mode: "unavailable" } });
    app.phone.api.setSwitches({ mode: "normal" });

    await pressButton("Email me a code");

    expect(screen.getByLabelText("6-digit code")).toBeOnTheScreen();
  });

  it("says when the phone is offline", async () => {
    await requestCode({ isOnline: false });

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });

  it("says when there were too many attempts", async () => {
    await requestCode({ apiSwitches: { isRateLimited: true } });

    expect(screen.getByText("Too many attempts")).toBeOnTheScreen();
  });

  it("fills in the address of a revoked session", async () => {
    const app = await renderApp({ isSignedIn: true });
    await act(async () => app.stores.account.setState({ isRevoked: true }));

    await app.navigate("SignIn");

    expect(screen.getByLabelText("Your email address")).toHaveDisplayValue(
      "alex@example.com",
    );
  });
});

describe("code step", () => {
  it("signs in and leaves as soon as a code is pasted", async () => {
    const app = await requestCode();

    await pasteText("6-digit code", "123 456");

    expect(app.stores.account.getState().email).toBe("alex@example.com");
    expect(app.getRouteName()).toBe("Home");
  });

  it("asks for all six digits", async () => {
    await requestCode();
    await pasteText("6-digit code", "123");

    await pressButton("Sign in");

    expect(
      screen.getByText("Enter the 6 digits from the email."),
    ).toBeOnTheScreen();
  });

  it.each([
    ["654321", {}, /^That code isn't right/],
    ["123456", { isCodeExpired: true }, /^That code has expired/],
  ])(
    "explains the refusal of %s with %j",
    async (code, apiSwitches, expected) => {
      await requestCode({ apiSwitches });

      await pasteText("6-digit code", code);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it("accepts the right code after a wrong one", async () => {
    const app = await requestCode();
    await pasteText("6-digit code", "654321");

    await pasteText("6-digit code", "123456");

    expect(app.stores.account.getState().email).toBe("alex@example.com");
  });

  it("verifies once when the keyboard submits during the request", async () => {
    const app = await requestCode();
    app.phone.api.setSwitches({ delayMs: 2000 });
    await pasteText("6-digit code", "123456");

    fireEvent(screen.getByLabelText("6-digit code"), "submitEditing");
    await advanceTime(2000);

    expect(findRequests(app, "POST /auth/verify")).toHaveLength(1);
  });

  it("sends a new code only after 30 s", async () => {
    const app = await requestCode();
    await advanceTime(29_000);
    expect(
      screen.getByRole("button", { name: "Send a new code in 1 s" }),
    ).toBeDisabled();
    await advanceTime(1000);

    await pressButton("Send a new code");

    expect(findRequests(app, "POST /auth/code")).toHaveLength(2);
    expect(
      screen.getByRole("button", { name: "Send a new code in 30 s" }),
    ).toBeDisabled();
  });

  it("shows a failure to send a new code", async () => {
    const app = await requestCode();
    await advanceTime(30_000);
    app.phone.api.setSwitches({ mode: "unavailable" });

    await pressButton("Send a new code");

    expect(screen.getByText("Sign-in unavailable")).toBeOnTheScreen();
  });

  it("returns to the address to correct it", async () => {
    await requestCode();

    await pressButton("Change email address");

    expect(screen.getByLabelText("Your email address")).toHaveDisplayValue(
      "alex@example.com",
    );
  });

  it("does not close another screen when the sign-in ends late", async () => {
    const app = await requestCode();
    app.phone.api.setSwitches({ delayMs: 2000 });
    await pasteText("6-digit code", "123456");

    await app.navigate("PhotoOutbox");
    await advanceTime(2000);

    expect(app.getRouteName()).toBe("PhotoOutbox");
  });
});
