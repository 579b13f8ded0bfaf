import { CONTACTS } from "../../dev/sampleData";
import { expect, test } from "../support/fixtures";

const settings = { userName: "Alex" };

test("message editor", async ({ app, page, t, capture }) => {
  await app.open({ route: "Message", contacts: [CONTACTS.smsOnly], settings });
  const textField = page.getByRole("textbox", { name: t("editor:text") });
  await expect(page.getByTestId("message-preview")).toContainText(
    "maps.google.com",
  );
  await capture("message");

  await textField.fill("");
  await expect(
    page.getByText(t("editor:saveState.saved"), { exact: true }),
  ).toBeVisible();
  await capture("message-empty");

  await textField.fill(
    "I am diabetic and carry insulin in my bag. ".repeat(47),
  );
  await expect(page.getByText(t("editor:longMessage.title"))).toBeVisible();
  await capture("message-long");

  await app.setPhoneState({ hasStorageWriteFailure: true });
  await textField.fill("Please call me.");
  await expect(page.getByText(t("editor:writeFailure.title"))).toBeVisible();
  await capture("message-not-saved");
});

test("recipient choice", async ({ app, page, capture }) => {
  await app.open({
    route: "TestAlert",
    contacts: [CONTACTS.smsOnly, CONTACTS.smsAndEmail],
    settings,
  });
  await expect(page.getByTestId("message-preview")).toContainText(
    "maps.google.com",
  );
  await capture("test-alert");

  await app.setStoreState("contacts", { contacts: [] });
  await capture("test-alert-no-contacts");
});

test("message editor on an iPhone, with one siren contact", async ({
  app,
  page,
  t,
  capture,
}) => {
  await app.open({
    route: "Message",
    platform: "ios",
    contacts: [CONTACTS.withSiren, CONTACTS.smsOnly],
  });
  await page
    .getByText(t("editor:preview.missingKeywordNote"))
    .scrollIntoViewIfNeeded();
  await capture("message-ios-siren");
});
