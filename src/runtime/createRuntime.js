import { createAccount } from "~/account/createAccount";
import { isSignedIn } from "~/account/isSignedIn";
import { createEngine } from "~/alert/createEngine";
import { createMessageComposer } from "~/alert/createMessageComposer";
import { describeServiceStatus } from "~/alert/describeServiceStatus";
import { createCheckIn } from "~/checkIn/createCheckIn";
import { createOutbox } from "~/delivery/createOutbox";
import { createQueue } from "~/delivery/createQueue";
import { createI18n, resolveLanguage } from "~/i18n/createI18n";
import { createLocator } from "~/location/createLocator";
import { createApiClient } from "~/network/createApiClient";
import { createPhotoMail, selectPhotoMails } from "~/photoMail/createPhotoMail";
import { subscribeRemoteSiren } from "~/remoteSiren/syncRemoteSiren";
import { createPersistence } from "~/stores/createPersistence";
import { createStores } from "~/stores/createStores";
import { createTriggerSync } from "~/triggers/syncTriggers";

import {
  createDeviceMonitor,
  DEVICE_STATUS_TIMEOUT_MS,
} from "./createDeviceMonitor";
import { createScheduler } from "./createScheduler";
import { logError } from "./logError";
import { waitAtMost } from "./waitAtMost";

/** Builds one app instance from its device services. It needs no mounted screen. */
export function createRuntime(services) {
  const stores = createStores();
  const i18n = createI18n(
    resolveLanguage("system", services.device.getLocales()),
  );
  const persistence = createPersistence({ storage: services.storage, stores });
  const scheduler = createScheduler({
    background: services.background,
    flush: persistence.flush,
  });
  const deviceMonitor = createDeviceMonitor({ services, stores });
  const api = createApiClient({ services, stores });
  const core = {
    services,
    stores,
    i18n,
    api,
    deviceMonitor,
    locator: createLocator({ services, stores, api, deviceMonitor }),
    outbox: createOutbox(stores.outbox),
    composer: createMessageComposer(i18n),
    flush: persistence.flush,
    requestPass: scheduler.requestPass,
  };
  const account = createAccount(core);
  const queue = createQueue(core);
  const engine = createEngine({ ...core, queue });
  const checkIn = createCheckIn({ ...core, engine, queue });
  const photoMail = createPhotoMail({ ...core, queue });

  let triggerSync = null;
  let unsubscribers = [];
  let shownStatusJson = null;

  function applyLanguage() {
    const language = resolveLanguage(
      stores.settings.getState().language,
      services.device.getLocales(),
    );
    if (language !== i18n.language) i18n.changeLanguage(language);
    services.background.setLanguage(language).catch(logError);
  }

  // Stored once, so that neither travel nor a new SIM changes how national numbers are read.
  function storeHomeRegion() {
    if (stores.settings.getState().homeRegion !== null) return;
    const localeRegion = services.device.getLocales()[0]?.regionCode ?? null;
    stores.settings.setState({
      homeRegion: stores.device.getState().simCountryCode ?? localeRegion,
    });
  }

  function showServiceStatus(isBusy) {
    const status = isBusy ? describeServiceStatus(core) : null;
    if (JSON.stringify(status) === shownStatusJson) return;
    shownStatusJson = JSON.stringify(status);
    services.background.setStatus(status).catch(logError);
  }

  /** Catches up with whatever happened while the app was not running. Safe to call at any time. */
  async function resumePendingTasks() {
    queue.readSmsReports();
    await waitAtMost(
      deviceMonitor.refreshDeviceStatus(),
      DEVICE_STATUS_TIMEOUT_MS,
    );
    scheduler.rearmWakeUp();
  }

  async function handleConnectivityReturn() {
    await deviceMonitor.waitForNetworkCountry();
    queue.handleConnectivityReturn();
  }

  function handleForegroundChange(isForeground) {
    scheduler.requestPass();
    if (!isForeground) return;
    applyLanguage();
    handleConnectivityReturn();
    resumePendingTasks();
    triggerSync.applyTriggers();
  }

  function subscribeToChanges() {
    return [
      ...Object.values(stores).map((store) =>
        store.subscribe(scheduler.requestPass),
      ),
      stores.settings.subscribe(
        (settings, previous) =>
          settings.language !== previous.language && applyLanguage(),
      ),
      stores.account.subscribe(
        (state, previous) =>
          isSignedIn(state) &&
          !isSignedIn(previous) &&
          queue.retrySignedOutEmails(),
      ),
      stores.device.subscribe(
        ({ isOnline }, previous) =>
          isOnline && !previous.isOnline && queue.handleConnectivityReturn(),
      ),
      services.network.onChange(deviceMonitor.storeConnectivity),
      services.telephony.onServiceRestored(handleConnectivityReturn),
      services.sms.onReport(queue.readSmsReports),
      services.lifecycle.onChange(handleForegroundChange),
      subscribeRemoteSiren(core),
      triggerSync.dispose,
    ];
  }

  const storesLoaded = persistence.load().then(applyLanguage);

  async function start() {
    await storesLoaded;
    queue.handleConnectivityReturn();
    await resumePendingTasks();
    storeHomeRegion();
    engine.resumeCountdown();
    triggerSync = createTriggerSync(core);
    unsubscribers = subscribeToChanges();
    scheduler.start({
      tasks: [
        ...checkIn.tasks,
        ...engine.tasks,
        ...queue.tasks,
        ...photoMail.tasks,
      ],
      onPassComplete: showServiceStatus,
    });
    triggerSync.applyTriggers();
    account.renewSession();
  }

  const ready = start();

  return {
    services,
    stores,
    i18n,
    api,
    account,
    deviceMonitor,
    locator: core.locator,
    engine,
    checkIn,
    photoMail,
    ready,
    resumePendingTasks,
    waitUntilIdle: scheduler.waitUntilIdle,

    /** Runs a background command (see the services README). Resolves once the engine is idle. */
    async handleCommand(command) {
      await storesLoaded;
      // Applied before the scheduler starts, so that it beats a countdown that has just ended.
      if (command.type === "cancel") engine.cancelAlert(command.alertId);
      await ready;
      // Applied after it starts, so that the notification precedes the slow loading of boundaries.
      if (command.type === "trigger")
        engine.startAlert({ trigger: command.source, triggerId: command.id });
      await Promise.all([resumePendingTasks(), triggerSync.applyTriggers()]);
      await scheduler.waitUntilIdle();
    },

    /** Returns the app to a fresh install. The account on the server is not deleted. */
    async eraseAllData() {
      selectPhotoMails(stores.outbox.getState()).forEach(({ id }) =>
        photoMail.deletePhoto(id),
      );
      await Promise.all([
        account.signOut(),
        services.remoteSiren.dismissIncomingAlert(),
      ]);
      core.locator.discardPendingRequests();
      await persistence.erase();
      storeHomeRegion();
      await persistence.flush();
    },

    dispose() {
      scheduler.stop();
      persistence.dispose();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
