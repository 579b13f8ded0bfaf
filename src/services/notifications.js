import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";

import { waitForDelay } from "./waitForDelay";
import { isAndroid } from "./wayflareAndroid";

const SOS_NOTIFICATION_ID = "sos";
const SOS_CATEGORY_ID = "sos";
const SOS_ACTION_ID = "startAlert";
const SOS_TASK_NAME = "WayflareSosAction";

// The Kotlin module creates the Android channels, with localised names.
const SOS_CHANNEL_ID = "sos";
const REMINDER_CHANNEL_ID = "reminder";

// On iOS, expo-notifications rounds a reminder's date down to the second.
const MIN_REMINDER_DELAY_MS = 2000;

const PRESENTATION_POLL_INTERVAL_MS = 100;
const MAX_PRESENTATION_POLL_COUNT = 10;

/**
 * Calls `runCommand` with a trigger command for a tap on the SOS action. Call it while the
 * bundle loads. One tap can arrive through the task, the listener and the last response, so its
 * id is the time at which the notification was posted.
 */
export function subscribeToSosAction(runCommand) {
  async function handleResponse(response) {
    if (response?.actionIdentifier !== SOS_ACTION_ID) return;
    // A reloaded bundle would otherwise read this response again.
    Notifications.clearLastNotificationResponse();
    await runCommand({
      type: "trigger",
      id: `notification-${response.notification.date}`,
      source: "notification",
    });
  }

  Notifications.setNotificationHandler({
    handleNotification: getForegroundBehavior,
  });
  if (isAndroid) {
    // The task starts JavaScript in a killed app. expo-task-manager destroys that React host
    // when the task resolves, so the task awaits the command.
    defineTask(SOS_TASK_NAME, ({ data }) => handleResponse(data));
  }
  Notifications.addNotificationResponseReceivedListener(handleResponse);
  // On a cold start the response precedes the listener.
  handleResponse(Notifications.getLastNotificationResponse());
}

// Without a handler, a notification that is posted while the app is open is dropped.
async function getForegroundBehavior({ request }) {
  const isReminder = request.identifier !== SOS_NOTIFICATION_ID;
  return {
    shouldShowList: true,
    shouldShowBanner: isReminder,
    shouldPlaySound: isReminder,
    shouldSetBadge: false,
  };
}

async function registerSosAction(actionLabel) {
  if (isAndroid) await Notifications.registerTaskAsync(SOS_TASK_NAME);
  await Notifications.setNotificationCategoryAsync(SOS_CATEGORY_ID, [
    {
      identifier: SOS_ACTION_ID,
      buttonTitle: actionLabel,
      // Android runs the action without unlocking. iOS needs the app open for the composer.
      options: { opensAppToForeground: !isAndroid },
    },
  ]);
}

async function isSosShown() {
  const presented = await Notifications.getPresentedNotificationsAsync();
  return presented.some(
    ({ request }) => request.identifier === SOS_NOTIFICATION_ID,
  );
}

// Scheduling resolves before the system presents the notification, which it may never do.
async function waitUntilSosShown() {
  for (let index = 0; index < MAX_PRESENTATION_POLL_COUNT; index += 1) {
    if (await isSosShown()) return;
    await waitForDelay(PRESENTATION_POLL_INTERVAL_MS);
  }
}

export const notifications = {
  isSosPersistent: isAndroid,
  isSosShown,

  async showSos({ title, body, actionLabel }) {
    const hasAction = actionLabel !== null;
    if (hasAction) await registerSosAction(actionLabel);
    await Notifications.scheduleNotificationAsync({
      identifier: SOS_NOTIFICATION_ID,
      content: {
        title,
        body,
        sound: false,
        sticky: true,
        autoDismiss: false,
        ...(hasAction && { categoryIdentifier: SOS_CATEGORY_ID }),
      },
      trigger: { channelId: SOS_CHANNEL_ID },
    });
    await waitUntilSosShown();
  },

  hideSos: () => Notifications.dismissNotificationAsync(SOS_NOTIFICATION_ID),

  async scheduleReminder({ id, atMs, title, body }) {
    // iOS rejects a date in the past and Android drops it, so that reminder is shown at once.
    const dateTrigger = atMs - Date.now() >= MIN_REMINDER_DELAY_MS && {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: atMs,
    };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { channelId: REMINDER_CHANNEL_ID, ...dateTrigger },
    });
  },

  async cancelReminder(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
};
