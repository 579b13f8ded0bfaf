export const MAX_CONTACT_COUNT = 50;

export function isContactListFull(contacts) {
  return contacts.length >= MAX_CONTACT_COUNT;
}

/**
 * Finds another contact with the phone number or email address of `candidate`.
 *
 * @returns {{ field: "phone" | "email", contact: object } | null}
 */
export function findDuplicate(contacts, candidate) {
  for (const field of ["phone", "email"]) {
    const contact = contacts.find(
      (other) =>
        other.id !== candidate.id &&
        other[field] !== null &&
        other[field] === candidate[field],
    );
    if (contact) {
      return { field, contact };
    }
  }
  return null;
}

/**
 * Replaces the contact `contactId` with `fields`, the output of the contact
 * schema, or appends a new contact when `contactId` is undefined.
 *
 * @returns The stored contact.
 */
export function saveContact({ services, stores }, fields, contactId) {
  const { contacts } = stores.contacts.getState();
  const existing = contacts.find(({ id }) => id === contactId);
  const contact = {
    id: existing?.id ?? services.device.createUuid(),
    createdAt: existing?.createdAt ?? new Date().toISOString(),
    ...fields,
  };
  stores.contacts.setState({
    contacts: existing
      ? contacts.map((other) => (other === existing ? contact : other))
      : [...contacts, contact],
  });
  return contact;
}

/** Removes the contact `contactId`, and returns the deletion that `restoreContact` reverts. */
export function deleteContact({ stores }, contactId) {
  const { contacts } = stores.contacts.getState();
  const index = contacts.findIndex(({ id }) => id === contactId);
  stores.contacts.setState({
    contacts: contacts.filter(({ id }) => id !== contactId),
  });
  return { contact: contacts[index], index };
}

/**
 * Reinserts a deleted contact at its former index.
 *
 * @returns {"restored" | "duplicate" | "full"} The list may have changed since the deletion.
 */
export function restoreContact({ stores }, { contact, index }) {
  const contacts = stores.contacts
    .getState()
    .contacts.filter(({ id }) => id !== contact.id);
  if (findDuplicate(contacts, contact)) {
    return "duplicate";
  }
  if (isContactListFull(contacts)) {
    return "full";
  }
  stores.contacts.setState({
    contacts: [...contacts.slice(0, index), contact, ...contacts.slice(index)],
  });
  return "restored";
}
