import { fireEvent, screen, within } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import {
  advanceTime,
  holdSos,
  pressButton,
  raiseAlert,
} from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

const contacts = [CONTACTS.smsOnly];

beforeEach(() => jest.useFakeTimers());

describe("without contacts", () => {
  it("asks for a first contact and sends nothing when SOS is tapped", async () => {
    const app = await renderApp();

    await pressButton("SOS");
    await advanceTime(20_000);

    const dialog = within(screen.getByTestId("confirm-dialog"));
    expect(
      dialog.getByText("Add your first emergency contact"),
    ).toBeOnTheScreen();
    expect(app.stores.outbox.getState().entries).toEqual({});
    expect(app.phone.getState().smsAttempts).toEqual([]);
  });

  it("leads from the SOS button to Contacts", async () => {
    const app = await renderApp();
    await pressButton("SOS");

    fireEvent.press(
      within(screen.getByTestId("confirm-dialog")).getByRole("button", {
        name: "Add a contact",
      }),
    );

    expect(app.getRouteName()).toBe("Contacts");
  });
});

describe("SOS button", () => {
  it("starts the countdown after a hold of 2 s", async () => {
    const app = await renderApp({ contacts });

    await holdSos(2000);

    expect(app.getRouteName()).toBe("Countdown");
  });

  it("shows a hint and starts nothing when released at 1.9 s", async () => {
    const app = await renderApp({ contacts });

    await holdSos(1900);
    await advanceTime(1000);

    expect(
      screen.getByText("Hold for 2 seconds to send an SOS"),
    ).toBeOnTheScreen();
    expect(app.stores.outbox.getState().entries).toEqual({});
  });

  it("vibrates during the hold", async () => {
    const app = await renderApp({ contacts });

    await holdSos(1200);

    expect(app.phone.getState().vibrations).toEqual(["tick", "tick", "tick"]);
  });

  it.each([
    ["TalkBack", "accessibilityAction"],
    ["VoiceOver", "accessibilityTap"],
  ])("starts the countdown on %s's activation", async (_name, eventName) => {
    const app = await renderApp({ contacts });

    fireEvent(screen.getByRole("button", { name: "SOS" }), eventName, {
      nativeEvent: { actionName: "activate" },
    });
    await advanceTime(0);

    expect(app.getRouteName()).toBe("Countdown");
  });

  it("is marked in test mode", async () => {
    await renderApp({
      contacts,
      settings: { testModeUntilMs: Date.now() + 60_000 },
    });

    expect(
      screen.getByRole("button", { name: "SOS, test mode" }),
    ).toHaveTextContent(/TEST/);
  });
});

describe("with the button trigger off", () => {
  const settings = {
    triggers: { button: false, notification: true, power: false },
  };

  it("starts nothing on a hold", async () => {
    const app = await renderApp({ contacts, settings });

    await holdSos();

    expect(app.stores.outbox.getState().entries).toEqual({});
  });

  it("offers to turn the trigger on", async () => {
    const app = await renderApp({ contacts, settings });

    await pressButton("SOS, turned off");
    await pressButton("Turn it on");

    expect(app.stores.settings.getState().triggers).toEqual({
      button: true,
      notification: true,
      power: false,
    });
  });
});

describe("during an alert", () => {
  it("cancels the countdown from its banner", async () => {
    const app = await renderApp({ contacts, platform: "android" });
    await holdSos();
    await app.goBack();

    await pressButton("Cancel");
    await advanceTime(20_000);

    expect(app.phone.getState().smsAttempts).toEqual([]);
  });

  it("opens the status from its banner", async () => {
    const app = await renderApp({ contacts });
    await raiseAlert();
    await app.goBack();

    await pressButton("Your alert is active, Your contact was alerted");

    expect(app.getRouteName()).toBe("AlertStatus");
  });
});

it.each([
  ["Siren", "Sound"],
  ["Whistle", "Sound"],
  ["Location", "Location"],
  ["Photo Mail", "PhotoMail"],
  ["Countries", "Countries"],
  ["Check-in", "CheckIn"],
  ["Contacts", "Contacts"],
  ["Settings", "Settings"],
])("the %s button opens %s", async (name, expectedRoute) => {
  const app = await renderApp({ contacts });

  await pressButton(name);

  expect(app.getRouteName()).toBe(expectedRoute);
});
