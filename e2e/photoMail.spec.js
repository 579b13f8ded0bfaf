import { createSteps } from "./support/createSteps";
import { INBOX_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";

/** Downloads the attachments of the mail to `address` and decodes them in the browser. */
async function readAttachedImages({ inbox, page, request }, address) {
  const { id, attachments } = await inbox.waitForEmail({ to: address });
  return Promise.all(
    attachments.map(async ({ generatedFileName, contentType }) => {
      const response = await request.get(
        `${INBOX_URL}/email/${id}/attachment/${generatedFileName}`,
      );
      const uri = `data:${contentType};base64,${(await response.body()).toString("base64")}`;
      const size = await page.evaluate(async (imageUri) => {
        const { width, height } = await createImageBitmap(
          await (await fetch(imageUri)).blob(),
        );
        return { width, height };
      }, uri);
      return { contentType, ...size };
    }),
  );
}

async function openCamera({ app, inbox, page, t }, photoRecipients) {
  const steps = createSteps({ page, t });
  await app.open({ backend: "real", settings: { photoRecipients } });
  await steps.getButton("photoMail:title").click();
  await steps.getButton("photoMail:blocked.signedOut.action").click();
  await steps.signIn(inbox);
  return steps;
}

test("acceptance 11: both recipients receive the photo", async ({
  app,
  inbox,
  page,
  request,
  t,
}) => {
  const recipients = [inbox.createAddress(), inbox.createAddress()];
  const steps = await openCamera({ app, inbox, page, t }, recipients);

  await steps.sendPhoto();

  await expect(
    page.getByRole("heading", { name: t("photoMail:status.sent.title") }),
  ).toBeVisible();
  for (const address of recipients) {
    expect(await readAttachedImages({ inbox, page, request }, address)).toEqual(
      [{ contentType: "image/jpeg", width: 1200, height: 1600 }],
    );
  }
});

test("an offline photo survives a restart, is sent on reconnection and is then deleted", async ({
  app,
  inbox,
  page,
  request,
  t,
}) => {
  const recipient = inbox.createAddress();
  const steps = await openCamera({ app, inbox, page, t }, [recipient]);
  await app.callPhone("camera.setSwitches", {
    photoSize: { width: 800, height: 600 },
  });
  await app.setPhoneState({ isOnline: false });
  await steps.sendPhoto();
  await expect(
    page.getByRole("heading", { name: t("photoMail:status.offline.title") }),
  ).toBeVisible();

  await app.restart();
  await app.setPhoneState({ isOnline: true });

  expect(await readAttachedImages({ inbox, page, request }, recipient)).toEqual(
    [{ contentType: "image/jpeg", width: 800, height: 600 }],
  );
  await expect.poll(() => app.callPhone("photos.getFileNames")).toEqual([]);
});
