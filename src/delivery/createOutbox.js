import { hasOpenOutcome, isOpenOnServer } from "./delivery";

// An entry is replaced, never mutated, so its result stays valid.
const isArchivedByEntry = new WeakMap();

/** Tells whether `entry` has ended, with nothing left to send, cancel or confirm. */
function isArchived(entry) {
  if (!isArchivedByEntry.has(entry)) {
    const hasOpenDelivery = entry.deliveries.some(
      (delivery) => hasOpenOutcome(delivery) || isOpenOnServer(delivery),
    );
    isArchivedByEntry.set(entry, Boolean(entry.endedAt) && !hasOpenDelivery);
  }
  return isArchivedByEntry.get(entry);
}

/** Returns the entries of one `type` from the outbox store's state, newest first. */
export function selectEntries({ entries }, type) {
  return Object.values(entries)
    .filter((entry) => entry.type === type)
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** The operations on the outbox store. Updating something that was removed does nothing. */
export function createOutbox(store) {
  const getEntry = (entryId) => store.getState().entries[entryId];
  const listEntries = () => Object.values(store.getState().entries);

  function putEntry(entry) {
    store.setState(({ entries }) => ({
      entries: { ...entries, [entry.id]: entry },
    }));
  }

  function updateEntry(entryId, changes) {
    const entry = getEntry(entryId);
    if (entry) putEntry({ ...entry, ...changes });
  }

  function mapDeliveries(entryId, transform) {
    const previousDeliveries = getEntry(entryId)?.deliveries ?? [];
    const deliveries = previousDeliveries.map(transform);
    if (
      deliveries.some(
        (delivery, index) => delivery !== previousDeliveries[index],
      )
    ) {
      updateEntry(entryId, { deliveries });
    }
  }

  return {
    getEntry,
    updateEntry,
    mapDeliveries,

    /** Entries are ordered by a sequence number, because the phone's clock can be set back. */
    addEntry(entry) {
      const sequenceNumbers = listEntries().map(
        (other) => other.sequenceNumber,
      );
      putEntry({
        ...entry,
        sequenceNumber: Math.max(0, ...sequenceNumbers) + 1,
      });
    },

    removeEntry(entryId) {
      const entries = { ...store.getState().entries };
      delete entries[entryId];
      store.setState({ entries });
    },

    getDelivery: (entryId, deliveryId) =>
      getEntry(entryId)?.deliveries.find(({ id }) => id === deliveryId),

    /** `changes` is an object, or a function that computes one from the current delivery. */
    updateDelivery(entryId, deliveryId, changes) {
      mapDeliveries(entryId, (delivery) =>
        delivery.id === deliveryId
          ? {
              ...delivery,
              ...(typeof changes === "function" ? changes(delivery) : changes),
            }
          : delivery,
      );
    },

    /** Returns the entry that holds the delivery, archived or not. */
    findEntryByDeliveryId: (deliveryId) =>
      listEntries().find(({ deliveries }) =>
        deliveries.some(({ id }) => id === deliveryId),
      ),

    /**
     * Returns `{ entry, delivery }` for every delivery that satisfies `predicate(delivery, entry)`.
     * Archived entries are skipped, so that a long history does not slow the queue.
     */
    findDeliveries: (predicate) =>
      listEntries()
        .filter((entry) => !isArchived(entry))
        .flatMap((entry) =>
          entry.deliveries
            .filter((delivery) => predicate(delivery, entry))
            .map((delivery) => ({ entry, delivery })),
        ),
  };
}
