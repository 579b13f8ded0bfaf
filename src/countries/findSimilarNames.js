import Fuse from "fuse.js";

// Fuse takes time in proportion to the query's length and the number of names.
const MAX_PATTERN_LENGTH = 20;
const MAX_CANDIDATE_COUNT = 20;
// One wrong letter in 4 to 6, two in 7 to 9. A higher ratio lists Togo for "tokyo".
const MAX_ERROR_RATIO = 0.3;

const sortLetters = (text) => [...text].sort().join("");

// Fuse counts two swapped letters as two errors, which is too many for a short name.
const isTransposition = (name, query) =>
  name.length === query.length &&
  name[0] === query[0] &&
  sortLetters(name) === sortLetters(query);

function selectCandidates(names, pattern) {
  // The leading space makes the first letter count, which is rarely mistyped.
  const bigrams = Array.from({ length: pattern.length }, (_, index) =>
    ` ${pattern}`.slice(index, index + 2),
  );
  return names
    .map((name) => {
      const paddedName = ` ${name}`;
      const sharedBigrams = bigrams.filter((bigram) =>
        paddedName.includes(bigram),
      );
      return { name, sharedCount: sharedBigrams.length };
    })
    .filter(({ sharedCount }) => sharedCount >= bigrams.length / 3)
    .sort(
      (first, second) =>
        second.sharedCount - first.sharedCount ||
        first.name.length - second.name.length,
    )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ name }) => name);
}

/** Returns the `names` that `query` may be a misspelling of, most similar first. */
export function findSimilarNames(names, query) {
  const transposedNames = names.filter((name) => isTransposition(name, query));
  if (transposedNames.length > 0) return transposedNames;

  const pattern = query.slice(0, MAX_PATTERN_LENGTH);
  const getLengthDifference = (name) => Math.abs(name.length - query.length);
  // Fuse matches substrings, and keeps this order among equal scores.
  const candidates = selectCandidates(names, pattern).sort(
    (first, second) => getLengthDifference(first) - getLengthDifference(second),
  );
  const fuse = new Fuse(candidates, {
    threshold: MAX_ERROR_RATIO,
    distance: 40,
  });
  return fuse.search(pattern).map(({ item }) => item);
}
