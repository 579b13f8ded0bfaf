import countries from "~/assets/countries.json";

/**
 * @typedef {object} Country
 * @property {string} code ISO 3166-1 alpha-2, or XK.
 * @property {string} name
 * @property {string} frenchName
 * @property {string[]} aliases Native and informal names, for search only.
 * @property {string | null} police Null when no number is known, as for `fire` and `ambulance`.
 * @property {string | null} fire
 * @property {string | null} ambulance
 * @property {Record<string, string[]>} alternates Other numbers by service, best first.
 * @property {Record<string, boolean>} isConfirmed Whether the sources agree, by service.
 * @property {string} updatedAt
 */

export const EMERGENCY_SERVICES = ["police", "fire", "ambulance"];

/** Every GSM phone treats 112 as an emergency call, in any country. */
export const MOBILE_EMERGENCY_NUMBER = "112";

const countriesByCode = new Map(
  countries.map((country) => [country.code, country]),
);

/** @returns {Country[]} */
export function getCountries() {
  return countries;
}

/** @returns {Country | null} */
export function getCountry(code) {
  return countriesByCode.get(code) ?? null;
}

/** Returns the name in `language` ("en" or "fr"), or null for an unknown `code`. */
export function getCountryName(code, language) {
  const country = getCountry(code);
  if (!country) return null;
  return language === "fr" ? country.frenchName : country.name;
}
