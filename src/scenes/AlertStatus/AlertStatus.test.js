import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions } from "react-native";

import { CONTACTS, POSITIONS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderAlert } from "../../../dev/testing/renderAlert";

beforeEach(() => jest.useFakeTimers());

describe("delivery states", () => {
  it.each([
    ["Text, Sent", "Your contact was alerted", {}],
    [
      "Text, Delivered",
      "Your contact was alerted",
      { smsOutcome: "delivered" },
    ],
    ["Text, Sending", "Sending your alert", { smsOutcome: "noReport" }],
    ["Text · waiting for signal, Queued", "Not sent yet", { hasSignal: false }],
    [
      "Text · refused by the network, Failed",
      "No one has been alerted",
      { smsOutcome: "rejected" },
    ],
    ["Text · no SIM card, Failed", "No one has been alerted", { simCount: 0 }],
  ])("shows %s", async (expectedRow, expectedTitle, options) => {
    await renderAlert(options);

    expect(
      screen.getByLabelText(`Camille Martin, ${expectedRow}`),
    ).toBeOnTheScreen();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it("does not present a 14-hour-old fix as the user's location", async () => {
    const takenAt = new Date(Date.now() - 14 * 3_600_000).toISOString();

    await renderAlert({
      position: null,
      location: { fix: { ...POSITIONS.lyon, countryCode: "FR", takenAt } },
    });

    expect(screen.getByText(/with an older location$/)).toBeOnTheScreen();
  });

  it("announces the result with each failure", async () => {
    await renderAlert({
      contacts: [CONTACTS.smsOnly, CONTACTS.withSiren],
      smsOutcomeByPhone: { [CONTACTS.withSiren.phone]: "rejected" },
    });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "1 of 2 contacts alerted. Jo Tanaka, Text · refused by the network, Failed",
    );
  });

  it("shows the progress of a text sent as numbered messages", async () => {
    await renderAlert({
      settings: { messageText: "Please help me. ".repeat(400) },
    });

    expect(
      screen.getByLabelText(
        "Camille Martin, Full text · message 2 of 2, Queued",
      ),
    ).toBeOnTheScreen();
  });
});

describe("while no message can go", () => {
  const offlineEmail = {
    contacts: [CONTACTS.emailOnly],
    isSignedIn: true,
    isOnline: false,
  };

  it.each([
    ["It goes as soon as you have signal", { hasSignal: false }],
    ["Check that airplane mode is off.", { hasSignal: false }],
    ["It goes as soon as you are online", offlineEmail],
  ])("says: %s", async (expectedText, options) => {
    await renderAlert(options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ["ios", 1],
    ["android", 0],
  ])(
    "on %s shows %i request(s) to keep the app open",
    async (platform, expectedCount) => {
      await renderAlert({ ...offlineEmail, platform });

      expect(screen.queryAllByText(/^Keep Wayflare open/)).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe("recovery", () => {
  it("sends a failed text on Retry", async () => {
    await renderAlert({ nextSmsOutcomes: ["rejected"] });

    await pressButton("Retry");

    expect(
      screen.getByLabelText("Camille Martin, Text, Sent"),
    ).toBeOnTheScreen();
  });

  it("warns that only email goes when the SMS permission is denied", async () => {
    await renderAlert({
      contacts: [CONTACTS.smsAndEmail],
      isSignedIn: true,
      permissions: { sendSms: "denied" },
    });

    expect(
      screen.getByText("Texts are blocked. Only email goes."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Sam Okafor, Email, Sent")).toBeOnTheScreen();
  });

  it("sends the blocked texts once the permission is allowed", async () => {
    await renderAlert({ permissions: { sendSms: "denied" } });

    await pressButton("Allow");

    expect(
      screen.getByLabelText("Camille Martin, Text, Sent"),
    ).toBeOnTheScreen();
  });

  it("hands a blocked text to Messages without claiming that it was sent", async () => {
    await renderAlert({ permissions: { sendSms: "denied" } });

    await pressButton("Open in Messages");

    expect(
      screen.getByLabelText(
        "Camille Martin, Text · opened in Messages, Not confirmed",
      ),
    ).toBeOnTheScreen();
  });

  it("offers sign-in for an email when signed out", async () => {
    const app = await renderAlert({ contacts: [CONTACTS.emailOnly] });

    await pressButton("Sign in");

    expect(app.getRouteName()).toBe("SignIn");
  });
});

describe("on a short window", () => {
  const initialWindow = Dimensions.get("window");
  beforeAll(() =>
    Dimensions.set({ window: { ...initialWindow, height: 640 } }),
  );
  afterAll(() => Dimensions.set({ window: initialWindow }));

  it("lists the contact whose text failed first", async () => {
    await renderAlert({
      contacts: [CONTACTS.smsOnly, CONTACTS.withSiren],
      smsOutcomeByPhone: { [CONTACTS.withSiren.phone]: "rejected" },
    });

    expect(screen.getAllByLabelText(/, Text/)[0]).toHaveAccessibleName(
      /^Jo Tanaka/,
    );
  });
});

describe("iOS composer", () => {
  it.each([
    ["sent", "Text · handed to Messages, Sent", "Your contact was alerted"],
    ["open", "Text · open in Messages, Sending", "Tap Send in Messages"],
    [
      "unknown",
      "Text · opened in Messages, Not confirmed",
      "Opened in Messages",
    ],
    [
      "cancelled",
      "Text · cancelled in Messages, Failed",
      "No one has been alerted",
    ],
    [
      "error",
      "Text · Messages could not open, Failed",
      "No one has been alerted",
    ],
  ])(
    "claims no more than the result %s",
    async (composerResult, expectedRow, expectedTitle) => {
      await renderAlert({ platform: "ios", composerResult });

      expect(
        screen.getByLabelText(`Camille Martin, ${expectedRow}`),
      ).toBeOnTheScreen();
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );

  it("reopens once for all recipients on Retry", async () => {
    const app = await renderAlert({
      platform: "ios",
      contacts: [CONTACTS.smsOnly, CONTACTS.withSiren],
      composerResult: "cancelled",
    });

    await pressButton("Retry");

    expect(
      app.phone.getState().composerCalls.map(({ phones }) => phones.length),
    ).toEqual([2, 2]);
  });

  it("texts the new location on request", async () => {
    const app = await renderAlert({ platform: "ios" });
    await app.setPhoneState({
      position: { lat: 45.77, lon: 4.84, accuracyM: 10, source: "gps" },
    });
    await advanceTime(1000);

    await pressButton("Text my new location");

    expect(app.phone.getState().composerCalls[1].text).toContain(
      "https://maps.google.com/?q=45.77000,4.84000",
    );
  });
});
