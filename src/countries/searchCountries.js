import { getCountryName } from "./countries";
import { findSimilarNames } from "./findSimilarNames";
import { normalizeSearchText } from "./normalizeSearchText";
import { getSortedCountries } from "./sortCountries";

// Longer than any name.
export const MAX_QUERY_LENGTH = 60;
const MIN_FUZZY_QUERY_LENGTH = 4;
const MAX_FUZZY_RESULT_COUNT = 5;

// Articles and the words of official names, as in "the UK" and "Kingdom of Spain".
const STOP_WORDS = new Set(
  `the of republic kingdom state states federal federated federation islamic
  le la les l de du des d republique royaume`.split(/\s+/),
);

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
    name: normalizeSearchText(getCountryName(country.code, language)),
    names: [country.name, country.frenchName, ...country.aliases].map(
      normalizeSearchText,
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

function findExactMatches({ entries }, query) {
  const words = query.split(" ");
  return MATCH_RULES.flatMap((isMatch) =>
    entries.filter((entry) => isMatch(entry, query, words)),
  );
}

function findFuzzyMatches({ entries, allNames }, query) {
  if (query.length < MIN_FUZZY_QUERY_LENGTH) return [];
  return findSimilarNames(allNames, query)
    .slice(0, MAX_FUZZY_RESULT_COUNT)
    .flatMap((name) => entries.filter(({ names }) => names.includes(name)));
}

function removeStopWords(query) {
  const words = query.split(" ").filter((word) => !STOP_WORDS.has(word));
  return words.join(" ") || query;
}

/**
 * Returns the countries that match `query`, best first; all of them for a blank query.
 * Fuzzy matching applies only when nothing matches as typed, so that "iran" does not list Iraq.
 */
export function searchCountries(query, language = "en") {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const fullQuery = normalizeSearchText(query);
  if (!fullQuery) return getSortedCountries(language);

  const index = getIndex(language);
  const queries = new Set([fullQuery, removeStopWords(fullQuery)]);
  for (const findMatches of [findExactMatches, findFuzzyMatches]) {
    for (const candidateQuery of queries) {
      const matches = findMatches(index, candidateQuery);
      if (matches.length > 0) {
        return [...new Set(matches.map(({ country }) => country))];
      }
    }
  }
  return [];
}
