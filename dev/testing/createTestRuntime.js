import { createRuntime } from "~/runtime/createRuntime";

import { createFakeServices } from "../fakes/createFakeServices";
import { createFakePhone } from "../fakes/phone/createFakePhone";
import { createPhoneState } from "./createPhoneState";
import { watchMissingKeys } from "./watchMissingKeys";

const cleanups = [];
const missingKeys = [];

afterEach(() => {
  cleanups.splice(0).forEach((cleanUp) => cleanUp());
  const keys = [...new Set(missingKeys.splice(0))];
  if (keys.length > 0)
    throw new Error(`Missing translation keys: ${keys.join(", ")}`);
});

/**
 * Starts the app's runtime on a simulated phone, and resolves when it is ready.
 * The result has the members of the running runtime, which a relaunch replaces.
 */
export async function createTestRuntime({
  apiSwitches,
  CameraView,
  MapView,
  ...options
} = {}) {
  const phone = createFakePhone(createPhoneState(options));
  phone.api.setSwitches(apiSwitches);
  const app = { phone, runtime: null, kill, launch, restart };

  phone.launchApp = () => {
    app.runtime?.dispose();
    const services = createFakeServices({ phone, CameraView, MapView });
    const runtime = createRuntime(services);
    watchMissingKeys(runtime.i18n, (key) => missingKeys.push(key));
    services.background.setCommandHandler(runtime.handleCommand);
    Object.assign(app, runtime, { runtime });
  };

  /** Ends the process without warning, as the system does. */
  function kill() {
    phone.killProcess();
    phone.setState({ isForeground: false });
    app.runtime.dispose();
  }

  /** Opens the app from its icon, starting a process if none runs. */
  async function launch() {
    phone.setState({ isForeground: true });
    if (!phone.isProcessRunning()) phone.launchApp();
    await app.runtime.ready;
    return app;
  }

  function restart() {
    kill();
    return launch();
  }

  cleanups.push(() => {
    phone.dispose();
    app.runtime?.dispose();
  });
  phone.launchApp();
  await app.runtime.ready;
  return app;
}
