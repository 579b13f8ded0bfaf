import { formatClockTime } from "~/i18n/formatTime";
import { logError } from "~/runtime/logError";

import { REMINDER_LEAD_MS, selectRunningCheckIn } from "./selectors";

const REMINDER_ID = "check-in-reminder";
const MISSED_REMINDER_ID = "check-in-missed";

/** Returns the task that keeps the system's reminders in step with the running timer. */
export function createReminderSync({ services, stores, i18n }) {
  const { notifications } = services;
  let appliedKey = null;

  function listReminders(deadlineMs) {
    const t = i18n.getFixedT(null, "message", "notification");
    const time = formatClockTime(deadlineMs, i18n.language);
    const reminders = [
      {
        id: REMINDER_ID,
        atMs: deadlineMs - REMINDER_LEAD_MS,
        title: t("reminderTitle"),
        body: t("reminderBody", { time }),
      },
    ];
    // Without background work, only the user can bring the app back to raise the alert.
    if (!services.background.isAvailable) {
      reminders.push({
        id: MISSED_REMINDER_ID,
        atMs: deadlineMs,
        title: t("missedTitle"),
        body: t("missedBody"),
      });
    }
    return reminders;
  }

  return function syncReminders(nowMs) {
    const deadlineMs = selectRunningCheckIn(
      stores.outbox.getState(),
    )?.deadlineMs;
    const key = [
      deadlineMs,
      i18n.language,
      stores.device.getState().permissions.notifications,
    ].join(" ");
    if (key === appliedKey) return;
    appliedKey = key;

    const requests = deadlineMs
      ? listReminders(deadlineMs)
          .filter(({ atMs }) => atMs > nowMs)
          .map((reminder) => notifications.scheduleReminder(reminder))
      : [REMINDER_ID, MISSED_REMINDER_ID].map((id) =>
          notifications.cancelReminder(id),
        );
    Promise.all(requests).catch(logError);
  };
}
