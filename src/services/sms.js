import { sendSMSAsync } from "expo-sms";

import {
  isAndroid,
  subscribeToAndroidEvent,
  wayflareAndroid,
} from "./wayflareAndroid";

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
    const { result } = await sendSMSAsync(phones, text);
    return result;
  },
};
