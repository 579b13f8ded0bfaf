import { getCountryName } from "./countries";
import { findSimilarNames } from "./findSimilarNames";
import { normalizeName } from "./normalizeName";
import { getSortedCountries } from "./sortCountries";

// Longer than any name.
export const MAX_QUERY_LENGTH = 60;
const MIN_FUZZY_QUERY_LENGTH = 4;
const MAX_FUZZY_RESULT_COUNT = 5;

const isWordPrefix = (name, word) => ` ${name}`.includes(` ${word}`);

// Best first. `name` is the displayed name; `names` also holds translations and aliases.
const MATCH_RULES = [
  ({ names }, query) => names.includes(query),
  ({ name }, query) => name.startsWith(query),
  ({ country }, query) => country.code.toLowerCase() === query,
  ({ names }, query) => names.some((name) => name.startsWith(query)),
  ({ names }, query, words) =>
    names.some((name) => words.every((word) => isWordPrefix(name, word))),
];

const indexesByLanguage = new Map();

function createIndex(language) {
  const entries = getSortedCountries(language).map((country) => ({
    country,
    name: normalizeName(getCountryName(country.code, language)),
    names: [country.name, country.frenchName, ...country.aliases].map(
      normalizeName,
    ),
  }));
  return {
    entries,
    allNames: [...new Set(entries.flatMap(({ names }) => names))],
  };
}

function getIndex(language) {
  if (!indexesByLanguage.has(language)) {
    indexesByLanguage.set(language, createIndex(language));
  }
  return indexesByLanguage.get(language);
}

const getUniqueCountries = (entries) => [
  ...new Set(entries.map(({ country }) => country)),
];

/**
 * Returns the countries that match `query`, best first; all of them for a blank query.
 * Spelling is forgiven only when nothing matches as typed, so that "iran" does not list Iraq.
 */
export function searchCountries(query, language = "en") {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const normalizedQuery = normalizeName(query);
  if (!normalizedQuery) return getSortedCountries(language);

  const { entries, allNames } = getIndex(language);
  const words = normalizedQuery.split(" ");
  const matches = MATCH_RULES.flatMap((isMatch) =>
    entries.filter((entry) => isMatch(entry, normalizedQuery, words)),
  );
  if (matches.length > 0 || normalizedQuery.length < MIN_FUZZY_QUERY_LENGTH) {
    return getUniqueCountries(matches);
  }
  const similarEntries = findSimilarNames(allNames, normalizedQuery)
    .slice(0, MAX_FUZZY_RESULT_COUNT)
    .flatMap((name) => entries.filter(({ names }) => names.includes(name)));
  return getUniqueCountries(similarEntries);
}
