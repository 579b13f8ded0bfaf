import * as v from "valibot";

import { normalizeInput } from "~/contacts/normalizeInput";

export const MIN_KEYWORD_LENGTH = 8;
export const MAX_KEYWORD_LENGTH = 20;

function normalizeKeyword(text) {
  return normalizeInput(text).replace(/\s/g, "").toUpperCase();
}

/** Normalises and validates a typed keyword. Error messages are keys of `sound:keyword.errors`. */
export const sirenKeywordSchema = v.pipe(
  v.string(),
  v.transform(normalizeKeyword),
  // Characters outside GSM-7 would double the SMS part count of every alert.
  v.regex(/^[A-Z0-9#]*$/, "characters"),
  // The delimiters keep a word or a hashtag in an ordinary text from matching.
  v.regex(/^#[^#]*#$/, "delimiters"),
  v.minLength(MIN_KEYWORD_LENGTH, "tooShort"),
  v.maxLength(MAX_KEYWORD_LENGTH, "tooLong"),
  // Android may withhold a text that appears to contain a one-time code.
  v.check((keyword) => !/\d{4}/.test(keyword), "digits"),
);
