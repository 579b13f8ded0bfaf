import { CONTACTS } from "../sampleData";
import { raiseAlert } from "./alertActions";
import { renderApp } from "./renderApp";

/** Renders the status of a new alert, by default on Android with one SMS contact. Needs fake timers. */
export async function renderAlert(options) {
  const app = await renderApp({
    platform: "android",
    contacts: [CONTACTS.smsOnly],
    ...options,
  });
  await raiseAlert();
  return app;
}
