import { isTestModeOn } from "~/alert/testMode";

import { DELIVERY_CHECKS } from "./deliveryChecks";
import { DEVICE_CHECKS } from "./deviceChecks";

const SEVERITIES = ["critical", "warning", "advice"];
const MAX_TEST_AGE_MS = 90 * 24 * 60 * 60_000;

/**
 * @typedef {object} Problem
 * @property {string} name Its key in the readiness namespace.
 * @property {"critical" | "warning" | "advice"} severity "critical": a contact, or every
 *   contact, cannot be alerted. "warning": a feature in use would fail. "advice": the set-up works.
 * @property {{ type: string, target?: string }} fix
 * @property {boolean} [isTransient] It also occurs, briefly, while a trigger starts.
 * @property {object} [values] Interpolated into its texts.
 *
 * @typedef {object} Check A check function returns one, or null when it does not apply.
 * @property {string} name
 * @property {Problem | false | undefined} problem
 * @property {object} [values] Interpolated into the text of a passed check.
 */

function checkStoredData({ storageStatus, settings, contacts }) {
  const hasUnreadableData = storageStatus.unreadableKeys.some(
    (key) => !settings.dismissedUnreadableKeys.includes(key),
  );
  if (!hasUnreadableData) return null;
  return {
    name: "storedData",
    problem: {
      name: "unreadableData",
      // It may be the reason why there are no contacts, so it then ranks above that problem.
      severity: contacts.length === 0 ? "critical" : "warning",
      fix: { type: "dismissUnreadableData" },
    },
  };
}

function checkStorageWrites({ storageStatus }) {
  if (!storageStatus.hasWriteFailure) return null;
  return {
    name: "storageWrites",
    problem: {
      name: "writeFailure",
      severity: "warning",
      fix: { type: "appSettings" },
    },
  };
}

function checkTestMode({ settings, nowMs }) {
  return {
    name: "testMode",
    problem: isTestModeOn(settings, nowMs) && {
      name: "testMode",
      severity: "warning",
      fix: { type: "disableTestMode" },
    },
  };
}

function checkLastTest({ settings: { lastTestAlertAt }, contacts, nowMs }) {
  if (contacts.length === 0) return null;
  const values = { date: lastTestAlertAt };
  const isDue =
    lastTestAlertAt === null ||
    nowMs - Date.parse(lastTestAlertAt) > MAX_TEST_AGE_MS;
  return {
    name: "lastTest",
    values,
    problem: isDue && {
      name: lastTestAlertAt === null ? "neverTested" : "oldTest",
      severity: "advice",
      values,
      fix: { type: "route", target: "TestAlert" },
    },
  };
}

// Among problems of equal severity, the earlier check ranks first.
const CHECKS = [
  checkStoredData,
  checkTestMode,
  ...DELIVERY_CHECKS,
  checkStorageWrites,
  ...DEVICE_CHECKS,
  checkLastTest,
];

/**
 * Runs the checks that apply to this phone and set-up.
 *
 * @param {object} state The `settings`, `account`, `device` and `storageStatus` stores' states,
 *   `contacts`, `nowMs`, `usesCheckIn` and
 *   `capabilities: { canRunInBackground, hasPowerButton, isSosPersistent }`.
 * @returns {{ problems: Problem[], advice: Problem[], passedChecks: Check[] }}
 *   `problems` is sorted most serious first, and is empty when the phone is ready.
 */
export function assessReadiness(state) {
  const checks = CHECKS.map((runCheck) => runCheck(state)).filter(Boolean);
  const [critical, warnings, advice] = SEVERITIES.map((severity) =>
    checks
      .map(({ problem }) => problem)
      .filter((problem) => problem?.severity === severity),
  );
  return {
    problems: [...critical, ...warnings],
    advice,
    passedChecks: checks.filter(({ problem }) => !problem),
  };
}
