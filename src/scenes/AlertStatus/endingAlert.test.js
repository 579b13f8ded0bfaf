import { screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { pressButton } from "../../../dev/testing/alertActions";
import { renderAlert } from "../../../dev/testing/renderAlert";

beforeEach(() => jest.useFakeTimers());

describe("ending the alert", () => {
  it("sends no all-clear before the confirmation", async () => {
    const app = await renderAlert();

    await pressButton("I'm safe now");

    expect(
      screen.getByText(
        "This ends the alert and tells 1 contact that you're safe.",
      ),
    ).toBeOnTheScreen();
    expect(app.phone.getState().sentTexts).toHaveLength(1);
  });

  it.each([
    [true, "“I'm safe” text, Sent"],
    [false, "“I'm safe” text · waiting for signal, Queued"],
  ])(
    "shows the all-clear's state when hasSignal is %s",
    async (hasSignal, expectedRow) => {
      const app = await renderAlert();
      await app.setPhoneState({ hasSignal });

      await pressButton("I'm safe now");
      await pressButton("Yes, I'm safe");

      expect(
        screen.getByLabelText(`Camille Martin, ${expectedRow}`),
      ).toBeOnTheScreen();
    },
  );

  it("confirms that the contacts have been told", async () => {
    await renderAlert();

    await pressButton("I'm safe now");
    await pressButton("Yes, I'm safe");

    expect(screen.getByText("1 contact has been told")).toBeOnTheScreen();
  });

  it("warns while the all-clear has not gone", async () => {
    const app = await renderAlert();
    await app.setPhoneState({ hasSignal: false });

    await pressButton("I'm safe now");
    await pressButton("Yes, I'm safe");

    expect(
      screen.getByText("Not everyone has been told yet"),
    ).toBeOnTheScreen();
  });

  it("states how many messages Stop would cancel", async () => {
    await renderAlert({
      contacts: [CONTACTS.smsOnly, CONTACTS.withSiren],
      hasSignal: false,
    });

    await pressButton("Stop alert");

    expect(
      screen.getByText("2 messages have not gone yet and will be cancelled."),
    ).toBeOnTheScreen();
  });

  it("cancels the queued text on Stop", async () => {
    await renderAlert({ hasSignal: false });

    await pressButton("Stop alert");
    await pressButton("Yes, stop it");

    expect(screen.getByText("Nothing was sent")).toBeOnTheScreen();
    expect(
      screen.getByLabelText("Camille Martin, Text, Cancelled"),
    ).toBeOnTheScreen();
  });

  it("returns from a finished test to Home on Done", async () => {
    const app = await renderAlert({
      settings: { testModeUntilMs: Date.now() + 60_000 },
    });

    await pressButton("Done");

    expect(app.getRouteName()).toBe("Home");
  });
});
