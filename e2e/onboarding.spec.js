import { TEST_LOGIN } from "../dev/fakes/apiRoutes";
import { UNDETERMINED_PERMISSIONS } from "../dev/preview/savedPreview";
import { createSteps } from "./support/createSteps";
import { expect, test } from "./support/fixtures";

const FRESH_INSTALL = {
  settings: { onboardingStep: "welcome" },
  permissions: UNDETERMINED_PERMISSIONS,
};

/** Goes from the welcome step to the sign-in step. */
async function addFirstContact({ page, t }, { email = "" } = {}) {
  const { getButton } = createSteps({ page, t });
  const fillField = (key, text) =>
    page.getByRole("textbox", { name: t(key), exact: true }).fill(text);
  await getButton("onboarding:welcome.start").click();
  await getButton("common:continue").click();
  await fillField("contacts:form.name", "Maya");
  await fillField("contacts:form.phone", "06 39 98 00 11");
  await fillField("contacts:form.email", email);
  await getButton("contacts:form.save").click();
  await fillField("editor:name", "Alex");
  await getButton("common:continue").click();
}

async function sendTestAlert({ page, t }) {
  await createSteps({ page, t }).getButton("editor:test.send").click();
  await expect(
    page.getByText(t("alert:summary.testSent", { count: 1 })),
  ).toBeVisible();
}

test("Android: from a fresh install to a sent test and a ready Home", async ({
  app,
  page,
  t,
}) => {
  const { getButton } = createSteps({ page, t });
  await app.open(FRESH_INSTALL);

  await addFirstContact({ page, t });
  await getButton("common:skip").click();
  await sendTestAlert({ page, t });
  await getButton("common:back").click();

  expect((await app.getPhoneState()).sentTexts).toMatchObject([
    {
      phone: "+33639980011",
      text: expect.stringMatching(/^TEST.*q=45\.76404,4\.83566.*Alex/s),
    },
  ]);
  await expect(
    page.getByText(t("readiness:ready", { count: 1 })),
  ).toBeVisible();
});

test("iPhone: from a fresh install to a test sent in Messages", async ({
  app,
  page,
  t,
}) => {
  await app.open({ ...FRESH_INSTALL, platform: "ios" });

  await addFirstContact({ page, t });
  await createSteps({ page, t }).getButton("common:skip").click();
  await sendTestAlert({ page, t });

  expect((await app.getPhoneState()).composerCalls).toMatchObject([
    { phones: ["+33639980011"], text: expect.stringMatching(/^TEST/) },
  ]);
});

test("with every permission refused, the test goes by email and Home warns", async ({
  app,
  page,
  t,
}) => {
  const { getButton, requestCode, enterCode } = createSteps({ page, t });
  await app.open({ ...FRESH_INSTALL, permissionAnswer: "denied" });

  await addFirstContact({ page, t }, { email: "maya@example.com" });
  await requestCode(TEST_LOGIN.email);
  await enterCode(TEST_LOGIN.code);
  await getButton("common:continue").click();
  await sendTestAlert({ page, t });
  await getButton("common:back").click();

  expect(await app.callPhone("api.getSentMails")).toMatchObject([
    { to: ["maya@example.com"], subject: expect.stringMatching(/^TEST/) },
  ]);
  expect((await app.getPhoneState()).sentTexts).toEqual([]);
  await expect(
    page.getByText(t("readiness:problems.smsPermission.title")),
  ).toBeVisible();
});
