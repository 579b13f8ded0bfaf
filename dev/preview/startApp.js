import axios, { AxiosError } from "axios";

import { registerApp } from "~/app/registerApp";
import { navigationRef } from "~/navigation/navigationRef";
import { map } from "~/services/map";

import { createFakeCamera } from "../fakes/camera";
import { createFakeServices } from "../fakes/createFakeServices";
import { getApiUrl } from "../getApiUrl";
import { watchMissingKeys } from "../testing/watchMissingKeys";
import { applyFontScale } from "./applyFontScale";
import { playSounds } from "./playSounds";
import { restorePhone } from "./restorePhone";
import { loadPreview } from "./savedPreview";

/** The Django server, reachable only while the simulated phone has internet. */
function createRealServer(phone, baseUrl) {
  function adapter(config) {
    if (!phone.getState().isOnline) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    return axios.getAdapter("xhr")(config);
  }
  return { baseUrl, adapter };
}

/** Starts the app on the simulated phone. The panel and Playwright use `window.preview`. */
export function startApp() {
  const savedPreview = loadPreview();
  const phone = restorePhone(savedPreview);
  phone.camera = createFakeCamera();
  const apiUrl = savedPreview.apiUrl ?? getApiUrl(window.location.hostname);
  document.body.dataset.platform = phone.getState().platform;
  playSounds(phone);
  if (savedPreview.fontScale !== 1) applyFontScale(savedPreview.fontScale);

  const runtime = registerApp(
    createFakeServices({
      phone,
      CameraView: phone.camera.CameraView,
      MapView: map.MapView,
      server:
        savedPreview.backend === "real"
          ? createRealServer(phone, apiUrl)
          : undefined,
    }),
  );
  watchMissingKeys(runtime.i18n, (key) =>
    window.reportError(new Error(`Missing translation key ${key}`)),
  );
  window.preview = { phone, runtime, navigationRef };
  window.parent.dispatchEvent(new CustomEvent("appstart", { detail: phone }));
}
