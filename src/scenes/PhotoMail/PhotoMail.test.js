import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import {
  openPhotoMail,
  queryShutter,
  signIn,
} from "../../../dev/testing/photoMailSteps";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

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
    jest.spyOn(console, "error").mockImplementation(() => {});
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

describe("Back during the capture", () => {
  // Synchronous presses all precede the resolution of the capture's promise.
  async function pressDuringCapture(buttonNames) {
    const app = await openPhotoMail();
    for (const name of ["Take photo", ...buttonNames])
      fireEvent.press(screen.getByRole("button", { name }));
    await advanceTime(0);
    return app;
  }

  it("asks before the photo is discarded", async () => {
    await pressDuringCapture(["Back"]);

    expect(screen.getByText("Discard this photo?")).toBeOnTheScreen();
  });

  it("previews the photo when it is kept", async () => {
    await pressDuringCapture(["Back", "Keep the photo"]);

    expect(screen.getByRole("button", { name: "Send photo" })).toBeEnabled();
  });

  it("leaves no file when the photo is discarded", async () => {
    const app = await pressDuringCapture(["Back", "Discard"]);

    expect(app.getRouteName()).toBe("Home");
    expect(app.camera.captures).toMatchObject([{ isDeleted: true }]);
  });
});
