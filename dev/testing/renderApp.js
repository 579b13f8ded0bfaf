import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Platform, View } from "react-native";

import { App } from "~/app/App";
import { navigationRef } from "~/navigation/navigationRef";

import { createFakeCamera } from "../fakes/camera";
import { createTestRuntime } from "./createTestRuntime";

function MapView({ fix, colorScheme }) {
  const label = `Map at ${fix?.lat}, ${fix?.lon} (${colorScheme})`;
  return <View testID="map-view" accessibilityLabel={label} />;
}

async function mountApp(runtime) {
  render(<App runtime={runtime} />);
  await act(async () => {});
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

const navigate = (route, params) =>
  act(async () => navigationRef.navigate(route, params));

/**
 * Renders the whole app on a simulated phone, by default of the Jest project's
 * platform, and opens `route`. The other options are those of `createTestRuntime`.
 */
export async function renderApp({ route, params, ...options } = {}) {
  const camera = createFakeCamera();
  const app = await createTestRuntime({
    platform: Platform.OS,
    CameraView: camera.CameraView,
    MapView,
    ...options,
  });
  const { kill: killRuntime, launch: launchRuntime } = app;

  function kill() {
    screen.unmount();
    killRuntime();
  }

  async function launch() {
    await launchRuntime();
    await mountApp(app.runtime);
    return app;
  }

  await mountApp(app.runtime);
  if (route) await navigate(route, params);

  return Object.assign(app, {
    camera,
    kill,
    launch,
    restart() {
      kill();
      return launch();
    },
    navigate,
    goBack: () => act(async () => navigationRef.goBack()),
    getRouteName: () => navigationRef.getCurrentRoute().name,
    setPhoneState: (changes) => act(async () => app.phone.setState(changes)),
  });
}
