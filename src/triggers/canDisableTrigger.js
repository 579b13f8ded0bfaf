/** Returns true if another trigger that this phone can use stays on without the trigger `name`. */
export function canDisableTrigger(
  name,
  { triggers, notificationPermission, hasPowerButton },
) {
  const usableTriggers = {
    button: triggers.button,
    notification: triggers.notification && notificationPermission === "granted",
    power: triggers.power && hasPowerButton,
    [name]: false,
  };
  return Object.values(usableTriggers).includes(true);
}
