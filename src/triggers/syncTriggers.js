import { shallow } from "zustand/shallow";

import { logError } from "~/runtime/logError";

function createSosContent({ contactCount, t }) {
  if (contactCount === 0) {
    return {
      title: t("triggers:notification.emptyTitle"),
      body: t("triggers:notification.emptyBody"),
      actionLabel: null,
    };
  }
  return {
    title: t("triggers:notification.title"),
    body: t("triggers:notification.body", { count: contactCount }),
    actionLabel: t("triggers:notification.action"),
  };
}

/**
 * Synchronises the SOS notification, the periodic wake-up and the power button service with
 * the stores. `applyTriggers()` resolves once the device store shows which triggers are running.
 */
export function createTriggerSync({ services, stores, i18n, deviceMonitor }) {
  const { background, notifications, permissions, powerButton } = services;
  let postedInputs = null;
  let lastRun = Promise.resolve();

  function getNotificationInputs() {
    return {
      contactCount: stores.contacts.getState().contacts.length,
      language: i18n.language,
      // The engine handles a posting's trigger id once, so each tap needs a new posting.
      seenTriggerIds: stores.engine.getState().seenTriggerIds,
    };
  }

  async function applyNotification(isEnabled) {
    const status = await permissions.getStatus("notifications");
    if (!isEnabled || status !== "granted") {
      await notifications.hideSos();
      return;
    }
    const isShown = await notifications.isSosShown();
    const inputs = getNotificationInputs();
    if (isShown && shallow(inputs, postedInputs)) return;
    await notifications.showSos(
      createSosContent({ contactCount: inputs.contactCount, t: i18n.t }),
    );
    postedInputs = inputs;
  }

  async function applySettings() {
    const { notification, power } = stores.settings.getState().triggers;
    const updates = [
      applyNotification(notification),
      powerButton.setEnabled(power),
      background.setPeriodicWakeUp(notification || power),
    ];
    // A failed trigger shows as not running after the refresh, and the next run retries it.
    await Promise.all(updates.map((update) => update.catch(logError)));
    await deviceMonitor.refreshTriggerStatus();
  }

  function applyTriggers() {
    lastRun = lastRun.then(applySettings).catch(logError);
    return lastRun;
  }

  function getInputs() {
    return {
      ...getNotificationInputs(),
      ...stores.settings.getState().triggers,
      permission: stores.device.getState().permissions.notifications,
    };
  }

  let lastInputs = getInputs();

  function handleChange() {
    const inputs = getInputs();
    if (shallow(inputs, lastInputs)) return;
    lastInputs = inputs;
    applyTriggers();
  }

  const subscriptions = [
    stores.settings,
    stores.contacts,
    stores.device,
    stores.engine,
  ].map((store) => store.subscribe(handleChange));
  i18n.on("languageChanged", handleChange);

  function dispose() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    i18n.off("languageChanged", handleChange);
  }

  return { applyTriggers, dispose };
}
