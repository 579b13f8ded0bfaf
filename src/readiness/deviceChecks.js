import { listRemoteSirenProblems } from "~/remoteSiren/listRemoteSirenProblems";

import { isPermissionMissing } from "./permissionStatus";

const isRemoteSirenOn = ({ settings, device }) =>
  settings.remoteSirenSenders !== "off" &&
  device.permissions.receiveSms !== "unavailable";

function listSirenProblems(state) {
  if (!isRemoteSirenOn(state)) return [];
  return listRemoteSirenProblems({
    senders: state.settings.remoteSirenSenders,
    contacts: state.contacts,
    permissions: state.device.permissions,
    restrictions: state.device.restrictions,
  });
}

const usesPowerButton = ({ settings, capabilities }) =>
  capabilities.hasPowerButton && settings.triggers.power;

/** Tells whether an alert can start without the user touching the screen. */
const startsInBackground = (state) =>
  usesPowerButton(state) || state.usesCheckIn;

function createPermissionCheck({ device }, name, severity) {
  return {
    name,
    problem: isPermissionMissing(device.permissions[name]) && {
      name,
      severity,
      fix: { type: "permission", target: name },
    },
  };
}

/** A restriction is only advice unless a feature in use depends on its removal. */
function createRestrictionCheck(state, name, isRequired) {
  if (!state.capabilities.canRunInBackground) return null;
  const isWarning = isRequired || listSirenProblems(state).includes(name);
  return {
    name,
    problem: state.device.restrictions[name] && {
      name,
      severity: isWarning ? "warning" : "advice",
      fix: { type: "restriction", target: name },
    },
  };
}

function checkLocationPermission(state) {
  if (!state.settings.includeLocation) return null;
  return createPermissionCheck(state, "location", "warning");
}

function checkLocationService({ settings, device }) {
  if (!settings.includeLocation) return null;
  return {
    name: "locationService",
    problem: !device.isLocationServiceEnabled && {
      name: "locationService",
      severity: "warning",
      fix: { type: "locationService" },
    },
  };
}

function checkBackgroundLocation(state) {
  const { location, backgroundLocation } = state.device.permissions;
  const isApplicable =
    state.settings.includeLocation &&
    startsInBackground(state) &&
    location === "granted" &&
    backgroundLocation !== "unavailable";
  if (!isApplicable) return null;
  return createPermissionCheck(state, "backgroundLocation", "advice");
}

function checkNotifications(state) {
  const isApplicable =
    state.settings.triggers.notification ||
    startsInBackground(state) ||
    isRemoteSirenOn(state);
  if (!isApplicable) return null;
  return createPermissionCheck(state, "notifications", "warning");
}

function checkSosNotification({ settings, device, capabilities }) {
  const isApplicable =
    capabilities.isSosPersistent &&
    settings.triggers.notification &&
    device.permissions.notifications === "granted";
  if (!isApplicable) return null;
  return {
    name: "sosNotification",
    // The app posts it again on each foreground, so only a system setting can keep it hidden.
    problem: !device.isSosNotificationShown && {
      name: "sosNotification",
      severity: "warning",
      isTransient: true,
      fix: { type: "appSettings" },
    },
  };
}

function checkPowerButton(state) {
  if (!usesPowerButton(state)) return null;
  return {
    name: "powerButton",
    problem: !state.device.isPowerButtonRunning && {
      name: "powerButton",
      severity: "warning",
      isTransient: true,
      fix: { type: "restriction", target: "battery" },
    },
  };
}

function checkRemoteSiren(state) {
  if (!isRemoteSirenOn(state)) return null;
  // Its other problems are reported by the notification and restriction checks.
  const sirenProblems = listSirenProblems(state);
  const problems = [
    sirenProblems.includes("receiveSms") && {
      name: "sirenPermission",
      severity: "warning",
      fix: { type: "permission", target: "receiveSms" },
    },
    sirenProblems.includes("contacts") && {
      name: "sirenContacts",
      severity: "warning",
      fix: { type: "route", target: "Contacts" },
    },
  ];
  return { name: "remoteSiren", problem: problems.find(Boolean) };
}

const checkBattery = (state) =>
  createRestrictionCheck(state, "battery", startsInBackground(state));

const checkExactAlarms = (state) =>
  createRestrictionCheck(state, "exactAlarms", state.usesCheckIn);

const checkAutoRevoke = (state) =>
  createRestrictionCheck(state, "autoRevoke", false);

/** Whether the system lets the location, the triggers and background work function. */
export const DEVICE_CHECKS = [
  checkLocationPermission,
  checkLocationService,
  checkNotifications,
  checkSosNotification,
  checkPowerButton,
  checkRemoteSiren,
  checkBattery,
  checkExactAlarms,
  checkAutoRevoke,
  checkBackgroundLocation,
];
