import { selectLatestAlert } from "~/alert/selectors";

import { CONTACTS, createContact } from "../sampleData";
import { createTestRuntime } from "./createTestRuntime";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** 21:47 in Paris, the time zone of the tests. */
export const START_TIME_MS = Date.parse("2027-01-10T20:47:00Z");

export const advanceTime = (durationMs) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Starts the runtime under fake timers, by default with one SMS contact. */
export function startScenario(options) {
  jest.useFakeTimers({ now: START_TIME_MS });
  return createTestRuntime({ contacts: [CONTACTS.smsOnly], ...options });
}

/** Starts an alert and lets its default 5 s countdown end. */
export async function raiseAlert(app, request) {
  app.engine.startAlert({ trigger: "button", ...request });
  await advanceTime(5 * SECOND_MS);
}

/** Starts the runtime and raises an alert. */
export async function startAlertScenario(options) {
  const app = await startScenario(options);
  await raiseAlert(app);
  return app;
}

export function createSmsContacts(count) {
  return Array.from({ length: count }, (_, index) =>
    createContact({
      name: `Contact ${index}`,
      phone: `+3363998${1000 + index}`,
    }),
  );
}

export const getLatestAlert = (app) =>
  selectLatestAlert(app.stores.outbox.getState());

export const getFirstDelivery = (app) => getLatestAlert(app).deliveries[0];

export const listSentTexts = (app) =>
  app.phone.getState().sentTexts.map(({ text }) => text);

export const listSentSubjects = (app) =>
  app.phone.api.getSentMails().map(({ subject }) => subject);
