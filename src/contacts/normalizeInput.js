/**
 * Folds full-width characters and special spaces to ASCII, and removes the
 * invisible formatting characters (bidi marks) that phone books add to a copy.
 */
export function normalizeInput(text) {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim();
}

/** Tells whether `text` has no visible character. */
export function isBlank(text) {
  return !/[^\s\p{Cf}]/u.test(text);
}
