import { isSignedIn } from "~/account/isSignedIn";
import { listDestinations } from "~/alert/planDeliveries";

import { isPermissionMissing } from "./permissionStatus";

export const listEnabledChannels = (contact) =>
  listDestinations(contact).map(({ channel }) => channel);

/** Returns the contact's enabled channels, "sms" and "email", that this phone can send on. */
export function listUsableChannels(contact, { device, account }) {
  const isUsable = {
    sms:
      !isPermissionMissing(device.permissions.sendSms) &&
      device.hasSim !== false,
    email: isSignedIn(account),
  };
  return listEnabledChannels(contact).filter((channel) => isUsable[channel]);
}
