import { CONTACTS } from "../../dev/sampleData";
import { createSteps } from "../support/createSteps";
import { expect, test } from "../support/fixtures";

const LONG_ADDRESS =
  "alexandra.montgomery-wolfeschlegel@student.university.example.com";

test("sign-in", async ({ app, capture, page, t }) => {
  const steps = createSteps({ page, t });
  async function captureText(name, key) {
    await expect(page.getByText(t(`account:${key}`))).toBeVisible();
    await capture(`sign-in-${name}`);
  }
  await app.open({ route: "SignIn", apiSwitches: { mode: "unavailable" } });
  await captureText("email", "signIn.intro");

  await steps.requestCode("alex@example");
  await captureText("invalid-email", "errors.invalidEmail");

  await steps.requestCode("alex@example.com");
  await captureText("unavailable", "errors.unavailable.title");

  await app.setPhoneState({ isOnline: false });
  await captureText("offline", "errors.offline");

  await app.setPhoneState({ isOnline: true });
  await app.callPhone("api.setSwitches", { mode: "normal" });
  await steps.requestCode(LONG_ADDRESS);
  await captureText("code", "codeStep.title");

  await steps.enterCode("654321");
  await captureText("wrong-code", "errors.wrongCode");

  await app.callPhone("api.setSwitches", { isCodeExpired: true });
  await steps.enterCode("123456");
  await captureText("expired-code", "errors.expiredCode");

  await app.callPhone("api.setSwitches", { isRateLimited: true });
  await steps.enterCode("123457");
  await captureText("rate-limited", "errors.rateLimited.title");
});

test("account", async ({ app, capture, page, t }) => {
  const { getButton } = createSteps({ page, t });
  await app.open({
    route: "Account",
    isSignedIn: true,
    isOnline: false,
    contacts: Object.values(CONTACTS),
  });
  await capture("account");

  await getButton("account:signOut.action").click();
  await capture("account-sign-out");
  await getButton("common:cancel").click();

  await getButton("account:deleteAccount.action").click();
  await page
    .getByTestId("confirm-dialog")
    .getByRole("button", { name: t("account:deleteAccount.action") })
    .click();
  await expect(page.getByText(t("account:deleteAccount.failed"))).toBeVisible();
  await capture("account-delete-failed");
  await getButton("common:cancel").click();

  await app.setStoreState("account", { isRevoked: true });
  await capture("account-revoked");

  await app.setStoreState("account", { email: null, isRevoked: false });
  await capture("account-signed-out");

  await app.setStoreState("account", { email: LONG_ADDRESS });
  await page.evaluate(() =>
    window.preview.runtime.checkIn.startCheckIn({ durationMs: 3_600_000 }),
  );
  await capture("account-check-in");
});
