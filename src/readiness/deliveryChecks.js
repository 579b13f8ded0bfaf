import { isSignedIn } from "~/account/isSignedIn";

import { listEnabledChannels, listUsableChannels } from "./listUsableChannels";
import { isPermissionMissing } from "./permissionStatus";

const OPEN_CONTACTS = { type: "route", target: "Contacts" };
const OPEN_SIGN_IN = { type: "route", target: "SignIn" };

const usesChannel = (contacts, channel) =>
  contacts.some((contact) => listEnabledChannels(contact).includes(channel));

const listAllUsableChannels = (state) =>
  state.contacts.flatMap((contact) => listUsableChannels(contact, state));

/** A broken channel is critical when no other channel reaches anyone. */
const getChannelSeverity = (state) =>
  listAllUsableChannels(state).length === 0 ? "critical" : "warning";

function checkContacts({ contacts }) {
  const unreachableContact = contacts.find(
    (contact) => listEnabledChannels(contact).length === 0,
  );
  const problems = [
    contacts.length === 0 && {
      name: "noContacts",
      severity: "critical",
      fix: OPEN_CONTACTS,
    },
    unreachableContact && {
      name: "noChannel",
      severity: "critical",
      values: { name: unreachableContact.name },
      fix: OPEN_CONTACTS,
    },
  ];
  return {
    name: "contacts",
    values: { count: contacts.length },
    problem: problems.find(Boolean),
  };
}

function checkSmsPermission(state) {
  const status = state.device.permissions.sendSms;
  if (status === "unavailable" || !usesChannel(state.contacts, "sms"))
    return null;
  return {
    name: "sms",
    problem: isPermissionMissing(status) && {
      name: "smsPermission",
      severity: getChannelSeverity(state),
      fix: { type: "permission", target: "sendSms" },
    },
  };
}

function checkSim(state) {
  const { hasSim } = state.device;
  if (hasSim === null || !usesChannel(state.contacts, "sms")) return null;
  return {
    name: "sim",
    problem: !hasSim && {
      name: "noSim",
      severity: getChannelSeverity(state),
      fix: OPEN_CONTACTS,
    },
  };
}

function checkAccount(state) {
  const { account, contacts } = state;
  if (!account.isRevoked && !usesChannel(contacts, "email")) return null;
  return {
    name: "account",
    problem: !isSignedIn(account) && {
      name: account.isRevoked ? "revoked" : "signedOut",
      severity: getChannelSeverity(state),
      fix: OPEN_SIGN_IN,
    },
  };
}

function checkInternet(state) {
  const channels = listAllUsableChannels(state);
  if (!channels.includes("email") || channels.includes("sms")) return null;
  return {
    name: "internet",
    problem: !state.device.isOnline && {
      name: "offline",
      severity: "warning",
      fix: OPEN_CONTACTS,
    },
  };
}

/** Whether an alert can reach the contacts. */
export const DELIVERY_CHECKS = [
  checkContacts,
  checkSmsPermission,
  checkSim,
  checkAccount,
  checkInternet,
];
