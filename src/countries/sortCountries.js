import { getCountries, getCountryName } from "./countries";
import { normalizeSearchText } from "./normalizeSearchText";

const sortedCountriesByLanguage = new Map();

const getSortKey = ({ code }, language) =>
  normalizeSearchText(getCountryName(code, language));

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

/** Returns `[letter, countries]` pairs, keeping the order of `countries`. */
export function groupByIndexLetter(countries, language) {
  const countriesByLetter = new Map();
  for (const country of countries) {
    const letter = getSortKey(country, language)[0].toUpperCase();
    if (!countriesByLetter.has(letter)) countriesByLetter.set(letter, []);
    countriesByLetter.get(letter).push(country);
  }
  return [...countriesByLetter];
}
