import { AppRegistry } from "react-native";

import { subscribeToSosAction } from "./notifications";
import { isAndroid, wayflareAndroid } from "./wayflareAndroid";

const HEADLESS_TASK_NAME = "WayflareCommand";

// Pending for as long as a status is set.
let statusCleared = null;
let resolveStatusCleared = null;

function trackStatus(hasStatus) {
  if (hasStatus) {
    statusCleared ??= new Promise((resolve) => {
      resolveStatusCleared = resolve;
    });
  } else {
    resolveStatusCleared?.();
    statusCleared = null;
  }
}

async function runCommand(handler, command) {
  try {
    await handler(command);
  } catch (error) {
    // React Native never finishes a headless task that rejects, which would keep the wake lock.
    console.error(`The ${command.type} command failed`, error);
  }
  // Timers stop with the last task, so no task ends while the engine is busy.
  while (statusCleared) await statusCleared;
}

export const background = {
  isAvailable: isAndroid,

  setCommandHandler(handler) {
    const runTask = (command) => runCommand(handler, command);
    if (isAndroid) {
      AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => runTask);
    }
    subscribeToSosAction(runTask);
  },

  async setStatus(status) {
    if (!isAndroid) return;
    trackStatus(status !== null);
    await (status === null
      ? wayflareAndroid.clearStatus()
      : wayflareAndroid.setStatus(status));
  },

  async scheduleWakeUp({ atMs, whenOnline }) {
    await wayflareAndroid?.scheduleWakeUp(atMs, whenOnline);
  },

  async setPeriodicWakeUp(isEnabled) {
    await wayflareAndroid?.setPeriodicWakeUp(isEnabled);
  },

  async setLanguage(languageCode) {
    await wayflareAndroid?.setLanguage(languageCode);
  },
};
