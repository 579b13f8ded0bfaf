import { selectActiveAlert } from "~/alert/selectors";
import { DELIVERY_LIFETIME_MS } from "~/delivery/delivery";
import { logError } from "~/runtime/logError";

// A reply that quotes the keyword must not reveal a user who is hiding.
function getMutedUntilMs(outboxState) {
  const alert = selectActiveAlert(outboxState);
  if (!alert || alert.testMode) return null;
  return Date.parse(alert.startedAt) + DELIVERY_LIFETIME_MS;
}

function createConfiguration(stores) {
  const { remoteSirenSenders, sirenKeyword } = stores.settings.getState();
  return {
    senders: remoteSirenSenders,
    keyword: sirenKeyword,
    contacts: stores.contacts
      .getState()
      .contacts.filter((contact) => contact.phone)
      .map(({ name, phone }) => ({ name, phone })),
    mutedUntilMs: getMutedUntilMs(stores.outbox.getState()),
  };
}

/**
 * Copies the remote siren's settings to the native SMS receiver, which runs without JavaScript,
 * now and after each change. Returns the unsubscribe function.
 */
export function subscribeRemoteSiren({ services, stores }) {
  let appliedJson = null;

  async function applyConfiguration() {
    const configuration = createConfiguration(stores);
    const json = JSON.stringify(configuration);
    if (json === appliedJson) return;
    appliedJson = json;
    try {
      await services.remoteSiren.configure(configuration);
    } catch (error) {
      // The next store change retries the write.
      appliedJson = null;
      logError(error);
    }
  }

  applyConfiguration();
  const subscriptions = [stores.settings, stores.contacts, stores.outbox].map(
    (store) => store.subscribe(applyConfiguration),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
