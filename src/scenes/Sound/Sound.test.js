import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

const SAMPLE_INTERVAL_MS = 100;

const renderSiren = (options) =>
  renderApp({ route: "Sound", params: { name: "siren" }, ...options });

/** Samples both lights for 1 s. In the result, 1 is lit and 0 is unlit. */
async function recordLights(app) {
  const lights = { screen: "", torch: "" };
  for (let index = 0; index < 10; index += 1) {
    lights.screen += screen.queryByTestId("strobe-flash") ? "1" : "0";
    lights.torch += app.phone.getState().isTorchOn ? "1" : "0";
    await advanceTime(SAMPLE_INTERVAL_MS);
  }
  return lights;
}

const UNLIT = { screen: "0000000000", torch: "0000000000" };

beforeEach(() => jest.useFakeTimers());
afterEach(() =>
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false),
);

it("plays the whistle from Home until it is toggled off", async () => {
  const app = await renderApp();

  await pressButton("Whistle");
  await advanceTime(10 * 60_000);
  expect(app.phone.getState()).toMatchObject({
    playingSound: "whistle",
    isKeptAwake: true,
  });

  await pressButton("Stop whistle");
  expect(app.phone.getState()).toMatchObject({
    playingSound: null,
    isKeptAwake: false,
  });
  expect(screen.getByText("Whistle is off")).toBeOnTheScreen();
});

it("starts again after a stop", async () => {
  const app = await renderSiren();
  await pressButton("Stop siren");

  await pressButton("Start siren");

  expect(app.phone.getState().playingSound).toBe("siren");
});

it("stops on Back", async () => {
  const app = await renderSiren();

  await pressButton("Back");

  expect(app.phone.getState()).toMatchObject({
    playingSound: null,
    isTorchOn: false,
    isKeptAwake: false,
  });
});

it("keeps a whistle that starts while the siren's screen closes", async () => {
  const app = await renderSiren();
  await pressButton("Back");

  await app.navigate("Sound", { name: "whistle" });
  await advanceTime(2000);

  expect(app.phone.getState()).toMatchObject({
    playingSound: "whistle",
    isKeptAwake: true,
  });
});

it("shows a stop from the notification", async () => {
  const app = await renderSiren();

  await app.setPhoneState({ playingSound: null });

  expect(screen.getByText("Siren is off")).toBeOnTheScreen();
});

it("shows a failed start, and recovers on a second try", async () => {
  const consoleError = jest
    .spyOn(console, "error")
    .mockImplementation(() => {});
  const app = await renderSiren({ hasSoundFailure: true });
  consoleError.mockRestore();
  expect(screen.getByText("The siren could not start")).toBeOnTheScreen();

  await app.setPhoneState({ hasSoundFailure: false });
  await pressButton("Start siren");

  expect(screen.getByText("Siren is on")).toBeOnTheScreen();
});

it.each([
  ["android", /^Full volume/],
  ["ios", /^Turn your volume all the way up/],
])("describes the volume on %s", async (platform, expectedText) => {
  await renderSiren({ platform });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe("strobe", () => {
  it("flashes the screen and the torch together at 2 Hz", async () => {
    const app = await renderSiren();

    expect(await recordLights(app)).toEqual({
      screen: "0001100011",
      torch: "0001100011",
    });
  });

  it("stays off after a restart once turned off", async () => {
    const app = await renderSiren();
    await pressButton("Turn off flashing");

    await app.restart();
    await app.navigate("Sound", { name: "siren" });

    expect(await recordLights(app)).toEqual(UNLIT);
    expect(app.phone.getState().playingSound).toBe("siren");
  });

  it("is off under Reduce Motion", async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

    const app = await renderSiren();

    expect(await recordLights(app)).toEqual(UNLIT);
  });

  it("ends with the sound", async () => {
    const app = await renderSiren();

    await pressButton("Stop siren");

    expect(await recordLights(app)).toEqual(UNLIT);
  });

  it("turns the torch off in the background, where the sound continues", async () => {
    const app = await renderSiren();
    await advanceTime(300);
    expect(app.phone.getState().isTorchOn).toBe(true);

    await app.setPhoneState({ isForeground: false });

    expect(app.phone.getState()).toMatchObject({
      isTorchOn: false,
      playingSound: "siren",
    });
  });
});
