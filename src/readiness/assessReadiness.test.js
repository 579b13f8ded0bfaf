import { createStores } from "~/stores/createStores";

import { CONTACTS } from "../../dev/sampleData";
import { assessReadiness } from "./assessReadiness";

const ANDROID_PERMISSIONS = {
  location: "granted",
  backgroundLocation: "granted",
  sendSms: "granted",
  receiveSms: "granted",
  notifications: "granted",
};
const POWER_TRIGGER = { button: true, notification: true, power: true };
const BUTTON_TRIGGER = { button: true, notification: false, power: false };

/** Assesses a ready Android phone with the given changes, and returns the names. */
function assessPhone({ settings, device, permissions, ...changes } = {}) {
  const stores = createStores();
  const readiness = assessReadiness({
    contacts: [CONTACTS.smsOnly],
    account: stores.account.getState(),
    storageStatus: stores.storageStatus.getState(),
    nowMs: Date.parse("2027-04-01T12:00:00Z"),
    usesCheckIn: false,
    capabilities: {
      canRunInBackground: true,
      hasPowerButton: true,
      isSosPersistent: true,
    },
    settings: {
      ...stores.settings.getState(),
      lastTestAlertAt: "2027-03-01T12:00:00Z",
      ...settings,
    },
    device: {
      ...stores.device.getState(),
      hasSim: true,
      isSosNotificationShown: true,
      isPowerButtonRunning: true,
      permissions: { ...ANDROID_PERMISSIONS, ...permissions },
      ...device,
    },
    ...changes,
  });
  return Object.fromEntries(
    Object.entries(readiness).map(([group, items]) => [
      group,
      items.map(({ name }) => name),
    ]),
  );
}

it("ranks an alert that reaches no one above every warning", () => {
  const { problems } = assessPhone({
    settings: { testModeUntilMs: Date.parse("2027-04-01T12:30:00Z") },
    permissions: { sendSms: "denied", location: "denied" },
  });

  expect(problems).toEqual(["smsPermission", "testMode", "location"]);
});

it("ranks unreadable data above the missing contacts that it may explain", () => {
  const { problems } = assessPhone({
    contacts: [],
    storageStatus: { unreadableKeys: ["unreadable/1/contacts"] },
  });

  expect(problems).toEqual(["unreadableData", "noContacts"]);
});

it("lists only the checks that apply to an iPhone", () => {
  const { passedChecks } = assessPhone({
    capabilities: {
      canRunInBackground: false,
      hasPowerButton: false,
      isSosPersistent: false,
    },
    device: { hasSim: null },
    settings: { triggers: POWER_TRIGGER, remoteSirenSenders: "anyone" },
    permissions: {
      sendSms: "unavailable",
      receiveSms: "unavailable",
      backgroundLocation: "unavailable",
    },
  });

  expect(passedChecks).toEqual([
    "testMode",
    "contacts",
    "location",
    "locationService",
    "notifications",
    "lastTest",
  ]);
});

it.each([
  [
    "the SMS permission and SIM without an SMS contact",
    {
      contacts: [CONTACTS.emailOnly],
      account: { email: "alex@example.com", isRevoked: false },
      permissions: { sendSms: "blocked" },
      device: { hasSim: false },
    },
  ],
  [
    "location when the message excludes it",
    {
      settings: { includeLocation: false },
      permissions: { location: "blocked" },
      device: { isLocationServiceEnabled: false },
    },
  ],
  [
    "notifications when nothing uses them",
    {
      settings: { triggers: BUTTON_TRIGGER },
      permissions: { notifications: "blocked" },
    },
  ],
  [
    "the internet when a text can go",
    {
      contacts: [CONTACTS.smsAndEmail],
      account: { email: "alex@example.com", isRevoked: false },
      device: { isOnline: false },
    },
  ],
  [
    "incoming texts while the remote siren is off",
    { permissions: { receiveSms: "blocked" } },
  ],
  [
    "background location without a background trigger",
    { permissions: { backgroundLocation: "denied" } },
  ],
  [
    "a test mode that has expired",
    { settings: { testModeUntilMs: Date.parse("2027-04-01T11:59:00Z") } },
  ],
  [
    "a test of exactly 90 days ago",
    { settings: { lastTestAlertAt: "2027-01-01T12:00:00Z" } },
  ],
])("ignores %s", (_description, changes) => {
  expect(assessPhone(changes)).toMatchObject({ problems: [], advice: [] });
});

it.each([
  ["nothing", {}, [], ["battery", "exactAlarms", "autoRevoke"]],
  [
    "the power button",
    { settings: { triggers: POWER_TRIGGER } },
    ["battery"],
    ["exactAlarms", "autoRevoke"],
  ],
  [
    "a check-in",
    { usesCheckIn: true },
    ["battery", "exactAlarms"],
    ["autoRevoke"],
  ],
  [
    "the remote siren",
    { settings: { remoteSirenSenders: "anyone" } },
    ["battery", "autoRevoke"],
    ["exactAlarms"],
  ],
])(
  "grades the restrictions when %s runs in the background",
  (_feature, changes, problems, advice) => {
    const restrictions = { battery: true, exactAlarms: true, autoRevoke: true };

    expect(assessPhone({ ...changes, device: { restrictions } })).toMatchObject(
      { problems, advice },
    );
  },
);
