import { parseEmailAddress } from "./parseEmailAddress";
import { parsePhoneNumber } from "./parsePhoneNumber";

function removeDuplicates(options, parseValue) {
  const keys = options.map(({ value }) => parseValue(value) ?? value);
  return options.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/**
 * Lists each number and address of a phone-book `entry` once. Messaging apps add
 * copies of the same number in other formats.
 */
export function deduplicateEntry(entry, homeRegion) {
  return {
    name: entry.name,
    phones: removeDuplicates(entry.phones, (value) =>
      parsePhoneNumber(value, homeRegion),
    ),
    emails: removeDuplicates(entry.emails, parseEmailAddress),
  };
}

export function needsChoice(entry) {
  return entry.phones.length > 1 || entry.emails.length > 1;
}

/** Returns the `{ name, phone, email }` draft that fills the contact form from `entry`. */
export function createDraft(entry, { phoneIndex = 0, emailIndex = 0 } = {}) {
  return {
    name: entry.name,
    phone: entry.phones[phoneIndex]?.value ?? "",
    email: entry.emails[emailIndex]?.value ?? "",
  };
}
