import * as v from "valibot";

import { normalizeInput } from "~/contacts/normalizeInput";
import { parseEmailAddress } from "~/contacts/parseEmailAddress";

/** The server's limit for one mail. */
export const MAX_RECIPIENT_COUNT = 50;

// A space alone is no separator: "maya smith@example.com" would mail a stranger.
const splitAddresses = (text) =>
  normalizeInput(text)
    .split(/[,;\n]/)
    .filter((part) => part.trim() !== "")
    .map(parseEmailAddress);

/**
 * Parses the text of the "add" field, which may hold several addresses, into
 * `recipients` with those addresses appended. Messages are keys in the
 * `photoMail` namespace.
 */
export function createRecipientFormSchema(recipients) {
  return v.object({
    addresses: v.pipe(
      v.string(),
      v.transform(splitAddresses),
      v.check(
        (addresses) => addresses.length > 0 && !addresses.includes(null),
        "recipients.errors.invalid",
      ),
      v.transform((addresses) => [...new Set([...recipients, ...addresses])]),
      v.minLength(recipients.length + 1, "recipients.errors.duplicate"),
      v.maxLength(MAX_RECIPIENT_COUNT, "recipients.errors.tooMany"),
    ),
  });
}
