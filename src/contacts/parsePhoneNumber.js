import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from "libphonenumber-js";

import { normalizeInput } from "./normalizeInput";

const DECIMAL_DIGIT = /\p{Nd}/u;

// Unicode encodes the digits of every script as a contiguous run from 0 to 9.
function getDigitValue(digit) {
  const codePoint = digit.codePointAt(0);
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

/**
 * Returns `text` in E.164 form, or null unless it holds exactly one valid number.
 *
 * @param {string} text A number in national or international format.
 * @param {string | null} regionCode The ISO 3166-1 region of a national format.
 */
export function parsePhoneNumber(text, regionCode) {
  const normalizedText = normalizeInput(text)
    .replace(/^tel:\s*/i, "")
    .replace(/^\(\+/, "+(")
    .replace(/\p{Nd}/gu, getDigitValue);
  const phoneNumber = parsePhoneNumberFromString(normalizedText, {
    defaultCountry: isSupportedCountry(regionCode) ? regionCode : undefined,
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}
