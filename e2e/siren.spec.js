import { CONTACTS } from "../dev/sampleData";
import { expect, test } from "./support/fixtures";

test("the whistle plays until it is toggled off", async ({ app, page }) => {
  await app.open({});

  await page.getByRole("button", { name: "Whistle" }).click();
  await expect(page.getByText("Whistle is on")).toBeVisible();
  expect((await app.getPhoneState()).playingSound).toBe("whistle");

  await page.getByRole("button", { name: "Stop whistle" }).click();
  await expect(page.getByText("Whistle is off")).toBeVisible();
  expect((await app.getPhoneState()).playingSound).toBeNull();
});

test("Back stops the siren", async ({ app, page }) => {
  await app.open({});
  await page.getByRole("button", { name: "Siren" }).click();
  await expect(page.getByText("Siren is on")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();

  await expect
    .poll(app.getPhoneState)
    .toMatchObject({ playingSound: null, isTorchOn: false });
});

test("a contact's text with the keyword sounds the siren after a restart", async ({
  app,
  page,
}) => {
  await app.open({
    route: "RemoteSiren",
    contacts: [CONTACTS.smsOnly],
    permissions: { receiveSms: "undetermined" },
  });
  await page.getByRole("radio", { name: "Only my emergency contacts" }).click();
  await page
    .getByRole("textbox", { name: "Siren keyword" })
    .fill("#wake maya#");
  await page.getByRole("button", { name: "Save keyword" }).click();
  await expect(page.getByText("Keyword saved")).toBeVisible();
  await app.restart();

  await app.callPhone("receiveText", {
    phone: "06 39 98 00 01",
    text: "I need help. #WAKEMAYA#",
  });
  await expect(page.getByText("SOS from Camille Martin")).toBeVisible();
  expect((await app.getPhoneState()).playingSound).toBe("siren");

  await page.getByRole("button", { name: "Stop siren" }).click();
  await expect.poll(app.getPhoneState).toMatchObject({ playingSound: null });
});
