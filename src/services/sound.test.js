import { render, screen } from "@testing-library/react-native";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { useCameraPermissions } from "expo-camera";
import { Platform } from "react-native";

import { sound } from "./sound";
import { wayflareAndroid } from "./wayflareAndroid";

jest.mock("expo", () => ({
  requireNativeModule: () => ({ addListener: jest.fn(), setTorch: jest.fn() }),
}));
jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn((uri) => ({
    uri,
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(),
  })),
  setAudioModeAsync: jest.fn(),
}));
jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  useCameraPermissions: jest.fn(),
}));
jest.mock("expo-file-system", () => ({
  Paths: { bundle: "file:///Wayflare.app" },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}` })),
}));

function getPlayers() {
  return createAudioPlayer.mock.results.map(({ value }) => value);
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === "android") {
  it("passes the name of a native sound change to the listener", () => {
    const listener = jest.fn();
    sound.onChange(listener);

    wayflareAndroid.addListener.mock.lastCall[1]({ name: "siren" });

    expect(listener).toHaveBeenCalledWith("siren");
  });

  it("turns the torch off when TorchView unmounts", () => {
    render(<sound.TorchView isOn />).unmount();

    expect(wayflareAndroid.setTorch.mock.calls).toEqual([[true], [false]]);
  });
} else {
  afterEach(() => sound.stop());

  it("loops the bundled file", async () => {
    await sound.play("whistle");

    const [player] = getPlayers();
    expect(player).toMatchObject({
      uri: "file:///Wayflare.app/whistle.wav",
      loop: true,
    });
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it("plays in silent mode and in the background", async () => {
    await sound.play("siren");

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
      }),
    );
  });

  it("releases the previous sound", async () => {
    await sound.play("siren");
    await sound.play("whistle");

    expect(getPlayers()[0].release).toHaveBeenCalledTimes(1);
  });

  it("stays silent when stopped before playback starts", async () => {
    await Promise.all([sound.play("siren"), sound.stop()]);

    expect(getPlayers()).toEqual([]);
  });

  it("notifies listeners of a start and a stop", async () => {
    const listener = jest.fn();
    const unsubscribe = sound.onChange(listener);

    await sound.play("siren");
    await sound.stop();
    unsubscribe();

    expect(listener.mock.calls).toEqual([["siren"], [null]]);
  });

  it.each([
    [["paused"], "siren"],
    [["playing", "waitingToPlayAtSpecifiedRate"], "siren"],
    [["playing", "paused"], null],
    [["playing", "paused", "playing"], "siren"],
  ])(
    "after the player statuses %j, reports %p as playing",
    async (statuses, expectedName) => {
      await sound.play("siren");
      const [, emitStatus] = getPlayers()[0].addListener.mock.lastCall;

      statuses.forEach((timeControlStatus) =>
        emitStatus({ timeControlStatus }),
      );

      await expect(sound.getPlayingName()).resolves.toBe(expectedName);
    },
  );

  it("ignores a late status of a stopped player", async () => {
    await sound.play("siren");
    await sound.stop();

    getPlayers()[0].addListener.mock.lastCall[1]({
      timeControlStatus: "playing",
    });

    await expect(sound.getPlayingName()).resolves.toBeNull();
  });

  it("switches the torch through the camera", () => {
    useCameraPermissions.mockReturnValue([{ granted: true }]);

    render(<sound.TorchView isOn />);

    expect(screen.getByTestId("torch-camera")).toHaveProp("enableTorch", true);
  });

  it("opens no camera without the permission", () => {
    useCameraPermissions.mockReturnValue([{ granted: false }]);

    render(<sound.TorchView isOn />);

    expect(screen.queryByTestId("torch-camera")).toBeNull();
  });
}
