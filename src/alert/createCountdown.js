import { isFreshFix } from "~/location/selectUsableFix";

import { isCountingDown, selectActiveAlert } from "./selectors";

export const LOCATION_WAIT_MS = 10_000;
const MAX_OVERDUE_MS = 2 * 60_000;
const OVERDUE_COUNTDOWN_MS = 30_000;
// These triggers can fire without intent, so they always leave time to cancel.
const MIN_COUNTDOWN_MS_BY_TRIGGER = { power: 3000, checkIn: 5000 };

/** Returns an alert's countdown fields. `dueAtMs` is when it should have started or ended. */
export function planCountdown({ trigger, countdownSec, dueAtMs, nowMs }) {
  const countdownDurationMs =
    nowMs - dueAtMs > MAX_OVERDUE_MS
      ? OVERDUE_COUNTDOWN_MS
      : Math.max(
          countdownSec * 1000,
          MIN_COUNTDOWN_MS_BY_TRIGGER[trigger] ?? 0,
        );
  return {
    countdownDurationMs,
    countdownEndsAtMs: nowMs + countdownDurationMs,
  };
}

/** Returns the task that runs the countdown and the location wait, then calls `startSending`. */
export function createCountdown({
  services,
  stores,
  outbox,
  prepareAlert,
  startSending,
}) {
  let lastTickKey = null;

  function vibrateEachSecond(alert, nowMs) {
    const remainingSec = Math.ceil((alert.countdownEndsAtMs - nowMs) / 1000);
    const tickKey = `${alert.id} ${remainingSec}`;
    if (tickKey !== lastTickKey) services.haptics.vibrate("tick");
    lastTickKey = tickKey;
    return alert.countdownEndsAtMs - (remainingSec - 1) * 1000;
  }

  function isWaitingForFix(alert, nowMs) {
    return (
      nowMs < alert.locationWaitEndsAtMs &&
      stores.settings.getState().includeLocation &&
      stores.device.getState().isLocating &&
      !isFreshFix(stores.location.getState().fix, nowMs)
    );
  }

  return function runCountdown(nowMs) {
    const alert = selectActiveAlert(stores.outbox.getState());
    if (!alert || !isCountingDown(alert)) return;

    const remainingMs = alert.countdownEndsAtMs - nowMs;
    if (-remainingMs > MAX_OVERDUE_MS) {
      outbox.updateEntry(
        alert.id,
        planCountdown({ dueAtMs: alert.countdownEndsAtMs, nowMs }),
      );
      prepareAlert();
    } else if (remainingMs > alert.countdownDurationMs) {
      // The clock was set back, which must not lengthen the countdown.
      const countdownEndsAtMs = nowMs + alert.countdownDurationMs;
      outbox.updateEntry(alert.id, {
        countdownEndsAtMs,
        locationWaitEndsAtMs: countdownEndsAtMs,
      });
    } else if (remainingMs > 0) {
      return {
        isBusy: true,
        deadlineMs: alert.countdownEndsAtMs,
        timerMs: vibrateEachSecond(alert, nowMs),
      };
    } else if (isWaitingForFix(alert, nowMs)) {
      return { isBusy: true, deadlineMs: alert.locationWaitEndsAtMs };
    } else {
      startSending(alert, nowMs);
    }
  };
}
