import {
  isCountingDown,
  selectActiveAlert,
  selectAlerts,
} from "~/alert/selectors";
import { TEST_MODE_DURATION_MS } from "~/alert/testMode";

import { advanceTime } from "../testing/engineScenario";

const listAlerts = (app) => selectAlerts(app.stores.outbox.getState());

/** Wraps a command that needs the app on screen. It does nothing if the process dies at launch. */
const createScreenCommand = (runAction) => async (context, fields) => {
  context.app.launch();
  await advanceTime(0);
  if (context.app.phone.isProcessRunning()) await runAction(context, fields);
};

/** Runs `engine[commandName]`, which withdraws `alerts`, and records that in the trace. */
async function withdrawAlerts({ app, trace }, alerts, commandName) {
  const { runtime } = app;
  const handOffCount = trace.handOffs.length;
  const acceptedMailIds = app.phone.api.getMails().map(({ id }) => id);
  app.engine[commandName]();
  await advanceTime(0);
  // A process that dies during the command has not shown its result to the user.
  const isAcknowledged =
    app.phone.isProcessRunning() && app.runtime === runtime;
  for (const { id: alertId } of alerts)
    trace.withdrawals.push({
      alertId,
      handOffCount,
      acceptedMailIds,
      isAcknowledged,
    });
}

function cancelCountdown(context) {
  const alert = selectActiveAlert(context.app.stores.outbox.getState());
  const alerts = alert && isCountingDown(alert) ? [alert] : [];
  return withdrawAlerts(context, alerts, "cancelAlert");
}

const createEndCommand = (commandName) =>
  createScreenCommand((context) =>
    withdrawAlerts(
      context,
      listAlerts(context.app).filter(({ endedAt }) => endedAt === null),
      commandName,
    ),
  );

function killProcess({ app, trace }) {
  if (!app.phone.isProcessRunning()) return;
  if (app.stores.storageStatus.getState().hasWriteFailure)
    trace.hasLostWrite = true;
  app.kill();
}

/** Each command takes `{ app, trace, pendingKills }` and the fields that arbitraries.js gives it. */
export const COMMANDS = {
  startAlert: createScreenCommand(({ app }, { trigger }) => {
    app.engine.startAlert({ trigger });
  }),

  sendTrigger({ app }, fields) {
    app.phone.sendCommand({ type: "trigger", ...fields });
  },

  startAndCancelAlert: createScreenCommand((context) => {
    context.app.engine.startAlert({ trigger: "button" });
    return cancelCountdown(context);
  }),

  cancelAlert: createScreenCommand(cancelCountdown),
  sendNow: createScreenCommand(({ app }) => app.engine.sendNow()),
  stopAlert: createEndCommand("stopAlert"),
  sendAllClear: createEndCommand("sendAllClear"),

  // The engine must refuse the deliveries to which Retry does not apply.
  retryDeliveries: createScreenCommand(({ app }) => {
    for (const alert of listAlerts(app)) {
      for (const { id } of alert.deliveries)
        app.engine.retryDelivery(alert.id, id);
    }
  }),

  enableTestMode: createScreenCommand(({ app }) =>
    app.stores.settings.setState({
      testModeUntilMs: Date.now() + TEST_MODE_DURATION_MS,
    }),
  ),

  editContacts: createScreenCommand(({ app }, { contacts }) =>
    app.stores.contacts.setState({ contacts }),
  ),

  setConditions: ({ app }, conditions) => app.phone.setState(conditions),
  setServerSwitches: ({ app }, switches) => app.phone.api.setSwitches(switches),

  failHeldMails({ app }) {
    for (const { recipients, resultByEmail } of app.phone.api.getMails()) {
      const [{ email, state }] = recipients;
      if (state === "queued")
        resultByEmail[email] = { state: "failed", errorCode: "undeliverable" };
    }
  },

  killProcess,

  /** Kills the process in the middle of an operation, after `effectCount` changes of the phone's state. */
  killProcessLater(context, { effectCount }) {
    let remainingCount = effectCount;
    const unsubscribe = context.app.phone.store.subscribe(() => {
      remainingCount -= 1;
      if (remainingCount > 0) return;
      unsubscribe();
      killProcess(context);
    });
    context.pendingKills.push(unsubscribe);
  },

  rebootPhone(context) {
    killProcess(context);
    context.app.phone.reboot();
  },
};
