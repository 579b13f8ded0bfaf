import { PREVIEW_STORAGE_KEY } from "../../dev/preview/savedPreview";
import { createPhoneState } from "../../dev/testing/createPhoneState";
import { API_URL } from "./environment";

const LAUNCH_TIMEOUT_MS = 90_000;

/** Drives the preview's app and simulated phone through `window.preview`. */
export function createAppDriver({ page, locale, fontScale }) {
  const waitForLaunch = () =>
    page.waitForFunction(() => window.preview?.navigationRef.isReady(), null, {
      timeout: LAUNCH_TIMEOUT_MS,
    });

  const navigate = (route, params) =>
    page.evaluate(
      (args) => window.preview.navigationRef.navigate(...args),
      [route, params],
    );

  const callPhone = (path, ...args) =>
    page.evaluate(
      ([memberPath, memberArgs]) => {
        const member = memberPath
          .split(".")
          .reduce((parent, name) => parent[name], window.preview.phone);
        const result = member(...memberArgs);
        // A command's promise resolves only when the alert engine is idle.
        return result instanceof Promise ? undefined : result;
      },
      [path, args],
    );

  async function open({
    route,
    params,
    backend = "fake",
    apiSwitches = {},
    ...options
  } = {}) {
    const locales = [{ languageCode: locale, regionCode: "FR" }];
    const phoneState = createPhoneState({ locales, ...options });
    const savedPreview = {
      backend,
      apiUrl: API_URL,
      apiSwitches,
      fontScale,
      phoneState,
    };
    // A blank page of the preview's origin gives access to its storage before the app starts.
    await page.route("/blank", (request) =>
      request.fulfill({ body: "", contentType: "text/html" }),
    );
    await page.goto("/blank");
    await page.evaluate(
      ([key, text]) => {
        localStorage.clear();
        localStorage.setItem(key, text);
      },
      [PREVIEW_STORAGE_KEY, JSON.stringify(savedPreview)],
    );
    await page.goto("/");
    await waitForLaunch();
    if (route) await navigate(route, params);
  }

  return {
    open,
    navigate,
    callPhone,
    getPhoneState: () => callPhone("getState"),
    setPhoneState: (changes) => callPhone("setState", changes),

    getStoreState: (storeName) =>
      page.evaluate(
        (name) => window.preview.runtime.stores[name].getState(),
        storeName,
      ),

    setStoreState: (storeName, storeChanges) =>
      page.evaluate(
        ([name, changes]) =>
          window.preview.runtime.stores[name].setState(changes),
        [storeName, storeChanges],
      ),

    pressButton: (name) =>
      page.getByRole("button", { name, exact: true }).click(),

    /** Holds the SOS button until the app leaves the current screen. */
    async holdSos() {
      await page.getByTestId("sos-button").hover();
      await page.mouse.down();
      await page.waitForFunction(
        () => window.preview.navigationRef.getCurrentRoute().name !== "Home",
      );
      await page.mouse.up();
    },

    async restart() {
      await page.reload();
      await waitForLaunch();
    },
  };
}
