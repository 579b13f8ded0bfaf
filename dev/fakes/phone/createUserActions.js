import { createUuid } from "./createUuid";

const POWER_PRESS_COUNT = 5;
const POWER_WINDOW_MS = 3000;
const NATIONAL_DIGIT_COUNT = 9;
const TEST_PREFIX_PATTERN = /^\s*TEST [-–]/;

function isSameNumber(first, second) {
  const getSuffix = (phone) =>
    phone?.replace(/\D/g, "").slice(-NATIONAL_DIGIT_COUNT);
  return getSuffix(first) === getSuffix(second);
}

/** What happens outside the app's screens. Commands resolve when the app has handled them. */
export function createUserActions(phone) {
  const { getState, setState } = phone;

  function pressPowerButtonOnce() {
    const state = getState();
    const nowMs = Date.now();
    const pressTimesMs = [...state.powerPressTimesMs, nowMs].filter(
      (timeMs) => nowMs - timeMs <= POWER_WINDOW_MS,
    );
    const pressCount = pressTimesMs.length;
    const isComplete = pressCount >= POWER_PRESS_COUNT;
    setState({ powerPressTimesMs: isComplete ? [] : pressTimesMs });
    if (state.isPowerPracticeEnabled) {
      setState({ lastPracticePress: { pressCount, isComplete } });
    } else if (isComplete && state.isPowerButtonRunning) {
      const id = createUuid();
      return phone.sendCommand({ type: "trigger", id, source: "power" });
    }
  }

  return {
    tapSosAction() {
      const { sosNotification } = getState();
      if (!sosNotification?.actionLabel) {
        throw new Error("No SOS notification with an action is shown.");
      }
      if (!phone.isAndroid()) {
        setState({ sosNotification: null, isForeground: true });
      }
      const { id } = sosNotification;
      return phone.sendCommand({ type: "trigger", id, source: "notification" });
    },

    tapCancelAction() {
      const cancelAction = getState().serviceStatus?.cancelAction;
      if (!cancelAction) {
        throw new Error("No status notification with an action is shown.");
      }
      const { alertId } = cancelAction;
      return phone.sendCommand({ type: "cancel", alertId });
    },

    pressPowerButton: (pressCount = POWER_PRESS_COUNT) =>
      Promise.all(Array.from({ length: pressCount }, pressPowerButtonOnce)),

    receiveText({ phone: senderPhone, text }) {
      const { remoteSirenConfig: config, permissions } = getState();
      if (!config || permissions.receiveSms !== "granted") return;
      const contact = config.contacts.find((candidate) =>
        isSameNumber(candidate.phone, senderPhone),
      );
      const isSenderAllowed =
        config.senders === "anyone" ||
        (config.senders === "contacts" && contact);
      const isMuted = Date.now() < (config.mutedUntilMs ?? 0);
      const hasKeyword = text
        .toLowerCase()
        .includes(config.keyword.toLowerCase());
      const isTest = TEST_PREFIX_PATTERN.test(text);
      if (!isSenderAllowed || isMuted || !hasKeyword || isTest) return;
      setState({
        playingSound: "siren",
        incomingAlert: {
          senderName: contact?.name ?? null,
          senderPhone,
          text,
          receivedAt: new Date().toISOString(),
        },
      });
    },
  };
}
