import { CONTACTS } from "../dev/sampleData";
import { expect, test } from "./support/fixtures";

test("keeps the phone's state across a restart", async ({ app }) => {
  await app.open({ contacts: [CONTACTS.smsOnly] });
  await app.setPhoneState({ batteryPercent: 12 });

  await app.restart();

  expect((await app.getPhoneState()).batteryPercent).toBe(12);
  expect(await app.getStoreState("contacts")).toEqual({
    contacts: [CONTACTS.smsOnly],
  });
});

test.describe("control panel", () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test("raises an alert from the notification and lists its texts", async ({
    page,
  }) => {
    await page.goto("/");
    await page.getByRole("button", { name: "Load sample data" }).click();

    await page
      .getByRole("listitem")
      .getByRole("button", { name: /SOS/ })
      .click();

    await expect(
      page.getByRole("heading", { name: "Texts sent (3)" }),
    ).toBeVisible();
  });
});
