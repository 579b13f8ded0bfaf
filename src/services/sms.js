import { sendSMSAsync } from "expo-sms";

import { waitForDelay } from "./waitForDelay";
import {
  isAndroid,
  subscribeToAndroidEvent,
  wayflareAndroid,
} from "./wayflareAndroid";

// iOS drops a composer that is presented while a modal closes. expo-sms then never settles, and
// rejects every later composer until the app restarts. The modal's fade takes about 300 ms.
const MODAL_DISMISSAL_DELAY_MS = 600;

export const sms = {
  canSendDirectly: isAndroid,

  async send({ attemptId, phone, text, simIndex }) {
    await wayflareAndroid?.sendSms(attemptId, phone, text, simIndex);
  },

  async getReports() {
    return isAndroid ? wayflareAndroid.getSmsReports() : [];
  },

  async deleteReports(reports) {
    for (const { attemptId, outcome } of reports) {
      await wayflareAndroid?.deleteSmsReport(attemptId, outcome);
    }
  },

  onReport: (listener) =>
    subscribeToAndroidEvent("onSmsReport", () => listener()),

  async openComposer({ phones, text }) {
    if (!isAndroid) await waitForDelay(MODAL_DISMISSAL_DELAY_MS);
    const { result } = await sendSMSAsync(phones, text);
    return result;
  },
};
