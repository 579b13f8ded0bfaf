import { sendSMSAsync } from "expo-sms";
import { Platform } from "react-native";

import { sms } from "./sms";
import { wayflareAndroid } from "./wayflareAndroid";

jest.mock("expo-sms", () => ({ sendSMSAsync: jest.fn() }));
jest.mock("expo", () => ({
  requireNativeModule: () => ({
    sendSms: jest.fn(),
    deleteSmsReport: jest.fn(),
    addListener: jest.fn(),
  }),
}));

function openComposer() {
  const result = sms.openComposer({ phones: ["+33612345678"], text: "Help" });
  jest.runAllTimers();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  sendSMSAsync.mockReset();
});

it.each(["sent", "cancelled", "unknown"])(
  "returns the composer result %s unchanged",
  async (result) => {
    sendSMSAsync.mockResolvedValue({ result });

    await expect(openComposer()).resolves.toBe(result);
  },
);

it("rejects when the composer fails", async () => {
  sendSMSAsync.mockRejectedValue(new Error("unavailable"));

  await expect(openComposer()).rejects.toThrow("unavailable");
});

if (Platform.OS === "android") {
  it("passes an attempt in the order of the native parameters", async () => {
    await sms.send({
      attemptId: "a",
      phone: "+33612345678",
      text: "Help",
      simIndex: 1,
    });

    expect(wayflareAndroid.sendSms.mock.calls).toEqual([
      ["a", "+33612345678", "Help", 1],
    ]);
  });

  it("deletes each report by attempt and outcome", async () => {
    await sms.deleteReports([
      { attemptId: "a", outcome: "sent", simCount: 1 },
      { attemptId: "a", outcome: "delivered", simCount: 1 },
    ]);

    expect(wayflareAndroid.deleteSmsReport.mock.calls).toEqual([
      ["a", "sent"],
      ["a", "delivered"],
    ]);
  });

  it("removes the native listener on unsubscribe", () => {
    const remove = jest.fn();
    wayflareAndroid.addListener.mockReturnValue({ remove });

    sms.onReport(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
} else {
  it("presents the composer only after a closing modal has faded out", async () => {
    sendSMSAsync.mockResolvedValue({ result: "sent" });
    sms.openComposer({ phones: ["+33612345678"], text: "Help" });

    await jest.advanceTimersByTimeAsync(500);
    expect(sendSMSAsync).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(100);
    expect(sendSMSAsync).toHaveBeenCalledTimes(1);
  });

  it("cannot send directly", () => {
    expect(sms.canSendDirectly).toBe(false);
  });

  it("has no reports", async () => {
    await expect(sms.getReports()).resolves.toEqual([]);
  });
}
