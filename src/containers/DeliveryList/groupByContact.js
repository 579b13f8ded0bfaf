/** Returns one list of deliveries per contact, in order of first appearance. */
export function groupByContact(deliveries) {
  const contactIds = new Set(deliveries.map(({ contactId }) => contactId));
  return [...contactIds].map((id) =>
    deliveries.filter(({ contactId }) => contactId === id),
  );
}
