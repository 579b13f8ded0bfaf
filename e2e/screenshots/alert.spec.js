import { CONTACTS, createContact, POSITIONS } from "../../dev/sampleData";
import { expect, test } from "../support/fixtures";

const MAYA = createContact({ name: "Maya", phone: "+33639980011" });
const DAD = createContact({
  name: "Dad",
  phone: "+33639980012",
  email: "dad@example.com",
});
const SAM = createContact({ name: "Sam", phone: "+33639980013" });
const LONG_NAME = createContact({
  name: "Anne-Charlotte de La Rochefoucauld-Montmorency",
  phone: "+33639980014",
});
const FAMILY = { contacts: [MAYA, DAD, SAM], isSignedIn: true };

async function raiseAlert({ app, page }, options) {
  await app.open({
    ...FAMILY,
    ...options,
    settings: { countdownSec: 0, ...options.settings },
  });
  await app.holdSos();
  await expect(page.getByTestId("alert-status-screen")).toBeVisible();
}

const HOME_STATES = {
  home: { ...FAMILY, settings: { lastTestAlertAt: new Date().toISOString() } },
  "home-sms-denied": { ...FAMILY, permissions: { sendSms: "denied" } },
  "home-test-mode": {
    ...FAMILY,
    settings: { testModeUntilMs: Date.now() + 3_600_000 },
  },
  "home-button-off": {
    ...FAMILY,
    settings: { triggers: { button: false, notification: true, power: false } },
  },
};

for (const [name, options] of Object.entries(HOME_STATES)) {
  test(name, async ({ app, page, capture }) => {
    await app.open(options);
    await expect(page.getByTestId("emergency-numbers")).toContainText("17");
    await capture(name);
  });
}

test("home without contacts", async ({ app, page, t, capture }) => {
  await app.open();
  await page.getByTestId("sos-button").click();
  await expect(page.getByText(t("home:noContacts.message"))).toBeVisible();
  await capture("home-no-contacts");
});

test("home after an early release", async ({ app, page, t, capture }) => {
  await app.open(FAMILY);
  await page.getByTestId("sos-button").click({ delay: 300 });
  await expect(page.getByText(t("home:sos.releasedEarly"))).toBeVisible();
  await capture("home-early-release");
});

const COUNTDOWN_STATES = {
  countdown: {},
  "countdown-test": {
    testModeUntilMs: Date.now() + 3_600_000,
    includeLocation: false,
  },
};

for (const [name, settings] of Object.entries(COUNTDOWN_STATES)) {
  test(name, async ({ app, page, capture }) => {
    const startedAtMs = Date.now();
    await page.emulateMedia({ reducedMotion: "reduce" });
    await page.clock.setFixedTime(startedAtMs);
    await app.open({ ...FAMILY, settings });
    await app.holdSos();
    await page.clock.setFixedTime(startedAtMs + 2000);
    await expect(page.getByRole("timer")).toContainText("3");
    await capture(name);
  });
}

const STATUS_STATES = {
  "alert-partial": {
    isOnline: false,
    smsOutcomeByPhone: { [MAYA.phone]: "delivered", [SAM.phone]: "rejected" },
  },
  "alert-no-signal": { contacts: [MAYA, LONG_NAME], hasSignal: false },
  "alert-old-location": {
    contacts: [MAYA],
    networkCountryCode: null,
    permissions: { location: "denied" },
    location: {
      fix: {
        ...POSITIONS.lyon,
        countryCode: "FR",
        takenAt: new Date(Date.now() - 14 * 3_600_000).toISOString(),
      },
    },
  },
  "alert-sms-denied": { contacts: [DAD], permissions: { sendSms: "denied" } },
  "alert-no-channel": {
    contacts: [CONTACTS.smsAndEmail],
    isSignedIn: false,
    permissions: { sendSms: "blocked" },
  },
  "alert-full-text": {
    settings: { messageText: "Please help me. ".repeat(400) },
  },
  "alert-ios": { platform: "ios", contacts: [DAD] },
  "alert-ios-offline": { platform: "ios", contacts: [DAD], isOnline: false },
  "alert-ios-unconfirmed": {
    platform: "ios",
    contacts: [MAYA],
    composerResult: "unknown",
  },
  "alert-test": { settings: { testModeUntilMs: Date.now() + 3_600_000 } },
};

for (const [name, options] of Object.entries(STATUS_STATES)) {
  test(name, async ({ app, page, capture }) => {
    await raiseAlert({ app, page }, options);
    await capture(name);
  });
}

test("ending an alert", async ({ app, page, t, capture }) => {
  await raiseAlert({ app, page }, { isOnline: false });
  await app.pressButton(t("common:back"));
  await capture("home-active-alert");

  await page.getByRole("button", { name: t("home:activeAlert") }).click();
  await app.pressButton(t("alert:end.stop.action"));
  await capture("alert-stop-dialog");
  await app.pressButton(t("alert:end.keepActive"));
  await app.pressButton(t("alert:end.safe.action"));
  await capture("alert-safe-dialog");
  await app.pressButton(t("alert:end.safe.confirm"));
  await capture("alert-safe");
});

test("history", async ({ app, page, t, capture }) => {
  await raiseAlert({ app, page }, { isOnline: false });
  await app.pressButton(t("alert:end.safe.action"));
  await app.pressButton(t("alert:end.safe.confirm"));
  await app.pressButton(t("common:done"));

  await app.holdSos();
  await expect(page.getByTestId("alert-status-screen")).toBeVisible();
  await app.navigate("History");
  await capture("history");
  await page
    .getByRole("button", { name: t("alert:summary.ended.safe") })
    .click();
  await capture("history-detail");
});

test("paused location updates", async ({ app, page, t, capture }) => {
  await page.clock.install();
  await raiseAlert({ app, page }, { contacts: [MAYA] });
  await page.clock.fastForward("01:01:00");
  await page.getByText(t("alert:updates.resume")).scrollIntoViewIfNeeded();
  await capture("alert-updates-paused");
});

test("an unsent all-clear", async ({ app, page, t, capture }) => {
  await raiseAlert({ app, page }, { contacts: [MAYA, SAM] });
  await app.setPhoneState({ hasSignal: false });
  await app.pressButton(t("alert:end.safe.action"));
  await app.pressButton(t("alert:end.safe.confirm"));
  await capture("alert-all-clear-queued");
  await app.pressButton(t("common:done"));
  await capture("home-all-clear-queued");

  await app.setPhoneState({ hasSignal: true, smsOutcome: "rejected" });
  await expect(page.getByText(t("home:allClear.failed"))).toBeVisible();
  await capture("home-all-clear-failed");
});

test("empty history", async ({ app, page, t, capture }) => {
  await app.open({ route: "History" });
  await expect(page.getByText(t("alert:history.empty.title"))).toBeVisible();
  await capture("history-empty");
});

test("error fallback", async ({ app, page, t, capture }) => {
  // HistoryDetail throws while rendering when it has no params.
  await app.open({ ...FAMILY, route: "HistoryDetail" });
  await expect(page.getByText(t("home:error.title"))).toBeVisible();
  await capture("error-fallback");
});

test("missed check-in", async ({ app, page, t, capture }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.clock.setFixedTime(Date.now());
  await app.open(FAMILY);
  await page.evaluate(() =>
    window.preview.runtime.engine.startAlert({ trigger: "checkIn" }),
  );
  await expect(
    page.getByText(t("alert:countdown.missedCheckIn")),
  ).toBeVisible();
  await capture("countdown-missed-check-in");
});
