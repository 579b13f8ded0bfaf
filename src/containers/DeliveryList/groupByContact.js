/** Returns `[{ contactId, contactName, deliveries }]`, in order of first appearance. */
export function groupByContact(deliveries) {
  const groups = new Map();
  for (const delivery of deliveries) {
    const { contactId, contactName } = delivery;
    if (!groups.has(contactId))
      groups.set(contactId, { contactId, contactName, deliveries: [] });
    groups.get(contactId).deliveries.push(delivery);
  }
  return [...groups.values()];
}
