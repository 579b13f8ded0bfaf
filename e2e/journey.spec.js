import { UNDETERMINED_PERMISSIONS } from "../dev/preview/savedPreview";
import { POSITIONS } from "../dev/sampleData";
import { expect, test } from "./support/fixtures";

const FLIGHT_DURATION = "14:00:00";
const NO_COVERAGE = { hasSignal: false, isOnline: false };

test("a traveller sets up at home, raises an alert in Japan without signal, and ends it", async ({
  app,
  page,
}) => {
  test.slow();
  const fillField = (name, text) =>
    page.getByRole("textbox", { name, exact: true }).fill(text);
  const listSentTexts = async () =>
    (await app.getPhoneState()).sentTexts.map(({ text }) => text);
  const home = page.getByTestId("home-screen");
  const status = page.getByTestId("alert-status-screen");

  await test.step("set up in France", async () => {
    await page.clock.install();
    await app.open({
      settings: { onboardingStep: "welcome" },
      permissions: UNDETERMINED_PERMISSIONS,
    });
    await app.pressButton("Get started");
    await app.pressButton("Continue");
    await fillField("Name", "Maya");
    await fillField("Phone number", "06 39 98 00 11");
    await app.pressButton("Save contact");
    await fillField("Your name", "Alex");
    await app.pressButton("Continue");
    await app.pressButton("Skip");
    await app.pressButton("Send the test");
    await expect(status).toContainText("Test sent to your contact");
    await app.pressButton("Done");

    await expect(home).toContainText("Ready to alert 1 contact");
    await expect(home.getByLabel("Police, call 17")).toBeVisible();
  });

  await test.step("fly to Japan", async () => {
    await app.setPhoneState({ ...NO_COVERAGE, isForeground: false });
    await page.clock.fastForward(FLIGHT_DURATION);
    await app.setPhoneState({
      position: POSITIONS.tokyo,
      networkCountryCode: "JP",
      hasSignal: true,
      isForeground: true,
    });

    await expect(home.getByLabel("Police, call 110")).toBeVisible();
  });

  await test.step("raise an alert without signal", async () => {
    await app.setPhoneState({ ...NO_COVERAGE, networkCountryCode: null });
    await app.holdSos();

    await expect(status).toContainText("It goes as soon as you have signal");
    await expect(status.getByLabel("Police, call 110")).toBeVisible();
    expect(await listSentTexts()).toHaveLength(1);
  });

  await test.step("recover the signal after the app was closed", async () => {
    await app.restart();
    await expect(status).toContainText("Not sent yet");
    await app.setPhoneState({ hasSignal: true, networkCountryCode: "JP" });

    await expect(status).toContainText("Your contact was alerted");
    expect((await app.getPhoneState()).sentTexts[1]).toMatchObject({
      phone: "+33639980011",
      text: expect.stringMatching(/q=35\.68124,139\.76713.*Alex.*Japan/s),
    });
  });

  await test.step("end the alert without signal", async () => {
    await app.setPhoneState(NO_COVERAGE);
    await app.pressButton("I'm safe now");
    await app.pressButton("Yes, I'm safe");
    await app.pressButton("Done");
    const allClearBanner = home.getByText("“I'm safe” has not gone yet");
    await expect(allClearBanner).toBeVisible();

    await app.setPhoneState({ hasSignal: true });

    await expect(allClearBanner).toBeHidden();
    expect((await listSentTexts()).slice(2)).toEqual([
      expect.stringContaining("safe"),
    ]);
  });
});
