import { shallow } from "zustand/shallow";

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
 * Keeps the SOS notification, the periodic wake-up and the power button service in line with
 * the stores.
 *
 * `applyTriggers(command)` takes the background command that caused the call, if any. It
 * resolves once the device store shows which triggers are running.
 */
export function createTriggerSync({ services, stores, i18n, deviceMonitor }) {
  const { background, notifications, permissions, powerButton } = services;
  let postedContent = null;
  let lastRun = Promise.resolve();

  async function applyNotification(isEnabled) {
    const status = await permissions.getStatus("notifications");
    if (!isEnabled || status !== "granted") {
      postedContent = null;
      await notifications.hideSos();
      return;
    }
    const content = createSosContent({
      contactCount: stores.contacts.getState().contacts.length,
      t: i18n.t,
    });
    if (shallow(content, postedContent) && (await notifications.isSosShown())) {
      return;
    }
    await notifications.showSos(content);
    postedContent = content;
  }

  async function applySettings(command) {
    // A posting has one trigger id, and the engine ignores an id that it has already handled.
    if (command?.source === "notification") postedContent = null;

    const { notification, power } = stores.settings.getState().triggers;
    const results = await Promise.allSettled([
      applyNotification(notification),
      powerButton.setEnabled(power),
      background.setPeriodicWakeUp(notification || power),
    ]);
    // A failed trigger shows as not running after the refresh, and the next call retries it.
    for (const { status, reason } of results) {
      if (status === "rejected") console.warn("Trigger update failed", reason);
    }
    await deviceMonitor.refreshDeviceStatus();
  }

  function applyTriggers(command) {
    const runNext = () => applySettings(command);
    lastRun = lastRun.then(runNext, runNext);
    return lastRun;
  }

  function getInputs() {
    return {
      ...stores.settings.getState().triggers,
      contactCount: stores.contacts.getState().contacts.length,
      permission: stores.device.getState().permissions.notifications,
      language: i18n.language,
    };
  }

  let lastInputs = getInputs();

  function handleChange() {
    const inputs = getInputs();
    if (shallow(inputs, lastInputs)) return;
    lastInputs = inputs;
    applyTriggers();
  }

  const subscriptions = [stores.settings, stores.contacts, stores.device].map(
    (store) => store.subscribe(handleChange),
  );
  i18n.on("languageChanged", handleChange);

  function dispose() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    i18n.off("languageChanged", handleChange);
  }

  return { applyTriggers, dispose };
}
