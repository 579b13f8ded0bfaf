import { CONTACTS } from "../../dev/sampleData";
import { createSteps } from "../support/createSteps";
import { expect, test } from "../support/fixtures";

const FAMILY = {
  route: "CheckIn",
  contacts: [CONTACTS.smsOnly, CONTACTS.smsAndEmail],
  isSignedIn: true,
  settings: { lastTestAlertAt: new Date().toISOString() },
};

const scrollToText = (page, text) =>
  page.getByText(text).last().scrollIntoViewIfNeeded();

test("check-in: running and pending", async ({ app, capture, page, t }) => {
  const { getButton, getField } = createSteps({ page, t });
  await page.clock.install();
  await app.open(FAMILY);
  await getField("checkIn:note.label").fill("Taxi AB-123-CD to the hotel");
  await capture("check-in-form");

  await getButton("checkIn:start").click();
  await page.clock.fastForward("08:00");
  await capture("check-in-running");

  await getButton("common:back").click();
  await capture("check-in-home");

  await app.navigate("CheckIn");
  await app.setPhoneState({ isOnline: false });
  await page.getByRole("button", { name: /15 min$/ }).click();
  await page.clock.fastForward("00:10");
  await scrollToText(page, t("checkIn:mail.rescheduling.title"));
  await capture("check-in-extension-pending");

  await getButton("checkIn:complete").click();
  await capture("check-in-pending-home");

  await page.clock.fastForward("30:00");
  await app.navigate("CheckIn");
  await capture("check-in-pending-overdue");

  await getButton("common:back").click();
  await app.callPhone("api.setSwitches", { isQuotaExceeded: true });
  await app.setPhoneState({ isOnline: true });
  await expect(page.getByText(t("checkIn:failedAllClear.title"))).toBeVisible();
  await capture("check-in-all-clear-failed");
});

test("check-in: missed", async ({ app, capture, page, t }) => {
  const { getButton } = createSteps({ page, t });
  await page.clock.install();
  await app.open(FAMILY);
  await getButton("checkIn:start").click();
  await expect(
    page.getByText(t("checkIn:mail.scheduled.title", { time: "" })),
  ).toBeVisible();
  await app.setPhoneState({ isOnline: false });
  await page.clock.fastForward("28:30");
  await capture("check-in-almost-due");

  await page.clock.fastForward("01:30");
  await expect(page.getByTestId("alert-status-screen")).toBeVisible();
  await getButton("common:back").click();
  await capture("check-in-missed");

  await getButton("common:back").click();
  await capture("check-in-missed-home");
});

for (const [name, options, textKey] of [
  ["scheduling", { isOnline: false }, "mail.scheduling.title"],
  ["refused", { apiSwitches: { isQuotaExceeded: true } }, "mail.failed.title"],
]) {
  test(`check-in: email ${name}`, async ({ app, capture, page, t }) => {
    await app.open({ ...FAMILY, ...options });
    await createSteps({ page, t }).getButton("checkIn:start").click();
    await scrollToText(page, t(`checkIn:${textKey}`));
    await capture(`check-in-email-${name}`);
  });
}

test("check-in: restricted phone", async ({ app, capture, page, t }) => {
  await app.open({
    ...FAMILY,
    permissions: { notifications: "blocked" },
    restrictions: { battery: false, exactAlarms: true, autoRevoke: false },
  });
  await scrollToText(page, t("readiness:problems.exactAlarms.message"));
  await capture("check-in-problems");

  await createSteps({ page, t }).getButton("checkIn:start").click();
  await capture("check-in-exact-alarms");
});

test("check-in: iPhone without email", async ({ app, capture }) => {
  await app.open({ ...FAMILY, platform: "ios", contacts: [CONTACTS.smsOnly] });
  await capture("check-in-reminder-only");

  await app.setStoreState("contacts", { contacts: [] });
  await capture("check-in-no-contacts");
});
