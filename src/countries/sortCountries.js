import { getCountries, getCountryName } from "./countries";
import { normalizeName } from "./normalizeName";

const sortedCountriesByLanguage = new Map();

const getSortKey = ({ code }, language) =>
  normalizeName(getCountryName(code, language));

/** Returns the upper-case letter that `country` is listed under in `language`. */
export function getIndexLetter(country, language) {
  return getSortKey(country, language)[0].toUpperCase();
}

/** Returns every country in the alphabetical order of its name in `language`. */
export function getSortedCountries(language) {
  if (!sortedCountriesByLanguage.has(language)) {
    const sortedCountries = getCountries()
      .map((country) => ({ country, sortKey: getSortKey(country, language) }))
      .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
      .map(({ country }) => country);
    sortedCountriesByLanguage.set(language, sortedCountries);
  }
  return sortedCountriesByLanguage.get(language);
}
