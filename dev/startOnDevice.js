import Constants from "expo-constants";

import { registerApp } from "~/app/registerApp";
import { createDeviceServices } from "~/services/createDeviceServices";

import { createFakePhone } from "./fakes/phone/createFakePhone";
import { createFakePurchases } from "./fakes/purchases";
import { getApiUrl } from "./getApiUrl";

export function startOnDevice() {
  const [bundlerHostname] = Constants.expoConfig.hostUri.split(":");
  registerApp({
    ...createDeviceServices(),
    server: { baseUrl: getApiUrl(bundlerHostname), adapter: undefined },
    purchases: createFakePurchases(createFakePhone()),
  });
}
