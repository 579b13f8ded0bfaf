import { screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, getContacts } from "../../../dev/testing/settingsSteps";

const UNASKED_PERMISSIONS = {
  location: "undetermined",
  sendSms: "undetermined",
  notifications: "undetermined",
  camera: "undetermined",
};

const renderStep = (onboardingStep, options) =>
  renderApp({ settings: { onboardingStep }, ...options });
const getHeading = (name) => screen.getByRole("heading", { name });

beforeEach(() => jest.useFakeTimers());

describe("navigation", () => {
  it("starts at Home after every step was skipped", async () => {
    const app = await renderStep("welcome");

    for (const name of ["Get started", "Skip", "Skip", "Skip", "Skip"])
      await pressButton(name);
    await app.restart();

    expect(app.getRouteName()).toBe("Home");
  });

  it("resumes at the same step after a restart", async () => {
    const app = await renderStep("permissions");
    await pressButton("Continue");

    await app.restart();

    expect(getHeading("Who should we alert?")).toBeOnTheScreen();
  });

  it("goes back from a resumed step", async () => {
    const app = await renderStep("signIn");

    await pressButton("Back");

    expect(getHeading("Who should we alert?")).toBeOnTheScreen();
    expect(app.stores.settings.getState().onboardingStep).toBe("contact");
  });

  it("starts again from an unknown stored step", async () => {
    await renderStep("removedStep");

    expect(
      screen.getByRole("button", { name: "Get started" }),
    ).toBeOnTheScreen();
  });

  it("leads an emergency contact to the remote siren, above Home", async () => {
    const app = await renderStep("welcome");

    await pressButton("I'm someone's emergency contact");
    expect(app.getRouteName()).toBe("RemoteSiren");
    await app.goBack();

    expect(app.getRouteName()).toBe("Home");
  });
});

describe("permissions", () => {
  it("requests only the permission whose button is pressed", async () => {
    const app = await renderStep("permissions", {
      permissions: UNASKED_PERMISSIONS,
    });

    await pressButton("Allow: Location");

    expect(app.phone.getState().permissionRequests).toEqual(["location"]);
    expect(screen.getByLabelText("Location: allowed")).toBeOnTheScreen();
  });

  it.each([
    ["android", ["location", "sendSms", "notifications", "camera"]],
    ["ios", ["location", "notifications", "camera"]],
  ])(
    "requests the rest on %s, and continues after refusals",
    async (platform, expectedRequests) => {
      const app = await renderStep("permissions", {
        platform,
        permissions: UNASKED_PERMISSIONS,
        permissionAnswer: "denied",
      });

      await pressButton("Continue");

      expect(app.phone.getState().permissionRequests).toEqual(expectedRequests);
      expect(getHeading("Who should we alert?")).toBeOnTheScreen();
    },
  );

  it("opens system settings for a blocked permission", async () => {
    const app = await renderStep("permissions", {
      permissions: { camera: "blocked" },
    });

    await pressButton("Settings: Camera");

    expect(app.phone.getState().openedSettings).toEqual(["app"]);
  });

  it("asks for the battery exemption on Android", async () => {
    const app = await renderStep("permissions", {
      platform: "android",
      restrictions: { battery: true, exactAlarms: false, autoRevoke: false },
    });

    await pressButton("Allow: Run in the background");

    expect(app.phone.getState().openedSettings).toEqual(["battery"]);
  });
});

it.each([
  ["welcome", /No remote siren on iPhone/, "ios", 1],
  ["welcome", /No remote siren on iPhone/, "android", 0],
  ["permissions", /may see each other's numbers/, "ios", 1],
  ["permissions", /may see each other's numbers/, "android", 0],
])(
  "the %s step shows %s on %s %i times",
  async (step, text, platform, expectedCount) => {
    await renderStep(step, { platform });

    expect(screen.queryAllByText(text)).toHaveLength(expectedCount);
  },
);

describe("first contact", () => {
  it("stores a typed contact", async () => {
    const app = await renderStep("contact");

    fillField("Name", "Maya");
    fillField("Phone number", "06 39 98 00 11");
    await pressButton("Save contact");

    expect(getContacts(app)).toMatchObject([
      { name: "Maya", phone: "+33639980011", viaSms: true },
    ]);
  });

  it("asks for the user's name only after the first contact", async () => {
    await renderStep("contact");

    expect(screen.queryByLabelText("Your name")).toBeNull();
  });

  it("stores the user's name", async () => {
    const app = await renderStep("contact", { contacts: [CONTACTS.smsOnly] });

    fillField("Your name", " Alex ");

    expect(app.stores.settings.getState().userName).toBe("Alex");
  });

  it("refuses a user name of 61 characters", async () => {
    const app = await renderStep("contact", { contacts: [CONTACTS.smsOnly] });

    fillField("Your name", "a".repeat(61));

    expect(screen.getByText("Use at most 60 characters.")).toBeOnTheScreen();
    expect(app.stores.settings.getState().userName).toBe("");
  });

  it("asks before Back discards a typed contact", async () => {
    await renderStep("permissions");
    await pressButton("Continue");
    fillField("Name", "Maya");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("finishes although a skipped form holds text", async () => {
    const app = await renderStep("contact");
    fillField("Name", "Maya");

    for (const name of ["Skip", "Skip", "Skip"]) await pressButton(name);

    expect(app.getRouteName()).toBe("Home");
  });

  it("shares an introduction", async () => {
    const app = await renderStep("contact", { contacts: [CONTACTS.smsOnly] });

    await pressButton(/^Let them know/);

    expect(app.phone.getState().sharedTexts).toEqual([
      expect.stringContaining("I've made you my emergency contact"),
    ]);
  });
});

describe("test alert", () => {
  it("sends the test, and leaves Home below its status", async () => {
    const app = await renderStep("test", {
      platform: "android",
      contacts: [CONTACTS.smsOnly],
    });

    await pressButton("Send the test");
    await advanceTime(6000);
    await app.goBack();

    expect(app.phone.getState().sentTexts).toMatchObject([
      { phone: "+33639980001", text: expect.stringMatching(/^TEST/) },
    ]);
    expect(app.getRouteName()).toBe("Home");
  });

  it("leads to Home when the countdown is cancelled", async () => {
    const app = await renderStep("test", { contacts: [CONTACTS.smsOnly] });
    await pressButton("Send the test");

    await pressButton("Cancel");

    expect(app.getRouteName()).toBe("Home");
  });
});
