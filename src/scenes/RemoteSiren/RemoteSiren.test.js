import { act, fireEvent, screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

const ENABLED = { remoteSirenSenders: "contacts" };
const CONTACT_PHONE = "0639980001";
const STRANGER_PHONE = "+33639980009";

const selectOption = (name) =>
  act(async () => fireEvent.press(screen.getByRole("radio", { name })));
const typeKeyword = (text) =>
  act(async () =>
    fireEvent.changeText(screen.getByLabelText("Siren keyword"), text),
  );

function renderRemoteSiren(options) {
  return renderApp({
    route: "RemoteSiren",
    platform: "android",
    contacts: [CONTACTS.smsOnly],
    ...options,
  });
}

beforeEach(() => jest.useFakeTimers());

describe("senders", () => {
  it.each([
    ["Nobody", CONTACT_PHONE, null],
    ["Only my emergency contacts", CONTACT_PHONE, "siren"],
    ["Only my emergency contacts", STRANGER_PHONE, null],
    ["Anyone with the keyword", STRANGER_PHONE, "siren"],
  ])(
    "with %s kept over a restart, a text from %s plays %s",
    async (option, phone, expectedSound) => {
      const app = await renderRemoteSiren();
      await selectOption(new RegExp(option));
      await app.restart();

      await act(async () =>
        app.phone.receiveText({ phone, text: "Help #SOSSIREN#" }),
      );

      expect(app.phone.getState().playingSound).toBe(expectedSound);
    },
  );

  it("asks for the SMS permission only at opt-in", async () => {
    const app = await renderRemoteSiren({
      permissions: { receiveSms: "undetermined" },
    });
    expect(app.phone.getState().permissionRequests).toEqual([]);

    await selectOption(/Anyone/);

    expect(app.phone.getState().permissionRequests).toEqual(["receiveSms"]);
    expect(screen.getByText("Remote siren is on")).toBeOnTheScreen();
  });

  it("explains restricted settings after a refusal", async () => {
    await renderRemoteSiren({
      permissions: { receiveSms: "undetermined" },
      permissionAnswer: "blocked",
    });

    await selectOption(/Anyone/);

    expect(screen.getByText("The siren can't sound yet")).toBeOnTheScreen();
    expect(screen.getByText(/Allow restricted settings/)).toBeOnTheScreen();
    expect(screen.queryByText("Remote siren is on")).toBeNull();
  });

  it.each([
    [{ permissions: { receiveSms: "blocked" } }, "Open settings", "app"],
    [{ permissions: { notifications: "blocked" } }, "Open settings", "app"],
    [{ restrictions: { battery: true } }, "Change", "battery"],
    [{ restrictions: { autoRevoke: true } }, "Change", "autoRevoke"],
  ])("links %j to its system page", async (phoneState, name, expectedPage) => {
    const app = await renderRemoteSiren({ settings: ENABLED, ...phoneState });

    await pressButton(name);

    expect(app.phone.getState().openedSettings).toEqual([expectedPage]);
  });

  it("asks for a contact when none has a phone number", async () => {
    const app = await renderRemoteSiren({
      settings: ENABLED,
      contacts: [CONTACTS.emailOnly],
    });

    await pressButton("Add");

    expect(app.getRouteName()).toBe("ContactForm");
  });
});

it("plays the sound test only after a warning", async () => {
  const app = await renderRemoteSiren();

  await pressButton(/Test the sound/);
  expect(app.phone.getState().playingSound).toBeNull();

  await pressButton("Start siren");
  expect(app.phone.getState().playingSound).toBe("siren");
});

describe("keyword", () => {
  it("is normalised, and reaches the receiver after a restart", async () => {
    const app = await renderRemoteSiren();
    await typeKeyword(" #wake maya# ");
    await pressButton("Save keyword");

    await app.restart();

    expect(app.phone.getState().remoteSirenConfig.keyword).toBe("#WAKEMAYA#");
  });

  it.each([
    ["help", /Put one # at each end/],
    ["#SOS#", /at least 8 characters/],
  ])("refuses %s", async (text, expectedError) => {
    const app = await renderRemoteSiren();

    await typeKeyword(text);
    await pressButton("Save keyword");

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(app.stores.settings.getState().sirenKeyword).toBe("#SOSSIREN#");
  });

  it("can be reset to the standard one", async () => {
    const app = await renderRemoteSiren({
      settings: { sirenKeyword: "#WAKEMAYA#" },
    });

    await pressButton("Use the standard keyword");
    await pressButton("Save keyword");

    expect(app.stores.settings.getState().sirenKeyword).toBe("#SOSSIREN#");
  });

  it("asks before an edit is discarded", async () => {
    await renderRemoteSiren();
    await typeKeyword("#WAKEMAYA#");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("is spelled out in the shared steps", async () => {
    const app = await renderRemoteSiren({
      settings: { sirenKeyword: "#WAKEMAYA#" },
    });

    await pressButton(/Share set-up steps/);

    expect(app.phone.getState().sharedTexts).toEqual([
      expect.stringContaining("# W A K E M A Y A #"),
    ]);
  });

  it("is sent by an iPhone", async () => {
    const app = await renderRemoteSiren({
      platform: "ios",
      contacts: [CONTACTS.withSiren],
    });
    await typeKeyword("#WAKEMAYA#");
    await pressButton("Save keyword");

    await act(() => app.engine.startAlert({ trigger: "button" }));
    await act(() => jest.advanceTimersByTimeAsync(6000));

    expect(app.phone.getState().composerCalls[0].text).toContain("#WAKEMAYA#");
  });
});

it.each([
  [{ platform: "ios" }, "The remote siren can't sound on an iPhone"],
  [
    { permissions: { receiveSms: "unavailable" } },
    "The remote siren can't sound in this version of Wayflare",
  ],
])("is unavailable with %j", async (phoneState, expectedText) => {
  await renderRemoteSiren(phoneState);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});
