import { isCountingDown } from "~/alert/selectors";
import { isPending } from "~/delivery/delivery";
import { decodeValue, ENTRY_KEY_PREFIX } from "~/storage/storageFormat";
import { ENTRY_SCHEMA } from "~/stores/schemas";

import {
  advanceTime,
  MINUTE_MS,
  startScenario,
} from "../testing/engineScenario";
import { COMMANDS } from "./commands";
import { recordTrace } from "./recordTrace";

// Covers the hourly wake-up, which resumes a process that died before it could arm its alarm.
const MAX_RECOVERY_MINUTES = 90;

function readStoredAlerts(phone) {
  return Object.entries(phone.getState().storage)
    .filter(([key]) => key.startsWith(ENTRY_KEY_PREFIX))
    .map(([, text]) => decodeValue(text, ENTRY_SCHEMA));
}

const hasOpenWork = (alert) =>
  isCountingDown(alert) || alert.deliveries.some(isPending);

/** Ends every fault. Android must then recover with the app closed; on iOS the user opens it. */
async function recoverFromFaults({ app, pendingKills }) {
  const { phone } = app;
  pendingKills.forEach((unsubscribe) => unsubscribe());
  phone.api.setSwitches({
    mode: "normal",
    isQuotaExceeded: false,
    isMailHeld: false,
  });
  phone.setState({
    hasSignal: true,
    isOnline: true,
    hasStorageWriteFailure: false,
    nextSmsOutcomes: [],
    smsReportDelayMs: 0,
    composerResult: "sent",
  });
  if (!phone.isAndroid()) app.launch();
  for (let minute = 0; minute < MAX_RECOVERY_MINUTES; minute += 1) {
    await advanceTime(MINUTE_MS);
    if (!readStoredAlerts(phone).some(hasOpenWork)) break;
  }
  phone.api.releaseMails();
}

/** Runs `commands` on a new phone. Returns the trace, with the final `storedAlerts` and `mails`. */
export async function runSequence(initialState, commands) {
  const app = await startScenario(initialState);
  const context = { app, trace: recordTrace(app), pendingKills: [] };
  for (const { type, delayMs, ...fields } of commands) {
    await COMMANDS[type](context, fields);
    await advanceTime(delayMs);
  }
  await recoverFromFaults(context);
  const result = {
    ...context.trace,
    storedAlerts: readStoredAlerts(app.phone),
    mails: app.phone.api.getMails(),
  };
  app.phone.dispose();
  app.runtime.dispose();
  return result;
}
