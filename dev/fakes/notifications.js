import { createUuid } from "./phone/createUuid";

export function createFakeNotifications(phone) {
  const { getState, setState } = phone;
  const isAllowed = () => getState().permissions.notifications === "granted";

  function cancelReminder(id) {
    const reminders = getState().reminders.filter(
      (reminder) => reminder.id !== id,
    );
    setState({ reminders });
  }

  return {
    isSosPersistent: phone.isAndroid(),
    showSos(content) {
      if (isAllowed()) {
        setState({ sosNotification: { ...content, id: createUuid() } });
      }
    },
    hideSos: () => setState({ sosNotification: null }),
    isSosShown: () => isAllowed() && getState().sosNotification !== null,
    scheduleReminder(reminder) {
      cancelReminder(reminder.id);
      phone.addRecord("reminders", reminder);
    },
    cancelReminder,
  };
}
