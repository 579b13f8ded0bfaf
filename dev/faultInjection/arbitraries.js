import fc from "fast-check";

import { CONTACTS } from "../sampleData";
import { MINUTE_MS, SECOND_MS } from "../testing/engineScenario";

const CONTACT_LIST = [CONTACTS.withSiren, CONTACTS.smsAndEmail];
const EDITED_CONTACT = { ...CONTACTS.smsOnly, phone: "+33639980009" };
const SMS_OUTCOMES = [
  "sent",
  "delivered",
  "unknown",
  "partial",
  "noReport",
  "noService",
  "rejected",
  "noSim",
  "noPermission",
];
const MAX_COMMAND_COUNT = 24;

const { boolean, constantFrom } = fc;

// The longest text exceeds the SMS budget, and is sent as numbered messages.
const messageText = constantFrom(0, 1500, 4000).map(
  (length) => `Help #SOSSIREN# ${"x".repeat(length)}`,
);

/** The options of `startScenario`. */
export const initialState = fc.record({
  platform: constantFrom("android", "android", "android", "ios"),
  simCount: constantFrom(1, 2),
  hasSignal: boolean(),
  isOnline: boolean(),
  isSignedIn: constantFrom(true, true, true, false),
  isGpsHung: constantFrom(false, false, true),
  contacts: fc.constant(CONTACT_LIST),
  settings: fc.record({ messageText, countdownSec: constantFrom(5, 0) }),
});

/** `type` is a key of COMMANDS in commands.js. Time advances by `delayMs` after the command. */
function defineCommand(weight, type, fields = {}) {
  const delayMs = constantFrom(
    0,
    SECOND_MS,
    6 * SECOND_MS,
    40 * SECOND_MS,
    3 * MINUTE_MS,
  );
  return {
    weight,
    arbitrary: fc.record(
      { type: fc.constant(type), ...fields, delayMs },
      { noNullPrototype: true },
    ),
  };
}

const command = fc.oneof(
  defineCommand(4, "startAlert", { trigger: constantFrom("button", "test") }),
  defineCommand(2, "sendTrigger", {
    id: constantFrom("tap-1", "tap-2", "tap-3"),
    source: constantFrom("notification", "power"),
  }),
  defineCommand(2, "startAndCancelAlert"),
  defineCommand(2, "cancelAlert"),
  defineCommand(1, "sendNow"),
  defineCommand(1, "stopAlert"),
  defineCommand(1, "sendAllClear"),
  defineCommand(2, "retryDeliveries"),
  defineCommand(1, "enableTestMode"),
  defineCommand(1, "editContacts", {
    contacts: fc.subarray([...CONTACT_LIST, EDITED_CONTACT]),
  }),
  defineCommand(2, "setConditions", { hasSignal: boolean() }),
  defineCommand(2, "setConditions", { isOnline: boolean() }),
  defineCommand(1, "setConditions", { hasStorageWriteFailure: boolean() }),
  defineCommand(3, "setConditions", {
    nextSmsOutcomes: fc.array(constantFrom(...SMS_OUTCOMES), { maxLength: 6 }),
    smsReportDelayMs: constantFrom(0, 3 * SECOND_MS, 3 * MINUTE_MS),
    composerResult: constantFrom("sent", "cancelled", "unknown", "error"),
  }),
  defineCommand(2, "setServerSwitches", {
    mode: constantFrom("normal", "unavailable", "hang", "acceptThenHang"),
    isQuotaExceeded: constantFrom(false, false, true),
    isMailHeld: boolean(),
  }),
  defineCommand(1, "failHeldMails"),
  defineCommand(1, "killProcess"),
  defineCommand(2, "killProcessLater", {
    effectCount: fc.integer({ min: 1, max: 20 }),
  }),
  defineCommand(1, "rebootPhone"),
);

export const commandSequence = fc.array(command, {
  minLength: 1,
  maxLength: MAX_COMMAND_COUNT,
  size: "max",
});
