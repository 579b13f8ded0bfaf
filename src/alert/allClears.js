export const listAllClears = (alert) =>
  alert.deliveries.filter(({ kind }) => kind === "allClear");

/** Returns the ids of the contacts to whom an all-clear was sent, by any channel. */
export const getInformedContactIds = (alert) =>
  new Set(
    listAllClears(alert)
      .filter(({ state }) => state === "sent")
      .map(({ contactId }) => contactId),
  );

/** Returns the queued, failed and unconfirmed all-clears of contacts to whom none was sent. */
export function listUnsentAllClears(alert) {
  const informedContactIds = getInformedContactIds(alert);
  return listAllClears(alert).filter(
    ({ state, contactId }) =>
      state !== "cancelled" && !informedContactIds.has(contactId),
  );
}
