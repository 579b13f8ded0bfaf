import {
  act,
  fireEvent,
  screen,
  userEvent,
} from "@testing-library/react-native";

import { CONTACTS, POSITIONS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";
import {
  getSentTexts,
  getSwitch,
  sendAlert,
} from "../../../dev/testing/settingsSteps";

beforeEach(() => jest.useFakeTimers({ now: new Date("2026-01-10T20:47:00Z") }));

function openSettings(options) {
  return renderApp({
    route: "Settings",
    contacts: [CONTACTS.smsOnly],
    ...options,
  });
}

async function reopenSettings(app) {
  await app.restart();
  await app.navigate("Settings");
}

async function chooseOption(rowName, optionName) {
  await pressButton(rowName);
  await userEvent.press(screen.getByRole("radio", { name: optionName }));
}

describe("countdown", () => {
  function setCountdown(seconds) {
    fireEvent(screen.getByLabelText("Countdown"), "valueChange", seconds);
  }

  it("delays the alert by the chosen time", async () => {
    const app = await openSettings();
    setCountdown(9);

    await act(() => app.engine.startAlert({ trigger: "button" }));
    await advanceTime(8900);
    expect(getSentTexts(app)).toHaveLength(0);
    await advanceTime(200);

    expect(getSentTexts(app)).toHaveLength(1);
  });

  it("says that 0 s leaves no time to cancel", async () => {
    await openSettings();

    setCountdown(0);

    expect(screen.getByText("No time to cancel")).toBeOnTheScreen();
  });

  it("persists", async () => {
    const app = await openSettings();
    setCountdown(9);
    await advanceTime(100);

    await reopenSettings(app);

    expect(screen.getByText("9 seconds")).toBeOnTheScreen();
  });
});

describe("test mode", () => {
  async function enableTestMode() {
    const app = await openSettings();
    await userEvent.press(getSwitch("Test mode"));
    return app;
  }

  it("marks an alert as a test", async () => {
    const app = await enableTestMode();

    await sendAlert(app);

    expect(getSentTexts(app)).toEqual([expect.stringMatching(/^TEST [-–] /)]);
  });

  it("turns off at the time that it states", async () => {
    await enableTestMode();
    expect(screen.getByText(/Turns off at (22:47|10:47.PM)/)).toBeOnTheScreen();

    await advanceTime(60 * 60_000);

    expect(getSwitch("Test mode")).not.toBeChecked();
  });

  it("persists", async () => {
    const app = await enableTestMode();

    await reopenSettings(app);

    expect(getSwitch("Test mode")).toBeChecked();
  });
});

describe("location updates", () => {
  it.each([
    [true, 1],
    [false, 2],
  ])(
    "with sendLocationUpdates %s, toggling yields %i texts after a move",
    async (sendLocationUpdates, expectedCount) => {
      const app = await openSettings({
        platform: "android",
        settings: { sendLocationUpdates },
      });
      await userEvent.press(getSwitch("Location updates"));

      await sendAlert(app);
      await app.setPhoneState({ position: { ...POSITIONS.lyon, lat: 45.78 } });
      await advanceTime(3 * 60_000);

      expect(getSentTexts(app)).toHaveLength(expectedCount);
    },
  );

  it("is disabled while the message excludes the location", async () => {
    await openSettings({ settings: { includeLocation: false } });

    expect(getSwitch("Location updates")).toBeDisabled();
  });

  it("persists", async () => {
    const app = await openSettings();
    await userEvent.press(getSwitch("Location updates"));

    await reopenSettings(app);

    expect(getSwitch("Location updates")).not.toBeChecked();
  });
});

describe("home country", () => {
  async function chooseUnitedKingdom() {
    const app = await openSettings();
    await pressButton(/^Home country, France/);
    await userEvent.paste(
      screen.getByLabelText("Search countries"),
      "united kingdom",
    );
    await userEvent.press(await screen.findByLabelText(/^United Kingdom/));
    return app;
  }

  it("is the region of national numbers", async () => {
    const app = await chooseUnitedKingdom();

    await app.navigate("ContactForm");
    await userEvent.paste(
      screen.getByLabelText("Phone number"),
      "020 7946 0123",
    );

    expect(
      screen.getByText("Will be saved as +44 20 7946 0123"),
    ).toBeOnTheScreen();
  });

  it("persists, whatever the SIM's country", async () => {
    const app = await chooseUnitedKingdom();

    await reopenSettings(app);

    expect(
      screen.getByLabelText(/^Home country, United Kingdom/),
    ).toBeOnTheScreen();
  });
});

describe("language", () => {
  it("translates the screen and the default message", async () => {
    const app = await openSettings();

    await chooseOption(/^Language/, "Français");
    expect(screen.getByRole("heading", { name: "Réglages" })).toBeOnTheScreen();
    await sendAlert(app);

    expect(getSentTexts(app)).toEqual([
      expect.stringMatching(/^J'ai besoin d'aide/),
    ]);
  });

  it("persists", async () => {
    const app = await openSettings();
    await chooseOption(/^Language/, "Français");

    await reopenSettings(app);

    expect(screen.getByLabelText("Langue, Français")).toBeOnTheScreen();
  });
});

describe("theme", () => {
  it("changes the colours", async () => {
    await openSettings();
    expect(screen.getByTestId("settings-screen")).toHaveStyle({
      backgroundColor: "#f0f4f8",
    });

    await chooseOption(/^Theme/, "Dark");

    expect(screen.getByTestId("settings-screen")).toHaveStyle({
      backgroundColor: "#0e1621",
    });
  });

  it("persists", async () => {
    const app = await openSettings();
    await chooseOption(/^Theme/, "Dark");

    await reopenSettings(app);

    expect(screen.getByTestId("settings-screen")).toHaveStyle({
      backgroundColor: "#0e1621",
    });
  });
});
