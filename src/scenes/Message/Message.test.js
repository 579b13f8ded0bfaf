import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";
import {
  fillField,
  getSentTexts,
  getSwitch,
  sendAlert,
} from "../../../dev/testing/settingsSteps";

const DEFAULT_TEXT =
  "I need help. Please call me now, and call the police if I don't answer.";

beforeEach(() => jest.useFakeTimers());

const getPreview = () => screen.getByTestId("message-preview");
const getTextField = () => screen.getByLabelText("Your emergency message");

function openEditor(options) {
  return renderApp({
    route: "Message",
    contacts: [CONTACTS.smsOnly],
    ...options,
  });
}

async function enterText(label, text) {
  fillField(label, text);
  await advanceTime(1000);
}

const enterMessage = (text) => enterText("Your emergency message", text);

async function sendAlertAndGetText(app) {
  await sendAlert(app);
  return getSentTexts(app)[0];
}

describe("the message", () => {
  it("starts as the default", async () => {
    await openEditor();

    expect(getTextField()).toHaveDisplayValue(DEFAULT_TEXT);
  });

  it("is sent exactly as previewed", async () => {
    jest.setSystemTime(new Date("2026-01-10T20:47:00Z"));
    const app = await openEditor({ contacts: [CONTACTS.withSiren] });
    await enterMessage("Come to the hotel.");
    const text = await sendAlertAndGetText(app);

    await app.goBack();

    expect(text).toMatch(/^Come to the hotel\./);
    expect(getPreview()).toHaveTextContent(text);
  });

  it.each([" ", "\u200b"])(
    "falls back to the default when set to %j",
    async (text) => {
      const app = await openEditor({
        settings: { messageText: "Come to the hotel." },
      });

      await enterMessage(text);

      expect(
        screen.getByText("Left empty, this standard message is sent."),
      ).toBeOnTheScreen();
      expect(await sendAlertAndGetText(app)).toContain(DEFAULT_TEXT);
    },
  );

  it("keeps 20,000 characters across a restart", async () => {
    const text = "Help me. ".repeat(2300).slice(0, 20_000);
    const app = await openEditor();
    await enterMessage(text);

    await app.restart();
    await app.navigate("Message");

    expect(getTextField().props.value).toBe(text);
  });

  it("is previewed in full on request when it is long", async () => {
    const text = `${"a".repeat(500)} middle ${"b".repeat(500)}`;
    await openEditor({ settings: { messageText: text } });
    expect(getPreview()).not.toHaveTextContent(/middle/);

    await pressButton("Show the whole message");

    expect(getPreview()).toHaveTextContent(text, { exact: false });
  });

  it("is not measured again on each keystroke", async () => {
    const app = await openEditor();
    const previewAlert = jest.spyOn(app.engine, "previewAlert");

    ["H", "He", "Hel", "Help"].forEach((text) =>
      fireEvent.changeText(getTextField(), text),
    );

    expect(previewAlert).not.toHaveBeenCalled();
  });
});

describe("autosave", () => {
  it("says Saved only after the write", async () => {
    await openEditor();

    fireEvent.changeText(getTextField(), "Help");
    expect(screen.getByText("Saving…")).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByText("Saved")).toBeOnTheScreen();
  });

  it("reports a storage failure", async () => {
    const app = await openEditor();
    await app.setPhoneState({ hasStorageWriteFailure: true });
    jest.spyOn(console, "error").mockImplementation(() => {});

    await enterMessage("Help");

    expect(screen.getByText("Not saved")).toBeOnTheScreen();
    expect(
      screen.getByText("Your phone couldn't store this"),
    ).toBeOnTheScreen();
    console.error.mockRestore();
  });

  it.each([
    ["the screen is closed", (app) => app.goBack()],
    ["the app is left", (app) => app.setPhoneState({ isForeground: false })],
  ])("writes at once when %s", async (_, leaveEditor) => {
    const app = await openEditor();
    fireEvent.changeText(getTextField(), "Help");

    await leaveEditor(app);

    expect(app.stores.settings.getState().messageText).toBe("Help");
  });
});

describe("the part count", () => {
  it.each([
    [650, 5, 0],
    [800, 6, 1],
  ])(
    "for %i characters is %i, with %i warning(s)",
    async (length, expectedPartCount, expectedWarningCount) => {
      await openEditor({ settings: { includeLocation: false } });

      await enterMessage("a".repeat(length));

      expect(
        screen.getByText(`About ${expectedPartCount} texts per contact`),
      ).toBeOnTheScreen();
      expect(screen.queryAllByText("This is a long message")).toHaveLength(
        expectedWarningCount,
      );
    },
  );

  it("warns about 2,000 characters, which a test alert sends whole", async () => {
    const text = "0123456789".repeat(200);
    const app = await openEditor();
    await enterMessage(text);
    expect(
      screen.getByText(/It goes out as 14 texts to each contact/),
    ).toBeOnTheScreen();

    await pressButton("Send a test alert");
    await pressButton("Send the test");
    await advanceTime(6000);

    expect(app.phone.getState().sentTexts).toMatchObject([
      {
        phone: "+33639980001",
        text: expect.stringContaining(text),
        partCount: 14,
      },
    ]);
  });
});

describe("the siren keyword", () => {
  const contacts = [CONTACTS.withSiren, CONTACTS.smsOnly];

  it("is previewed on Android when one contact has the siren on", async () => {
    await openEditor({ platform: "android", contacts });

    expect(getPreview()).toHaveTextContent(/#SOSSIREN#$/);
  });

  it("is left out on iOS unless every SMS contact has the siren on", async () => {
    await openEditor({ platform: "ios", contacts });

    expect(getPreview()).not.toHaveTextContent(/#SOSSIREN#/);
    expect(screen.getByText(/^No siren will sound/)).toBeOnTheScreen();
  });
});

describe("the name", () => {
  it("signs the alert, across a restart", async () => {
    const app = await openEditor();
    await enterText("Your name", " Alex ");

    await app.restart();

    expect(await sendAlertAndGetText(app)).toContain("\nAlex,");
  });

  it("is refused above 60 characters", async () => {
    const app = await openEditor({ settings: { userName: "Alex" } });

    await enterText("Your name", "a".repeat(61));

    expect(screen.getByText("Use at most 60 characters.")).toBeOnTheScreen();
    expect(app.stores.settings.getState().userName).toBe("Alex");
  });
});

describe.each([
  ["Include my location", /maps\.google\.com/],
  ["Include battery level", /battery 64%/],
])("%s", (name, pattern) => {
  it("removes its part from the preview when turned off", async () => {
    await openEditor();
    expect(getPreview()).toHaveTextContent(pattern);

    await userEvent.press(getSwitch(name));

    expect(getPreview()).not.toHaveTextContent(pattern);
  });

  it("stays out of the alert after a restart", async () => {
    const app = await openEditor();
    await userEvent.press(getSwitch(name));

    await app.restart();

    expect(await sendAlertAndGetText(app)).not.toMatch(pattern);
  });
});
