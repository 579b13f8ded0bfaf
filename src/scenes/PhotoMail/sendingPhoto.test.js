import { act, screen, userEvent } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import {
  openPhotoMail,
  queryShutter,
  RECIPIENTS,
  sendPhoto,
  signIn,
} from "../../../dev/testing/photoMailSteps";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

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

  it("ignores Back while the photo is being saved", async () => {
    const app = await openPhotoMail();
    jest
      .spyOn(app.services.photos, "save")
      .mockReturnValue(new Promise(() => {}));
    await sendPhoto();

    await pressButton("Back");

    expect(screen.queryByText("Discard this photo?")).toBeNull();
    expect(app.getRouteName()).toBe("PhotoMail");
  });

  it.each([
    ["cancelled", ["Cancel"]],
    ["sent", ["Send now", "Back"]],
  ])("keeps the photo under an alert that is %s", async (_, buttonNames) => {
    const app = await openPhotoMail({ contacts: [CONTACTS.emailOnly] });
    await pressButton("Take photo");

    await act(() => app.engine.startAlert({ trigger: "notification" }));
    for (const name of buttonNames) await pressButton(name);

    expect(screen.getByRole("button", { name: "Send photo" })).toBeEnabled();
    expect(app.camera.captures).toMatchObject([{ isDeleted: false }]);
  });

  it("keeps the photo when it cannot be saved", async () => {
    const app = await openPhotoMail();
    jest.spyOn(console, "error").mockImplementation(() => {});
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

  it("keeps a photo that waits for sign-in across a restart", async () => {
    const app = await openPhotoMail();
    await pressButton("Take photo");
    app.phone.api.revokeTokens();
    await pressButton("Send photo");
    await app.restart();
    await app.navigate("PhotoOutbox");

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
