import { CONTACTS, createContact } from "../../dev/sampleData";
import { expect, test } from "../support/fixtures";

const SIREN = { route: "Sound", params: { name: "siren" } };
const WHISTLE = { route: "Sound", params: { name: "whistle" } };
const NO_STROBE = { isStrobeEnabled: false };
const REMOTE = {
  route: "RemoteSiren",
  contacts: [CONTACTS.smsOnly],
  settings: { remoteSirenSenders: "contacts" },
};
const ALERT_TEXT =
  "I need help. Please call me now, and call the police if I don't answer.\nLast known location: https://maps.google.com/?q=35.68124,139.76713 (1 min ago)\nCamille, Japan, 10 Jan 21:47 UTC+9\n#SOSSIREN#";

const STATES = [
  ["sound-whistle", { ...WHISTLE, settings: NO_STROBE }, "whistle.playing"],
  [
    "sound-ios",
    { ...SIREN, settings: NO_STROBE, platform: "ios" },
    "player.raiseVolume",
  ],
  ["sound-failed", { ...SIREN, hasSoundFailure: true }, "siren.failed"],
  ["remote-siren-off", { route: "RemoteSiren" }, "remote.sendersTitle"],
  ["remote-siren-on", REMOTE, "remote.readyTitle"],
  [
    "remote-siren-blocked",
    { ...REMOTE, permissions: { receiveSms: "blocked" } },
    "readiness:restrictedSettings.message",
  ],
  [
    "remote-siren-problems",
    {
      ...REMOTE,
      contacts: [],
      permissions: { notifications: "denied" },
      restrictions: { battery: true, autoRevoke: true },
    },
    "remote.problems.autoRevoke.message",
  ],
  [
    "remote-siren-ios",
    { ...REMOTE, platform: "ios" },
    "remote.unavailable.ios",
  ],
  [
    "remote-siren-store-build",
    { ...REMOTE, permissions: { receiveSms: "unavailable" } },
    "remote.unavailable.build",
  ],
  ["incoming-alert-closed", { route: "IncomingAlert" }, "incoming.emptyTitle"],
];

for (const [name, options, textKey] of STATES) {
  test(name, async ({ app, capture, page, t }) => {
    await app.open(options);
    const text = page.getByText(t(textKey, { ns: "sound" }), { exact: true });
    await text.scrollIntoViewIfNeeded();
    await expect(text).toBeVisible();
    await capture(name);
  });
}

test("siren under Reduce Motion", async ({ app, capture, page, t }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.open(SIREN);
  await expect(page.getByText(t("sound:player.reducedMotion"))).toBeVisible();
  await capture("sound-reduced-motion");
});

test("siren on and off", async ({ app, capture, page, t }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await app.open(SIREN);
  // The strobe is unmounted in the background, which holds the screen in its unlit phase.
  await app.setPhoneState({ isForeground: false });
  await expect(page.getByText(t("sound:player.flashing"))).toBeVisible();
  await capture("sound-siren");

  await page.getByRole("button", { name: t("sound:siren.stop") }).click();
  await capture("sound-stopped");
});

test("sound test and keyword error", async ({ app, capture, page, t }) => {
  await app.open(REMOTE);
  await page
    .getByRole("button", { name: t("sound:remote.test.title") })
    .click();
  await capture("remote-siren-sound-test");

  await page.getByRole("button", { name: t("common:cancel") }).click();
  await page
    .getByRole("textbox", { name: t("sound:keyword.label") })
    .fill("help");
  await page.getByRole("button", { name: t("sound:keyword.save") }).click();
  const error = page.getByText(t("sound:keyword.errors.delimiters"));
  await error.scrollIntoViewIfNeeded();
  await expect(error).toBeVisible();
  await capture("remote-siren-keyword-error");
});

test("incoming alerts", async ({ app, capture, page, t }) => {
  const name = "Maria Guadalupe de los Ángeles Fernández-Wolfeschlegel";
  const longContact = createContact({ name, phone: "+33639980008" });
  await app.open({
    contacts: [CONTACTS.smsOnly, longContact],
    settings: { remoteSirenSenders: "anyone" },
  });
  await app.callPhone("receiveText", {
    phone: CONTACTS.smsOnly.phone,
    text: ALERT_TEXT,
  });
  const stopButton = page.getByRole("button", { name: t("sound:siren.stop") });
  await expect(stopButton).toBeVisible();
  await capture("incoming-alert");

  await stopButton.click();
  await capture("incoming-alert-stopped");

  await app.callPhone("receiveText", {
    phone: longContact.phone,
    text: ALERT_TEXT.repeat(5),
  });
  await capture("incoming-alert-long");

  await app.callPhone("receiveText", {
    phone: "+33639980009",
    text: "Help #SOSSIREN#",
  });
  await capture("incoming-alert-stranger");
});
