import { render, screen } from "@testing-library/react-native";

import { camera } from "./camera";

jest.mock("expo-file-system", () => ({}));
jest.mock("expo-camera", () => ({ CameraView: require("react-native").View }));

const { CameraView } = camera;

it.each([
  ["back", true, "on"],
  ["front", true, "screen"],
  ["front", false, "off"],
])(
  "maps facing %s with isFlashOn %s to the flash mode %s",
  (facing, isFlashOn, expected) => {
    render(<CameraView facing={facing} isFlashOn={isFlashOn} />);

    expect(screen.root).toHaveProp("flash", expected);
  },
);
