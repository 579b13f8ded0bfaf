import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from "libphonenumber-js";

import { normalizeInput } from "./normalizeInput";

const DECIMAL_DIGIT = /\p{Nd}/u;

const ERROR_KEYS_BY_REASON = {
  NOT_A_NUMBER: "phoneCharacters",
  TOO_SHORT: "phoneTooShort",
  TOO_LONG: "phoneTooLong",
};

// Unicode encodes the digits of every script as a contiguous run from 0 to 9.
function getDigitValue(digit) {
  const codePoint = digit.codePointAt(0);
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

function normalizePhoneText(text) {
  return normalizeInput(text)
    .replace(/\s+/g, " ")
    .replace(/^t[eé]l\.? ?:? ?/i, "")
    .replace(/[,;]$/, "")
    .replace(/^\(\+/, "+(")
    .replace(/\p{Nd}/gu, getDigitValue)
    .replace(/^\+ ?00/, "+");
}

const createParseOptions = (regionCode) => ({
  defaultCountry: isSupportedCountry(regionCode) ? regionCode : undefined,
  extract: false,
});

/**
 * Returns `text` in E.164 form, or null unless it holds exactly one valid number.
 *
 * @param {string} text A number in national or international format.
 * @param {string | null} regionCode The ISO 3166-1 region of a national format.
 */
export function parsePhoneNumber(text, regionCode) {
  const phoneNumber = parsePhoneNumberFromString(
    normalizePhoneText(text),
    createParseOptions(regionCode),
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Returns why `parsePhoneNumber` rejected its arguments, as a key of `contacts:errors`. */
export function getPhoneErrorKey(text, regionCode) {
  const phoneText = normalizePhoneText(text);
  const reason = validatePhoneNumberLength(
    phoneText,
    createParseOptions(regionCode),
  );
  if (reason === "INVALID_COUNTRY" && !phoneText.startsWith("+")) {
    return "phoneNeedsCountry";
  }
  return ERROR_KEYS_BY_REASON[reason] ?? "phoneInvalid";
}
