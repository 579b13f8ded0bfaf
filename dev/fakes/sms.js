import { split } from "split-sms";

const PART_LIMIT = 30;
const PART_LIMIT_PERIOD_MS = 60_000;

/** For each outcome, the reports that the app gets and whether the whole text arrives. */
export const SMS_OUTCOMES = {
  sent: { reports: ["sent"], isReceived: true },
  delivered: { reports: ["sent", "delivered"], isReceived: true },
  unknown: { reports: ["unknown"], isReceived: true },
  partial: { reports: ["unknown"], isReceived: false },
  noReport: { reports: [], isReceived: false },
  noService: { reports: ["noService"], isReceived: false },
  rejected: { reports: ["rejected"], isReceived: false },
  noSim: { reports: ["noSim"], isReceived: false },
  noPermission: { reports: ["noPermission"], isReceived: false },
  // Android holds the text behind a confirmation dialog that nobody answers.
  overLimit: { reports: [], isReceived: false },
};

const UNCOUNTED_OUTCOMES = ["noPermission", "noSim", "overLimit"];

const countParts = (text) => split(text).parts.length;

function countRecentParts(smsAttempts) {
  return smsAttempts
    .filter(({ atMs }) => Date.now() - atMs < PART_LIMIT_PERIOD_MS)
    .filter(({ outcome }) => !UNCOUNTED_OUTCOMES.includes(outcome))
    .reduce((total, { partCount }) => total + partCount, 0);
}

export function createFakeSms(phone, appProcess) {
  const { getState, setState, addRecord } = phone;

  function takeOutcome({ phone: recipient, simIndex, partCount }) {
    const state = getState();
    if (state.permissions.sendSms !== "granted") return "noPermission";
    if (state.simCount === 0) return "noSim";
    if (countRecentParts(state.smsAttempts) + partCount > PART_LIMIT) {
      return "overLimit";
    }
    if (!state.hasSignal) return "noService";
    const [nextOutcome, ...nextSmsOutcomes] = state.nextSmsOutcomes;
    setState({ nextSmsOutcomes });
    return (
      nextOutcome ??
      state.smsOutcomeByPhone[recipient] ??
      // Android sends from the last SIM when the requested one has been removed.
      state.smsOutcomeBySimIndex[Math.min(simIndex, state.simCount - 1)] ??
      state.smsOutcome
    );
  }

  function recordSentText(recipient, text) {
    const partCount = countParts(text);
    const atMs = Date.now();
    addRecord("sentTexts", { phone: recipient, text, partCount, atMs });
  }

  async function publishReports(attemptId, outcomes) {
    for (const outcome of outcomes) {
      const { smsReportDelayMs, simCount } = getState();
      await new Promise((resolve) =>
        smsReportDelayMs > 0
          ? phone.setTimer(resolve, smsReportDelayMs)
          : resolve(),
      );
      addRecord("smsReports", { attemptId, outcome, simCount });
      phone.sendCommand({ type: "wake" });
    }
  }

  function send(message) {
    if (!phone.isAndroid()) return;
    const attempt = { ...message, partCount: countParts(message.text) };
    const outcome = takeOutcome(attempt);
    const { reports, isReceived } = SMS_OUTCOMES[outcome];
    addRecord("smsAttempts", { ...attempt, outcome, atMs: Date.now() });
    if (isReceived) recordSentText(message.phone, message.text);
    publishReports(message.attemptId, reports);
  }

  function deleteReports(reports) {
    const isDeleted = ({ attemptId, outcome }) =>
      reports.some(
        (report) =>
          report.attemptId === attemptId && report.outcome === outcome,
      );
    setState({
      smsReports: getState().smsReports.filter((report) => !isDeleted(report)),
    });
  }

  function onReport(listener) {
    let previousCount = getState().smsReports.length;
    return appProcess.subscribe("smsReports", ({ length }) => {
      const hasNewReport = length > previousCount;
      previousCount = length;
      if (hasNewReport) listener();
    });
  }

  async function openComposer({ phones, text }) {
    const { isForeground, composerResult } = getState();
    if (!isForeground || composerResult === "error") {
      throw new Error("The SMS composer is unavailable.");
    }
    addRecord("composerCalls", { phones, text });
    await phone.waitForState((state) => state.composerResult !== "open");
    const result = getState().composerResult;
    if (result === "error") throw new Error("The SMS composer failed.");
    if (result === "sent") {
      phones.forEach((recipient) => recordSentText(recipient, text));
    }
    return phone.isAndroid() ? "unknown" : result;
  }

  return {
    canSendDirectly: phone.isAndroid(),
    send,
    getReports: () => getState().smsReports,
    deleteReports,
    onReport,
    openComposer,
  };
}
