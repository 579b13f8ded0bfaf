import { TEST_LOGIN } from "../../dev/fakes/apiRoutes";
import { createSteps } from "../support/createSteps";
import { expect, test } from "../support/fixtures";

const FRESH_INSTALL = {
  settings: { onboardingStep: "welcome" },
  permissions: { notifications: "undetermined", camera: "undetermined" },
  restrictions: { battery: true, exactAlarms: false, autoRevoke: false },
};

test("onboarding on Android", async ({ app, capture, page, t }) => {
  const { getButton, getField, requestCode, enterCode } = createSteps({
    page,
    t,
  });
  await app.open(FRESH_INSTALL);
  await capture("onboarding-welcome");

  await getButton("onboarding:welcome.start").click();
  await capture("onboarding-permissions");

  await getButton("common:continue").click();
  await capture("onboarding-contact");

  await getButton("contacts:phoneBook.choose").click();
  await getButton("contacts:form.save").click();
  await expect(getButton("onboarding:contact.addAnother")).toBeVisible();
  await capture("onboarding-contact-saved");

  await getField("editor:name").fill("Alex");
  await getButton("common:continue").click();
  await capture("onboarding-sign-in");

  await requestCode(TEST_LOGIN.email);
  await enterCode(TEST_LOGIN.code);
  await expect(page.getByText(t("onboarding:signIn.done"))).toBeVisible();
  await capture("onboarding-signed-in");

  await getButton("common:continue").click();
  await capture("onboarding-test");

  await app.setStoreState("contacts", { contacts: [] });
  await capture("onboarding-test-no-contacts");
});

test("onboarding with refused permissions", async ({ app, capture }) => {
  await app.open({
    settings: { onboardingStep: "permissions" },
    permissions: { location: "denied", sendSms: "blocked", camera: "blocked" },
  });
  await capture("onboarding-permissions-refused");
});

test("onboarding on iPhone", async ({ app, capture, page, t }) => {
  await app.open({ ...FRESH_INSTALL, platform: "ios" });
  await capture("onboarding-welcome-ios");

  await createSteps({ page, t }).getButton("onboarding:welcome.start").click();
  await capture("onboarding-permissions-ios");
});
