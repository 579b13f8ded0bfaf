import { getDistance } from "geolib";

import {
  cancelDelivery,
  createFollowUp,
  hasLeftPhone,
  hasSameDestination,
  isPending,
} from "~/delivery/delivery";
import { isFreshFix } from "~/location/selectUsableFix";
import { waitAtMost } from "~/runtime/waitAtMost";

import { captureStatus } from "./captureContent";
import { LOCATION_WAIT_MS } from "./createCountdown";
import {
  getLocationUpdateState,
  listFirstDeliveries,
  selectAlerts,
} from "./selectors";

const UPDATE_INTERVAL_MS = 2 * 60_000;
const UPDATE_PERIOD_MS = 60 * 60_000;
const MIN_DISTANCE_M = 100;

/** Returns the `updates` field of a real alert that starts sending with `content`. */
export function startUpdates(content, nowMs) {
  return {
    count: 0,
    totalCount: 0,
    endsAtMs: nowMs + UPDATE_PERIOD_MS,
    // Null while the contacts have no fresh device fix; the first one then goes at once.
    lastFix: isFreshFix(content.fix, nowMs) ? content.fix : null,
    lastQueuedAtMs: nowMs,
    nextFixAtMs: nowMs + UPDATE_INTERVAL_MS,
  };
}

/** Returns `updates` with its times moved back by `offsetMs`. */
function rewindUpdates(updates, offsetMs) {
  return {
    ...updates,
    endsAtMs: updates.endsAtMs - offsetMs,
    lastQueuedAtMs: updates.lastQueuedAtMs - offsetMs,
    nextFixAtMs: updates.nextFixAtMs - offsetMs,
  };
}

const hasMoved = (lastFix, fix) =>
  getDistance(lastFix, fix) > Math.max(MIN_DISTANCE_M, fix.accuracyM ?? 0);

/** Returns the first deliveries whose recipients have, or will have, the alert. */
const listUpdateRecipients = (alert, { usesComposer }) =>
  listFirstDeliveries(alert).filter(
    (first) =>
      Boolean(first.usesComposer) === usesComposer &&
      (isPending(first) || hasLeftPhone(first)),
  );

/** Keeps the contacts of the active alert informed of the user's position. */
export function createLocationUpdates({
  services,
  stores,
  outbox,
  locator,
  deviceMonitor,
}) {
  const findAlert = () =>
    selectAlerts(stores.outbox.getState()).find(
      (alert) => alert.endedAt === null && alert.updates,
    );

  /** Returns the alert's deliveries with one new update per recipient, replacing the older one. */
  function replaceUpdates(alert, recipients, nowMs) {
    const status = captureStatus(stores, nowMs);
    const updates = recipients.map((first) =>
      createFollowUp(first, {
        id: services.device.createUuid(),
        nowMs,
        kind: "location",
        ...status,
      }),
    );
    const isReplaced = (delivery) =>
      delivery.kind === "location" &&
      updates.some((update) => hasSameDestination(update, delivery));
    return [
      ...alert.deliveries
        .filter(
          (delivery) => !isReplaced(delivery) || delivery.state === "sending",
        )
        .map((delivery) =>
          isReplaced(delivery) ? cancelDelivery(delivery) : delivery,
        ),
      ...updates,
    ];
  }

  function queueUpdate(alert, recipients, fix, nowMs) {
    const previous = alert.deliveries.filter(({ kind }) => kind === "location");
    // An update that replaces an unsent one is still one update for the contacts.
    const increment =
      previous.length > 0 && previous.every(({ state }) => state === "queued")
        ? 0
        : 1;
    const { count, totalCount } = alert.updates;
    outbox.updateEntry(alert.id, {
      deliveries: replaceUpdates(alert, recipients, nowMs),
      updates: {
        ...alert.updates,
        count: count + increment,
        totalCount: totalCount + increment,
        lastFix: fix,
        lastQueuedAtMs: nowMs,
      },
    });
  }

  function sendUpdates(nowMs) {
    const alert = findAlert();
    const settings = stores.settings.getState();
    if (!alert || !settings.includeLocation) return;
    const { lastFix, lastQueuedAtMs, nextFixAtMs, endsAtMs } = alert.updates;
    const awaitsFirstFix = lastFix === null && nowMs < endsAtMs;
    const canRun =
      services.background.isAvailable || services.lifecycle.isForeground();
    if (
      !canRun ||
      !(
        awaitsFirstFix ||
        getLocationUpdateState(alert, settings, nowMs) === "on"
      )
    )
      return;

    const { fix } = stores.location.getState();
    const recipients = listUpdateRecipients(alert, { usesComposer: false });
    const hasNews =
      recipients.length > 0 &&
      isFreshFix(fix, nowMs) &&
      (lastFix === null || hasMoved(lastFix, fix));
    const nextUpdateAtMs =
      lastFix === null ? nowMs : lastQueuedAtMs + UPDATE_INTERVAL_MS;
    const clockSetbackMs = nextFixAtMs - UPDATE_INTERVAL_MS - nowMs;
    if (clockSetbackMs > 0) {
      outbox.updateEntry(alert.id, {
        updates: rewindUpdates(alert.updates, clockSetbackMs),
      });
    } else if (nextFixAtMs <= nowMs) {
      outbox.updateEntry(alert.id, {
        updates: { ...alert.updates, nextFixAtMs: nowMs + UPDATE_INTERVAL_MS },
      });
      deviceMonitor.refreshDeviceStatus();
      locator.refreshLocation();
    } else if (hasNews && nextUpdateAtMs <= nowMs) {
      queueUpdate(alert, recipients, fix, nowMs);
    }
    return {
      isBusy: true,
      deadlineMs: Math.min(
        nextFixAtMs,
        endsAtMs,
        hasNews ? nextUpdateAtMs : Infinity,
      ),
    };
  }

  return {
    sendUpdates,

    resumeLocationUpdates() {
      const alert = findAlert();
      if (!alert) return;
      const nowMs = Date.now();
      const updates = {
        ...alert.updates,
        count: 0,
        endsAtMs: nowMs + UPDATE_PERIOD_MS,
        nextFixAtMs: nowMs,
      };
      outbox.updateEntry(alert.id, { updates });
    },

    /** Opens the composer with a new fix. Resolves to false if there is no location to send. */
    async textCurrentLocation() {
      await waitAtMost(locator.refreshLocation(), LOCATION_WAIT_MS);
      const alert = findAlert();
      const nowMs = Date.now();
      if (!alert || !captureStatus(stores, nowMs).fix) return false;
      outbox.updateEntry(alert.id, {
        deliveries: replaceUpdates(
          alert,
          listUpdateRecipients(alert, { usesComposer: true }),
          nowMs,
        ),
      });
      return true;
    },
  };
}
