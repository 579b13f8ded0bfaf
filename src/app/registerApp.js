import { registerRootComponent } from "expo";

import { createRuntime } from "~/runtime/createRuntime";

import { App } from "./App";

/** Starts the app on `services`. Background commands are handled even if no screen ever mounts. */
export function registerApp(services) {
  const runtime = createRuntime(services);
  services.background.setCommandHandler(runtime.handleCommand);
  registerRootComponent(function Root() {
    return <App runtime={runtime} />;
  });
  return runtime;
}
