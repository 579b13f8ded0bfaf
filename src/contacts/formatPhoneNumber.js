import { parsePhoneNumberFromString } from "libphonenumber-js";

/** Groups the digits of the E.164 number `phone` for display: "+33 6 12 34 56 78". */
export function formatPhoneNumber(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Returns the ISO 3166-1 region of the E.164 number `phone`, or null if it has none. */
export function getPhoneRegion(phone) {
  return parsePhoneNumberFromString(phone)?.country ?? null;
}

/** Lists the stored number and address of a contact, one a line. */
export function formatDestinations({ phone, email }) {
  return [phone && formatPhoneNumber(phone), email].filter(Boolean).join("\n");
}
