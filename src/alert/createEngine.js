import { cancelDelivery } from "~/delivery/delivery";
import { replaceWithAllClear } from "~/delivery/followUps";
import { prepareSms } from "~/delivery/smsText";

import { captureContent } from "./captureContent";
import { createAlertCleanup } from "./createAlertCleanup";
import {
  createCountdown,
  LOCATION_WAIT_MS,
  planCountdown,
} from "./createCountdown";
import { createLocationCorrection } from "./createLocationCorrection";
import { createLocationUpdates } from "./createLocationUpdates";
import { createSendingStarter } from "./createSendingStarter";
import {
  canRetryDelivery,
  hasRealAlert,
  isCountingDown,
  listRecipients,
  selectActiveAlert,
  selectAlerts,
} from "./selectors";
import { createTestModeExpiry, isTestModeOn } from "./testMode";

const MAX_SEEN_TRIGGER_COUNT = 20;
// A touch this recent belongs to the hold that raises the alert.
const MAX_TOUCH_AGE_MS = 5000;

/** The alert engine. Its commands change the outbox at once; its `tasks` do the timed work. */
export function createEngine(dependencies) {
  const {
    services,
    stores,
    i18n,
    outbox,
    queue,
    composer,
    locator,
    deviceMonitor,
  } = dependencies;
  const startSending = createSendingStarter(dependencies);
  const { sendUpdates, ...locationUpdateCommands } =
    createLocationUpdates(dependencies);
  const { cleanUpAlerts, clearHistory } = createAlertCleanup(dependencies);
  let preparedAtMs = -Infinity;

  function getCountingAlert() {
    const alert = selectActiveAlert(stores.outbox.getState());
    return alert && isCountingDown(alert) ? alert : null;
  }

  function endAlert(alert, endReason, deliveries) {
    outbox.updateEntry(alert.id, {
      endedAt: new Date().toISOString(),
      endReason,
      deliveries,
    });
  }

  /** Starts the location wait. The SOS button calls this at the first touch. */
  function prepareAlert() {
    preparedAtMs = Date.now();
    deviceMonitor.refreshDeviceStatus();
    if (stores.settings.getState().includeLocation) locator.refreshLocation();
  }

  function addAlert({ trigger, contactIds = null, note = "", dueAtMs }) {
    const nowMs = Date.now();
    const settings = stores.settings.getState();
    const countingAlert = getCountingAlert();
    const isRealAlertActive = hasRealAlert(stores.outbox.getState());
    if (trigger === "test" && isRealAlertActive) return "ignored";
    const testMode =
      trigger === "test" ||
      (trigger !== "checkIn" &&
        !isRealAlertActive &&
        isTestModeOn(settings, nowMs));
    if (
      listRecipients(stores.contacts.getState().contacts, { contactIds })
        .length === 0
    )
      return "noContacts";

    if (countingAlert) {
      if (testMode || !countingAlert.testMode) return "ignored";
      endAlert(countingAlert, "replaced", []);
    }
    if (nowMs - preparedAtMs > MAX_TOUCH_AGE_MS || nowMs < preparedAtMs)
      prepareAlert();
    outbox.addEntry({
      id: services.device.createUuid(),
      type: "alert",
      trigger,
      testMode,
      contactIds,
      note,
      startedAt: new Date(dueAtMs ?? nowMs).toISOString(),
      ...planCountdown({
        trigger,
        countdownSec: settings.countdownSec,
        dueAtMs: dueAtMs ?? nowMs,
        nowMs,
      }),
      locationWaitEndsAtMs: preparedAtMs + LOCATION_WAIT_MS,
      sendingAt: null,
      endedAt: null,
      endReason: null,
      content: null,
      updates: null,
      deliveries: [],
    });
    return "started";
  }

  /**
   * Starts the countdown. A repeated `triggerId` is ignored, as is a trigger during a real
   * countdown and a test during a real alert. A missed check-in passes `note` and `dueAtMs`.
   *
   * @param {{ trigger: string, triggerId?: string, contactIds?: string[], note?: string, dueAtMs?: number }} request
   * @returns {"started" | "noContacts" | "ignored"}
   */
  function startAlert({ triggerId, ...request }) {
    const { seenTriggerIds } = stores.engine.getState();
    if (seenTriggerIds.includes(triggerId)) return "ignored";
    const result = addAlert(request);
    if (triggerId)
      stores.engine.setState({
        seenTriggerIds: [...seenTriggerIds, triggerId].slice(
          -MAX_SEEN_TRIGGER_COUNT,
        ),
      });
    return result;
  }

  /** Cancels the countdown; with `alertId`, only that alert's. Does nothing once sending has started. */
  function cancelAlert(alertId) {
    const alert = getCountingAlert();
    if (alert && (alertId ?? alert.id) === alert.id)
      endAlert(alert, "cancelled", []);
  }

  function retryDelivery(entryId, deliveryId, options) {
    const alert = outbox.getEntry(entryId);
    const delivery = outbox.getDelivery(entryId, deliveryId);
    if (
      !delivery ||
      !canRetryDelivery(stores.outbox.getState(), alert, delivery)
    )
      return;
    queue.requeueDelivery(entryId, delivery, options);
    if (alert.endReason === "finished")
      outbox.updateEntry(entryId, { endedAt: null, endReason: null });
  }

  /**
   * Ends every open alert with the deliveries that `getDeliveries(alert)` returns. There are
   * two if the newer one has no recipients, or the process died while it replaced the other.
   */
  function withdrawAlert(endReason, getDeliveries) {
    cancelAlert();
    selectAlerts(stores.outbox.getState())
      .filter((alert) => alert.endedAt === null)
      .forEach((alert) => endAlert(alert, endReason, getDeliveries(alert)));
  }

  return {
    tasks: [
      createCountdown({ ...dependencies, prepareAlert, startSending }),
      createLocationCorrection(dependencies),
      sendUpdates,
      cleanUpAlerts,
      createTestModeExpiry(stores.settings),
    ],
    prepareAlert,
    startAlert,
    cancelAlert,
    retryDelivery,
    clearHistory,
    ...locationUpdateCommands,

    /** At launch, repeats the location request of a countdown whose process died. */
    resumeCountdown() {
      if (getCountingAlert() && preparedAtMs === -Infinity) prepareAlert();
    },

    /** Skips the rest of the countdown and the location wait. */
    sendNow() {
      const alert = getCountingAlert();
      if (alert) startSending(alert, Date.now());
    },

    /** Ends the alert without a message, and cancels what has not gone, on the server too. */
    stopAlert: () =>
      withdrawAlert("stopped", (alert) => alert.deliveries.map(cancelDelivery)),

    /** Ends the alert, and tells those who got it, or may have, that the user is safe. */
    sendAllClear: () =>
      withdrawAlert("safe", (alert) =>
        replaceWithAllClear(alert, {
          createId: services.device.createUuid,
          nowMs: Date.now(),
        }),
      ),

    /** Hands the alert's failed texts to the system's Messages app. */
    openComposer(alertId) {
      outbox
        .getEntry(alertId)
        .deliveries.filter(
          ({ channel, kind }) => channel === "sms" && kind !== "fullText",
        )
        .forEach(({ id }) =>
          retryDelivery(alertId, id, { usesComposer: true }),
        );
    },

    /** Returns `{ text, partCount }` of the SMS that an alert would send now. */
    previewAlert({ testMode = false, hasKeyword = false } = {}) {
      const nowMs = Date.now();
      const alert = {
        testMode,
        startedAt: nowMs,
        content: captureContent({ stores, i18n, nowMs }),
      };
      return prepareSms(
        composer.composeText(alert, { kind: "alert", hasKeyword }, nowMs),
      );
    },

    /** Returns the text of a past alert, as it read when sending started; null if it never did. */
    getAlertText(alert) {
      return (
        alert.content &&
        composer.composeText(
          alert,
          { kind: "alert" },
          Date.parse(alert.sendingAt),
        )
      );
    },
  };
}
