import { act, screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "../../../dev/testing/renderApp";

const RECIPIENTS = ["sam@example.com", "noor@example.com"];

const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = (name) =>
  userEvent.press(screen.getByRole("button", { name }));
const queryShutter = () => screen.queryByRole("button", { name: "Take photo" });

const openPhotoMail = (options) =>
  renderApp({
    route: "PhotoMail",
    isSignedIn: true,
    settings: { photoRecipients: RECIPIENTS },
    ...options,
  });

async function sendPhoto() {
  await pressButton("Take photo");
  await pressButton("Send photo");
}

async function signIn() {
  await pressButton("Sign in");
  await userEvent.paste(
    screen.getByLabelText("Your email address"),
    "alex@example.com",
  );
  await pressButton("Email me a code");
  await userEvent.paste(screen.getByLabelText("6-digit code"), "123456");
  await advanceTime(1000);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("before the camera", () => {
  it("opens the camera only after sign-in", async () => {
    await openPhotoMail({ isSignedIn: false });
    expect(queryShutter()).toBeNull();

    await signIn();

    expect(queryShutter()).toBeEnabled();
  });

  it.each(["undetermined", "denied"])(
    "asks for a permission that is %s",
    async (camera) => {
      await openPhotoMail({ permissions: { camera } });

      await pressButton("Allow camera");

      expect(queryShutter()).toBeEnabled();
    },
  );

  it("opens the camera after a blocked permission is granted in settings", async () => {
    const app = await openPhotoMail({ permissions: { camera: "blocked" } });
    await pressButton("Open settings");

    await app.setPhoneState({
      isForeground: false,
      permissions: { camera: "granted" },
    });
    await app.setPhoneState({ isForeground: true });

    expect(queryShutter()).toBeEnabled();
  });
});

describe("camera", () => {
  it("takes the photo with the chosen camera and flash", async () => {
    const app = await openPhotoMail();

    await pressButton("Switch camera");
    await userEvent.press(screen.getByRole("switch", { name: "Flash" }));
    await pressButton("Take photo");

    expect(app.camera.captures).toMatchObject([
      { facing: "front", isFlashOn: true },
    ]);
  });

  it("starts again after a failed start", async () => {
    const app = await openPhotoMail({ route: undefined });
    app.camera.setSwitches({ failure: "start" });
    await app.navigate("PhotoMail");
    app.camera.setSwitches({ failure: null });

    await pressButton("Try again");

    expect(queryShutter()).toBeEnabled();
  });

  it("stays usable after a failed capture", async () => {
    const app = await openPhotoMail();
    app.camera.setSwitches({ failure: "capture" });

    await pressButton("Take photo");

    expect(
      screen.getByText("The photo wasn't taken. Try again."),
    ).toBeOnTheScreen();
    expect(queryShutter()).toBeEnabled();
  });

  it("is usable again after another screen covered it", async () => {
    const app = await openPhotoMail();

    await pressButton("Photo outbox");
    await app.goBack();

    expect(queryShutter()).toBeEnabled();
  });
});

describe("preview", () => {
  it("deletes the capture on Retake", async () => {
    const app = await openPhotoMail();
    await pressButton("Take photo");

    await pressButton("Retake");

    expect(app.camera.captures).toMatchObject([{ isDeleted: true }]);
    expect(queryShutter()).toBeEnabled();
  });

  it("keeps the photo while the first recipient is added", async () => {
    const app = await openPhotoMail({ settings: { photoRecipients: [] } });
    await pressButton("Take photo");

    await pressButton("Add recipients");
    await userEvent.paste(
      screen.getByLabelText("Add an email address"),
      "sam@example.com",
    );
    await pressButton("Add address");
    await pressButton("Done");
    await pressButton("Send photo");

    expect(app.phone.api.getSentMails()).toMatchObject([
      { to: ["sam@example.com"] },
    ]);
  });

  it("leaves only after the user discards the photo", async () => {
    const app = await openPhotoMail();
    await pressButton("Take photo");
    await pressButton("Back");
    expect(app.getRouteName()).toBe("PhotoMail");

    await pressButton("Discard");

    expect(app.getRouteName()).toBe("Home");
  });

  it("keeps the photo when it cannot be saved", async () => {
    const app = await openPhotoMail();
    app.phone.photos.setSaveFailure(true);

    await sendPhoto();

    expect(screen.getByText(/^The photo couldn't be saved/)).toBeOnTheScreen();
    expect(app.camera.captures).toMatchObject([{ isDeleted: false }]);
  });
});

describe("sending", () => {
  it("sends one mail to both recipients", async () => {
    const app = await openPhotoMail();

    await sendPhoto();

    expect(screen.getByText("Photo sent")).toBeOnTheScreen();
    expect(app.phone.api.getSentMails()).toMatchObject([{ to: RECIPIENTS }]);
  });

  it("leaves no file once the server confirms the mail", async () => {
    const app = await openPhotoMail();

    await sendPhoto();
    await advanceTime(5000);

    expect(app.phone.photos.getFileNames()).toEqual([]);
    expect(app.camera.captures).toMatchObject([{ isDeleted: true }]);
  });

  it("saves a landscape photo at 1600 px wide", async () => {
    const app = await openPhotoMail({ isOnline: false });
    app.camera.setSwitches({ photoSize: { width: 4032, height: 3024 } });

    await sendPhoto();

    const { getFileNames, getPhoto } = app.phone.photos;
    expect(getFileNames().map(getPhoto)).toMatchObject([
      { width: 1600, height: 1200 },
    ]);
  });

  it("waits offline and sends on reconnection", async () => {
    const app = await openPhotoMail({ isOnline: false });
    await sendPhoto();
    expect(screen.getByText("Waiting for internet")).toBeOnTheScreen();

    await app.setPhoneState({ isOnline: true });
    await advanceTime(1000);

    expect(screen.getByText("Photo sent")).toBeOnTheScreen();
  });

  it("sends a photo taken before the session was revoked, after a new sign-in", async () => {
    const app = await openPhotoMail();
    await pressButton("Take photo");
    await act(async () => app.stores.account.setState({ isRevoked: true }));
    await pressButton("Send photo");

    await signIn();

    expect(app.phone.api.getSentMails()).toHaveLength(1);
  });

  it("replaces Photo sent when the server later fails one recipient", async () => {
    const app = await openPhotoMail();
    await sendPhoto();

    app.phone.api.failRecipient("noor@example.com");
    await advanceTime(5000);

    expect(screen.getByText("Not everyone got it")).toBeOnTheScreen();
  });

  it("counts the unsent photos above the camera", async () => {
    await openPhotoMail({ isOnline: false });
    await sendPhoto();

    await pressButton("Take another photo");

    expect(
      screen.getByRole("button", { name: "1 photo has not been sent" }),
    ).toBeOnTheScreen();
  });
});
