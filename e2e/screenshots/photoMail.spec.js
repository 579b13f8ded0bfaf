import { CONTACTS } from "../../dev/sampleData";
import { createSteps } from "../support/createSteps";
import { expect, test } from "../support/fixtures";

const LONG_ADDRESS =
  "alexandra.montgomery-wolfeschlegel@student.university.example.com";
const CAMERA_OPTIONS = {
  route: "PhotoMail",
  isSignedIn: true,
  settings: { photoRecipients: ["sam@example.com", "noor@example.com"] },
};

test("before the camera", async ({ app, capture, page, t }) => {
  async function captureReason(reason) {
    await expect(
      page.getByText(t(`photoMail:blocked.${reason}.title`)),
    ).toBeVisible();
    await capture(`photo-mail-${reason}`);
  }
  async function setPermission(camera) {
    await app.setPhoneState({ isForeground: false, permissions: { camera } });
    await app.setPhoneState({ isForeground: true });
  }
  await app.open({
    route: "PhotoMail",
    permissions: { camera: "undetermined" },
  });
  await captureReason("signedOut");

  await app.setStoreState("account", { email: "alex@example.com" });
  for (const camera of ["undetermined", "denied", "blocked", "unavailable"]) {
    await setPermission(camera);
    await captureReason(camera);
  }

  await app.callPhone("camera.setSwitches", { failure: "start" });
  await setPermission("granted");
  await captureReason("cameraFailed");
});

test("camera and preview", async ({ app, capture, page, t }) => {
  const { getButton } = createSteps({ page, t });
  await app.open(CAMERA_OPTIONS);
  await capture("photo-mail-camera");

  await getButton("photoMail:camera.capture").click();
  await capture("photo-mail-preview");

  await app.setPhoneState({ isOnline: false });
  await app.callPhone("photos.setSaveFailure", true);
  await getButton("photoMail:preview.send").click();
  await expect(page.getByText(t("photoMail:preview.saveFailed"))).toBeVisible();
  await capture("photo-mail-preview-save-failed");

  await getButton("photoMail:preview.retake").click();
  await app.setPhoneState({ isOnline: true });
  await app.setStoreState("settings", { photoRecipients: [] });
  await getButton("photoMail:camera.capture").click();
  await capture("photo-mail-preview-no-recipients");

  await getButton("common:back").click();
  await capture("photo-mail-discard");
});

test("upload in progress", async ({ app, capture, page, t }) => {
  await app.open({ ...CAMERA_OPTIONS, apiSwitches: { mode: "hang" } });
  await createSteps({ page, t }).sendPhoto();
  await expect(
    page.getByText(t("photoMail:status.sending.message")),
  ).toBeVisible();
  await capture("photo-mail-sending");
});

test("results and outbox", async ({ app, capture, page, t }) => {
  test.slow();
  const { getButton, sendPhoto } = createSteps({ page, t });
  async function captureStatus(status) {
    await expect(
      page.getByRole("heading", {
        name: t(`photoMail:status.${status}.title`),
      }),
    ).toBeVisible();
    await capture(`photo-mail-${status}`);
  }
  async function sendAnotherPhoto(apiSwitches) {
    await app.callPhone("api.setSwitches", apiSwitches);
    await getButton("photoMail:takeAnother").click();
    await sendPhoto();
  }
  await app.open({ ...CAMERA_OPTIONS, apiSwitches: { isMailHeld: true } });
  await sendPhoto();
  await captureStatus("sent");

  await app.callPhone("api.failRecipient", "noor@example.com");
  await app.callPhone("api.releaseMails");
  await captureStatus("partial");

  await sendAnotherPhoto({ isQuotaExceeded: true });
  await captureStatus("failed");

  await sendAnotherPhoto({ mode: "unavailable", isQuotaExceeded: false });
  await captureStatus("retrying");

  await app.setPhoneState({ isOnline: false });
  await captureStatus("offline");

  await getButton("photoMail:takeAnother").click();
  await capture("photo-mail-camera-unsent");

  await getButton("photoMail:outbox.title").click();
  await capture("photo-outbox");

  await app.callPhone("api.setSwitches", { mode: "normal", isMailHeld: false });
  await app.setPhoneState({ isOnline: true });
  await expect
    .poll(() => app.callPhone("api.getSentMails"))
    .not.toHaveLength(1);
  await getButton("common:retry").last().scrollIntoViewIfNeeded();
  await capture("photo-outbox-partial");

  await getButton("common:back").click();
  await getButton("common:back").click();
  await capture("photo-mail-failed-home");
});

test("empty outbox and recipients", async ({ app, capture, page, t }) => {
  const { getButton, getField } = createSteps({ page, t });
  await app.open({ route: "PhotoOutbox" });
  await capture("photo-outbox-empty");

  await app.navigate("PhotoRecipients");
  await capture("photo-recipients-empty");

  await app.setStoreState("contacts", { contacts: Object.values(CONTACTS) });
  await app.setStoreState("settings", {
    photoRecipients: ["sam@example.com", LONG_ADDRESS],
  });
  await capture("photo-recipients");

  await getField("photoMail:recipients.label").fill("jo@example");
  await getButton("photoMail:recipients.add").click();
  await expect(
    page.getByText(t("photoMail:recipients.errors.invalid")),
  ).toBeVisible();
  await capture("photo-recipients-invalid");
});
