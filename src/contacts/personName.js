const MAX_NAME_LENGTH = 60;

// Zero-width joiners are not listed, because they are part of emoji and of Persian spelling.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Composes accents and removes invisible characters, either of which forces UCS-2 in an SMS. */
export function normalizeName(text) {
  return text
    .normalize("NFC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns the message for a normalized `name` that is too long, or null. */
export function getNameLengthError(name, t) {
  return [...name].length > MAX_NAME_LENGTH
    ? t("contacts:errors.nameTooLong", { max: MAX_NAME_LENGTH })
    : null;
}
