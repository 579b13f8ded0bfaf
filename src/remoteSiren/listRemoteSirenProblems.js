/**
 * Lists the unmet requirements of an enabled remote siren, by severity: "receiveSms",
 * "contacts", "notifications", "battery" and "autoRevoke".
 */
export function listRemoteSirenProblems({
  senders,
  contacts,
  permissions,
  restrictions,
}) {
  const conditions = {
    receiveSms: permissions.receiveSms !== "granted",
    contacts:
      senders === "contacts" && !contacts.some((contact) => contact.phone),
    notifications: permissions.notifications !== "granted",
    battery: restrictions.battery,
    autoRevoke: restrictions.autoRevoke,
  };
  return Object.keys(conditions).filter((name) => conditions[name]);
}
