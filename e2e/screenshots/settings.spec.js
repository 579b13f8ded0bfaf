import { CONTACTS, PRODUCTS } from "../../dev/sampleData";
import { expect, test } from "../support/fixtures";

const getButton = (page, name) => page.getByRole("button", { name });

test("settings", async ({ app, page, t, capture }) => {
  await app.open({
    route: "Settings",
    isSignedIn: true,
    contacts: [CONTACTS.smsOnly, CONTACTS.smsAndEmail],
    settings: { photoRecipients: ["sam@example.com", "noor@example.com"] },
  });
  await capture("settings");

  await page
    .getByRole("switch", { name: t("settings:testMode.title") })
    .click();
  await capture("settings-test-mode");

  await getButton(page, t("settings:erase.title")).scrollIntoViewIfNeeded();
  await capture("settings-end");

  await getButton(page, t("settings:language.title")).click();
  await capture("settings-language");

  await getButton(page, t("common:close")).last().click();
  await getButton(page, t("settings:erase.title")).click();
  await expect(page.getByText(t("settings:erase.question"))).toBeVisible();
  await capture("settings-erase");
});

test("settings on an iPhone", async ({ app, page, capture }) => {
  await app.open({ route: "Settings", platform: "ios" });
  await expect(page.getByTestId("settings-screen")).toBeVisible();
  await capture("settings-ios");
});

test("about", async ({ app, page, t, capture }) => {
  await app.open({ route: "About" });
  await expect(page.getByTestId("about-screen")).toBeVisible();
  await capture("about");

  await page
    .getByText(t("settings:about.credits.ipLocation.text"))
    .scrollIntoViewIfNeeded();
  await capture("about-credits");
});

test("support", async ({ app, page, t, capture }) => {
  await app.open({ route: "Support", hasStoreFailure: true });
  await capture("support-unreachable");

  await app.setPhoneState({ hasStoreFailure: false });
  await getButton(page, t("common:retry")).click();
  await capture("support");

  for (const purchaseResult of ["purchased", "cancelled", "error"]) {
    await app.setPhoneState({ purchaseResult });
    await getButton(page, PRODUCTS[0].title).click();
    await capture(`support-${purchaseResult}`);
  }

  await getButton(page, t("settings:support.restore")).click();
  await expect(
    page.getByText(t("settings:support.outcomes.restored")),
  ).toBeVisible();
  await capture("support-restored");
});

test("support without products", async ({ app, page, t, capture }) => {
  await app.open({ route: "Support", products: [] });
  await expect(
    page.getByText(t("settings:support.noProducts.title")),
  ).toBeVisible();
  await capture("support-no-products");
});
